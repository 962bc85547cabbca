import { findEmphasis } from '../text/findEmphasis';
import { truncateText } from '../text/truncateText';
import type { SearchResults } from './SearchIndex';

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

const MAX_LENGTH = 140;
/** The context before the first match. It is short, so that the match is in the first two lines. */
const MAX_CONTEXT_LENGTH = 30;
const LOW_SURROGATE = /[\udc00-\udfff]/;

/** Returns the offset of the first whole word within `MAX_CONTEXT_LENGTH` before `matchOffset`. */
function getStartOffset(text: string, matchOffset: number): number {
  const minOffset = matchOffset - MAX_CONTEXT_LENGTH;
  if (minOffset <= 0) return 0;
  const spaceIndex = text.slice(minOffset, matchOffset).search(/\s/);
  if (spaceIndex >= 0) return minOffset + spaceIndex + 1;
  return LOW_SURROGATE.test(text.charAt(minOffset)) ? minOffset + 1 : minOffset;
}

/** Joins the lines, and drops the markers of `*bold*` and `_italic_`. */
function flattenText(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const markerOffsets = findEmphasis(line).flatMap(({ start, end, markerLength }) => [
    start,
    end - markerLength,
  ]);
  return line.replace(/\*+|_+/g, (marker, offset: number) =>
    markerOffsets.includes(offset) ? '' : marker,
  );
}

/** Splits a short text, such as a headline, at its matches. */
export function markMatches(text: string, { findMatches }: SearchResults): ExcerptPart[] {
  const line = flattenText(text);
  const parts: ExcerptPart[] = [];
  let offset = 0;
  for (const { start, end } of findMatches(line)) {
    parts.push({ text: line.slice(offset, start), isMatch: false });
    parts.push({ text: line.slice(start, end), isMatch: true });
    offset = end;
  }
  parts.push({ text: line.slice(offset), isMatch: false });
  return parts.filter((part) => part.text !== '');
}

/** Returns the passage around the first match, or the opening of `text` if it has none. */
export function createExcerpt(text: string, results: SearchResults): ExcerptPart[] {
  const [firstMatch] = results.findMatches(text);
  const offset = getStartOffset(text, firstMatch?.start ?? 0);
  const passage = truncateText(
    flattenText(text.slice(offset, offset + 2 * MAX_LENGTH)),
    MAX_LENGTH,
  );
  return markMatches(offset > 0 ? `…${passage}` : passage, results);
}
