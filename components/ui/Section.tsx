import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Stack';

/** Content under a small heading. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <AppText variant="overline" color="muted" role="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

/** A card of list rows, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 0, paddingVertical: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
