import type { FontId } from '@inkfold/core/typesetting/fonts';

import { ALPHABETS, type AlphabetName } from './alphabets';
import { LIGATURES } from './findGlyph';
import { openPaperFont } from './fontFiles';
import type { FontSubset } from './FontSubset';
import { SubsetBuilder } from './SubsetBuilder';

/** Returns the subset with as much of an alphabet and its ligatures as the font has. */
export function createAlphabetSubset(fontId: FontId, alphabetName: AlphabetName): FontSubset {
  const builder = new SubsetBuilder(openPaperFont(fontId));
  const ligatures = alphabetName === 'latin' ? LIGATURES.keys() : [];
  for (const text of [...ALPHABETS[alphabetName], ...ligatures]) builder.addText(text);
  return builder.createSubset();
}
