import { readFileSync, writeFileSync } from 'node:fs';

import { FONTS } from '@inkfold/core/typesetting/fonts';
import { mapValues, uniq } from 'es-toolkit';

import { ALPHABETS } from '../functions/src/pdf/text/alphabets';
import { createAlphabetSubset } from '../functions/src/pdf/text/createAlphabetSubset';

const OUTPUT_DIRECTORY = 'functions/src/pdf/text/generated';

function readFontLicense(packageName: string): string {
  const text = readFileSync(`node_modules/@expo-google-fonts/${packageName}/LICENSE_FONT`, 'utf8');
  return `# ${packageName}\n\n${text.replaceAll('\r', '').trim()}\n`;
}

const subsets = mapValues(FONTS, (_face, fontId) =>
  mapValues(ALPHABETS, (_characters, name) => createAlphabetSubset(fontId, name)),
);
writeFileSync(`${OUTPUT_DIRECTORY}/alphabetSubsets.json`, `${JSON.stringify(subsets)}\n`);

// The licence requires its text with each copy, and a subset lacks the font's `name` table.
const packageNames = uniq(Object.values(FONTS).map(({ packageName }) => packageName));
writeFileSync(
  `${OUTPUT_DIRECTORY}/FONT_LICENSES.txt`,
  packageNames.map(readFontLicense).join('\n'),
);
