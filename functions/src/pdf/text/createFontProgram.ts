import { createHash } from 'node:crypto';
import { deflateSync } from 'node:zlib';

import { memoize } from 'es-toolkit';
import type { Font } from 'fontkit';

/** A TrueType subset, ready to embed. */
export interface FontProgram {
  /** Starts with six capitals that distinguish it from other subsets of the font. */
  name: string;
  deflatedBytes: Buffer;
  byteLength: number;
  /** Maps a glyph's id in the font to its id in the subset. */
  subsetIds: Map<number, number>;
}

const SUBSET_TAG_LENGTH = 6;
/** What nearly every English or German issue is set in. */
const COMMON_CHARACTERS =
  ' !"#%&\'()*+,-./0123456789:;=?@ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz' +
  '£€°·ÄÖÜäöüßé–—‘’‚“”„…ﬁﬂ';

function createSubsetTag(bytes: Uint8Array): string {
  const hash = createHash('sha256').update(bytes).digest().subarray(0, SUBSET_TAG_LENGTH);
  return String.fromCharCode(...hash.map((byte) => 'A'.charCodeAt(0) + (byte % 26)));
}

function encodeSubset(font: Font, glyphIds: number[]): FontProgram {
  const subset = font.createSubset();
  const subsetIds = new Map(glyphIds.map((id) => [id, subset.includeGlyph(font.getGlyph(id))]));
  const bytes = subset.encode();
  return {
    name: `${createSubsetTag(bytes)}+${font.postscriptName}`,
    deflatedBytes: deflateSync(bytes),
    byteLength: bytes.length,
    subsetIds,
  };
}

const getCommonGlyphIds = memoize((font: Font) => {
  const glyphs = Array.from(COMMON_CHARACTERS, (character) =>
    font.glyphForCodePoint(character.charCodeAt(0)),
  );
  return new Set([0, ...glyphs.map(({ id }) => id)]);
});

const getCommonProgram = memoize((font: Font) => encodeSubset(font, [...getCommonGlyphIds(font)]));

/** Returns a subset with at least `glyphIds`. The subset of the common characters is encoded only once. */
export function createFontProgram(font: Font, glyphIds: number[]): FontProgram {
  const commonIds = getCommonGlyphIds(font);
  const isCommon = glyphIds.every((id) => commonIds.has(id));
  return isCommon ? getCommonProgram(font) : encodeSubset(font, glyphIds);
}
