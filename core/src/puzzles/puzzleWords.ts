import type { Language } from '../primitives';
import { STOP_WORDS } from './stopWords';

export interface Word {
  text: string;
  /** Offset of `text` in its source. */
  index: number;
  /** `text` after `normalizeLetters`. */
  letters: string;
}

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’][\p{L}\p{M}]+)*/gu;
const POSSESSIVE_SUFFIX = /['’]s$/i;
const USABLE_LETTERS = /^[A-Z]{3,12}$/;
/** A stretched word (EVERRR, YAYY), laughter (HAHA) or an abbreviation without a vowel (SGT). */
const SLIP_PATTERN = /(.)\1\1|([AHIKRUWY])\2$|^A?(?:H[AEI]){2,}H?$|^[^AEIOUY]+$/;
const STRETCHED_UMLAUT = /([äöü])\1/i;
const INFLECTION = /(?:ING|ED|E[MNRS]?|S)$/;
const MIN_STEM_LENGTH = 4;
const PRINTABLE_ASCII = /^[ -~]*$/;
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
  if (PRINTABLE_ASCII.test(text)) return text.toUpperCase();
  return text
    .normalize('NFC')
    .toUpperCase()
    .replace(/[ÄÖÜẞÆØŒ]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFD')
    .replace(/\p{M}/gu, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** A possessive yields its stem; any other contraction stays one word. */
export function listWords(text: string): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => {
    const stem = match[0].replace(POSSESSIVE_SUFFIX, '');
    return { text: stem, index: match.index, letters: normalizeLetters(stem) };
  });
}

/** A usable word has 3 to 12 letters A-Z and is neither a stop word nor a slip. */
export function isUsableWord({ text, letters }: Word, language: Language): boolean {
  const isSlip = SLIP_PATTERN.test(letters) || STRETCHED_UMLAUT.test(text);
  return USABLE_LETTERS.test(letters) && !STOP_WORDS[language].has(letters) && !isSlip;
}

export function listUsableWords(text: string, language: Language): Word[] {
  return listWords(text).filter((word) => isUsableWord(word, language));
}

function getStem(letters: string): string {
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
