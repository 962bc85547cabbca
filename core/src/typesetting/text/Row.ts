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

export function measureRows(rows: readonly Row[]): number {
  let height = -(rows[0]?.spaceBefore ?? 0);
  for (const row of rows) height += row.spaceBefore + row.height;
  return height;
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

export function addSpaceBefore(rows: Row[], spaceBefore: number): Row[] {
  return rows.map((row, index) => (index === 0 ? { ...row, spaceBefore } : row));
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
  return rows.map((row, index) => (index === 0 ? decorateRow(row, decorate) : row));
}
