import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/IconName';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'accent' | 'outline' | 'plain' | 'onHeader' | 'danger' | 'plainDanger';

const VARIANTS: Record<ButtonVariant, { text: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  accent: { text: 'onAccent', fill: 'accent' },
  outline: { text: 'primary', border: 'primary' },
  plain: { text: 'primary' },
  onHeader: { text: 'onHeader' },
  danger: { text: 'onDanger', fill: 'danger' },
  plainDanger: { text: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { text, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => !isLoading && onPress()}
      disabled={isDisabled}
      aria-busy={isLoading}
      style={[
        styles.button,
        { minHeight: isCompact ? MIN_TARGET_SIZE : CONTROL_HEIGHT },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={text} />}
      <AppText variant="strong" color={text} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
