import type { FontId } from '@inkfold/core/typesetting/fonts';
import { mapValues, memoize } from 'es-toolkit';

import type { AlphabetName } from './alphabets';
import { decodeSubset } from './decodeSubset';
import type { FontSubset } from './FontSubset';
import ALPHABET_SUBSETS from './generated/alphabetSubsets.json';
import { RunEncoder } from './RunEncoder';

function createEncoder(fontId: FontId, { texts, widths }: FontSubset): RunEncoder {
  return new RunEncoder(fontId, (text) => {
    const code = texts.indexOf(text);
    const width = widths[code];
    return width === undefined ? null : { code, width };
  });
}

/** Returns the generated subsets of a paper font with their encoders. It opens no font file. */
export const getAlphabetFonts = memoize((fontId: FontId) => {
  const subsets: Record<AlphabetName, FontSubset> = ALPHABET_SUBSETS[fontId];
  return mapValues(subsets, (subset) => ({
    subset: decodeSubset(subset),
    encoder: createEncoder(fontId, subset),
  }));
});
