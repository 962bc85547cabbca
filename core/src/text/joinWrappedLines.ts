import { getGreetingLength } from './getGreetingLength';
import { isMailHeader, isSignOff } from './mailLines';
import { splitLineGroups, type SourceLine } from './readLines';
import { LEADING_WORDS, listLowerCaseWords, startsWithLowerCase } from './words';

/** Mail programs wrap at 60 to 80 characters, and text copied from a PDF at up to about 120. */
const MIN_WRAP_WIDTH = 38;
const MAX_WRAP_WIDTH = 130;
/** A line is full if the next word would take it past this share of the width. */
const MIN_FULL_SHARE = 0.88;
const MIN_VERSE_LINE_COUNT = 4;
const MIN_VERSE_SHARE = 0.7;
const RHYME_LENGTH = 3;
const ENDS_IN_WORD = /[\p{L}\p{N}-]$/u;
const SENTENCE_END = /[.!?](?:["”“)]|\s|$)/;
/** A hyphen that joins two words. In `Hin- und Rückfahrt` a space follows it. */
const JOINING_HYPHEN = /\p{L}-$/u;
const AFTER_SUSPENDED_HYPHEN = /^(?:und|oder|bzw|and|or)\b/;

function getLastWord(text: string): string {
  return listLowerCaseWords(text.slice(text.lastIndexOf(' ') + 1)).at(-1) ?? '';
}

/** A link on a line of its own can exceed the width, so a line without a space does not count. */
function getWidth(lines: SourceLine[]): number {
  return lines.reduce(
    (width, { text }) => (text.includes(' ') ? Math.max(width, text.length) : width),
    0,
  );
}

function isFull({ text }: SourceLine, nextLine: SourceLine, width: number): boolean {
  const [nextWord = ''] = nextLine.text.trimStart().split(' ', 1);
  return text.length + 1 + nextWord.length >= MIN_FULL_SHARE * width;
}

function breaksInPhrase({ text }: SourceLine, nextLine: SourceLine): boolean {
  if (!ENDS_IN_WORD.test(text)) return false;
  return startsWithLowerCase(nextLine.text.trimStart()) || LEADING_WORDS.has(getLastWord(text));
}

/** Most lines of a poem rhyme with a line nearby, or end with punctuation. */
function isVerse(lines: SourceLine[]): boolean {
  if (lines.length < MIN_VERSE_LINE_COUNT) return false;
  const endings = lines.map(({ text }) => getLastWord(text).slice(-RHYME_LENGTH));
  const rhymeCount = endings.filter((ending, index) =>
    [-2, -1, 1, 2].some((distance) => endings[index + distance] === ending),
  ).length;
  const punctuatedCount = lines.filter(({ text }) => !ENDS_IN_WORD.test(text)).length;
  const minCount = MIN_VERSE_SHARE * lines.length;
  return rhymeCount >= minCount || punctuatedCount - 1 >= minCount;
}

/** Returns the width at which a program wrapped `lines`, or 0 if they show no sign of that. */
function detectWrapWidth(lines: SourceLine[]): number {
  const width = getWidth(lines);
  if (width < MIN_WRAP_WIDTH || width > MAX_WRAP_WIDTH || isVerse(lines)) return 0;
  const wrapCount = lines.filter((line, index) => {
    const nextLine = lines[index + 1];
    return nextLine && isFull(line, nextLine, width) && breaksInPhrase(line, nextLine);
  }).length;
  // Chat messages also run on in lower case, but have no sentence punctuation.
  return wrapCount > 0 && lines.some(({ text }) => SENTENCE_END.test(text)) ? width : 0;
}

function joinTexts(lines: SourceLine[]): string {
  return lines
    .map(({ text }, index) => {
      const nextText = lines[index + 1]?.text.trim();
      if (nextText === undefined) return text.trim();
      const isOneWord = JOINING_HYPHEN.test(text) && !AFTER_SUSPENDED_HYPHEN.test(nextText);
      return isOneWord ? text.trim() : `${text.trim()} `;
    })
    .join('');
}

function joinGroup(lines: SourceLine[], width: number): SourceLine[] {
  let isContinued = false;
  const paragraphs = splitLineGroups(lines, (line, previousLine) => {
    // Quoting a wrapped mail again leaves a short remainder after each full line.
    const isRemainder = isContinued && breaksInPhrase(previousLine, line);
    isContinued = isRemainder || isFull(previousLine, line, width);
    return !isContinued;
  });
  return paragraphs.flatMap((paragraph) =>
    paragraph.slice(0, 1).map((line) => ({ ...line, text: joinTexts(paragraph) })),
  );
}

/** Some mail programs paste a blank line after each wrapped line, also in the middle of a sentence. */
function isDoubleSpaced(line: SourceLine, { text }: SourceLine): boolean {
  return text.length >= MIN_WRAP_WIDTH && /[\p{L},]$/u.test(text) && startsWithLowerCase(line.text);
}

function isCertainBreak(line: SourceLine, previousLine: SourceLine): boolean {
  return (
    (line.isAfterBlank && !isDoubleSpaced(line, previousLine)) ||
    line.isAfterRule ||
    line.marker !== '' ||
    line.isQuoted !== previousLine.isQuoted ||
    isSignOff(line.text) ||
    getGreetingLength(previousLine.text) === previousLine.text.length ||
    isMailHeader(line.text) ||
    isMailHeader(previousLine.text)
  );
}

/** Rejoins the lines that a mail program wrapped. The breaks that the author chose stay. */
export function joinWrappedLines(lines: SourceLine[]): SourceLine[] {
  const groups = splitLineGroups(lines, isCertainBreak);
  const widths = groups.map(detectWrapWidth);
  const textWidth = widths.reduce((maxWidth, width) => Math.max(maxWidth, width), 0);
  return groups.flatMap((group, index) => {
    // One wrapped paragraph shows that the others of the same width are wrapped too.
    const isAlike = getWidth(group) * MIN_FULL_SHARE <= textWidth && !isVerse(group);
    const width = widths[index] || (isAlike ? textWidth : 0);
    return width > 0 ? joinGroup(group, width) : group;
  });
}
