import { sum } from 'es-toolkit/math/sum';

import { EPSILON } from '../arithmetic';
import { measureRowRange, measureRows, type Row } from '../text/Row';

/** The rows of one column, from the index `start` to before `end`. */
export interface ColumnRange {
  start: number;
  end: number;
  top: number;
  height: number;
}

interface ColumnFill {
  /** For each column, the index after its last row. */
  ends: number[];
  /** The smallest increase of `bottom` at which some column would fit another row. */
  minOverflow: number;
}

/** Fills each column, which starts at its entry of `tops`, down to `bottom`. */
export function fillColumns(rows: readonly Row[], tops: number[], bottom: number): ColumnFill {
  let minOverflow = Infinity;
  let end = 0;
  const ends = tops.map((top) => {
    const start = end;
    let y = top - (rows[start]?.spaceBefore ?? 0);
    for (let row = rows[end]; row; row = rows[++end]) {
      y += row.spaceBefore + row.height;
      if (y > bottom + EPSILON) {
        minOverflow = Math.min(minOverflow, y - bottom);
        while (end > start && rows[end - 1]?.keepsWithNext) end--;
        break;
      }
    }
    return end;
  });
  return { ends, minOverflow };
}

/** Returns the `ends` of the columns at the lowest bottom edge at which all `rows` fit. */
function findBalancedEnds(rows: readonly Row[], tops: number[]): number[] {
  if (tops.length === 1) return [rows.length];
  // A lower bound. It leaves out the spaces that the top of each column can drop.
  let maxSpace = 0;
  for (const row of rows) maxSpace = Math.max(maxSpace, row.spaceBefore);
  const totalHeight = measureRows(rows) + sum(tops);
  let maxBottom = totalHeight / tops.length - maxSpace - (rows[0]?.height ?? 0);
  let fill = fillColumns(rows, tops, maxBottom);
  while (fill.ends.at(-1) !== rows.length) {
    maxBottom += fill.minOverflow;
    fill = fillColumns(rows, tops, maxBottom);
  }
  return fill.ends;
}

/** Returns the rows of each column and the bottom edge, which is minimised. */
export function balanceColumns(rows: readonly Row[], tops: number[]) {
  const ranges: ColumnRange[] = [];
  let bottom = 0;
  let start = 0;
  for (const end of findBalancedEnds(rows, tops)) {
    const top = tops[ranges.length] ?? 0;
    const height = measureRowRange(rows, start, end);
    ranges.push({ start, end, top, height });
    if (end > start) bottom = Math.max(bottom, top + height);
    start = end;
  }
  return { ranges, bottom };
}
