/** A pair of markers. `start` is the offset of the opening one, and `end` is past the closing one. */
export interface Emphasis {
  style: 'isBold' | 'isItalic';
  start: number;
  end: number;
  markerLength: number;
}

const MARKER_RUN = /\*+|_+/g;
const MAX_MARKER_LENGTH = 3;
/** A marker inside a word is none: `Lehrer*innen`, `snake_case`, `2*3`. */
const BEFORE_OPENING = /^$|[ ("'“„‘*_/–—]/;
const AFTER_OPENING = /^[*_]{0,3}[\p{L}\p{N}\p{Sc}\p{Extended_Pictographic}"'“„‘(#@]/u;
const AFTER_CLOSING = /^(?![\p{L}\p{N}])/u;

/** Returns the `*bold*` and `_italic_` ranges of `line`. A marker without a partner is text. */
export function findEmphasis(line: string): Emphasis[] {
  if (!line.includes('*') && !line.includes('_')) return [];
  const ranges: Emphasis[] = [];
  const openIndexes = new Map<string, number>();
  for (const { 0: marker, index } of line.matchAll(MARKER_RUN)) {
    if (marker.length > MAX_MARKER_LENGTH) continue;
    const end = index + marker.length;
    const before = line.charAt(index - 1);
    const after = line.slice(end, end + MAX_MARKER_LENGTH + 2);
    const start = openIndexes.get(marker);
    if (start !== undefined && before !== ' ' && AFTER_CLOSING.test(after)) {
      const style = marker.startsWith('*') ? 'isBold' : 'isItalic';
      ranges.push({ style, start, end, markerLength: marker.length });
      openIndexes.delete(marker);
    } else if (BEFORE_OPENING.test(before) && AFTER_OPENING.test(after)) {
      openIndexes.set(marker, index);
    }
  }
  return ranges;
}
