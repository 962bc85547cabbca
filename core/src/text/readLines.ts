import { normalizeText } from '../composition/normalizeText';
import { replaceStyledLetters } from './replaceStyledLetters';
import { listLowerCaseWords, MONTH_NAMES } from './words';

/** A non-blank line of a member's text. */
export interface SourceLine {
  /** Without quote prefix and list marker, but with the white space that aligns a table. */
  text: string;
  /** `text` with its list marker as typed, which in a table is part of the row. */
  markedText: string;
  /** The bullet or number that the line starts with; otherwise empty. */
  marker: string;
  isQuoted: boolean;
  isAfterBlank: boolean;
  /** A row of dashes or the like precedes the line. */
  isAfterRule: boolean;
}

/** `>50 guests` and `>:(` are not quotations. */
const QUOTE_PREFIX = /^ ?(?:> ?)*>(?: |$|(?=\p{L}))/u;
const COMPARISON = /^> [€£$]?\d/;
/** A row of dashes or the like, or the fence that messengers put around aligned text. */
const RULE = /^[-_=*~+|:─—`\s]+$/;
/** A rule has one character three times, which the emoticon `-_-` has not. */
const REPEATED_CHARACTER = /(\S)(?:.*?\1){2}/;
const STAR_RATING = /^\*{3,5}$/;
const SIGNATURE_DELIMITER = '--';
const RULED_TITLE = /^[-_=]{3,} ?(\p{L}[\p{L} ]{0,40}?) ?[-_=]{3,}$/u;
const FENCE = /^```|```$/g;
const BULLET = /^\s*(?:[•◦▪‣●·]\s*|[-*–]\s+|-(?=\p{L}))(?=\S)/u;
const NEGATIVE_AMOUNT = /^\s*[-–] [€£$]?\d/;
/** `+49 170` is a phone number. */
const POSITIVE_AMOUNT = /^\s*\+ [€£$]?\d/;
const NUMBER = /^\s*(\d{1,2}[.)]|\(\d{1,2}\)|[a-h]\))\s+(?=\S)/;

function isRule(text: string): boolean {
  if (text === SIGNATURE_DELIMITER) return true;
  return RULE.test(text) && REPEATED_CHARACTER.test(text) && !STAR_RATING.test(text);
}

/** `> 50 guests` means "more than 50", unless an adjacent line is quoted too. */
function removeQuotePrefix(line: string, adjacentLines: (string | undefined)[]): string {
  const hasQuotedNeighbor = adjacentLines.some((text = '') => QUOTE_PREFIX.test(text));
  return COMPARISON.test(line) && !hasQuotedNeighbor ? line : line.replace(QUOTE_PREFIX, '');
}

function splitLines(text: string): SourceLine[] {
  const lines: SourceLine[] = [];
  let [isAfterBlank, isAfterRule] = [false, false];
  const typedLines = normalizeText(replaceStyledLetters(text)).split('\n');
  for (const [index, line] of typedLines.entries()) {
    const content = removeQuotePrefix(line, [typedLines[index - 1], typedLines[index + 1]]);
    if (content.trim() === '') {
      isAfterBlank = true;
    } else if (isRule(content)) {
      isAfterRule = true;
    } else {
      const isQuoted = content !== line;
      const text = content.replace(RULED_TITLE, '$1').replace(FENCE, '');
      lines.push({ text, markedText: text, marker: '', isQuoted, isAfterBlank, isAfterRule });
      [isAfterBlank, isAfterRule] = [false, false];
    }
  }
  return lines;
}

/** Returns the index of a numbered line in its list, with `a)` as 1. Null for a date or other text. */
function getItemNumber(text: string): number | null {
  const [prefix, marker] = NUMBER.exec(text) ?? [];
  if (!prefix || !marker) return null;
  const [firstWord = ''] = listLowerCaseWords(text.slice(prefix.length, prefix.length + 12));
  if (MONTH_NAMES.has(firstWord)) return null;
  return Number(/\d+/.exec(marker)?.[0] ?? marker.charCodeAt(0) - 'a'.charCodeAt(0) + 1);
}

/** One dash signs a text (`- Opa`) and one number is an ordinal (`1. FC`), so a list needs two. */
function extractMarkers(lines: SourceLine[]): SourceLine[] {
  // Beside `+ 50`, the dash of `- 20` is a minus sign.
  const hasPlusSign = lines.some(({ text }) => POSITIVE_AMOUNT.test(text));
  const hasBullet = (text: string) =>
    BULLET.test(text) && !(hasPlusSign && NEGATIVE_AMOUNT.test(text));
  const bulletCount = lines.filter(({ text }) => hasBullet(text)).length;
  const itemNumbers = new Set(lines.map(({ text }) => getItemNumber(text)));
  return lines.map((line, index) => {
    const isIntroduced = lines[index - 1]?.text.endsWith(':');
    if (hasBullet(line.text) && (bulletCount > 1 || isIntroduced || line.text.startsWith('•'))) {
      return { ...line, text: line.text.replace(BULLET, ''), marker: '•' };
    }
    const number = getItemNumber(line.text);
    if (number === null || !(itemNumbers.has(number - 1) || itemNumbers.has(number + 1)))
      return line;
    const marker = NUMBER.exec(line.text)?.[1] ?? '';
    return { ...line, text: line.text.replace(NUMBER, ''), marker };
  });
}

/** Returns the lines of `text` that have something to print. */
export function readLines(text: string): SourceLine[] {
  return extractMarkers(splitLines(text));
}

/** Splits `lines` before each line for which `isBoundary` holds. */
export function splitLineGroups(
  lines: SourceLine[],
  isBoundary: (line: SourceLine, previousLine: SourceLine) => boolean,
): SourceLine[][] {
  const groups: SourceLine[][] = [];
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    if (!previousLine || isBoundary(line, previousLine)) groups.push([]);
    groups.at(-1)?.push(line);
  });
  return groups;
}
