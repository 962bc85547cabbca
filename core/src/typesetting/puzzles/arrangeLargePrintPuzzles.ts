import { compact } from 'es-toolkit/array/compact';

import type { IssueContent } from '../../issue/IssueContent';
import type { Crossword } from '../../puzzles/puzzleSchemas';
import type { LayoutContext } from '../LayoutContext';
import { createLargePrintCrosswordPanel } from './crosswordPanels';
import { createSolutionPanel, createSudokuPanel } from './gridPanels';
import { createRowsPanel, stackPanels, type Panel } from './Panel';
import { createQuizRows } from './quizPanels';

/** In points, in order of preference. The smallest has clue numbers of 12 points. */
const CELL_SIZES = [40, 36, 32, 30, 28];

/** The grid and its clues must share a page, so the cells shrink first and then the type. */
function fitCrossword(context: LayoutContext, crossword: Crossword, height: number): Panel {
  for (let bodySize = context.bodySize; bodySize > 0; bodySize--) {
    for (const cellSize of CELL_SIZES) {
      const panel = createLargePrintCrosswordPanel({ ...context, bodySize }, crossword, cellSize);
      if (panel.minHeight <= height) return panel;
    }
  }
  throw new RangeError(`A grid of ${crossword.grid.length} rows exceeds height ${height}`);
}

/** Returns one panel of at most `height` for each page. Only the quiz can span two, between questions. */
export function arrangeLargePrintPuzzles(
  context: LayoutContext,
  { crossword, sudoku, quiz, previousCrossword }: IssueContent,
  height: number,
): Panel[] {
  const { width } = context.frame;
  const gap = 0.8 * context.bodySize;
  const panels = compact([
    crossword && fitCrossword(context, crossword, height),
    sudoku && createSudokuPanel(context, sudoku, width),
    ...(quiz ? createQuizRows(context, quiz, width).map((row) => createRowsPanel([row])) : []),
    previousCrossword && createSolutionPanel(context, previousCrossword, width),
  ]);
  const pagePanels: Panel[][] = [];
  for (const panel of panels) {
    const lastPage = pagePanels.at(-1);
    if (lastPage && stackPanels([...lastPage, panel], gap).minHeight <= height)
      lastPage.push(panel);
    else pagePanels.push([panel]);
  }
  return pagePanels.map((page) => stackPanels(page, gap));
}
