import type { IssueContent } from '../../issue/IssueContent';
import type { PaperText } from '../../paperText/getPaperText';
import { listPuzzleKinds, type PuzzleKind, type Sudoku } from '../../puzzles/puzzleSchemas';
import type { Passage } from '../text/Passage';
import type { Article, ArticleSection } from './Article';
import { createArticle, createBlocks, wrapArticles } from './createArticle';

export const PUZZLE_SECTION_ID = 'puzzles';

/** The one passage of a puzzle that both print and screen show, and so the one that is read aloud. */
export function getPuzzleTitle(kind: PuzzleKind, text: PaperText): Passage {
  return { id: `${kind}/headline`, text: text.puzzleTitles[kind] };
}

/** A Sudoku that is the only puzzle gets no page of its own, and fills a gap among the stories. */
export function hasPuzzlePage(content: IssueContent): boolean {
  return listPuzzleKinds(content).some((kind) => kind !== 'sudoku');
}

function createSudokuArticle({ givens }: Sudoku, text: PaperText): Article {
  const hintOptions = { medium: 'screen', speech: '', isSpaced: true } as const;
  return createArticle('sudoku', 'note', {
    headline: text.puzzleTitles.sudoku,
    figure: { kind: 'sudoku', givens },
    blocks: [
      ...createBlocks('sudoku/help', 'signature', text.sudokuHelp),
      ...createBlocks('sudoku/hint', 'label', text.tapToPlay, hintOptions),
    ],
    target: { kind: 'puzzle', puzzle: 'sudoku' },
  });
}

/** The articles of a `separate` section hold only the titles. `PuzzleLayouter` draws the puzzles. */
export function createPuzzleSection(content: IssueContent, text: PaperText): ArticleSection {
  const heading = { id: PUZZLE_SECTION_ID, title: text.sections.puzzles };
  if (!hasPuzzlePage(content)) {
    const article = content.sudoku && createSudokuArticle(content.sudoku, text);
    return wrapArticles({ ...heading, placement: 'floating' }, [article]);
  }
  return wrapArticles(
    { ...heading, placement: 'separate' },
    listPuzzleKinds(content).map((kind) => ({
      ...createArticle(kind, 'note', {}),
      headline: getPuzzleTitle(kind, text),
    })),
  );
}
