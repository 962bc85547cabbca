import {
  AMBIGUOUS_ABBREVIATIONS,
  LEADING_ABBREVIATIONS,
  NUMBER_ABBREVIATIONS,
  ORDINAL_DETERMINERS,
  ORDINAL_NOUNS,
  SENTENCE_OPENERS,
} from './abbreviations';
import { listLowerCaseWords, MONTH_NAMES, startsWithLowerCase } from './words';

export interface Sentence {
  text: string;
  /** The index of `text` in the line. */
  offset: number;
}

/** Ends at a space, or at a terminator that needs no space after it. */
const TOKEN = /[^ 。！？।؟]+(?:[。！？।؟]+[」』）”]*)?|[。！？।؟]+[」』）”]*/g;
const TERMINATOR = /[.!?…。！？।؟։።]["'”“’‘»«)」』）]{0,3}$/;
const LETTER_END = /[a-z]$/;
/** A terminator that the sentence can run on after: `“Go!” said Dad`, `well… maybe`. */
const WEAK_TERMINATOR = /(?:…|\.\.|["'”“’‘»«)])$/;
/** Emoji and emoticons, which belong to the words before them. */
const DECORATION = /^(?:[^\p{L}\p{N}"“„(¿¡–—-]+|[:;]-?[()DP]|x{1,3})$/u;
const EMOJI_END = /\p{Extended_Pictographic}(?:\ufe0f|\p{Emoji_Modifier})?$/u;
/** `J.`, `p.m.`, `e.V.` and the date `24.12.` */
const INITIALS_OR_DATE = /^(?:\p{L}\.)*\p{L}$|^\d\d?\.\d\d?$/u;
const ORDINAL = /^(?:\d\d?\.[-–/])?\d{1,3}$/;

/** Returns the lower-case word before a token's full stop, or '' if the token has no full stop. */
function getStem(token: string): string {
  return token.endsWith('.')
    ? token
        .slice(0, -1)
        .replace(/^[("“„]+/, '')
        .toLowerCase()
    : '';
}

function getFirstWord(token: string): string {
  return listLowerCaseWords(token)[0] ?? '';
}

function opensSentence(token: string): boolean {
  const isInitial = /^\p{L}\.$/u.test(token);
  return !isInitial && !startsWithLowerCase(token) && SENTENCE_OPENERS.has(getFirstWord(token));
}

function isOrdinal(tokens: string[], index: number): boolean {
  const nextWord = getFirstWord(tokens[index + 1] ?? '');
  if (index === 0 || MONTH_NAMES.has(nextWord) || ORDINAL_NOUNS.has(nextWord)) return true;
  const isEnglishAge = tokens[index - 2] === 'I';
  const hasDeterminer = ORDINAL_DETERMINERS.has(getFirstWord(tokens[index - 1] ?? ''));
  return hasDeterminer && !isEnglishAge && !opensSentence(tokens[index + 1] ?? '');
}

/** Tests whether the full stop at the end of `text` belongs to its last word. */
export function endsWithAbbreviation(text: string): boolean {
  const stem = getStem(text.slice(text.lastIndexOf(' ') + 1));
  return (
    LEADING_ABBREVIATIONS.has(stem) ||
    AMBIGUOUS_ABBREVIATIONS.has(stem) ||
    INITIALS_OR_DATE.test(stem)
  );
}

/** Tests whether `token` is a title, a leading abbreviation or an ordinal that `nextToken` completes. */
export function isBoundToNext(token: string, nextToken: string): boolean {
  const stem = getStem(token);
  if (stem === '') return false;
  if (LEADING_ABBREVIATIONS.has(stem)) return true;
  if (!ORDINAL.test(stem)) return stem === 'st' && !opensSentence(nextToken);
  const nextWord = getFirstWord(nextToken);
  return MONTH_NAMES.has(nextWord) || ORDINAL_NOUNS.has(nextWord);
}

function endsSentence(tokens: string[], index: number): boolean {
  const token = tokens[index] ?? '';
  const nextToken = tokens[index + 1] ?? '';
  if (!TERMINATOR.test(token))
    return index > 0 && EMOJI_END.test(token) && opensSentence(nextToken);
  if (WEAK_TERMINATOR.test(token)) return !startsWithLowerCase(nextToken);
  const stem = getStem(token);
  // The second half of `z. B.` or `d. h.`
  const spacedStem = `${getStem(tokens[index - 1] ?? '')}.${stem}`;
  if (LEADING_ABBREVIATIONS.has(stem) || LEADING_ABBREVIATIONS.has(spacedStem)) return false;
  if (NUMBER_ABBREVIATIONS.has(stem)) return !/^\d/.test(nextToken);
  if (ORDINAL.test(stem)) return !isOrdinal(tokens, index);
  return !endsWithAbbreviation(token) || opensSentence(nextToken);
}

/** Splits a single-spaced `line`. Text after the last terminator is a sentence too. */
export function splitSentences(line: string): Sentence[] {
  const tokens = line.match(TOKEN) ?? [];
  const offsets: number[] = [];
  let isComplete = true;
  let end = 0;
  tokens.forEach((token, index) => {
    const offset = line.indexOf(token, end);
    end = offset + token.length;
    if (isComplete && index > 0 && DECORATION.test(token)) return;
    if (isComplete) offsets.push(offset);
    isComplete = !LETTER_END.test(token) && endsSentence(tokens, index);
  });
  return offsets.map((offset, index) => ({
    text: line.slice(offset, offsets[index + 1]).trimEnd(),
    offset,
  }));
}
