import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  return <MaterialDesignIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
