import { splitByAlphabet } from './alphabets';

it.each([
  ['Grüße, José!', [['Grüße, José!', 'latin']]],
  ['Привет, мир.', [['Привет, мир.', 'cyrillic']]],
  [
    'By Δημήτρης (8)',
    [
      ['By ', 'latin'],
      ['Δημήτρης ', 'greek'],
      ['(8)', 'latin'],
    ],
  ],
  [
    'Győző',
    [
      ['Gy', 'latin'],
      ['ő', null],
      ['z', 'latin'],
      ['ő', null],
    ],
  ],
])('splits %s by alphabet', (text, expectedParts) => {
  const parts = splitByAlphabet(text).map(({ start, end, alphabetName }) => [
    text.slice(start, end),
    alphabetName,
  ]);

  expect(parts).toEqual(expectedParts);
});
