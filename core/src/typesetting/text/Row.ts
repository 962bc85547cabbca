import type { PageBuilder } from '../PageBuilder';

/** An indivisible horizontal slice of a column, usually one line of text. */
export interface Row {
  height: number;
  /** Dropped at the top of a column. */
  spaceBefore: number;
  keepsWithNext: boolean;
  /** The line ends in a hyphen, so a page should not end after it. */
  endsInWord?: boolean;
  /** The text runs from right to left, and so do the columns that hold it. */
  isRightToLeft?: boolean;
  /** The header of this row's table, which precedes the row at the top of a page. */
  repeatedHeader?: Row;
  draw(builder: PageBuilder, x: number, y: number): void;
}

/** Returns the height of the rows from the index `start` to before `end`. */
export function measureRowRange(rows: readonly Row[], start: number, end: number): number {
  let height = 0;
  for (let index = start, row = rows[index]; row && index < end; row = rows[++index]) {
    height += index === start ? row.height : row.spaceBefore + row.height;
  }
  return height;
}

export function measureRows(rows: readonly Row[]): number {
  return measureRowRange(rows, 0, rows.length);
}

/** Draws `rows` downwards from `y`, and returns their bottom edge. */
export function drawRows(builder: PageBuilder, rows: readonly Row[], x: number, y: number): number {
  let top = y - (rows[0]?.spaceBefore ?? 0);
  for (const row of rows) {
    top += row.spaceBefore;
    row.draw(builder, x, top);
    top += row.height;
  }
  return top;
}

/** Returns `rows` as one row, which no column or page break can split. */
export function joinRows(rows: readonly Row[]): Row {
  return {
    height: measureRows(rows),
    spaceBefore: rows[0]?.spaceBefore ?? 0,
    keepsWithNext: rows.at(-1)?.keepsWithNext ?? false,
    draw: (builder, x, y) => drawRows(builder, rows, x, y),
  };
}

function replaceFirstRow(rows: Row[], replaceRow: (row: Row) => Row): Row[] {
  const copiedRows = rows.slice();
  if (rows[0]) copiedRows[0] = replaceRow(rows[0]);
  return copiedRows;
}

export function addSpaceBefore(rows: Row[], spaceBefore: number): Row[] {
  return replaceFirstRow(rows, (row) => ({ ...row, spaceBefore }));
}

/** Returns `row` with `decorate` drawn before it, at the same position. */
export function decorateRow(row: Row, decorate: Row['draw']): Row {
  const draw: Row['draw'] = (builder, x, y) => {
    decorate(builder, x, y);
    row.draw(builder, x, y);
  };
  return { ...row, draw };
}

export function decorateFirstRow(rows: Row[], decorate: Row['draw']): Row[] {
  return replaceFirstRow(rows, (row) => decorateRow(row, decorate));
}
