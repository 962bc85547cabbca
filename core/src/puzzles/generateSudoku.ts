import { createRandom, shuffleItems, type Random } from '../random';
import type { Sudoku } from './puzzleSchemas';
import {
  getSudokuCell,
  SUDOKU_CELL_COUNT,
  SUDOKU_CELLS,
  SUDOKU_UNIT_COUNT,
  type SudokuCell,
} from './sudokuPeers';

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

function getCandidates({ units }: Board, { row, column, box }: SudokuCell): number {
  return ALL_DIGITS & ~((units[row] ?? 0) | (units[column] ?? 0) | (units[box] ?? 0));
}

function setCell(
  { cells, units }: Board,
  { index, row, column, box }: SudokuCell,
  digit: number,
): void {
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
  const cell = SUDOKU_CELLS[index];
  if (!cell) return true;
  let untriedDigits = getCandidates(board, cell);
  while (untriedDigits !== 0) {
    const digit = pickDigit(untriedDigits, getRandom);
    untriedDigits ^= digit;
    setCell(board, cell, digit);
    if (fillCells(board, index + 1, getRandom)) return true;
  }
  setCell(board, cell, EMPTY);
  return false;
}

/**
 * Tests whether repeatedly filling cells that have one candidate reaches `first` and `second`.
 * `emptyCells` must include both.
 */
function areDeducible(
  givens: Board,
  emptyCells: SudokuCell[],
  first: SudokuCell,
  second: SudokuCell,
): boolean {
  const board = copyBoard(givens);
  const { cells } = board;
  let hasProgress = true;
  while (hasProgress) {
    hasProgress = false;
    for (const cell of emptyCells) {
      if (cells[cell.index] !== EMPTY) continue;
      const candidates = getCandidates(board, cell);
      const hasAlternatives = (candidates & (candidates - 1)) !== 0;
      if (hasAlternatives) continue;
      setCell(board, cell, candidates);
      if (cells[first.index] !== EMPTY && cells[second.index] !== EMPTY) return true;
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
  let emptyCells: SudokuCell[] = [];
  const upperHalf = SUDOKU_CELLS.slice(0, Math.ceil(SUDOKU_CELL_COUNT / 2));
  for (const cell of shuffleItems(upperHalf, getRandom)) {
    if (SUDOKU_CELL_COUNT - emptyCells.length <= TARGET_GIVEN_COUNT) break;
    const mirroredCell = getSudokuCell(SUDOKU_CELL_COUNT - 1 - cell.index);
    const reduced = copyBoard(givens);
    setCell(reduced, cell, EMPTY);
    setCell(reduced, mirroredCell, EMPTY);
    const pair = cell.index === mirroredCell.index ? [cell] : [cell, mirroredCell];
    const reducedCells = pair.concat(emptyCells);
    if (!areDeducible(reduced, reducedCells, cell, mirroredCell)) continue;
    givens = reduced;
    emptyCells = reducedCells;
  }
  return { givens: formatCells(givens), solution: formatCells(solution) };
}
