import type { IssueContent, Story } from '../issue/IssueContent';
import { generateCrossword, getCrosswordOmission } from '../puzzles/generateCrossword';
import { generateQuiz } from '../puzzles/generateQuiz';
import { generateSudoku } from '../puzzles/generateSudoku';
import type { SpellChecker } from '../puzzles/listAnswerWords';
import { listWords, normalizeLetters } from '../puzzles/puzzleWords';
import type { CompositionInput } from './CompositionInput';

type Puzzles = Pick<IssueContent, 'crossword' | 'crosswordOmission' | 'sudoku' | 'quiz'>;

/** Returns the input's spell checker, extended by the members' names. */
function createSpellChecker({
  members,
  isSpelledCorrectly,
}: CompositionInput): SpellChecker | undefined {
  if (!isSpelledCorrectly) return undefined;
  const nameWords = [...members.values()].flatMap(({ displayName }) => listWords(displayName));
  const names = new Set(nameWords.map(({ letters }) => letters));
  return (word, language) =>
    names.has(normalizeLetters(word)) || isSpelledCorrectly(word, language);
}

/** Returns the puzzles that the circle has not disabled. The generators leave serious news out. */
export function composePuzzles(
  input: CompositionInput,
  stories: Story[],
  weeklyAnswers: IssueContent['weeklyQuestion'],
): Puzzles {
  const { language, isCrosswordDisabled, isSudokuDisabled, isQuizDisabled } = input.circle;
  const seed = `${input.circle.id}:${input.number}`;
  const isSpelledCorrectly = createSpellChecker(input);
  const crossword = isCrosswordDisabled
    ? null
    : generateCrossword(stories, language, seed, { weeklyAnswers, isSpelledCorrectly });
  const getOmission = () =>
    isCrosswordDisabled ? 'disabled' : getCrosswordOmission(stories, language, isSpelledCorrectly);
  return {
    crossword,
    crosswordOmission: crossword ? null : getOmission(),
    sudoku: isSudokuDisabled ? null : generateSudoku(seed),
    quiz: isQuizDisabled
      ? null
      : generateQuiz(stories, language, seed, { weeklyAnswers, crossword }),
  };
}
