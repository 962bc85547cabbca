import type { TextLanguage } from './detectLanguage';
import { getGreetingLength } from './getGreetingLength';
import { joinWrappedLines } from './joinWrappedLines';
import { getMailSubject, isMailHeader } from './mailLines';
import { parseLine } from './parseLine';
import { areTableRows, parseTable } from './parseTable';
import type { ProseBlock, ProseText } from './ProseBlock';
import { readLines, splitLineGroups, type SourceLine } from './readLines';
import type { RichText } from './RichText';

/** A longer line is a paragraph, whatever stands around it. */
const MAX_KEPT_LINE_LENGTH = 72;

function isShortLine(line: SourceLine | undefined): line is SourceLine {
  return line?.marker === '' && line.text.length <= MAX_KEPT_LINE_LENGTH;
}

function isSpaced({ isAfterBlank, isAfterRule }: SourceLine): boolean {
  return isAfterBlank || isAfterRule;
}

/** A greeting, or the line that introduces a list. */
function isIntroduction(line: SourceLine, nextLine: SourceLine): boolean {
  if (getGreetingLength(line.text) === line.text.length) return true;
  return isShortLine(line) && nextLine.marker !== '';
}

/** The subject is the title of a pasted email, so it stands out among the header lines. */
function emphasizeSubject(richText: RichText): RichText {
  const { text, spans } = richText;
  const start = text.length - getMailSubject(text).length;
  if (start === text.length || spans.length > 0) return richText;
  return { text, spans: [{ start, end: text.length, isBold: true }] };
}

/** Two short lines with no blank line between them belong to a poem, an address or the like. */
function getKind(line: SourceLine, index: number, lines: SourceLine[]): ProseText['kind'] {
  if (line.marker !== '') return 'item';
  const nextLine = lines[index + 1];
  if (isMailHeader(line.text) || (nextLine && isIntroduction(line, nextLine))) return 'line';
  const hasShortNeighbor =
    (isShortLine(lines[index - 1]) && !isSpaced(line)) ||
    (isShortLine(nextLine) && !isSpaced(nextLine));
  return isShortLine(line) && hasShortNeighbor ? 'line' : 'paragraph';
}

function parseProse(lines: SourceLine[], language: TextLanguage): ProseText[] {
  return joinWrappedLines(lines).map((line, index, joinedLines) => ({
    ...emphasizeSubject(parseLine(line.text, language)),
    kind: getKind(line, index, joinedLines),
    isSpaced: isSpaced(line),
    ...(line.marker !== '' && { marker: line.marker }),
    ...(line.isQuoted && { isQuoted: true }),
  }));
}

/** Converts a body, a letter or an answer, as typed or pasted, to the blocks that print. */
export function parseText(text: string, language: TextLanguage): ProseBlock[] {
  const groups = splitLineGroups(
    readLines(text),
    (line, previousLine) => !areTableRows(previousLine, line),
  );
  const parts: ProseBlock[][] = [];
  let proseLines: SourceLine[][] = [];
  for (const group of groups) {
    const table = parseTable(group, language);
    if (table) {
      parts.push(parseProse(proseLines.flat(), language), [table]);
      proseLines = [];
    } else {
      proseLines.push(group);
    }
  }
  return [...parts.flat(), ...parseProse(proseLines.flat(), language)].map((block, index) =>
    index === 0 ? { ...block, isSpaced: false } : block,
  );
}
