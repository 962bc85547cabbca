import { writeFileSync } from 'node:fs';

import { FONTS } from '@inkfold/core/typesetting/fonts';
import { mapValues } from 'es-toolkit';

import { createCommonSubset } from '../functions/src/pdf/text/createCommonSubset';

const OUTPUT_PATH = 'functions/src/pdf/text/generated/commonSubsets.json';

const subsets = mapValues(FONTS, (_face, fontId) => createCommonSubset(fontId));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(subsets)}\n`);
