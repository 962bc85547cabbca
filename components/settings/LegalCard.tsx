import type { ReactNode } from 'react';

import type { IconName } from '@/constants/IconName';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

interface LegalCardProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

export function LegalCard({ icon, title, text, children }: LegalCardProps) {
  return (
    <Card>
      <Row gap="sm">
        <Icon name={icon} color="primary" />
        <AppText variant="subheading" role="heading">
          {title}
        </AppText>
      </Row>
      <AppText>{text}</AppText>
      {children}
    </Card>
  );
}
