import * as Haptics from 'expo-haptics';

import type { IconName } from '@/constants/IconName';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** If given, the chip is one option of a choice; otherwise it is a button. */
  isSelected?: boolean;
  /** Draws a button like a selected option. */
  isFilled?: boolean;
  /** Replaces an abbreviated `label` for screen readers. */
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isFilled = isSelected,
  spokenLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isFilled ? 'onPrimary' : 'primary';

  function handlePress() {
    void Haptics.selectionAsync();
    onPress();
  }

  return (
    <Touchable
      label={spokenLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, isFilled && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  selected: { backgroundColor: colors.primary },
}));
