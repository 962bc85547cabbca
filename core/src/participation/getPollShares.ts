import { maxBy } from 'es-toolkit/array/maxBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

function listSubsets(values: number[]): number[][] {
  const [first, ...rest] = values;
  if (first === undefined) return [[]];
  return listSubsets(rest).flatMap((subset) => [[first, ...subset], subset]);
}

/**
 * Returns whole percentages that add up to 100 and are equal for equal counts, rounding up the
 * largest remainders. Returns null if there are none, as for three options with one vote each.
 */
export function getPollShares(voteCounts: number[]): number[] | null {
  const totalCount = sum(voteCounts);
  if (totalCount === 0) return null;
  const getRemainder = (count: number) => (count * 100) % totalCount;
  const getShares = (roundedUpCounts: number[]) =>
    voteCounts.map((count) =>
      (roundedUpCounts.includes(count) ? Math.ceil : Math.floor)((count * 100) / totalCount),
    );

  // A poll has at most 6 options, and so 64 ways to round. A tie rounds up the larger count.
  const roundings = listSubsets(uniq(voteCounts).sort((first, second) => first - second)).filter(
    (roundedUpCounts) => sum(getShares(roundedUpCounts)) === 100,
  );
  const bestRounding = maxBy(roundings, (roundedUpCounts) =>
    sumBy(voteCounts, (count) => (roundedUpCounts.includes(count) ? getRemainder(count) : 0)),
  );
  return bestRounding ? getShares(bestRounding) : null;
}
