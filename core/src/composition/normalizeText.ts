import { isCleanLine } from '../text/isCleanLine';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Control characters, lone surrogates, bidi overrides, zero-width spaces and dictation placeholders. */
const UNPRINTABLE = /(?![\s\u0085])[\p{Cc}\p{Cs}]|[\u200b\u202a-\u202e\u2066-\u2069\ufeff\ufffc]/gu;
/** Any run of white space other than one plain space. */
const IRREGULAR_SPACE = /[\s\u0085]{2,}|[^\S ]|\u0085/g;
const COLUMN_GAP = /\t| {2}/;
const MIN_TABLE_ROW_COUNT = 2;

/** Returns `text` as one trimmed NFC line with single spaces. */
export function normalizeLine(text: string): string {
  if (isCleanLine(text)) return text.trim();
  return text.replace(UNPRINTABLE, '').replace(IRREGULAR_SPACE, ' ').normalize('NFC').trim();
}

/** A line with a gap between its words may be a row of a table, whose columns need every space. */
function normalizeRow(line: string): string {
  if (isCleanLine(line)) return line.trim();
  const row = line
    .replace(UNPRINTABLE, '')
    .replace(/[^\S\t ]/g, ' ')
    .trimEnd();
  return COLUMN_GAP.test(row.trimStart()) ? row.normalize('NFC') : normalizeLine(row);
}

/**
 * Like `normalizeLine`, but keeps line breaks as `\n`, with at most one blank line in a row, and
 * the tabs and spaces that align a table.
 */
export function normalizeText(text: string): string {
  // A space beside a line break, or a third line break, leaves two spaces and so fails the test.
  if (isCleanLine(text.replace(/\n\n?/g, ' '))) return text.trim();
  const rows = text.split(LINE_BREAK).map(normalizeRow);
  const canHoldTable = rows.filter((row) => COLUMN_GAP.test(row)).length >= MIN_TABLE_ROW_COUNT;
  return (canHoldTable ? rows : rows.map(normalizeLine))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/^\n+|\n+$/g, '');
}
