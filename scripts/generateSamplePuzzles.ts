// `npm run sample-puzzles`: stores the sample issue's puzzles, so that the app needs no generator.
import { writeFileSync } from 'node:fs';

import { createSamplePuzzles } from './createSamplePuzzles';

const OUTPUT_PATH = 'locales/generated/samplePuzzles.json';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(createSamplePuzzles())}\n`);
