import { sum } from 'es-toolkit';

import { EPSILON } from '../arithmetic';
import { measureRows, type Row } from '../text/Row';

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

/** Returns the rows of each column and the bottom edge, which is minimised. */
export function balanceColumns(rows: readonly Row[], tops: number[]) {
  const [firstTop = 0] = tops;
  if (tops.length === 1) {
    return { columnRows: [rows], bottom: rows.length > 0 ? firstTop + measureRows(rows) : 0 };
  }
  // A lower bound. It leaves out the spaces that the top of each column can drop.
  const maxSpace = rows.reduce((max, row) => Math.max(max, row.spaceBefore), 0);
  const totalHeight = measureRows(rows) + sum(tops);
  let maxBottom = totalHeight / tops.length - maxSpace - (rows[0]?.height ?? 0);
  let fill = fillColumns(rows, tops, maxBottom);
  while (fill.ends.at(-1) !== rows.length) {
    maxBottom += fill.minOverflow;
    fill = fillColumns(rows, tops, maxBottom);
  }
  const { ends } = fill;
  const columnRows = ends.map((end, index) => rows.slice(ends[index - 1] ?? 0, end));
  const bottoms = columnRows.map((column, index) =>
    column.length > 0 ? (tops[index] ?? 0) + measureRows(column) : 0,
  );
  return { columnRows, bottom: Math.max(...bottoms) };
}
