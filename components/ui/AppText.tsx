import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
