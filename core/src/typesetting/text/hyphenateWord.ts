import { canHyphenate, findHyphenIndexes } from './findHyphenIndexes';

/** A run of at least five Latin letters. İ is left out, because its lower case is two characters. */
const LETTER_RUN = /[A-Za-zÀ-ÖØ-öø-įı-ž]{5,}/;
/** The letters that a hyphen leaves on its line, and that it carries over to the next. */
const MIN_HEAD_LENGTH = 2;
const MIN_TAIL_LENGTH = 3;

/** Returns the syllables of `word`. Punctuation around it stays with the first and the last. */
export function hyphenateWord(word: string, language: string): string[] {
  const match = LETTER_RUN.exec(word);
  if (!match || !canHyphenate(language)) return [word];
  const syllables: string[] = [];
  let start = 0;
  const letters = match[0].toLowerCase();
  for (const index of findHyphenIndexes(letters, language)) {
    if (index < MIN_HEAD_LENGTH || index > letters.length - MIN_TAIL_LENGTH) continue;
    syllables.push(word.slice(start, match.index + index));
    start = match.index + index;
  }
  syllables.push(word.slice(start));
  return syllables;
}
