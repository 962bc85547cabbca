import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/IconName';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface HintProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
}

/** A line of small print with an icon. */
export function Hint({
  icon,
  text,
  color = 'muted',
  isCentered,
  maxFontSizeMultiplier,
}: HintProps) {
  return (
    <Row gap="xs" style={isCentered && { justifyContent: 'center' }}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="small" color={color} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {text}
      </AppText>
    </Row>
  );
}
