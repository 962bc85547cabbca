import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/IconName';
import { MIN_TARGET_SIZE, RADIUS } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  fill?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, fill, isDisabled }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
