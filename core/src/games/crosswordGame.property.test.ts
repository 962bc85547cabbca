import fc from 'fast-check';

import { generatePuzzleWeek } from '../../../test/support/generatePuzzleWeek';
import { composeIssue } from '../composition/composeIssue';
import {
  deleteLetter,
  findClue,
  getColumnCount,
  getCrosswordStatus,
  getSolutionLetters,
  listClueCells,
  selectCell,
  selectClue,
  selectUnfilledClue,
  typeLetter,
} from './crosswordGame';
import { getScrollOffset } from './getScrollOffset';

const PARAMETERS = { seed: 17, numRuns: 300 };
const CELL_SIZE = 36;
const VIEWPORT = { width: 308, height: 200 };

function typeWord(crossword, move, word) {
  return [...word].reduce((current, letter) => typeLetter(crossword, current, letter), move);
}

function readAnswer(crossword, letters, clue) {
  return listClueCells(crossword, clue)
    .map((cellIndex) => letters[cellIndex])
    .join('');
}

describe.each(['en', 'de'])('on seeded crosswords in %s', (language) => {
  const crosswords = [0, 1, 2, 3, 4, 5].map(
    (seed) => composeIssue(generatePuzzleWeek(seed, language)).crossword,
  );
  /** A game in which each cell is empty, right or wrong, and a clue is selected. */
  const gameArbitrary = fc.constantFrom(...crosswords).chain((crossword) =>
    fc.record({
      crossword: fc.constant(crossword),
      clue: fc.constantFrom(...crossword.clues),
      letters: fc.record(
        Object.fromEntries(
          Object.entries(getSolutionLetters(crossword)).map(([cellIndex, letter]) => [
            cellIndex,
            fc.constantFrom('', letter, 'X'),
          ]),
        ),
      ),
    }),
  );

  function checkGames(checkGame) {
    fc.assert(fc.property(gameArbitrary, fc.nat(), checkGame), PARAMETERS);
  }

  it('typing the whole answer of a selected clue changes exactly its cells', () => {
    checkGames(({ crossword, clue, letters }) => {
      const move = typeWord(
        crossword,
        { letters, cursor: selectClue(crossword, clue) },
        clue.answer,
      );
      const answerEntries = listClueCells(crossword, clue).map((cellIndex, offset) => [
        cellIndex,
        clue.answer[offset],
      ]);
      expect(move.letters).toEqual({ ...letters, ...Object.fromEntries(answerEntries) });
    });
  });

  it('typing the whole answer after a tap on any cell of another word yields that answer', () => {
    checkGames(({ crossword, clue, letters }, number) => {
      const otherCells = crossword.clues
        .flatMap((other) => listClueCells(crossword, other))
        .filter((cellIndex) => !listClueCells(crossword, clue).includes(cellIndex));
      const cursor = selectCell(
        crossword,
        selectClue(crossword, clue),
        otherCells[number % otherCells.length],
      );
      const tappedClue = findClue(crossword, cursor);
      const move = typeWord(crossword, { letters, cursor }, tappedClue.answer);
      expect(readAnswer(crossword, move.letters, tappedClue)).toBe(tappedClue.answer);
    });
  });

  it('typing each offered answer whole, without a tap, solves the grid', () => {
    for (const crossword of crosswords) {
      const { letters } = crossword.clues.reduce(
        (move) => typeWord(crossword, move, findClue(crossword, move.cursor).answer),
        { letters: {}, cursor: selectUnfilledClue(crossword, {}) },
      );
      expect(getCrosswordStatus(crossword, letters).isSolved).toBe(true);
    }
  });

  it('deleting a wrong word restores the answers that cross it', () => {
    checkGames(({ crossword, clue }) => {
      const otherClues = crossword.clues.filter((other) => other !== clue);
      const letters = otherClues.reduce(
        (current, other) =>
          typeWord(
            crossword,
            { letters: current, cursor: selectClue(crossword, other) },
            other.answer,
          ).letters,
        {},
      );
      const wrongWord = 'X'.repeat(clue.answer.length);
      const typed = typeWord(
        crossword,
        { letters, cursor: selectClue(crossword, clue) },
        wrongWord,
      );
      const deleted = [...wrongWord].reduce((move) => deleteLetter(crossword, move), typed);
      expect(otherClues.map((other) => readAnswer(crossword, deleted.letters, other))).toEqual(
        otherClues.map(({ answer }) => answer),
      );
    });
  });

  it('the scroll offset shows the whole cell under the cursor', () => {
    checkGames(({ crossword, clue }, number) => {
      const cellIndex = listClueCells(crossword, clue)[number % clue.answer.length];
      const { x, y } = getScrollOffset(
        crossword,
        { cellIndex, dir: clue.dir },
        CELL_SIZE,
        VIEWPORT,
      );
      const left = (cellIndex % getColumnCount(crossword)) * CELL_SIZE - x;
      const top = Math.floor(cellIndex / getColumnCount(crossword)) * CELL_SIZE - y;
      const margins = [
        left,
        top,
        VIEWPORT.width - left - CELL_SIZE,
        VIEWPORT.height - top - CELL_SIZE,
      ];
      expect(Math.min(...margins)).toBeGreaterThan(-0.001);
    });
  });
});
