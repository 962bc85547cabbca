import type { LayoutContext } from './LayoutContext';
import type { PaperStyle } from './paperStyles';
import type { TextStyle } from './text/TextStyle';
import { JUSTIFICATION } from './tuning';

type StyleOverrides = Partial<
  Pick<TextStyle, 'color' | 'align' | 'tracking' | 'isUppercase' | 'isHyphenated' | 'isHeading'>
> & {
  /** Line height as a multiple of the size. */
  leading?: number;
};

const LABEL_TRACKING = 0.07;
const SIGNATURE_SCALE = 0.7;
/** The estimates come from the PDF's fonts, and a phone's system fonts can be wider. */
const NATIVE_WIDTH_RATIOS = { print: 0.97, screen: 0.9 };

function roundFontSize({ fontSizeStep }: LayoutContext, size: number): number {
  return Math.max(1, Math.round(size / fontSizeStep)) * fontSizeStep;
}

/** Small tracked capitals; in Large Print, plain bold text. */
function getSignatureFormat(context: LayoutContext): TextStyle['signatureFormat'] {
  const { style, bodySize, isLargePrint } = context;
  return {
    fontId: style.fonts.label,
    fontSize: roundFontSize(context, bodySize * (isLargePrint ? 1 : SIGNATURE_SCALE)),
    tracking: isLargePrint ? 0 : LABEL_TRACKING,
    isUppercase: !isLargePrint,
  };
}

/** Returns ragged text in the paper style's font for `role`, at the nearest allowed size. */
export function createTextStyle(
  context: LayoutContext,
  role: keyof PaperStyle['fonts'],
  size: number,
  {
    leading = context.isLargePrint ? 1.42 : 1.3,
    color = 'text',
    align = 'left',
    tracking = 0,
    isUppercase = false,
    isHyphenated = false,
    isHeading = false,
  }: StyleOverrides = {},
): TextStyle {
  const fontSize = roundFontSize(context, size);
  return {
    fontId: context.style.fonts[role],
    fontSize,
    lineHeight: fontSize * leading,
    color,
    align,
    tracking,
    isUppercase,
    language: context.language,
    isHyphenated,
    isHeading,
    maxExpansion: context.isScreen ? 0 : JUSTIFICATION.maxPrintExpansion,
    signatureFormat: getSignatureFormat(context),
    breaksBeforeSignature: context.isLargePrint,
    nativeWidthRatio: NATIVE_WIDTH_RATIOS[context.isScreen ? 'screen' : 'print'],
  };
}

/** Tracked uppercase; in Large Print, plain bold text. */
export function createLabelStyle(
  context: LayoutContext,
  size: number,
  overrides: StyleOverrides = {},
): TextStyle {
  return createTextStyle(context, 'label', size, {
    leading: 1.5,
    ...(!context.isLargePrint && { tracking: LABEL_TRACKING, isUppercase: true }),
    ...overrides,
  });
}

export function createKickerStyle(context: LayoutContext, overrides: StyleOverrides = {}) {
  const size = context.bodySize * (context.isLargePrint ? 0.9 : 0.7);
  return createLabelStyle(context, size, { color: 'accent', isHeading: true, ...overrides });
}

export function createCaptionStyle(context: LayoutContext, overrides: StyleOverrides = {}) {
  const size = context.bodySize * 0.9;
  return createTextStyle(context, 'italic', size, { color: 'muted', leading: 1.44, ...overrides });
}

/** Page headers, page footers, datelines and the index. */
export function createHeaderFooterStyle(context: LayoutContext, overrides: StyleOverrides = {}) {
  return createLabelStyle(context, context.headerFooterFontSize, { leading: 2, ...overrides });
}

export function createHeadlineStyle(
  context: LayoutContext,
  role: 'masthead' | 'leadHeadline' | 'headline',
  size: number,
  overrides: StyleOverrides = {},
): TextStyle {
  const { isUppercase } = context.style;
  const displayLeading = isUppercase ? 1.02 : 1.12;
  return createTextStyle(context, role, size, {
    leading: context.isLargePrint ? 1.24 : displayLeading,
    isUppercase,
    isHeading: true,
    ...overrides,
  });
}
