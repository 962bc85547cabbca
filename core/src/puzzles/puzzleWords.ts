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
const ADDRESS_PATTERN = /:\/\/|www\.|\S@\S/i;
const USABLE_LETTERS = /^[A-Z]{3,12}$/;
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

/** Tests for a URL or an email address, whose parts are not words. */
export function containsAddress(text: string): boolean {
  return ADDRESS_PATTERN.test(text);
}

/** A possessive yields its stem; any other contraction stays one word. */
export function listWords(text: string): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => {
    const stem = match[0].replace(POSSESSIVE_SUFFIX, '');
    return { text: stem, index: match.index, letters: normalizeLetters(stem) };
  });
}

/** A usable word has 3 to 12 letters A-Z and is not a stop word. */
export function isUsableWord({ letters }: Word, language: Language): boolean {
  return USABLE_LETTERS.test(letters) && !STOP_WORDS[language].has(letters);
}
