import { clamp } from 'es-toolkit/math/clamp';

import type { Crossword } from '../puzzles/puzzleSchemas';
import { findClue, getColumnCount, listClueCells, type CrosswordCursor } from './crosswordGame';

/** Cells along one axis. All lengths are in cells. */
interface Axis {
  answerIndexes: number[];
  cursorIndex: number;
  gridLength: number;
  viewportLength: number;
}

function getAxisOffset({ answerIndexes, cursorIndex, gridLength, viewportLength }: Axis): number {
  const start = Math.min(...answerIndexes);
  const end = Math.max(...answerIndexes) + 1;
  const offset =
    end - start <= viewportLength
      ? (start + end - viewportLength) / 2
      : clamp(cursorIndex + 0.5 - viewportLength / 2, start, end - viewportLength);
  return clamp(offset, 0, Math.max(0, gridLength - viewportLength));
}

/**
 * Returns the offset that centres the current answer in `viewport`, so that the grid stays still
 * while it is typed. Along an answer that is too long for that, the offset follows the cursor.
 */
export function getScrollOffset(
  crossword: Crossword,
  cursor: CrosswordCursor,
  cellSize: number,
  viewport: { width: number; height: number },
): { x: number; y: number } {
  const clue = findClue(crossword, cursor);
  const cells = clue ? listClueCells(crossword, clue) : [cursor.cellIndex];
  const columnCount = getColumnCount(crossword);
  const getOffset = (getIndex: (cell: number) => number, gridLength: number, length: number) =>
    cellSize *
    getAxisOffset({
      answerIndexes: cells.map(getIndex),
      cursorIndex: getIndex(cursor.cellIndex),
      gridLength,
      viewportLength: length / cellSize,
    });
  return {
    x: getOffset((cell) => cell % columnCount, columnCount, viewport.width),
    y: getOffset((cell) => Math.floor(cell / columnCount), crossword.grid.length, viewport.height),
  };
}
