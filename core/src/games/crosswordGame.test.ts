import { filterCrosswordClues } from '../puzzles/filterCrosswordClues';
import {
  deleteLetter,
  getCrosswordStatus,
  listClues,
  revealLetter,
  selectCell,
  selectClue,
  typeLetter,
} from './crosswordGame';

function createClue(number, dir, row, column, answer) {
  return { number, dir, row, column, answer, text: 'Clue', postId: answer, authorId: 'anna' };
}

const CAT = createClue(1, 'across', 0, 0, 'CAT');
const COW = createClue(1, 'down', 0, 0, 'COW');
const WAX = createClue(2, 'across', 2, 0, 'WAX');
const CROSSWORD = { grid: ['CAT', 'O##', 'WAX'], clues: [COW, WAX, CAT] };
const SOLUTION = { 0: 'C', 1: 'A', 2: 'T', 3: 'O', 6: 'W', 7: 'A', 8: 'X' };

const getAcross = (cellIndex) => ({ cellIndex, dir: 'across' });
const getDown = (cellIndex) => ({ cellIndex, dir: 'down' });

describe('listClues', () => {
  it('sorts across before down', () => {
    expect(listClues(CROSSWORD)).toEqual([CAT, WAX, COW]);
  });
});

describe('selectCell', () => {
  it.each([
    ['toggles the direction on the selected cell', getAcross(0), 0, getDown(0)],
    ['keeps the only direction of the selected cell', getAcross(1), 1, getAcross(1)],
    ['moves within the current answer', getDown(0), 6, getDown(6)],
    ['selects another answer from its start', getAcross(0), 3, getDown(0)],
    ['prefers the answer that starts at the cell', getAcross(7), 0, getAcross(0)],
    ['selects the crossing answer from its start', getAcross(6), 6, getDown(0)],
    ['ignores a blocked cell', getAcross(0), 4, getAcross(0)],
  ])('%s', (_title, cursor, cellIndex, expectedCursor) => {
    expect(selectCell(CROSSWORD, cursor, cellIndex)).toEqual(expectedCursor);
  });
});

describe('selectClue', () => {
  it('selects the first cell', () => {
    expect(selectClue(CROSSWORD, WAX)).toEqual(getAcross(6));
  });
});

describe('typeLetter', () => {
  it('writes the letter at the cursor', () => {
    const move = typeLetter(CROSSWORD, { letters: {}, cursor: getDown(3) }, 'O');

    expect(move.letters).toEqual({ 3: 'O' });
  });

  it.each([
    ['advances onto a filled cell', { 1: 'A' }, getAcross(0), getAcross(1)],
    ['returns to a gap from the last cell', { 0: 'C' }, getAcross(2), getAcross(1)],
    ['advances to the next unfilled clue', { 0: 'C', 1: 'A' }, getAcross(2), getAcross(6)],
    ['wraps around to the first clue', { 0: 'C', 3: 'O' }, getDown(6), getAcross(0)],
    ['returns to the start when the grid is filled', SOLUTION, getAcross(8), getAcross(6)],
  ])('%s', (_title, letters, cursor, expectedCursor) => {
    expect(typeLetter(CROSSWORD, { letters, cursor }, 'Z').cursor).toEqual(expectedCursor);
  });
});

describe('deleteLetter', () => {
  it('clears the selected cell', () => {
    expect(deleteLetter(CROSSWORD, { letters: { 0: 'C', 1: 'A' }, cursor: getAcross(1) })).toEqual({
      letters: { 0: 'C', 1: '' },
      cursor: getAcross(1),
    });
  });

  it('clears the previous cell when the selected one is empty', () => {
    expect(deleteLetter(CROSSWORD, { letters: { 0: 'C' }, cursor: getDown(3) })).toEqual({
      letters: { 0: '' },
      cursor: getDown(0),
    });
  });

  it('stays on the first cell of an answer', () => {
    expect(deleteLetter(CROSSWORD, { letters: {}, cursor: getAcross(6) }).cursor).toEqual(
      getAcross(6),
    );
  });
});

describe('revealLetter', () => {
  it('fills the first open cell and leaves the cursor at the start', () => {
    expect(revealLetter(CROSSWORD, { letters: { 0: 'C' }, cursor: getAcross(0) })).toEqual({
      letters: { 0: 'C', 1: 'A' },
      cursor: getAcross(0),
    });
  });

  it('advances like a typed letter in the middle of an answer', () => {
    expect(revealLetter(CROSSWORD, { letters: { 0: 'C' }, cursor: getAcross(1) }).cursor).toEqual(
      getAcross(2),
    );
  });
});

describe('getCrosswordStatus', () => {
  it('is solved when every letter matches', () => {
    expect(getCrosswordStatus(CROSSWORD, SOLUTION).isSolved).toBe(true);
  });

  it('lists the wrong cells of a filled grid', () => {
    expect(getCrosswordStatus(CROSSWORD, { ...SOLUTION, 7: 'E' })).toEqual({
      progress: 1,
      wrongCells: [7],
      isFilled: true,
      isSolved: false,
    });
  });

  it('ignores the letters of a clue that a later revision removed', () => {
    const revised = filterCrosswordClues(CROSSWORD, (clue) => clue !== WAX);

    expect(getCrosswordStatus(revised, { ...SOLUTION, 7: 'E', 8: '' }).isSolved).toBe(true);
  });
});
