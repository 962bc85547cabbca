import type { IssueContent, Story } from '../issue/IssueContent';
import { generateCrossword, getCrosswordOmission } from '../puzzles/generateCrossword';
import { generateQuiz } from '../puzzles/generateQuiz';
import { generateSudoku } from '../puzzles/generateSudoku';
import type { CompositionInput } from './CompositionInput';

type Puzzles = Pick<IssueContent, 'crossword' | 'crosswordOmission' | 'sudoku' | 'quiz'>;

/** Returns the puzzles that the circle has not disabled. The generators leave serious news out. */
export function composePuzzles(
  { circle, number }: CompositionInput,
  stories: Story[],
  weeklyAnswers: IssueContent['weeklyQuestion'],
): Puzzles {
  const { language, isCrosswordDisabled, isSudokuDisabled, isQuizDisabled } = circle;
  const seed = `${circle.id}:${number}`;
  const crossword = isCrosswordDisabled
    ? null
    : generateCrossword(stories, language, seed, weeklyAnswers);
  const getOmission = () =>
    isCrosswordDisabled ? 'disabled' : getCrosswordOmission(stories, language);
  return {
    crossword,
    crosswordOmission: crossword ? null : getOmission(),
    sudoku: isSudokuDisabled ? null : generateSudoku(seed),
    quiz: isQuizDisabled
      ? null
      : generateQuiz(stories, language, seed, { weeklyAnswers, crossword }),
  };
}
