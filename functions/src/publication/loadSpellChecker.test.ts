import { loadSpellChecker } from './loadSpellChecker';

it.each([
  ['Colour', 'en'],
  ['color', 'en'],
  ['CORNWALL', 'en'],
  ['Geburtstag', 'de'],
  ['Apfelkuchen', 'de'],
  ['Straße', 'de'],
  ['Kürbis', 'de'],
])('accepts %j in %s', async (word, language) => {
  const isSpelledCorrectly = await loadSpellChecker();
  expect(isSpelledCorrectly(word, language)).toBe(true);
});

it.each([
  ['gardn', 'en'],
  ['Wedidng', 'en'],
  ['Geburstag', 'de'],
  ['Farrad', 'de'],
])('rejects %j in %s', async (word, language) => {
  const isSpelledCorrectly = await loadSpellChecker();
  expect(isSpelledCorrectly(word, language)).toBe(false);
});
