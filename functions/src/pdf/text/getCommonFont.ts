import type { FontId } from '@inkfold/core/typesetting/fonts';
import { escapeRegExp, memoize } from 'es-toolkit';

import { COMMON_CHARACTERS } from './createCommonSubset';
import type { FontSubset } from './FontSubset';
import COMMON_SUBSETS from './generated/commonSubsets.json';
import { RunEncoder, type TextRange } from './RunEncoder';

const UNCOMMON_CHARACTER = `[^${escapeRegExp(COMMON_CHARACTERS).replace('-', '\\-')}]`;
const UNCOMMON_RANGE = new RegExp(`${UNCOMMON_CHARACTER}(?:.*${UNCOMMON_CHARACTER})?`, 's');

/** Returns the range from the first to the last character outside the common subsets, if any. */
export function findUncommonRange(text: string): TextRange | null {
  const match = UNCOMMON_RANGE.exec(text);
  return match && { text, start: match.index, end: match.index + match[0].length };
}

/** Returns the generated subset of a paper font, which opens no font file, and its encoder. */
export const getCommonFont = memoize((fontId: FontId) => {
  const subset: FontSubset = COMMON_SUBSETS[fontId];
  const encoder = new RunEncoder(fontId, (text) => {
    const code = subset.texts.indexOf(text);
    const width = subset.widths[code];
    return width === undefined ? null : { code, width };
  });
  return { subset, encoder };
});
