import { range } from 'es-toolkit/math/range';

export const SUDOKU_CELL_COUNT = 81;
/** A unit is a row, a column or a box, numbered in that order. */
export const SUDOKU_UNIT_COUNT = 27;

/** The index of a cell, and those of its three units. */
export interface SudokuCell {
  index: number;
  row: number;
  column: number;
  box: number;
}

export function getSudokuCell(index: number): SudokuCell {
  return {
    index,
    row: Math.floor(index / 9),
    column: 9 + (index % 9),
    box: 18 + Math.floor(index / 27) * 3 + Math.floor((index % 9) / 3),
  };
}

export const SUDOKU_CELLS: readonly SudokuCell[] = range(SUDOKU_CELL_COUNT).map(getSudokuCell);

function arePeers(first: SudokuCell, second: SudokuCell): boolean {
  return first.row === second.row || first.column === second.column || first.box === second.box;
}

const PEER_INDEXES = SUDOKU_CELLS.map((cell) =>
  SUDOKU_CELLS.filter((other) => other !== cell && arePeers(cell, other)).map(({ index }) => index),
);

/** Returns the indexes of the 20 other cells in the row, column and box of the cell at `index`. */
export function getPeerIndexes(index: number): readonly number[] {
  return PEER_INDEXES[index] ?? [];
}
