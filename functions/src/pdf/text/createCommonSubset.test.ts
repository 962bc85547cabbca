import { inflateSync } from 'node:zlib';

import { FONTS } from '@inkfold/core/typesetting/fonts';

import { createCommonSubset } from './createCommonSubset';
import COMMON_SUBSETS from './generated/commonSubsets.json';

/** Deflated bytes differ between versions of zlib. */
function inflateStreams(subset) {
  const inflate = (base64) => inflateSync(Buffer.from(base64, 'base64')).toString('hex');
  return { ...subset, program: inflate(subset.program), unicodeMap: inflate(subset.unicodeMap) };
}

it.each(Object.keys(FONTS))('matches the subset of %s that `npm run fonts` wrote', (fontId) => {
  const subset = createCommonSubset(fontId);

  expect(inflateStreams(subset)).toEqual(inflateStreams(COMMON_SUBSETS[fontId]));
});
