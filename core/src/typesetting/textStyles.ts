import type { LayoutContext } from './LayoutContext';
import type { PaperStyle } from './paperStyles';
import type { TextStyle } from './text/TextStyle';

type StyleOverrides = Partial<Omit<TextStyle, 'fontSize' | 'lineHeight'>> & {
  /** Line height as a multiple of the size. */
  leading?: number;
};

/** Returns ragged text in the paper style's font for `role`, at the nearest allowed size. */
export function createTextStyle(
  context: LayoutContext,
  role: keyof PaperStyle['fonts'],
  size: number,
  { leading = context.isLargePrint ? 1.42 : 1.3, ...overrides }: StyleOverrides = {},
): TextStyle {
  const fontSize = Math.max(1, Math.round(size / context.fontSizeStep)) * context.fontSizeStep;
  return {
    fontId: context.style.fonts[role],
    fontSize,
    lineHeight: fontSize * leading,
    color: 'text',
    align: 'left',
    tracking: 0,
    isUppercase: false,
    language: context.language,
    isHyphenated: false,
    isHeading: false,
    ...overrides,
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
    ...(!context.isLargePrint && { tracking: 0.07, isUppercase: true }),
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
