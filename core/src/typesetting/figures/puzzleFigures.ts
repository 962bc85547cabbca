import { BLOCKED_CELL } from '../../puzzles/CrosswordGrid';
import type { Crossword } from '../../puzzles/puzzleSchemas';
import { getCenteredRect } from '../arithmetic';
import type { LayoutContext } from '../LayoutContext';
import type { PageBuilder } from '../PageBuilder';
import type { TextStyle } from '../text/TextStyle';
import { createTextStyle } from '../textStyles';
import { PENALTIES } from '../tuning';
import type { Figure, FigureSpace } from './Figure';

const SUDOKU_SIZE = 9;
/** The preferred cell size of a Sudoku among the stories. */
const WRITABLE_CELL_EM = 2;
/** The tint around that Sudoku, in cells. */
const GRID_PADDING = 0.3;
/** In points. A smaller cell belongs to a thumbnail, and has no letter or digit. */
const MIN_LETTERED_CELL_SIZE = 7.5;
const MIN_NUMBERED_CELL_SIZE = 14;

interface GridPosition {
  x: number;
  y: number;
  cellSize: number;
}

/** A puzzle's cells, which can be drawn at any size. */
export interface Grid {
  columnCount: number;
  rowCount: number;
  draw(builder: PageBuilder, position: GridPosition): void;
}

function getCell({ x, y, cellSize }: GridPosition, row: number, column: number): GridPosition {
  return { x: x + column * cellSize, y: y + row * cellSize, cellSize };
}

function createCellStyle(context: LayoutContext, cellSize: number, sizeRatio: number): TextStyle {
  const style = createTextStyle(context, 'label', cellSize * sizeRatio, { align: 'center' });
  return { ...style, lineHeight: cellSize };
}

function drawCellText(builder: PageBuilder, text: string, style: TextStyle, cell: GridPosition) {
  builder.addLabel(text, style, { x: cell.x, y: cell.y, width: cell.cellSize });
}

export function createSudokuGrid(context: LayoutContext, givens: string): Grid {
  function drawGrid(builder: PageBuilder, position: GridPosition): void {
    const { x, y, cellSize } = position;
    const size = SUDOKU_SIZE * cellSize;
    const lineScale = Math.min(1, cellSize / MIN_NUMBERED_CELL_SIZE);
    builder.addRect(x, y, size, size, 'background');
    const style = createCellStyle(context, cellSize, 0.55);
    [...givens].forEach((digit, index) => {
      if (digit === '0') return;
      const cell = getCell(position, Math.floor(index / SUDOKU_SIZE), index % SUDOKU_SIZE);
      if (cellSize >= MIN_LETTERED_CELL_SIZE) drawCellText(builder, digit, style, cell);
      else builder.addRect(cell.x, cell.y, cellSize, cellSize, 'rule');
    });
    for (let index = 1; index < SUDOKU_SIZE; index++) {
      const thickness = (index % 3 === 0 ? 1.2 : 0.4) * lineScale;
      const offset = index * cellSize - thickness / 2;
      builder.addRect(x + offset, y, thickness, size, 'text');
      builder.addRect(x, y + offset, size, thickness, 'text');
    }
    builder.addFrame({ x, y, width: size, height: size }, 1.4 * lineScale, 'text');
  }
  return { columnCount: SUDOKU_SIZE, rowCount: SUDOKU_SIZE, draw: drawGrid };
}

function listOpenCells(grid: Crossword['grid']) {
  return grid.flatMap((letters, row) =>
    [...letters]
      .map((letter, column) => ({ letter, row, column }))
      .filter(({ letter }) => letter !== BLOCKED_CELL),
  );
}

export function createCrosswordGrid(
  context: LayoutContext,
  { grid, clues }: Crossword,
  { isSolved }: { isSolved: boolean },
): Grid {
  const columnCount = Math.max(1, ...grid.map((letters) => letters.length));
  const rowCount = grid.length;

  function drawNumbers(builder: PageBuilder, position: GridPosition): void {
    const { cellSize } = position;
    const size = (context.isLargePrint ? 0.43 : 0.3) * cellSize;
    const style = createTextStyle(context, 'label', size, { leading: 1.15 });
    const cluesByNumber = new Map(clues.map((clue) => [clue.number, clue]));
    for (const { number, row, column } of cluesByNumber.values()) {
      const { x, y } = getCell(position, row, column);
      builder.addLabel(String(number), style, { x: x + 0.07 * cellSize, y, width: 0.9 * cellSize });
    }
  }

  function drawGrid(builder: PageBuilder, position: GridPosition): void {
    const { x, y, cellSize } = position;
    const cells = listOpenCells(grid);
    const rect = { x, y, width: cellSize * columnCount, height: cellSize * rowCount };
    const lineWidth = Math.min(0.7, cellSize / 20);
    builder.addRect(x, y, rect.width, rect.height, 'rule');
    builder.addPath(rect, cells.map(({ row, column }) => `M${column} ${row}h1v1h-1z`).join(''), {
      fill: 'background',
      stroke: 'text',
      strokeWidth: lineWidth / cellSize,
      scale: cellSize,
    });
    builder.addFrame(rect, 2 * lineWidth, 'text');
    if (!isSolved && cellSize >= MIN_NUMBERED_CELL_SIZE) drawNumbers(builder, position);
    if (!isSolved || cellSize < MIN_LETTERED_CELL_SIZE) return;
    const style = createCellStyle(context, cellSize, 0.7);
    for (const { letter, row, column } of cells) {
      drawCellText(builder, letter, style, getCell(position, row, column));
    }
  }
  return { columnCount, rowCount, draw: drawGrid };
}

/** A Sudoku among the stories, centred on a tinted background that covers the whole figure. */
export function createSudokuFigure(
  context: LayoutContext,
  givens: string,
  { width, maxHeight }: FigureSpace,
): Figure {
  const preferredCellSize = WRITABLE_CELL_EM * context.bodySize;
  const paddedSize = SUDOKU_SIZE + 2 * GRID_PADDING;
  const maxCellSize = Math.min(Math.min(width, maxHeight) / paddedSize, 2.5 * preferredCellSize);
  const minCellSize = Math.min(maxCellSize, 0.85 * preferredCellSize);
  return {
    minHeight: minCellSize * paddedSize,
    maxHeight: Math.min(1.1 * maxCellSize * paddedSize, maxHeight),
    blankWidth: (width - minCellSize * SUDOKU_SIZE) / 6,
    penalty: PENALTIES.undersizedGrid * Math.min(0, Math.log(maxCellSize / preferredCellSize)) ** 2,
    draw(builder, x, y, height) {
      const cellSize = Math.min(maxCellSize, height / paddedSize);
      const size = cellSize * SUDOKU_SIZE;
      builder.addRect(x, y, width, height, 'tint');
      const rect = getCenteredRect({ x, y, width, height }, size, size);
      createSudokuGrid(context, givens).draw(builder, { ...rect, cellSize });
    },
  };
}
