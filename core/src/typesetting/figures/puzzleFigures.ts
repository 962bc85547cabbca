import type { Crossword } from '../../puzzles/puzzleSchemas';
import type { LayoutContext } from '../LayoutContext';
import type { PageBuilder } from '../PageBuilder';
import { createTextStyle } from '../textStyles';
import type { Figure, FigureSpace } from './Figure';

const SUDOKU_SIZE = 9;
/** Cell sizes in points: for a pencil, and for a printed solution. */
const PENCIL_CELL_SIZE = 26;
const SOLUTION_CELL_SIZE = 14;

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

/** Returns the largest cell that fits, and a figure's size and rating for it. */
function fitGrid(space: FigureSpace, columnCount: number, rowCount: number, preferredSize: number) {
  const cellSize = Math.min(
    space.width / columnCount,
    space.maxHeight / rowCount,
    1.5 * preferredSize,
  );
  return {
    minHeight: 0.8 * cellSize * rowCount,
    maxHeight: cellSize * rowCount,
    blankWidth: space.width - cellSize * columnCount,
    badness: 12 * Math.log(cellSize / preferredSize) ** 2,
  };
}

export function createSudokuFigure(
  context: LayoutContext,
  givens: string,
  space: FigureSpace,
): Figure {
  const fit = fitGrid(
    space,
    SUDOKU_SIZE,
    SUDOKU_SIZE,
    PENCIL_CELL_SIZE * (context.isScreen || context.isLargePrint ? 1.5 : 1),
  );
  return {
    ...fit,
    minHeight: fit.maxHeight,
    draw(builder, left, y, size) {
      const x = left + (space.width - size) / 2;
      const cellSize = size / SUDOKU_SIZE;
      for (const boxIndex of [1, 3, 5, 7]) {
        const boxX = x + (boxIndex % 3) * 3 * cellSize;
        const boxY = y + Math.floor(boxIndex / 3) * 3 * cellSize;
        builder.addRect(boxX, boxY, 3 * cellSize, 3 * cellSize, 'tint');
      }
      for (let index = 1; index < SUDOKU_SIZE; index++) {
        const thickness = index % 3 === 0 ? 1.2 : 0.4;
        const offset = index * cellSize - thickness / 2;
        builder.addRect(x + offset, y, thickness, size, 'text');
        builder.addRect(x, y + offset, size, thickness, 'text');
      }
      builder.addFrame({ x, y, width: size, height: size }, 1.4, 'text');
      [...givens].forEach((digit, index) => {
        if (digit === '0') return;
        drawCellText(context, builder, digit, {
          x: x + (index % SUDOKU_SIZE) * cellSize,
          y: y + Math.floor(index / SUDOKU_SIZE) * cellSize,
          cellSize,
        });
      });
    },
  };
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
  // Half a cell of tint surrounds the grid.
  const columnCount = Math.max(0, ...grid.map((letters) => letters.length)) + 1;
  const rowCount = grid.length + 1;
  const preferredSize = isSolved ? SOLUTION_CELL_SIZE : PENCIL_CELL_SIZE;
  const fit = fitGrid(space, columnCount, rowCount, preferredSize * (context.bodySize / 10.5));
  return {
    ...fit,
    maxHeight: Math.min(1.15 * fit.maxHeight, space.maxHeight),
    blankWidth: fit.blankWidth / 4,
    draw(builder, left, top, height) {
      const cellSize = Math.min(height, fit.maxHeight) / rowCount;
      const x = left + (space.width - cellSize * columnCount) / 2;
      const y = top + (height - cellSize * rowCount) / 2;
      const getCell = ({ row, column }: { row: number; column: number }) => ({
        x: x + (column + 0.5) * cellSize,
        y: y + (row + 0.5) * cellSize,
        cellSize,
      });
      builder.addRect(left, top, space.width, height, 'tint');
      builder.addPath(
        { x, y, width: cellSize * columnCount, height: cellSize * rowCount },
        cells.map(({ row, column }) => `M${column + 0.5} ${row + 0.5}h1v1h-1z`).join(''),
        { fill: 'background', stroke: 'text', strokeWidth: 0.7 / cellSize, scale: cellSize },
      );
      if (isSolved) {
        for (const cell of cells) drawCellText(context, builder, cell.letter, getCell(cell));
        return;
      }
      const numberSize = cellSize * (context.isLargePrint ? 0.36 : 0.26);
      const numberStyle = createTextStyle(context, 'label', numberSize, { leading: 1.3 });
      for (const [number, clue] of new Map(clues.map((each) => [each.number, each]))) {
        const cell = getCell(clue);
        const box = { x: cell.x + 0.07 * cellSize, y: cell.y, width: 0.9 * cellSize };
        builder.addLabel(String(number), numberStyle, box);
      }
    },
  };
}
