import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import ICON_PATHS from '@/constants/generated/iconPaths.json';
import type { IconName } from '@/constants/IconName';
import { useColors } from '@/context/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Replaces `color` with one that the theme lacks, such as a paper style's accent. */
  customColor?: string;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 24, color = 'text', customColor }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICON_PATHS[name]} fill={customColor ?? colors[color]} />
      </Svg>
    </View>
  );
}
