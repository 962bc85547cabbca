import {
  EMPTY_SUDOKU_BOARD,
  enterDigit,
  eraseCell,
  getSudokuStatus,
  hasConflict,
  listDigits,
  toggleNote,
} from './sudokuGame';

const SOLUTION =
  '123456789456789123789123456234567891567891234891234567345678912678912345912345678';
/** Cells 0, 1 and 80 are empty. */
const SUDOKU = { givens: `00${SOLUTION.slice(2, 80)}0`, solution: SOLUTION };

describe('enterDigit', () => {
  it('writes the digit into an empty cell', () => {
    expect(enterDigit(SUDOKU, EMPTY_SUDOKU_BOARD, 0, 5).digits).toEqual({ 0: 5 });
  });

  it('erases the digit that the cell already has', () => {
    expect(enterDigit(SUDOKU, { digits: { 0: 5 }, notes: {} }, 0, 5).digits).toEqual({ 0: 0 });
  });

  it('removes the digit from the notes of peers only', () => {
    const board = { digits: {}, notes: { 0: [1, 2], 1: [1, 2], 80: [1] } };

    expect(enterDigit(SUDOKU, board, 0, 1).notes).toEqual({ 0: [], 1: [2], 80: [1] });
  });
});

describe('toggleNote', () => {
  it.each([
    ['adds a note in ascending order', 2, [2, 4]],
    ['removes an existing note', 4, []],
  ])('%s', (_title, digit, expectedNotes) => {
    expect(toggleNote(SUDOKU, { digits: {}, notes: { 0: [4] } }, 0, digit).notes[0]).toEqual(
      expectedNotes,
    );
  });
});

describe('a move without effect', () => {
  it.each([
    ['enterDigit on a given', (board) => enterDigit(SUDOKU, board, 2, 1)],
    ['toggleNote on a given', (board) => toggleNote(SUDOKU, board, 2, 1)],
    ['eraseCell on an empty cell', (board) => eraseCell(board, 0)],
  ])('%s returns the same board', (_title, applyMove) => {
    expect(applyMove(EMPTY_SUDOKU_BOARD)).toBe(EMPTY_SUDOKU_BOARD);
  });
});

describe('hasConflict', () => {
  it('marks the entry and its repeats in the row, column and box', () => {
    const digits = listDigits(SUDOKU, { digits: { 0: 9 }, notes: {} });

    const conflicts = [...digits.keys()].filter((index) => hasConflict(digits, index));

    expect(conflicts).toEqual([0, 8, 20, 72]);
  });
});

describe('getSudokuStatus', () => {
  it.each([
    [{}, { progress: 0, isSolved: false }],
    [
      { 0: 2, 1: 1, 80: 8 },
      { progress: 1, isSolved: false },
    ],
    [
      { 0: 1, 1: 2, 80: 8 },
      { progress: 1, isSolved: true },
    ],
  ])('returns the status of %j', (digits, expectedStatus) => {
    expect(getSudokuStatus(SUDOKU, { digits, notes: {} })).toEqual(expectedStatus);
  });
});
