import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';

interface TopicCardProps {
  kicker: string;
  title?: string;
  children: ReactNode;
}

/** A Newsroom card with a small heading above its title. */
export function TopicCard({ kicker, title, children }: TopicCardProps) {
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="overline" color="muted" role="heading">
          {kicker}
        </AppText>
        {title ? <AppText variant="subheading">{title}</AppText> : null}
      </Column>
      {children}
    </Card>
  );
}
