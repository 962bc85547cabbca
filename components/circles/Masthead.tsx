import type { PaperStyleId } from '@inkfold/core/primitives';
import { getPalette, PAPER_STYLES } from '@inkfold/core/typesetting/paperStyles';
import { Text, View } from 'react-native';

/** Mean character width of each masthead font, in em. */
const CHARACTER_WIDTHS: Record<PaperStyleId, number> = {
  classic: 0.46,
  largePrint: 0.6,
  sport: 0.5,
  business: 0.58,
  celebration: 0.42,
  magazine: 0.64,
};
const MAX_SINGLE_LINE_LENGTH = 22;

interface MastheadProps {
  title: string;
  styleId: PaperStyleId;
  accentColor?: string | null;
  width: number;
}

/** A paper's title in its style, sized to `width`, for miniatures and invitations. */
export function Masthead({ title, styleId, accentColor, width }: MastheadProps) {
  const { fonts, isUppercase } = PAPER_STYLES[styleId];
  const palette = getPalette(styleId, 'light', accentColor);
  const lineLength = title.length > MAX_SINGLE_LINE_LENGTH ? title.length * 0.62 : title.length;
  const fontSize = Math.min(
    width * 0.16,
    (width * 0.9) / (Math.max(1, lineLength) * CHARACTER_WIDTHS[styleId]),
  );
  const hasBand = styleId === 'sport';
  const isAccented = styleId === 'business' || styleId === 'magazine';
  return (
    <View
      style={[
        { minHeight: width * 0.18, justifyContent: 'center' },
        hasBand && { backgroundColor: palette.band, paddingHorizontal: width * 0.04 },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        style={{
          fontFamily: fonts.masthead,
          fontSize,
          lineHeight: fontSize * 1.22,
          color: hasBand ? palette.onBand : isAccented ? palette.accent : palette.text,
          textAlign: styleId === 'classic' || styleId === 'celebration' ? 'center' : 'left',
          textTransform: isUppercase ? 'uppercase' : 'none',
        }}
      >
        {title}
      </Text>
    </View>
  );
}
