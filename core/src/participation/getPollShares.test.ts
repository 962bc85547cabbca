import { sum } from 'es-toolkit';
import fc from 'fast-check';

import { getPollShares } from './getPollShares';

it.each([
  [
    [3, 3, 1, 1],
    [38, 38, 12, 12],
  ],
  [
    [2, 1],
    [67, 33],
  ],
  [
    [4, 1, 1],
    [66, 17, 17],
  ],
  [
    [5, 0],
    [100, 0],
  ],
  [[1, 1, 1], null],
  [[0, 0], null],
])('returns for the votes %j the shares %j', (voteCounts, expectedShares) => {
  expect(getPollShares(voteCounts)).toEqual(expectedShares);
});

it('returns shares that add up to 100', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(500), { minLength: 2, maxLength: 6 }), (voteCounts) => {
      const shares = getPollShares(voteCounts);
      fc.pre(shares !== null);
      expect(sum(shares)).toBe(100);
    }),
    { seed: 1 },
  );
});
