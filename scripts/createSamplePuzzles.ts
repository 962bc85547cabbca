import { listStories } from '@inkfold/core/issue/IssueContent';
import { languageSchema } from '@inkfold/core/primitives';
import { generateCrossword } from '@inkfold/core/puzzles/generateCrossword';
import { generateSudoku } from '@inkfold/core/puzzles/generateSudoku';

import { getSampleIssue } from '../locales/getSampleIssue';

const SEED = 'sample';

/** Returns the Sudoku of the sample issue, and its crossword in each language. */
export function createSamplePuzzles() {
  const crosswords = languageSchema.options.map((language) => {
    const stories = listStories(getSampleIssue(language));
    return [language, generateCrossword(stories, language, SEED)] as const;
  });
  return { crosswords: Object.fromEntries(crosswords), sudoku: generateSudoku(SEED) };
}
