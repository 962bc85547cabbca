import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { languageSchema } from '@inkfold/core/primitives';
import Holidays from 'date-holidays';

// Hermes has no `Intl.DisplayNames`, so the app bundles the names of the countries that have holidays.
const OUTPUT_PATH = 'locales/generated/countryNames.json';

function getCountry(code: string): Record<string, string | undefined> {
  const names = languageSchema.options.map((language) => [
    language,
    new Intl.DisplayNames(language, { type: 'region' }).of(code),
  ]);
  return { code, ...Object.fromEntries(names) };
}

const lines = Object.keys(new Holidays().getCountries()).map((code) =>
  JSON.stringify(getCountry(code)),
);
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
