import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

interface GroupedListItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** Gives the rows of a virtualised list the look of one `RowGroup`. */
export function GroupedListItem({ index, itemCount, children }: GroupedListItemProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.first, index === itemCount - 1 && styles.last]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    paddingHorizontal: SPACING.md + 2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
