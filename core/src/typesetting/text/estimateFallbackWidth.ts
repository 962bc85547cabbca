import { once } from 'es-toolkit/function/once';

import { isBoldFont, type FontId } from '../fonts';
import { FALLBACK_TABLE } from '../generated/fallbackTable';
import { measureText } from './measureText';

/** The advance of each code point from `first` on, in hundredths of an em. */
export interface AdvanceRange {
  first: number;
  advances: number[];
}

/** The widths of characters in the PDF's fallback fonts. A sign that forms conjuncts has a negative one. */
export interface FallbackTable {
  ranges: AdvanceRange[];
  /** For the last letter of a word, in a script that joins its letters. */
  finalRanges: AdvanceRange[];
}

const UNITS_PER_EM = 100;
const BOLD_WIDTH_RATIO = 1.07;
const ZERO_WIDTH = /[\p{Mn}\p{Cf}]/u;
const HANGUL = /[\uac00-\ud7a3]/;
const HANGUL_WIDTH = 0.92;
const LETTER = /\p{L}/u;

function indexRanges(ranges: AdvanceRange[]): Map<string, number> {
  return new Map(
    ranges.flatMap(({ first, advances }) =>
      advances.map((advance, index): [string, number] => [
        String.fromCodePoint(first + index),
        advance / UNITS_PER_EM,
      ]),
    ),
  );
}

const getAdvances = once(() => {
  const { ranges, finalRanges }: FallbackTable = FALLBACK_TABLE();
  return { advances: indexRanges(ranges), finalAdvances: indexRanges(finalRanges) };
});

/**
 * Returns the approximate width in em of text that no paper font has, in the weight of `fontId`.
 * A character outside the table, such as a Chinese one, counts 1 em.
 */
export function estimateFallbackWidth(text: string, fontId: FontId): number {
  const { advances, finalAdvances } = getAdvances();
  const ratio = isBoldFont(fontId) ? BOLD_WIDTH_RATIO : 1;
  const characters = [...text];
  let width = 0;
  characters.forEach((character, index) => {
    const isFinal = finalAdvances.has(character) && !LETTER.test(characters[index + 1] ?? '');
    const advance = (isFinal ? finalAdvances : advances).get(character);
    if (advance !== undefined) width += advance * ratio;
    else if (HANGUL.test(character)) width += HANGUL_WIDTH;
    else if (!ZERO_WIDTH.test(character)) width += measureText(character, fontId) ?? 1;
  });
  return Math.max(0, width);
}
