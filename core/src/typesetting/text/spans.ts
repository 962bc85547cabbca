import type { FontId } from '../fonts';
import type { PassageSpan } from './Passage';
import type { TextStyle } from './TextStyle';

/** A part of a text in one style. */
export interface StyledText {
  text: string;
  style: TextStyle;
  url?: string;
}

export const NO_SPANS: readonly PassageSpan[] = [];
const LINK_SCHEME = /^(?:https?:\/\/|mailto:|tel:)\S/i;

/**
 * The fonts of emphasis within each text font. Italic within italic is upright, and Large Print,
 * which has no italics, uses bold. A headline's font has no variants.
 */
const EMPHASIS_FONTS: Partial<Record<FontId, Record<'bold' | 'italic', FontId>>> = {
  SourceSerif4_400Regular: {
    bold: 'SourceSerif4_700Bold',
    italic: 'SourceSerif4_400Regular_Italic',
  },
  SourceSerif4_400Regular_Italic: {
    bold: 'SourceSerif4_700Bold',
    italic: 'SourceSerif4_400Regular',
  },
  CormorantGaramond_500Medium_Italic: {
    bold: 'CormorantGaramond_600SemiBold',
    italic: 'CormorantGaramond_600SemiBold',
  },
  AtkinsonHyperlegibleNext_400Regular: {
    bold: 'AtkinsonHyperlegibleNext_700Bold',
    italic: 'AtkinsonHyperlegibleNext_700Bold',
  },
};

/** Returns the span's `url` if its scheme is http, https, mailto or tel. Any other stays plain text. */
export function getLinkUrl({ url }: PassageSpan): string | undefined {
  return url !== undefined && LINK_SCHEME.test(url) ? url : undefined;
}

/** A span that is both bold and italic is bold, because no bundled font is both. */
export function getSpanStyle(style: TextStyle, span: PassageSpan): TextStyle {
  if (span.isSignature) return { ...style, ...style.signatureFormat, color: 'muted' };
  const fonts = EMPHASIS_FONTS[style.fontId];
  const emphasisFontId = span.isBold ? fonts?.bold : span.isItalic ? fonts?.italic : undefined;
  const color = getLinkUrl(span) ? 'accent' : style.color;
  return { ...style, fontId: emphasisFontId ?? style.fontId, color };
}

/** Returns the parts of `spans` between `start` and `end`, with indexes relative to `start`. */
export function sliceSpans<Span extends { start: number; end: number }>(
  spans: readonly Span[],
  start: number,
  end: number,
): readonly Span[] {
  if (spans.length === 0) return spans;
  return spans
    .filter((span) => span.start < end && span.end > start)
    .map((span) => ({
      ...span,
      start: Math.max(span.start, start) - start,
      end: Math.min(span.end, end) - start,
    }));
}

/** Splits `text` at the edges of `spans`. No part is empty. */
export function splitStyledText(
  text: string,
  spans: readonly PassageSpan[],
  style: TextStyle,
): StyledText[] {
  const parts: StyledText[] = [];
  let index = 0;
  for (const span of spans) {
    parts.push(
      { text: text.slice(index, span.start), style },
      {
        text: text.slice(span.start, span.end),
        style: getSpanStyle(style, span),
        url: getLinkUrl(span),
      },
    );
    index = span.end;
  }
  parts.push({ text: text.slice(index), style });
  return parts.filter((part) => part.text !== '');
}
