import { chunk } from 'es-toolkit/array/chunk';

import type { CrosswordClue } from './puzzleSchemas';

/** Fits the longest answer. */
export const MAX_GRID_SIZE = 12;
export const BLOCKED_CELL = '#';

export type Placement = Pick<CrosswordClue, 'answer' | 'dir' | 'row' | 'column'>;

/** Returns one string a row, with `BLOCKED_CELL` wherever no placement has a letter. */
export function renderGrid(
  placements: Placement[],
  rowCount: number,
  columnCount: number,
): string[] {
  const cells = new Array<string>(rowCount * columnCount).fill(BLOCKED_CELL);
  for (const { answer, dir, row, column } of placements) {
    const step = dir === 'across' ? 1 : columnCount;
    [...answer].forEach((letter, offset) => {
      cells[row * columnCount + column + offset * step] = letter;
    });
  }
  return chunk(cells, columnCount).map((letters) => letters.join(''));
}
