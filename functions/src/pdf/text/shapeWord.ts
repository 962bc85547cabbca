import type { Font, Glyph } from 'fontkit';

export interface KernedGlyph {
  glyph: Glyph;
  /** Added to the glyph's advance, in font units. */
  kerning: number;
}

const WITHOUT_LIGATURES = { liga: false, clig: false };

/** By font and character pair. Null marks a pair that the font substitutes, such as a ligature. */
const kerningCaches = new Map<Font, Map<string, number | null>>();

function shapeFully(font: Font, word: string, hasLigatures: boolean): KernedGlyph[] {
  const { glyphs, positions } = font.layout(word, hasLigatures ? [] : { ...WITHOUT_LIGATURES });
  return glyphs.map((glyph, index) => ({
    glyph,
    kerning: (positions[index]?.xAdvance ?? 0) - glyph.advanceWidth,
  }));
}

function getPairKerning(font: Font, pair: string): number | null {
  const cache = kerningCaches.get(font) ?? new Map<string, number | null>();
  const cachedKerning = cache.get(pair);
  if (cachedKerning !== undefined) return cachedKerning;
  const [left, right] = shapeFully(font, pair, true);
  const isSubstituted = !left || !right || left.glyph.id !== font.glyphsForString(pair)[0]?.id;
  const kerning = isSubstituted ? null : left.kerning;
  kerningCaches.set(font, cache.set(pair, kerning));
  return kerning;
}

/**
 * Shapes a word of a paper font from cached pair kerning. An OpenType pass costs about as much for
 * a pair as for a word, and an issue has far fewer distinct pairs than words.
 */
export function shapeWord(font: Font, word: string, hasLigatures: boolean): KernedGlyph[] {
  const glyphs: KernedGlyph[] = [];
  for (let index = 0; index < word.length; index++) {
    const pair = word.slice(index, index + 2);
    const kerning = pair.length === 2 ? getPairKerning(font, pair) : 0;
    if (kerning === null) return shapeFully(font, word, hasLigatures);
    glyphs.push({ glyph: font.glyphForCodePoint(word.charCodeAt(index)), kerning });
  }
  return glyphs;
}
