import type { IssueContent } from '../../issue/IssueContent';
import type { PaperText } from '../../paperText/getPaperText';
import type { Crossword, Quiz, Sudoku } from '../../puzzles/puzzleSchemas';
import type { Article, ArticleSection, TextBlock } from './Article';
import { createArticle, createBlocks, wrapArticles } from './createArticle';

const OPTION_LETTERS = 'ABCDEFGH';
const CLUE_GAP = /_{2,}/g;

function createPlayHint(id: string, text: PaperText): TextBlock[] {
  const options = { medium: 'screen', speech: '', isSpaced: true } as const;
  return createBlocks(`${id}/hint`, 'label', text.tapToPlay, options);
}

function listClueBlocks(crossword: Crossword, dir: 'across' | 'down', text: PaperText) {
  const clues = crossword.clues.filter((clue) => clue.dir === dir);
  if (clues.length === 0) return [];
  return [
    ...createBlocks(`crossword/${dir}`, 'label', text[dir], { isSpaced: true }),
    ...clues.flatMap(({ number, text: clueText }) =>
      createBlocks(`crossword/${dir}/${number}`, 'body', clueText, {
        marker: String(number),
        speech: `${number}: ${clueText.replace(CLUE_GAP, text.spokenGap)}`,
      }),
    ),
  ];
}

function createCrosswordArticle(crossword: Crossword, text: PaperText): Article {
  return createArticle('crossword', 'note', {
    headline: text.crossword,
    byline: text.crosswordHelp,
    figure: { kind: 'crossword', crossword, isSolved: false },
    blocks: [
      ...listClueBlocks(crossword, 'across', text),
      ...listClueBlocks(crossword, 'down', text),
      ...createPlayHint('crossword', text),
    ],
    target: { kind: 'puzzle', puzzle: 'crossword' },
  });
}

function createSudokuArticle({ givens }: Sudoku, text: PaperText): Article {
  return createArticle('sudoku', 'note', {
    headline: text.sudoku,
    figure: { kind: 'sudoku', givens },
    blocks: [
      ...createBlocks('sudoku/help', 'signature', text.sudokuHelp),
      ...createPlayHint('sudoku', text),
    ],
    target: { kind: 'puzzle', puzzle: 'sudoku' },
  });
}

function createQuizArticle({ questions }: Quiz, text: PaperText): Article {
  const answers = questions.map(
    ({ answerIndex }, index) => `${index + 1}${OPTION_LETTERS.charAt(answerIndex).toLowerCase()}`,
  );
  const questionBlocks = questions.flatMap((question, index) => [
    ...createBlocks(`quiz/${index}/text`, 'strong', question.text, {
      marker: String(index + 1),
      isSpaced: true,
      speech: question.text.replace(CLUE_GAP, text.spokenGap),
    }),
    ...question.options.flatMap((option, optionIndex) => {
      const marker = OPTION_LETTERS.charAt(optionIndex);
      return createBlocks(`quiz/${index}/${marker}`, 'body', option, {
        marker,
        speech: `${marker}: ${option}`,
        keepsWithNext: optionIndex < question.options.length - 1,
      });
    }),
  ]);
  return createArticle('quiz', 'box', {
    kicker: text.quiz,
    headline: text.quizHeadline,
    blocks: [
      ...questionBlocks,
      ...createBlocks('quiz/answers', 'footnote', text.formatQuizAnswers(answers.join(', ')), {
        medium: 'print',
        speech: '',
        isSpaced: true,
      }),
      ...createPlayHint('quiz', text),
    ],
    target: { kind: 'puzzle', puzzle: 'quiz' },
  });
}

export function createPuzzleSection(content: IssueContent, text: PaperText): ArticleSection {
  const { crossword, sudoku, quiz, previousCrossword } = content;
  const isSudokuAlone = !crossword && !quiz?.questions.length && !previousCrossword;
  const placement = isSudokuAlone ? 'floating' : 'named';
  return wrapArticles({ id: 'puzzles', title: text.sections.puzzles, placement }, [
    crossword && createCrosswordArticle(crossword, text),
    sudoku && createSudokuArticle(sudoku, text),
    quiz?.questions.length ? createQuizArticle(quiz, text) : null,
    previousCrossword &&
      createArticle('solution', 'note', {
        kicker: text.previousSolution,
        figure: { kind: 'crossword', crossword: previousCrossword, isSolved: true },
      }),
  ]);
}
