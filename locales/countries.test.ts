import { getCountryName, searchCountries } from './countries';

it.each(['Austria', 'Österreich', ' osterr '])('finds AT for the search %j', (search) => {
  expect(searchCountries(search, 'en')).toEqual(['AT']);
});

it.each([
  ['CH', 'en', 'Switzerland'],
  ['CH', 'de', 'Schweiz'],
  ['ZZ', 'de', 'ZZ'],
])('names %s in %s %s', (code, language, expectedName) => {
  expect(getCountryName(code, language)).toBe(expectedName);
});
