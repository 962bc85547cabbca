import fc from 'fast-check';

import { generateSudoku } from './generateSudoku';

const sudokus = fc
  .sample(fc.string(), { seed: 1, numRuns: 40 })
  .map((seed) => generateSudoku(seed));
const OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const UNITS = OFFSETS.flatMap((unit) => [
  OFFSETS.map((offset) => unit * 9 + offset),
  OFFSETS.map((offset) => offset * 9 + unit),
  OFFSETS.map(
    (offset) =>
      Math.floor(unit / 3) * 27 + (unit % 3) * 3 + Math.floor(offset / 3) * 9 + (offset % 3),
  ),
]);

function listCandidates(cells, index) {
  const usedDigits = UNITS.filter((unit) => unit.includes(index))
    .flat()
    .map((peerIndex) => cells[peerIndex]);
  return [...'123456789'].filter((digit) => !usedDigits.includes(digit));
}

/** An exhaustive solver that shares no code with the generator. */
function listSolutions(cells) {
  const index = cells.indexOf('0');
  if (index === -1) return [cells];
  return listCandidates(cells, index).flatMap((digit) => listSolutions(cells.replace('0', digit)));
}

/** Fills cells that have one candidate until none is left. */
function fillSingles(cells) {
  const index = [...cells].findIndex(
    (digit, cellIndex) => digit === '0' && listCandidates(cells, cellIndex).length === 1,
  );
  if (index === -1) return cells;
  return fillSingles(
    cells.slice(0, index) + listCandidates(cells, index)[0] + cells.slice(index + 1),
  );
}

describe('generateSudoku', () => {
  it('has each digit once in every row, column and box of the solution', () => {
    for (const { solution } of sudokus) {
      const unitDigits = UNITS.map((unit) =>
        unit
          .map((index) => solution[index])
          .sort()
          .join(''),
      );
      expect(new Set(unitDigits)).toEqual(new Set(['123456789']));
    }
  });

  it('has exactly one solution', () => {
    for (const { givens, solution } of sudokus) expect(listSolutions(givens)).toEqual([solution]);
  });

  it('needs no guess', () => {
    for (const { givens, solution } of sudokus) expect(fillSingles(givens)).toBe(solution);
  });

  it('is point-symmetric', () => {
    for (const { givens } of sudokus) {
      const givenFlags = [...givens].map((digit) => digit !== '0');
      expect([...givenFlags].reverse()).toEqual(givenFlags);
    }
  });

  it('has 35 to 40 givens', () => {
    const givenCounts = sudokus.map(({ givens }) => givens.replaceAll('0', '').length);
    expect(givenCounts.filter((count) => count < 35 || count > 40)).toEqual([]);
  });

  it('returns the same puzzle for the same seed', () => {
    expect(generateSudoku('issue-1')).toEqual(generateSudoku('issue-1'));
  });

  it('returns another puzzle for another seed', () => {
    expect(generateSudoku('issue-1').solution).not.toBe(generateSudoku('issue-2').solution);
  });
});
