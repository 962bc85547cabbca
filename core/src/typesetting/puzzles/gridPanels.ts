import type { Crossword, Sudoku } from '../../puzzles/puzzleSchemas';
import { getPuzzleTitle } from '../articles/createPuzzleSection';
import { createCrosswordGrid, createSudokuGrid } from '../figures/puzzleFigures';
import type { LayoutContext } from '../LayoutContext';
import { createTextRows } from '../text/createTextRows';
import { createKickerStyle } from '../textStyles';
import { createGridPanel, createRowsPanel, stackPanels, type Panel } from './Panel';
import { createTitleRows } from './puzzleRows';

/** The range of cell sizes, in em. In Large Print, the smallest letters and digits have 18 points. */
const CELL_EMS = {
  regular: { sudoku: [1.75, 3.9], solution: [0.85, 2] },
  largePrint: { sudoku: [1.85, 3.2], solution: [1.45, 2] },
} as const;

function getCellSizes(context: LayoutContext, kind: 'sudoku' | 'solution'): [number, number] {
  const [minEm, maxEm] = CELL_EMS[context.isLargePrint ? 'largePrint' : 'regular'][kind];
  return [minEm * context.bodySize, maxEm * context.bodySize];
}

export function createSudokuPanel(context: LayoutContext, sudoku: Sudoku, width: number): Panel {
  const grid = createSudokuGrid(context, sudoku.givens);
  const align = width === context.frame.width ? 'center' : 'left';
  return stackPanels(
    [
      createRowsPanel(createTitleRows(context, 'sudoku', context.text.sudokuHelp, width, align)),
      createGridPanel(grid, width, ...getCellSizes(context, 'sudoku')),
    ],
    0.4 * context.bodySize,
  );
}

export function createSolutionPanel(
  context: LayoutContext,
  crossword: Crossword,
  width: number,
): Panel {
  const title = getPuzzleTitle('solution', context.text);
  const titleRows = context.isLargePrint
    ? createTitleRows(context, 'solution', '', width, 'center')
    : createTextRows(title, createKickerStyle(context, { align: 'center' }), width);
  const grid = createCrosswordGrid(context, crossword, { isSolved: true });
  return stackPanels(
    [
      createRowsPanel(titleRows),
      createGridPanel(grid, width, ...getCellSizes(context, 'solution')),
    ],
    0.3 * context.bodySize,
  );
}
