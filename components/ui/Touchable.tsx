import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_SCALE } from '@/constants/motion';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE: ViewStyle = { opacity: 0.8, transform: [{ scale: PRESSED_SCALE }] };
const DISABLED_STYLE: ViewStyle = { opacity: 0.5 };

/** The base of every control: it requires a label and shows the press. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, disabled && DISABLED_STYLE]}
    />
  );
}
