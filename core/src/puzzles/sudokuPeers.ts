import { range } from 'es-toolkit/math/range';

export const SUDOKU_CELL_COUNT = 81;
/** A unit is a row, a column or a box, numbered in that order. */
export const SUDOKU_UNIT_COUNT = 27;

const CELL_INDEXES = range(SUDOKU_CELL_COUNT);

const UNIT_INDEXES = CELL_INDEXES.map((index) => ({
  row: Math.floor(index / 9),
  column: 9 + (index % 9),
  box: 18 + Math.floor(index / 27) * 3 + Math.floor((index % 9) / 3),
}));

/** Returns the indexes of the three units of the cell at `index`. */
export function getUnitIndexes(index: number): { row: number; column: number; box: number } {
  const units = UNIT_INDEXES[index];
  if (!units) throw new RangeError(`index must be 0-80, got ${index}`);
  return units;
}

function arePeers(firstIndex: number, secondIndex: number): boolean {
  const first = getUnitIndexes(firstIndex);
  const second = getUnitIndexes(secondIndex);
  return first.row === second.row || first.column === second.column || first.box === second.box;
}

const PEER_INDEXES = CELL_INDEXES.map((index) =>
  CELL_INDEXES.filter((other) => other !== index && arePeers(index, other)),
);

/** Returns the indexes of the 20 other cells in the row, column and box of the cell at `index`. */
export function getPeerIndexes(index: number): readonly number[] {
  return PEER_INDEXES[index] ?? [];
}
