import { z } from 'zod/v4';

import type { Sudoku } from '../puzzles/puzzleSchemas';
import { getPeerIndexes } from '../puzzles/sudokuPeers';

export const SUDOKU_DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/** The player's entries by cell index. Digit 0 is an empty cell. */
export const sudokuBoardSchema = z.object({
  digits: z.record(z.string(), z.number()),
  notes: z.record(z.string(), z.array(z.number())),
});
export type SudokuBoard = z.infer<typeof sudokuBoardSchema>;

export const EMPTY_SUDOKU_BOARD: SudokuBoard = { digits: {}, notes: {} };

export function isGivenCell({ givens }: Sudoku, cellIndex: number): boolean {
  return givens[cellIndex] !== '0';
}

/** Returns the 81 digits that the grid shows. */
export function listDigits({ givens }: Sudoku, board: SudokuBoard): number[] {
  return [...givens].map((given, cellIndex) => Number(given) || (board.digits[cellIndex] ?? 0));
}

// A move that changes nothing returns `board` itself, so that it takes no undo step.

export function eraseCell(board: SudokuBoard, cellIndex: number): SudokuBoard {
  if (!board.digits[cellIndex] && !board.notes[cellIndex]?.length) return board;
  return {
    digits: { ...board.digits, [cellIndex]: 0 },
    notes: { ...board.notes, [cellIndex]: [] },
  };
}

/** Also removes `digit` from the notes of the cell's peers. Entering the same digit again erases it. */
export function enterDigit(
  sudoku: Sudoku,
  board: SudokuBoard,
  cellIndex: number,
  digit: number,
): SudokuBoard {
  if (isGivenCell(sudoku, cellIndex)) return board;
  if (board.digits[cellIndex] === digit) return eraseCell(board, cellIndex);
  const notes: SudokuBoard['notes'] = { ...board.notes, [cellIndex]: [] };
  for (const peerIndex of getPeerIndexes(cellIndex)) {
    const peerNotes = notes[peerIndex];
    if (peerNotes) notes[peerIndex] = peerNotes.filter((note) => note !== digit);
  }
  return { digits: { ...board.digits, [cellIndex]: digit }, notes };
}

/** A note replaces the digit that the player had entered in the cell. */
export function toggleNote(
  sudoku: Sudoku,
  board: SudokuBoard,
  cellIndex: number,
  digit: number,
): SudokuBoard {
  if (isGivenCell(sudoku, cellIndex)) return board;
  const previousNotes = board.notes[cellIndex] ?? [];
  const notes = SUDOKU_DIGITS.filter((note) => previousNotes.includes(note) !== (note === digit));
  return {
    digits: { ...board.digits, [cellIndex]: 0 },
    notes: { ...board.notes, [cellIndex]: notes },
  };
}

/** Tests whether the cell's digit repeats in its row, column or box. */
export function hasConflict(digits: number[], cellIndex: number): boolean {
  const digit = digits[cellIndex];
  return digit !== 0 && getPeerIndexes(cellIndex).some((peerIndex) => digits[peerIndex] === digit);
}

export function getSudokuStatus(sudoku: Sudoku, board: SudokuBoard) {
  const digits = listDigits(sudoku, board);
  const playableDigits = digits.filter((_digit, cellIndex) => !isGivenCell(sudoku, cellIndex));
  return {
    progress: playableDigits.filter(Boolean).length / playableDigits.length,
    isSolved: digits.join('') === sudoku.solution,
  };
}
