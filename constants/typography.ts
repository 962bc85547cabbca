import type { TextStyle } from 'react-native';

import { APP_FONTS } from './fonts';

/** The font's default digits are old-style, in which a score's 0 reads as the letter o. */
const TITLE_FONT: TextStyle = { fontFamily: APP_FONTS.title, fontVariant: ['lining-nums'] };

export const TEXT_STYLES = {
  display: { ...TITLE_FONT, fontSize: 28, lineHeight: 36 },
  title: { ...TITLE_FONT, fontSize: 24, lineHeight: 31 },
  heading: { ...TITLE_FONT, fontSize: 20, lineHeight: 26 },
  subheading: { ...TITLE_FONT, fontSize: 18, lineHeight: 24 },
  prose: { fontFamily: APP_FONTS.prose, fontSize: 18, lineHeight: 27 },
  quote: { fontFamily: APP_FONTS.quote, fontSize: 18, lineHeight: 26 },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  large: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
