import type { Language } from '@inkfold/core/primitives';

import countryNames from './generated/countryNames.json';
import { matchesSearch } from './matchesSearch';

/** Returns `code` for a country without holiday data, which the list omits. */
export function getCountryName(code: string, language: Language): string {
  return countryNames.find((country) => country.code === code)?.[language] ?? code;
}

/** Returns the codes of the countries whose code, English name or German name matches, by name. */
export function searchCountries(search: string, language: Language): string[] {
  const collator = new Intl.Collator(language);
  return countryNames
    .filter(({ code, en, de }) => matchesSearch(`${code} ${en} ${de}`, search))
    .sort((first, second) => collator.compare(first[language], second[language]))
    .map(({ code }) => code);
}
