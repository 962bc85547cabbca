import { openSync } from 'fontkit';

import { FONTS } from '../fonts';
import { measureText } from './measureText';

const SAMPLE_WORDS = ['The', 'first', 'waffle,', 'Tuesday:', '“AVAILABLE”', 'für', '12', 'Gäste.'];

describe.each(Object.entries(FONTS))('%s', (fontId, { packageName, file, ascent, descent }) => {
  const font = openSync(`node_modules/@expo-google-fonts/${packageName}/${file}`);

  it('measures words within 0.05 em of the font file', () => {
    const errors = SAMPLE_WORDS.map((word) =>
      Math.abs(measureText(word, fontId) - font.layout(word).advanceWidth / font.unitsPerEm),
    );
    expect(Math.max(...errors)).toBeLessThan(0.05);
  });

  it('has the advance of the font file for every character in its table', () => {
    const characters = font.characterSet
      .map((codePoint) => String.fromCodePoint(codePoint))
      .filter((character) => measureText(character, fontId) !== null);

    const staleCharacters = characters.filter((character) => {
      const advance = Math.round((1000 * font.layout(character).advanceWidth) / font.unitsPerEm);
      return measureText(character, fontId) !== advance / 1000;
    });

    expect(characters.length).toBeGreaterThan(200);
    expect(staleCharacters).toEqual([]);
  });

  it('declares the line height of the font file', () => {
    expect(ascent + descent).toBeCloseTo((font.ascent - font.descent) / font.unitsPerEm);
  });
});

it('returns null for a character that the font lacks', () => {
  expect(measureText('京', 'SourceSerif4_400Regular')).toBeNull();
});
