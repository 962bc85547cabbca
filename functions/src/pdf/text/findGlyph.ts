import type { Font, Glyph } from 'fontkit';

/** Code points by the letters that they replace. */
export const LIGATURES = new Map([
  ['fi', 0xfb01],
  ['fl', 0xfb02],
]);

/**
 * Returns the glyph of `text`, which is one UTF-16 unit or a key of `LIGATURES`, or null if `font`
 * has none. The glyph carries `text`, so that a copied ligature yields its letters.
 */
export function findGlyph(font: Font, text: string): Glyph | null {
  const codePoint = LIGATURES.get(text) ?? text.charCodeAt(0);
  if (!font.hasGlyphForCodePoint(codePoint)) return null;
  const codePoints = Array.from(text, (character) => character.charCodeAt(0));
  return font.getGlyph(font.glyphForCodePoint(codePoint).id, codePoints);
}
