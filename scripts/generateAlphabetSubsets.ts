import { writeFileSync } from 'node:fs';

import { FONTS } from '@inkfold/core/typesetting/fonts';
import { mapValues } from 'es-toolkit';

import { ALPHABETS } from '../functions/src/pdf/text/alphabets';
import { createAlphabetSubset } from '../functions/src/pdf/text/createAlphabetSubset';

const OUTPUT_PATH = 'functions/src/pdf/text/generated/alphabetSubsets.json';

const subsets = mapValues(FONTS, (_face, fontId) =>
  mapValues(ALPHABETS, (_characters, name) => createAlphabetSubset(fontId, name)),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(subsets)}\n`);
