import { inflateSync } from 'node:zlib';

import { FONTS } from '@inkfold/core/typesetting/fonts';
import { measureText } from '@inkfold/core/typesetting/text/measureText';

import { ALPHABETS } from './alphabets';
import { createAlphabetSubset } from './createAlphabetSubset';
import ALPHABET_SUBSETS from './generated/alphabetSubsets.json';

/** Deflated bytes differ between versions of zlib. */
function inflateStreams(subset) {
  const inflate = (base64) => inflateSync(Buffer.from(base64, 'base64')).toString('hex');
  return { ...subset, program: inflate(subset.program), unicodeMap: inflate(subset.unicodeMap) };
}

describe.each(Object.keys(FONTS))('%s', (fontId) => {
  it.each(Object.keys(ALPHABETS))(
    'has the %s subset that `npm run fonts` wrote',
    (alphabetName) => {
      const subset = createAlphabetSubset(fontId, alphabetName);

      expect(inflateStreams(subset)).toEqual(
        inflateStreams(ALPHABET_SUBSETS[fontId][alphabetName]),
      );
    },
  );

  it.each(Object.keys(ALPHABETS))(
    'has a glyph for each %s character that the engine sets in this font',
    (alphabetName) => {
      const { texts } = ALPHABET_SUBSETS[fontId][alphabetName];

      const missingCharacters = [...ALPHABETS[alphabetName]].filter(
        (character) => measureText(character, fontId) !== null && !texts.includes(character),
      );

      expect(missingCharacters).toEqual([]);
    },
  );
});
