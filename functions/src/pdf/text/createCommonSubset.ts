import type { FontId } from '@inkfold/core/typesetting/fonts';

import { LIGATURES } from './findGlyph';
import { openPaperFont } from './fontFiles';
import type { FontSubset } from './FontSubset';
import { SubsetBuilder } from './SubsetBuilder';

/** Frequent in names and loanwords. Most of these glyphs only refer to a letter and a mark. */
const ACCENTED_LETTERS = 'áàâãçćčéèëğíıłñóøşšúž';

/** What nearly every English or German issue is set in. After a change, run `npm run fonts`. */
export const COMMON_CHARACTERS =
  ' !"#$%&\'()*+,-./0123456789:;=?@ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz' +
  '\u00a0£€°·•×½‐–—‘’‚“”„«»…ÄÖÜäöüß' +
  ACCENTED_LETTERS +
  ACCENTED_LETTERS.toUpperCase();

/** Returns the subset with the ligatures and `COMMON_CHARACTERS`, as far as the font has them. */
export function createCommonSubset(fontId: FontId): FontSubset {
  const builder = new SubsetBuilder(openPaperFont(fontId));
  for (const text of [...COMMON_CHARACTERS, ...LIGATURES.keys()]) builder.addText(text);
  return builder.createSubset();
}
