import { range } from 'es-toolkit';

import { isCleanLine } from './isCleanLine';

it.each([
  ['Małgorzata’s well\u2010being – 5 €', true],
  ['two  spaces', false],
  ['two\nlines', false],
  ['no\u00a0break', false],
  ['soft\u00adhyphen', false],
  ['Gru\u0308ße', false],
])('is for %j %s', (text, expectedResult) => {
  expect(isCleanLine(text)).toBe(expectedResult);
});

it('accepts only visible characters that NFC leaves unchanged, and the space', () => {
  const characters = range(0x10000)
    .map((code) => String.fromCharCode(code))
    .filter(isCleanLine);

  const irregularCharacters = characters.filter(
    (character) => /[\s\p{C}\p{M}]/u.test(character) || character.normalize('NFC') !== character,
  );

  expect(irregularCharacters).toEqual([' ']);
});
