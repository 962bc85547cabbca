import type { Crossword } from '../../puzzles/puzzleSchemas';
import { getCenteredRect } from '../arithmetic';
import type { LayoutContext } from '../LayoutContext';
import type { PageBuilder } from '../PageBuilder';
import { createTextStyle } from '../textStyles';
import { PENALTIES } from '../tuning';
import type { Figure, FigureSpace } from './Figure';

const SUDOKU_SIZE = 9;
/** Preferred cell sizes: for a grid that is filled in by hand, and for a printed solution. */
const WRITABLE_CELL_EM = 2;
const SOLUTION_CELL_EM = 1.05;
/** The tint around a grid, in cells. */
const GRID_PADDING = 0.3;

interface GridPosition {
  x: number;
  y: number;
  cellSize: number;
}

function drawCellText(
  context: LayoutContext,
  builder: PageBuilder,
  text: string,
  { x, y, cellSize }: GridPosition,
): void {
  const style = createTextStyle(context, 'label', cellSize * 0.55, { align: 'center' });
  builder.addLabel(text, { ...style, lineHeight: cellSize }, { x, y, width: cellSize });
}

interface Grid {
  columnCount: number;
  rowCount: number;
  preferredCellSize: number;
  draw(builder: PageBuilder, position: GridPosition): void;
}

/** Centres a grid on a tinted background that covers the whole figure. */
function createGridFigure(grid: Grid, { width, maxHeight }: FigureSpace): Figure {
  const { columnCount, rowCount, preferredCellSize } = grid;
  const paddedRowCount = rowCount + 2 * GRID_PADDING;
  const maxCellSize = Math.min(
    width / (columnCount + 2 * GRID_PADDING),
    maxHeight / paddedRowCount,
    1.5 * preferredCellSize,
  );
  const minCellSize = Math.min(maxCellSize, 0.85 * preferredCellSize);
  return {
    minHeight: minCellSize * paddedRowCount,
    maxHeight: Math.min(1.1 * maxCellSize * paddedRowCount, maxHeight),
    blankWidth: (width - minCellSize * columnCount) / 6,
    penalty: PENALTIES.undersizedGrid * Math.min(0, Math.log(maxCellSize / preferredCellSize)) ** 2,
    draw(builder, x, y, height) {
      const cellSize = Math.min(maxCellSize, height / paddedRowCount);
      builder.addRect(x, y, width, height, 'tint');
      const bounds = { x, y, width, height };
      const rect = getCenteredRect(bounds, cellSize * columnCount, cellSize * rowCount);
      grid.draw(builder, { ...rect, cellSize });
    },
  };
}

function getCell({ x, y, cellSize }: GridPosition, row: number, column: number): GridPosition {
  return { x: x + column * cellSize, y: y + row * cellSize, cellSize };
}

export function createSudokuFigure(context: LayoutContext, givens: string, space: FigureSpace) {
  const drawGrid = (builder: PageBuilder, position: GridPosition) => {
    const { x, y, cellSize } = position;
    const size = SUDOKU_SIZE * cellSize;
    builder.addRect(x, y, size, size, 'background');
    for (let index = 1; index < SUDOKU_SIZE; index++) {
      const thickness = index % 3 === 0 ? 1.2 : 0.4;
      const offset = index * cellSize - thickness / 2;
      builder.addRect(x + offset, y, thickness, size, 'text');
      builder.addRect(x, y + offset, size, thickness, 'text');
    }
    builder.addFrame({ x, y, width: size, height: size }, 1.4, 'text');
    [...givens].forEach((digit, index) => {
      const cell = getCell(position, Math.floor(index / SUDOKU_SIZE), index % SUDOKU_SIZE);
      if (digit !== '0') drawCellText(context, builder, digit, cell);
    });
  };
  const preferredCellSize = WRITABLE_CELL_EM * context.bodySize;
  const grid = { columnCount: SUDOKU_SIZE, rowCount: SUDOKU_SIZE, preferredCellSize };
  return createGridFigure({ ...grid, draw: drawGrid }, space);
}

export function createCrosswordFigure(
  context: LayoutContext,
  { grid, clues }: Crossword,
  isSolved: boolean,
  space: FigureSpace,
): Figure {
  const cells = grid.flatMap((letters, row) =>
    [...letters].flatMap((letter, column) => (letter === '#' ? [] : [{ letter, row, column }])),
  );
  const columnCount = Math.max(1, ...grid.map((letters) => letters.length));
  const rowCount = grid.length;
  const numberedClues = new Map(clues.map((clue) => [clue.number, clue]));
  const drawGrid = (builder: PageBuilder, position: GridPosition) => {
    const { x, y, cellSize } = position;
    builder.addPath(
      { x, y, width: cellSize * columnCount, height: cellSize * rowCount },
      cells.map(({ row, column }) => `M${column} ${row}h1v1h-1z`).join(''),
      { fill: 'background', stroke: 'text', strokeWidth: 0.7 / cellSize, scale: cellSize },
    );
    if (isSolved) {
      for (const { letter, row, column } of cells) {
        drawCellText(context, builder, letter, getCell(position, row, column));
      }
      return;
    }
    const numberStyle = createTextStyle(context, 'label', 0.3 * cellSize, { leading: 1.3 });
    for (const { number, row, column } of numberedClues.values()) {
      const cell = getCell(position, row, column);
      const box = { x: cell.x + 0.07 * cellSize, y: cell.y, width: 0.9 * cellSize };
      builder.addLabel(String(number), numberStyle, box);
    }
  };
  const preferredCellSize = (isSolved ? SOLUTION_CELL_EM : WRITABLE_CELL_EM) * context.bodySize;
  return createGridFigure({ columnCount, rowCount, preferredCellSize, draw: drawGrid }, space);
}
