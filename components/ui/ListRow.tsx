import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  /** If given, the row is one option of a choice. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive,
  isSelected,
}: ListRowProps) {
  const styles = useStyles();
  const isOption = isSelected !== undefined;
  const indicator = isOption ? (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      color={isSelected ? 'primary' : 'muted'}
    />
  ) : (
    onPress && <Icon name="chevron-right" color="muted" />
  );
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.badge, isDestructive && styles.destructiveBadge]}>
          <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="strong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? indicator : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  destructiveBadge: { backgroundColor: colors.dangerTint },
  texts: { flex: 1 },
}));
