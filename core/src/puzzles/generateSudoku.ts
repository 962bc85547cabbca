import { range } from 'es-toolkit/math/range';

import { createRandom, shuffleItems, type Random } from '../random';
import type { Sudoku } from './puzzleSchemas';
import { getUnitIndexes, SUDOKU_CELL_COUNT, SUDOKU_UNIT_COUNT } from './sudokuPeers';

const EMPTY = 0;
/** A set of digits is a bit mask, in which bit 0 stands for the digit 1. */
const ALL_DIGITS = 0b111_111_111;
/** The usual count of an easy newspaper Sudoku. */
const TARGET_GIVEN_COUNT = 36;

interface Board {
  /** By cell, the set of its one digit, or `EMPTY`. */
  cells: number[];
  /** By row, column and box, the set of its digits. */
  units: number[];
}

function getCandidates({ units }: Board, index: number): number {
  const { row, column, box } = getUnitIndexes(index);
  return ALL_DIGITS & ~((units[row] ?? 0) | (units[column] ?? 0) | (units[box] ?? 0));
}

function setCell({ cells, units }: Board, index: number, digit: number): void {
  const { row, column, box } = getUnitIndexes(index);
  const change = (cells[index] ?? EMPTY) ^ digit;
  cells[index] = digit;
  units[row] = (units[row] ?? 0) ^ change;
  units[column] = (units[column] ?? 0) ^ change;
  units[box] = (units[box] ?? 0) ^ change;
}

function copyBoard({ cells, units }: Board): Board {
  return { cells: cells.slice(), units: units.slice() };
}

function pickDigit(digits: number, getRandom: Random): number {
  const choices: number[] = [];
  for (let rest = digits; rest !== 0; rest &= rest - 1) choices.push(rest & -rest);
  return choices[Math.floor(getRandom() * choices.length)] ?? EMPTY;
}

/** Fills `board` from `index` on by backtracking. Returns false if no completion exists. */
function fillCells(board: Board, index: number, getRandom: Random): boolean {
  if (index === SUDOKU_CELL_COUNT) return true;
  let untriedDigits = getCandidates(board, index);
  while (untriedDigits !== 0) {
    const digit = pickDigit(untriedDigits, getRandom);
    untriedDigits ^= digit;
    setCell(board, index, digit);
    if (fillCells(board, index + 1, getRandom)) return true;
  }
  setCell(board, index, EMPTY);
  return false;
}

/**
 * Tests whether repeatedly filling cells that have one candidate reaches the cells at `first` and
 * `second`. `emptyIndexes` must include both.
 */
function areDeducible(
  givens: Board,
  emptyIndexes: number[],
  first: number,
  second: number,
): boolean {
  const board = copyBoard(givens);
  let hasProgress = true;
  while (hasProgress) {
    hasProgress = false;
    for (const index of emptyIndexes) {
      if (board.cells[index] !== EMPTY) continue;
      const candidates = getCandidates(board, index);
      const hasAlternatives = (candidates & (candidates - 1)) !== 0;
      if (hasAlternatives) continue;
      setCell(board, index, candidates);
      if (board.cells[first] !== EMPTY && board.cells[second] !== EMPTY) return true;
      hasProgress = true;
    }
  }
  return false;
}

function formatCells({ cells }: Board): string {
  return cells.map((digit) => 32 - Math.clz32(digit)).join('');
}

/**
 * Returns a point-symmetric puzzle. A pair of cells is emptied only if forced steps fill it again,
 * so the puzzle has exactly one solution and needs no guess.
 */
export function generateSudoku(seed: string): Sudoku {
  const getRandom = createRandom(`sudoku:${seed}`);
  const solution: Board = {
    cells: new Array<number>(SUDOKU_CELL_COUNT).fill(EMPTY),
    units: new Array<number>(SUDOKU_UNIT_COUNT).fill(EMPTY),
  };
  fillCells(solution, 0, getRandom);

  let givens = solution;
  let emptyIndexes: number[] = [];
  for (const index of shuffleItems(range(Math.ceil(SUDOKU_CELL_COUNT / 2)), getRandom)) {
    if (SUDOKU_CELL_COUNT - emptyIndexes.length <= TARGET_GIVEN_COUNT) break;
    const mirroredIndex = SUDOKU_CELL_COUNT - 1 - index;
    const reduced = copyBoard(givens);
    setCell(reduced, index, EMPTY);
    setCell(reduced, mirroredIndex, EMPTY);
    const pair = index === mirroredIndex ? [index] : [index, mirroredIndex];
    const reducedIndexes = pair.concat(emptyIndexes);
    if (!areDeducible(reduced, reducedIndexes, index, mirroredIndex)) continue;
    givens = reduced;
    emptyIndexes = reducedIndexes;
  }
  return { givens: formatCells(givens), solution: formatCells(solution) };
}
