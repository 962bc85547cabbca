import { createRandom, shuffleItems, type Random } from '../random';
import type { Sudoku } from './puzzleSchemas';
import { getPeerIndexes, SUDOKU_CELL_COUNT } from './sudokuPeers';

const EMPTY = 0;
const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
/** The usual count of an easy newspaper Sudoku. */
const TARGET_GIVEN_COUNT = 36;

function listCandidates(cells: number[], index: number): number[] {
  const peerIndexes = getPeerIndexes(index);
  return DIGITS.filter((digit) => peerIndexes.every((peerIndex) => cells[peerIndex] !== digit));
}

/** Fills `cells` from `index` on by backtracking. Returns false if no completion exists. */
function fillCells(cells: number[], index: number, getRandom: Random): boolean {
  if (index === SUDOKU_CELL_COUNT) return true;
  for (const digit of shuffleItems(listCandidates(cells, index), getRandom)) {
    cells[index] = digit;
    if (fillCells(cells, index + 1, getRandom)) return true;
  }
  cells[index] = EMPTY;
  return false;
}

/**
 * Tests whether repeatedly filling cells that have one candidate completes the grid. Each step is
 * forced, so such a puzzle has exactly one solution and needs no guess.
 */
function isSolvableBySingles(givens: number[]): boolean {
  const cells = [...givens];
  let hasProgress = true;
  while (hasProgress) {
    hasProgress = false;
    for (let index = 0; index < SUDOKU_CELL_COUNT; index++) {
      if (cells[index] !== EMPTY) continue;
      const [digit, ...alternatives] = listCandidates(cells, index);
      if (digit === undefined || alternatives.length > 0) continue;
      cells[index] = digit;
      hasProgress = true;
    }
  }
  return !cells.includes(EMPTY);
}

/** Returns a point-symmetric puzzle with exactly one solution. */
export function generateSudoku(seed: string): Sudoku {
  const getRandom = createRandom(`sudoku:${seed}`);
  const solution = new Array<number>(SUDOKU_CELL_COUNT).fill(EMPTY);
  fillCells(solution, 0, getRandom);

  let givens = solution;
  const firstHalfIndexes = [...solution.keys()].slice(0, Math.ceil(SUDOKU_CELL_COUNT / 2));
  for (const index of shuffleItems(firstHalfIndexes, getRandom)) {
    if (givens.filter((digit) => digit !== EMPTY).length <= TARGET_GIVEN_COUNT) break;
    const reduced = [...givens];
    reduced[index] = EMPTY;
    reduced[SUDOKU_CELL_COUNT - 1 - index] = EMPTY;
    if (isSolvableBySingles(reduced)) givens = reduced;
  }
  return { givens: givens.join(''), solution: solution.join('') };
}
