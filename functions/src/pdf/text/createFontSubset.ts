import { createHash } from 'node:crypto';
import { deflateSync } from 'node:zlib';

import { chunk } from 'es-toolkit';
import type { Font, Glyph } from 'fontkit';

import { GLYPH_UNITS_PER_EM, type FontSubset } from './FontSubset';
import { formatHexCode, formatUtf16 } from './pdfSyntax';

const SUBSET_TAG_LENGTH = 6;
const MAX_CMAP_BLOCK_LENGTH = 100;

function createSubsetTag(bytes: Uint8Array): string {
  const hash = createHash('sha256').update(bytes).digest().subarray(0, SUBSET_TAG_LENGTH);
  return String.fromCharCode(...hash.map((byte) => 'A'.charCodeAt(0) + (byte % 26)));
}

function createUnicodeMap(texts: string[]): string {
  const entries = texts.flatMap((text, code) =>
    text === '' ? [] : `<${formatHexCode(code)}> <${formatUtf16(text)}>`,
  );
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...chunk(entries, MAX_CMAP_BLOCK_LENGTH).map(
      (block) => `${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`,
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function encodeStream(data: Uint8Array | string): string {
  return deflateSync(data).toString('base64');
}

/** Converts `value` from the units of `font`. */
export function convertToGlyphUnits(value: number, font: Font): number {
  return (value * GLYPH_UNITS_PER_EM) / font.unitsPerEm;
}

/** A glyph's index in `glyphs` is its character code. The first one must be `.notdef`. */
export function createFontSubset(font: Font, glyphs: Glyph[]): FontSubset {
  const { bbox } = font;
  const convert = (value: number) => convertToGlyphUnits(value, font);
  const subset = font.createSubset();
  const glyphIds = glyphs.map((glyph) => subset.includeGlyph(glyph));
  const program = subset.encode();
  const texts = glyphs.map(({ codePoints }) => String.fromCodePoint(...codePoints));
  return {
    name: `${createSubsetTag(program)}+${font.postscriptName}`,
    metrics: {
      FontBBox: [bbox.minX, bbox.minY, bbox.maxX, bbox.maxY].map(convert),
      ItalicAngle: font.italicAngle,
      Ascent: convert(font.ascent),
      Descent: convert(font.descent),
      CapHeight: convert(font.capHeight),
    },
    texts,
    widths: glyphs.map(({ advanceWidth }) => convert(advanceWidth)),
    program: encodeStream(program),
    programLength: program.length,
    glyphIdMap: glyphIds.map(formatHexCode).join(''),
    unicodeMap: encodeStream(createUnicodeMap(texts)),
  };
}
