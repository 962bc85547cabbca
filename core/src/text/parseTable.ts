import { maxBy } from 'es-toolkit/array/maxBy';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { TextLanguage } from './detectLanguage';
import { isMailHeader } from './mailLines';
import { parseLine } from './parseLine';
import type { ProseTable } from './ProseBlock';
import type { SourceLine } from './readLines';
import { createWordSet } from './words';

interface Cell {
  text: string;
  /** The offset of `text` in its line. */
  offset: number;
}

const MAX_COLUMN_COUNT = 12;
/** Longer cells are sentences with stray spaces between them. */
const MAX_MEAN_CELL_LENGTH = 40;
/** Words with single spaces between them, or with the two that a typist puts after a sentence. */
const SPACED_CELL = /\S+(?:(?: |(?<=\p{L}{3}[.!?,]) {2}(?=\p{L}))\S+)*/gu;
const PIPE_ROW = /^\|.*\|$| \| /;
const NUMERIC_CELL = /^(?:[-+−€£$] ?)?\d[\d.,:–-]*(?: ?[%€]| ?\p{Ll}{1,3})?$|^[-–]$/u;
const COLUMN_TITLES = createWordSet(`
  name who what when where day date time team task item wer was wann wo tag datum zeit uhrzeit
  mannschaft aufgabe
`);

function listSpacedCells(text: string): Cell[] {
  return [...text.matchAll(SPACED_CELL)].map((match) => ({ text: match[0], offset: match.index }));
}

function hasColumns({ text }: SourceLine): boolean {
  if (PIPE_ROW.test(text)) return true;
  return /\t| {2}/.test(text) && listSpacedCells(text).length > 1 && !isMailHeader(text);
}

/** In `Ollie Ward 11`, the name is so long that one space is left before the number's column. */
function fitsColumns({ markedText: text }: SourceLine, row: SourceLine): boolean {
  const offset = listSpacedCells(row.markedText).at(-1)?.offset ?? 0;
  return text[offset - 1] === ' ' && NUMERIC_CELL.test(text.slice(offset));
}

/** After an empty row a table goes on with numbers. A row without any is the next table's header. */
function continuesTable(row: SourceLine, line: SourceLine): boolean {
  if (!hasColumns(row) || !hasColumns(line)) return false;
  const cells = listSpacedCells(line.markedText);
  return (
    cells.length === listSpacedCells(row.markedText).length &&
    cells.some(({ text }) => NUMERIC_CELL.test(text))
  );
}

/** Tests whether two consecutive lines can be rows of one table. */
export function areTableRows(first: SourceLine, second: SourceLine): boolean {
  if (second.isAfterBlank) return continuesTable(first, second);
  if (hasColumns(first)) return hasColumns(second) || fitsColumns(second, first);
  return hasColumns(second) && fitsColumns(first, second);
}

/** Drops the columns that are empty in all rows. */
function splitAtTabs(texts: string[]): string[][] {
  const rows = texts.map((text) => text.split('\t'));
  const usedIndexes = uniq(
    rows.flatMap((row) => row.flatMap((text, index) => (text.trim() === '' ? [] : index))),
  ).sort((first, second) => first - second);
  return rows.map((row) => usedIndexes.map((index) => row[index] ?? ''));
}

/** Splits a cell that is so long that one space is left before the next column. */
function splitAtColumns({ text, offset }: Cell, columns: Cell[]): Cell[] {
  const starts = columns
    .map((column) => column.offset - offset)
    .filter((start) => text[start - 1] === ' ');
  return [0, ...starts].map((start, index) => ({
    text: text.slice(start, starts[index]),
    offset: offset + start,
  }));
}

/** Puts each cell of a row with gaps under the last column that starts before the cell ends. */
function alignCells(cells: Cell[], columns: Cell[]): string[] {
  if (cells.length === columns.length) return cells.map(({ text }) => text);
  const row = columns.map(() => '');
  let columnIndex = -1;
  for (const { text, offset } of cells.flatMap((cell) => splitAtColumns(cell, columns))) {
    const center = offset + Math.min(text.length / 2, 2);
    const nearestIndex = columns.filter((column) => column.offset <= center).length - 1;
    columnIndex = Math.min(Math.max(nearestIndex, columnIndex + 1), columns.length - 1);
    row[columnIndex] += ` ${text}`;
  }
  return row;
}

function splitRows(texts: string[]): string[][] | null {
  if (texts.every((text) => PIPE_ROW.test(text))) {
    return texts.map((text) => text.replace(/^\||\|$/g, '').split('|'));
  }
  const rows = texts.map(listSpacedCells);
  const columns = maxBy(rows, (cells) => cells.length) ?? [];
  if (columns.length < 2 || columns.length > MAX_COLUMN_COUNT) return null;
  const isComplete = rows.every((cells) => cells.length === columns.length);
  if (texts.every((text) => text.includes('\t'))) {
    // A spreadsheet leaves an empty cell between two tabs; a person types two tabs to align.
    if (!isComplete || texts.some((text) => text.startsWith('\t'))) return splitAtTabs(texts);
  } else {
    const isAligned = rows.every((cells) => cells[1]?.offset === columns[1]?.offset);
    const hasWideGap = texts.some((text) => /\S(?: {3}|\t)/.test(text));
    if (!isAligned && !hasWideGap && !(isComplete && columns.length > 2)) return null;
  }
  return rows.map((cells) => alignCells(cells, columns));
}

function hasHeaderRow([header = [], ...rows]: string[][]): boolean {
  if (header.some((text) => NUMERIC_CELL.test(text))) return false;
  return header.some(
    (text, index) =>
      COLUMN_TITLES.has(text.toLowerCase()) ||
      (/^\D+$/.test(text) && rows.every((row) => /\d|^[-–]?$/.test(row[index] ?? ''))),
  );
}

/** Converts consecutive lines that pass `areTableRows`. Returns null if they form no table. */
export function parseTable(lines: SourceLine[], language: TextLanguage): ProseTable | null {
  const cellTexts = lines.length > 1 && splitRows(lines.map(({ markedText }) => markedText));
  if (!cellTexts) return null;
  const columnCount = maxBy(cellTexts, (row) => row.length)?.length ?? 0;
  const cells = cellTexts.flat();
  const meanCellLength = sumBy(cells, (text) => text.length) / cells.length;
  if (columnCount > MAX_COLUMN_COUNT || meanCellLength > MAX_MEAN_CELL_LENGTH) return null;

  const rows = cellTexts.map((row) =>
    range(columnCount).map((index) => parseLine(row[index] ?? '', language)),
  );
  const texts = rows.map((row) => row.map(({ text }) => text));
  const hasHeader = lines[1]?.isAfterRule === true || hasHeaderRow(texts);
  const isNumeric = (index: number) =>
    texts.slice(hasHeader ? 1 : 0).every((row) => !row[index] || NUMERIC_CELL.test(row[index]));
  return {
    kind: 'table',
    isSpaced: lines[0]?.isAfterBlank === true,
    rows,
    hasHeader,
    alignments: range(columnCount).map((index) =>
      index > 0 && isNumeric(index) ? 'right' : 'left',
    ),
  };
}
