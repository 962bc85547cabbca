export const SUDOKU_CELL_COUNT = 81;

const CELL_INDEXES = Array.from({ length: SUDOKU_CELL_COUNT }, (_cell, index) => index);

function arePeers(first: number, second: number): boolean {
  const getRow = (index: number) => Math.floor(index / 9);
  const getBox = (index: number) => Math.floor(index / 27) * 3 + Math.floor((index % 9) / 3);
  return (
    getRow(first) === getRow(second) || first % 9 === second % 9 || getBox(first) === getBox(second)
  );
}

const PEER_INDEXES = CELL_INDEXES.map((index) =>
  CELL_INDEXES.filter((other) => other !== index && arePeers(index, other)),
);

/** Returns the indexes of the 20 other cells in the row, column and box of the cell at `index`. */
export function getPeerIndexes(index: number): readonly number[] {
  return PEER_INDEXES[index] ?? [];
}
