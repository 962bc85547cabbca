import type { Font, Glyph } from 'fontkit';

import { convertToGlyphUnits, createFontSubset } from './createFontSubset';
import { findGlyph } from './findGlyph';
import type { FontSubset } from './FontSubset';
import type { SubsetGlyph } from './RunEncoder';

/** Collects the glyphs of a font that one document uses. */
export class SubsetBuilder {
  /**
   * Character codes, in insertion order. Several Arabic letters share one outline, so a code stands
   * for a fontkit `Glyph`, which is an outline together with the characters that produced it.
   */
  private readonly codes = new Map<Glyph, number>();

  constructor(private readonly font: Font) {
    this.addGlyph(font.getGlyph(0));
  }

  /** Returns the character code of `glyph`. */
  addGlyph(glyph: Glyph): number {
    const code = this.codes.get(glyph) ?? this.codes.size;
    this.codes.set(glyph, code);
    return code;
  }

  /** Adds the glyph of a character or a ligature. Returns null if the font has none. */
  addText(text: string): SubsetGlyph | null {
    const glyph = findGlyph(this.font, text);
    if (glyph === null) return null;
    return {
      code: this.addGlyph(glyph),
      width: convertToGlyphUnits(glyph.advanceWidth, this.font),
    };
  }

  createSubset(): FontSubset {
    return createFontSubset(this.font, [...this.codes.keys()]);
  }
}
