import type { PaperStyleId } from '../primitives';
import { getAccentColors, getBandColors } from './accentColors';
import type { FontId } from './fonts';

/** Hex colours by role. */
export interface Palette {
  background: string;
  text: string;
  /** Bylines, captions and secondary labels. */
  muted: string;
  /** Hairlines between columns and rows. */
  rule: string;
  /** Kickers, drop caps and bars. */
  accent: string;
  /** The background of boxes and photo placeholders. */
  tint: string;
  /** Solid colour bands, and the text on them. */
  band: string;
  onBand: string;
  /** Behind the names on a Sport scoreboard, which are in `onBand`. */
  scoreboard: string;
  /** The Sport issue badge and score, and the text on them. */
  badge: string;
  onBadge: string;
  /** Behind a logo, whose transparent parts are stored as white. */
  logoPlate: string;
}
export type ColorRole = keyof Palette;
export type ColorScheme = 'light' | 'dark' | 'print';

export interface PaperStyle {
  fonts: Record<
    'masthead' | 'leadHeadline' | 'headline' | 'body' | 'bold' | 'italic' | 'quote' | 'label',
    FontId
  >;
  colors: Record<'accent' | 'tint' | 'darkAccent' | 'darkTint', string>;
  /** `boxes` has the weather and the countdown beside the title in print. See `drawMasthead`. */
  mastheadStyle: 'boxes' | 'band' | 'logo' | 'keepsake' | 'display' | 'plain';
  /** Masthead and headlines are uppercase. */
  isUppercase: boolean;
  /** Multiplies headline sizes, to compensate for fonts that differ in apparent size. */
  headlineScale: number;
  headlineAlign: 'left' | 'center';
  /** The lead's photo is above its headline. */
  isPhotoFirst: boolean;
  /** What the front page's column beside the lead holds. */
  sidebar: 'none' | 'mixed' | 'boxes';
  /** The lead's headline spans the page, above the sidebar. */
  hasBanner: boolean;
  /** A double frame surrounds each page. */
  hasFrame: boolean;
  /** Multiplies the preferred area of photos. */
  photoScale: number;
  /** Multiplies gutters and the gaps between stories. */
  spacingScale: number;
  boxStyle: 'tint' | 'outline' | 'rule';
  sectionHeadingStyle: 'rules' | 'band' | 'title' | 'ornament';
}

const BASE_FONTS = {
  body: 'SourceSerif4_400Regular',
  bold: 'SourceSerif4_700Bold',
  italic: 'SourceSerif4_400Regular_Italic',
  quote: 'SourceSerif4_400Regular_Italic',
  label: 'LibreFranklin_700Bold',
} as const;

const BASE_STYLE = {
  isUppercase: false,
  headlineScale: 1,
  headlineAlign: 'left',
  isPhotoFirst: false,
  sidebar: 'none',
  hasBanner: false,
  hasFrame: false,
  photoScale: 1,
  spacingScale: 1,
  boxStyle: 'tint',
  sectionHeadingStyle: 'rules',
} as const;

