/** A formatted range of a text. `start` and `end` are UTF-16 offsets, and `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
  isBold?: boolean;
  isItalic?: boolean;
  /** An `http`, `https` or `mailto` address. */
  url?: string;
}

/** One trimmed, single-spaced line without markup. `spans` are sorted and do not overlap. */
export interface RichText {
  text: string;
  spans: TextSpan[];
}

/** Returns the part from `startIndex` to `endIndex`, without the spaces around it. */
export function sliceRichText(
  { text, spans }: RichText,
  startIndex: number,
  endIndex = text.length,
): RichText {
  const start = text[startIndex] === ' ' ? startIndex + 1 : startIndex;
  const slice = text.slice(start, endIndex).trimEnd();
  return {
    text: slice,
    spans: spans
      .map((span) => ({
        ...span,
        start: Math.max(span.start - start, 0),
        end: Math.min(span.end - start, slice.length),
      }))
      .filter((span) => span.start < span.end),
  };
}

/** Joins two texts with a space. Returns `second` if `first` is null. */
export function joinRichTexts(first: RichText | null, second: RichText): RichText {
  if (!first) return second;
  const offset = first.text.length + 1;
  const spans = second.spans.map((span) => ({
    ...span,
    start: span.start + offset,
    end: span.end + offset,
  }));
  return { text: `${first.text} ${second.text}`, spans: [...first.spans, ...spans] };
}

/** A first word in lower case. `iPhone` does not match, nor a script without title case. */
const LOWER_CASE_OPENING =
  /^([“„‘‚«»(¿¡]*)((?=\p{Ll})[a-zà-ɏά-ώа-џ])(?=[\p{Ll}’-]*(?![\p{L}\p{N}’-]))/u;

/** Adds a first capital. A link keeps its spelling, and so does `ß`, whose capital is two letters. */
export function capitalizeRichText<Text extends RichText>(richText: Text): Text {
  const [opening, prefix = '', letter = ''] = LOWER_CASE_OPENING.exec(richText.text) ?? [];
  const capital = letter.toUpperCase();
  const isLink = richText.spans.some(({ start, url }) => url && start <= prefix.length);
  if (!opening || isLink || capital.length > 1) return richText;
  return { ...richText, text: prefix + capital + richText.text.slice(opening.length) };
}
