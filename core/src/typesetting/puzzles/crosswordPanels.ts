import { formatClue } from '../../games/crosswordGame';
import type { Crossword } from '../../puzzles/puzzleSchemas';
import { cleanText } from '../articles/createArticle';
import { createCrosswordGrid } from '../figures/puzzleFigures';
import type { LayoutContext } from '../LayoutContext';
import { balanceColumns, fillColumns } from '../modules/flowColumns';
import { createTextRows } from '../text/createTextRows';
import { addSpaceBefore, drawRows, measureRows, type Row } from '../text/Row';
import { createKickerStyle } from '../textStyles';
import { createGridPanel, createRowsPanel, pairPanels, stackPanels, type Panel } from './Panel';
import { createMarkedRow, createPuzzleTextStyle, createTitleRows } from './puzzleRows';

const CELL_EM = 2.1;
/** A label and two clues. Fewer rows than this do not start below the grid. */
const MIN_COLUMN_ROW_COUNT = 3;
/** A narrower space beside a Large Print grid stays empty. */
const MIN_SIDE_COLUMN_EM = 10;

/** Returns one row for each direction's label and one for each clue, whatever the `width`. */
function createClueRows(context: LayoutContext, { clues }: Crossword, width: number): Row[] {
  const style = createPuzzleTextStyle(context, 'body');
  return (['across', 'down'] as const).flatMap((dir) => {
    const clueRows = clues
      .filter((clue) => clue.dir === dir)
      .map((clue) => {
        const marker = String(clue.number);
        const text = formatClue({ ...clue, text: cleanText(clue.text) });
        const entry = { id: `crossword/${dir}/${marker}`, marker, text };
        const row = createMarkedRow(context, entry, style, width);
        return { ...row, spaceBefore: 0.18 * style.fontSize };
      });
    if (clueRows.length === 0) return [];
    const label = { id: `crossword/${dir}`, text: context.text[dir] };
    const labelRows = createTextRows(label, createKickerStyle(context, { leading: 1.3 }), width);
    return [...addSpaceBefore(labelRows, 0.6 * style.fontSize), ...clueRows];
  });
}

/** Two columns: the grid is at the top of the left one, and the clues fill the rest. */
export function createCrosswordPanel(context: LayoutContext, crossword: Crossword): Panel {
  const { frame, gutter, bodySize, text } = context;
  const width = (frame.width - gutter) / 2;
  const grid = createCrosswordGrid(context, crossword, { isSolved: false });
  const cellSize = CELL_EM * bodySize;
  const titleRows = createTitleRows(context, 'crossword', text.crosswordHelp, width);
  const gridPanel = stackPanels(
    [
      createRowsPanel(titleRows),
      createGridPanel(grid, Math.min(width, grid.columnCount * cellSize), cellSize, cellSize),
    ],
    0.5 * bodySize,
  );
  const rows = createClueRows(context, crossword, width);
  const leftTop = gridPanel.minHeight + bodySize;
  const rightTop = 0.5 * bodySize;
  const balancedCount = balanceColumns(rows, [leftTop, rightTop]).ranges[0]?.end ?? 0;
  const leftRows = balancedCount >= MIN_COLUMN_ROW_COUNT ? rows.slice(0, balancedCount) : [];
  const rightRows = rows.slice(leftRows.length);
  const height = Math.max(
    leftRows.length > 0 ? leftTop + measureRows(leftRows) : gridPanel.minHeight,
    rightTop + measureRows(rightRows),
  );
  // The right column is spaced out towards the bottom of the left one.
  const slack = height - rightTop - measureRows(rightRows);
  const extraSpace = Math.min(1.2 * bodySize, slack / Math.max(1, rightRows.length - 1));
  const spacedRows = rightRows.map((row) => ({
    ...row,
    spaceBefore: row.spaceBefore + extraSpace,
  }));
  return {
    minHeight: height,
    maxHeight: height,
    draw(builder, x, y) {
      gridPanel.draw(builder, x, y, gridPanel.minHeight);
      drawRows(builder, leftRows, x, y + leftTop);
      drawRows(builder, spacedRows, x + width + gutter, y + rightTop);
    },
  };
}

/** The clues start beside the grid, if there is space, and continue across the page below it. */
export function createLargePrintCrosswordPanel(
  context: LayoutContext,
  crossword: Crossword,
  cellSize: number,
): Panel {
  const { frame, gutter, bodySize, text } = context;
  const grid = createCrosswordGrid(context, crossword, { isSolved: false });
  const gridWidth = Math.min(frame.width, grid.columnCount * cellSize);
  const gridPanel = createGridPanel(grid, gridWidth, cellSize, cellSize);
  const sideWidth = frame.width - gridWidth - gutter;
  const narrowRows =
    sideWidth >= MIN_SIDE_COLUMN_EM * bodySize ? createClueRows(context, crossword, sideWidth) : [];
  const [sideRowCount = 0] = fillColumns(narrowRows, [0], gridPanel.minHeight).ends;
  const sidePanel = createRowsPanel(narrowRows.slice(0, sideRowCount));
  return stackPanels(
    [
      createRowsPanel(createTitleRows(context, 'crossword', text.crosswordHelp, frame.width)),
      pairPanels(gridPanel, sidePanel, gridWidth + gutter),
      createRowsPanel(createClueRows(context, crossword, frame.width).slice(sideRowCount)),
    ],
    0.45 * bodySize,
  );
}
