import type { Language } from '../primitives';
import { STOP_WORDS } from './stopWords';

export interface Word {
  text: string;
  /** Offset of `text` in its source. */
  index: number;
  /** Offset after the word and any possessive suffix. */
  endIndex: number;
  /** `text` after `normalizeLetters`. */
  letters: string;
}

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(['’][\p{L}\p{M}]+)*/gu;
const POSSESSIVE_SUFFIX = /['’]s$/i;
const USABLE_LETTERS = /^[A-Z]{3,12}$/;
/** A stretched word (EVERRR, YAYY), laughter (HAHA) or an abbreviation without a vowel (SGT). */
const SLIP_PATTERN = /(.)\1\1|([AHIKRUWY])\2$|^A?(?:H[AEI]){2,}H?$|^[^AEIOUY]+$/;
const STRETCHED_UMLAUT = /([äöü])\1/i;
const INFLECTION = /(?:ING|ED|E[MNRS]?|S)$/;
const MIN_STEM_LENGTH = 4;
/** Any character but ASCII, dashes, quotation marks and the ellipsis. */
const MAY_HAVE_DIACRITIC = /[^\n -~\u2010-\u2026]/;
/** A run between letters and digits. The lookahead skips ordinary text without a Unicode lookup. */
const SEPARATOR = /(?! ?[A-Z])[^\p{L}\p{N}]+/gu;
const TRANSLITERATIONS: Record<string, string> = {
  Ä: 'AE',
  Ö: 'OE',
  Ü: 'UE',
  ẞ: 'SS',
  Æ: 'AE',
  Ø: 'OE',
  Œ: 'OE',
};

/** Returns `text` in upper case, with umlauts as AE, OE and UE and without other diacritics. */
export function normalizeLetters(text: string): string {
  if (!MAY_HAVE_DIACRITIC.test(text)) return text.toUpperCase();
  return text
    .normalize('NFC')
    .toUpperCase()
    .replace(/[ÄÖÜẞÆØŒ]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFD')
    .replace(/\p{M}/gu, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Texts that differ only in case, diacritics, punctuation or markup have the same key. */
export function getComparisonKey(text: string): string {
  return normalizeLetters(text).replace(SEPARATOR, ' ').trim() || collapseWhitespace(text);
}

/** A possessive yields its stem; any other contraction stays one word. */
function findWord(text: string, startIndex: number): Word | null {
  WORD_PATTERN.lastIndex = startIndex;
  const match = WORD_PATTERN.exec(text);
  if (!match) return null;
  const stem = match[1] ? match[0].replace(POSSESSIVE_SUFFIX, '') : match[0];
  const { index } = match;
  return { text: stem, index, endIndex: index + match[0].length, letters: normalizeLetters(stem) };
}

export function listWords(text: string): Word[] {
  const words: Word[] = [];
  for (let word = findWord(text, 0); word; word = findWord(text, word.endIndex)) words.push(word);
  return words;
}

/** A usable word has 3 to 12 letters A-Z and is neither a stop word nor a slip. */
export function isUsableWord(
  { text, letters }: Pick<Word, 'text' | 'letters'>,
  language: Language,
): boolean {
  return (
    !STOP_WORDS[language].has(letters) &&
    USABLE_LETTERS.test(letters) &&
    !SLIP_PATTERN.test(letters) &&
    !STRETCHED_UMLAUT.test(text)
  );
}

export function listUsableWords(text: string, language: Language): Word[] {
  return listWords(text).filter((word) => isUsableWord(word, language));
}

/** Reads `text` only up to its first usable word. */
export function hasUsableWord(text: string, language: Language): boolean {
  for (let word = findWord(text, 0); word; word = findWord(text, word.endIndex)) {
    if (isUsableWord(word, language)) return true;
  }
  return false;
}

/** Returns the part of `letters` by which a text reveals it. */
export function getStem(letters: string): string {
  const stem = letters.replace(INFLECTION, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : letters;
}

/**
 * Returns a test for text that reveals one of `answers`, which are normalized. An answer also
 * counts inside a longer word (KUCHEN in "Apfelkuchen") and with another ending (PLUMS in "plum").
 */
export function createRevealTest(answers: readonly string[]): (text: string) => boolean {
  const stems = answers.map(getStem);
  return (text) => {
    const letters = normalizeLetters(text);
    return stems.some((stem) => letters.includes(stem));
  };
}
