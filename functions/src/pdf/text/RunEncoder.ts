import type { FontId } from '@inkfold/core/typesetting/fonts';
import { measureText } from '@inkfold/core/typesetting/text/measureText';
import type { Glyph } from 'fontkit';

import { GLYPH_UNITS_PER_EM, type EmbeddedFont } from './EmbeddedFont';

const SPACE_CODE = 0x20;
const F_CODE = 0x66;
/** By the code of the letter that follows `f`. */
const LIGATURES = new Map([
  [0x69, { text: 'fi', code: 0xfb01 }],
  [0x6c, { text: 'fl', code: 0xfb02 }],
]);

/**
 * Encodes text in a paper font as the operand of `TJ`. Kerning comes from the engine's tables, so a
 * run is exactly as wide as the engine measured it, and needs no OpenType shaping.
 */
export class RunEncoder {
  /** By the pair of a glyph's character code and the next character's. */
  private readonly encodedGlyphs = new Map<number, string>();
  /** Words that a space follows. */
  private readonly ligatedWords = new Map<string, string>();
  private readonly unligatedWords = new Map<string, string>();

  constructor(
    readonly embeddedFont: EmbeddedFont,
    private readonly fontId: FontId,
  ) {}

  /** `wordSpacing` is in em. */
  encodeText(text: string, wordSpacing: number, hasLigatures: boolean): string {
    const spaceOffset = `)${Math.round(-wordSpacing * GLYPH_UNITS_PER_EM)}(`;
    const words = text.split(' ');
    const parts = words.map((word, index) => {
      const nextWord = words[index + 1];
      if (nextWord === undefined) return this.encodeCharacters(word, '', hasLigatures);
      const space = this.getEncodedGlyph(SPACE_CODE, ' ', nextWord.charAt(0));
      return this.getEncodedWord(word, hasLigatures) + space;
    });
    return `[(${parts.join(spaceOffset)})]`;
  }

  private getEncodedWord(word: string, hasLigatures: boolean): string {
    const cache = hasLigatures ? this.ligatedWords : this.unligatedWords;
    let encodedWord = cache.get(word);
    if (encodedWord === undefined) {
      encodedWord = this.encodeCharacters(word, ' ', hasLigatures);
      cache.set(word, encodedWord);
    }
    return encodedWord;
  }

  /** `followingCharacter` decides the kerning of the last glyph. */
  private encodeCharacters(
    text: string,
    followingCharacter: string,
    hasLigatures: boolean,
  ): string {
    const glyphs: string[] = [];
    let index = 0;
    while (index < text.length) {
      const code = text.charCodeAt(index);
      const ligature = hasLigatures && code === F_CODE ? this.findLigature(text, index) : undefined;
      const characters = ligature?.text ?? text.charAt(index);
      index += characters.length;
      glyphs.push(
        this.getEncodedGlyph(
          ligature?.code ?? code,
          characters,
          text.charAt(index) || followingCharacter,
        ),
      );
    }
    return glyphs.join('');
  }

  private findLigature(text: string, index: number) {
    const ligature = LIGATURES.get(text.charCodeAt(index + 1));
    return ligature && this.embeddedFont.font.hasGlyphForCodePoint(ligature.code)
      ? ligature
      : undefined;
  }

  private getEncodedGlyph(code: number, characters: string, nextCharacter: string): string {
    const key = (code << 16) | nextCharacter.charCodeAt(0);
    const cachedGlyph = this.encodedGlyphs.get(key);
    if (cachedGlyph !== undefined) return cachedGlyph;
    const encodedGlyph = this.encodeGlyph(
      this.getGlyph(code, characters),
      characters,
      nextCharacter,
    );
    this.encodedGlyphs.set(key, encodedGlyph);
    return encodedGlyph;
  }

  /** The glyph carries `characters`, so that a copied ligature yields its letters. */
  private getGlyph(code: number, characters: string): Glyph {
    const { font } = this.embeddedFont;
    const codePoints = [...characters].map((character) => character.charCodeAt(0));
    return font.getGlyph(font.glyphForCodePoint(code).id, codePoints);
  }

  private encodeGlyph(glyph: Glyph, characters: string, nextCharacter: string): string {
    const getWidth = (text: string) => (measureText(text, this.fontId) ?? 0) * GLYPH_UNITS_PER_EM;
    const advance = getWidth(characters + nextCharacter) - getWidth(nextCharacter);
    const offset = Math.round(glyph.advanceWidth * this.embeddedFont.scale - advance);
    const code = this.embeddedFont.encodeGlyph(glyph);
    return offset === 0 ? code : `${code})${offset}(`;
  }
}