export const PAPER_STYLES: Record<PaperStyleId, PaperStyle> = {
  classic: {
    ...BASE_STYLE,
    fonts: {
      ...BASE_FONTS,
      masthead: 'ManufacturingConsent_400Regular',
      leadHeadline: 'PlayfairDisplay_800ExtraBold',
      headline: 'PlayfairDisplay_700Bold',
    },
    colors: { accent: '#9A2B1E', tint: '#F2EDDF', darkAccent: '#F0A088', darkTint: '#2A2620' },
    mastheadStyle: 'boxes',
    hasBanner: true,
    sidebar: 'mixed',
  },
  sport: {
    ...BASE_STYLE,
    fonts: {
      ...BASE_FONTS,
      masthead: 'BarlowCondensed_800ExtraBold_Italic',
      leadHeadline: 'BarlowCondensed_800ExtraBold_Italic',
      headline: 'BarlowCondensed_700Bold',
    },
    colors: { accent: '#0B6B3A', tint: '#E6F1E9', darkAccent: '#7FD6A2', darkTint: '#1D2A21' },
    mastheadStyle: 'band',
    isUppercase: true,
    headlineScale: 1.16,
    isPhotoFirst: true,
    photoScale: 1.1,
    sectionHeadingStyle: 'band',
  },
  business: {
    ...BASE_STYLE,
    fonts: {
      ...BASE_FONTS,
      masthead: 'IBMPlexSans_600SemiBold',
      leadHeadline: 'IBMPlexSans_600SemiBold',
      headline: 'IBMPlexSans_600SemiBold',
    },
    colors: { accent: '#14508C', tint: '#E9EFF7', darkAccent: '#9CC4F0', darkTint: '#1E2630' },
    mastheadStyle: 'logo',
    headlineScale: 0.94,
    sidebar: 'boxes',
    photoScale: 0.9,
    sectionHeadingStyle: 'title',
  },
  celebration: {
    ...BASE_STYLE,
    fonts: {
      ...BASE_FONTS,
      masthead: 'CormorantGaramond_500Medium_Italic',
      leadHeadline: 'CormorantGaramond_600SemiBold',
      headline: 'CormorantGaramond_600SemiBold',
      quote: 'CormorantGaramond_500Medium_Italic',
    },
    colors: { accent: '#8A6414', tint: '#F8F2E2', darkAccent: '#E0BC6A', darkTint: '#2B261A' },
    mastheadStyle: 'keepsake',
    headlineScale: 1.12,
    headlineAlign: 'center',
    isPhotoFirst: true,
    hasFrame: true,
    spacingScale: 1.15,
    boxStyle: 'outline',
    sectionHeadingStyle: 'ornament',
  },
  magazine: {
    ...BASE_STYLE,
    fonts: {
      ...BASE_FONTS,
      masthead: 'Fraunces_900Black',
      leadHeadline: 'Fraunces_900Black',
      headline: 'Fraunces_600SemiBold',
    },
    colors: { accent: '#B3264E', tint: '#FAECEE', darkAccent: '#F59BB4', darkTint: '#2E2024' },
    mastheadStyle: 'display',
    isPhotoFirst: true,
    photoScale: 1.6,
    spacingScale: 1.3,
    boxStyle: 'rule',
    sectionHeadingStyle: 'title',
  },
  largePrint: {
    ...BASE_STYLE,
    fonts: {
      masthead: 'AtkinsonHyperlegibleNext_700Bold',
      leadHeadline: 'AtkinsonHyperlegibleNext_700Bold',
      headline: 'AtkinsonHyperlegibleNext_700Bold',
      body: 'AtkinsonHyperlegibleNext_400Regular',
      bold: 'AtkinsonHyperlegibleNext_700Bold',
      italic: 'AtkinsonHyperlegibleNext_400Regular',
      quote: 'AtkinsonHyperlegibleNext_400Regular',
      label: 'AtkinsonHyperlegibleNext_700Bold',
    },
    colors: { accent: '#000000', tint: '#EEEEEE', darkAccent: '#FFFFFF', darkTint: '#2A2A2A' },
    mastheadStyle: 'plain',
    boxStyle: 'rule',
    sectionHeadingStyle: 'title',
  },
};

const NEUTRAL_COLORS = {
  light: { background: '#FBF7EE', text: '#1C1A17', muted: '#5A554C', rule: '#C9C2B2' },
  dark: { background: '#1A1815', text: '#EAE4D6', muted: '#B5AE9F', rule: '#4A453C' },
  print: { background: '#FFFFFF', text: '#1C1A17', muted: '#55514A', rule: '#C4C0B8' },
};

const HIGH_CONTRAST_COLORS = {
  light: { background: '#FFFFFF', text: '#000000', muted: '#000000', rule: '#767676' },
  dark: { background: '#000000', text: '#FFFFFF', muted: '#FFFFFF', rule: '#949494' },
};

/** `accentColor` is a circle's own colour, which replaces the style's except in Large Print. */
export function getPalette(
  styleId: PaperStyleId,
  scheme: ColorScheme,
  accentColor?: string | null,
): Palette {
  const { colors } = PAPER_STYLES[styleId];
  const isDark = scheme === 'dark';
  const isLargePrint = styleId === 'largePrint';
  const neutralColors = isLargePrint
    ? HIGH_CONTRAST_COLORS[isDark ? 'dark' : 'light']
    : NEUTRAL_COLORS[scheme];
  const ownColor = isLargePrint ? null : accentColor;
  return {
    ...neutralColors,
    accent: isDark ? colors.darkAccent : colors.accent,
    tint: isDark ? colors.darkTint : colors.tint,
    ...(ownColor && getAccentColors(ownColor, neutralColors.background)),
    ...getBandColors(ownColor ?? colors.accent, neutralColors.background),
    logoPlate: '#FFFFFF',
  };
}
