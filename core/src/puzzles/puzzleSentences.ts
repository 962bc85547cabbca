import { takeWhile } from 'es-toolkit/array/takeWhile';

import type { Language } from '../primitives';
import { hasUsableWord, listWords, normalizeLetters } from './puzzleWords';

export const GAP = '____';

const MAX_EXCERPT_LENGTH = 72;
/** A shortened sentence keeps at least five words, the gap included. */
const FIVE_WORDS = /^(?:[^ ]* ){4}/;
/** The limits of a fragment, which can start and end inside a clause. */
const MIN_FRAGMENT_WORD_COUNT = 4;
const MAX_FRAGMENT_RADIUS = 5;
const CLAUSE_END = /[,;:–—]$/;
const CONJUNCTION = '(?:and|but|because|until|und|aber)';
/** Ends with the space before a clause. */
const CLAUSE_BOUNDARY = new RegExp(`[,;:–—] | (?=${CONJUNCTION} )`, 'g');
const LEADING_CONJUNCTION = new RegExp(`^… ${CONJUNCTION} `);

function replaceWords(token: string, letters: string): string {
  return listWords(token)
    .filter((word) => word.letters === letters)
    .reduceRight(
      (result, word) =>
        result.slice(0, word.index) + GAP + result.slice(word.index + word.text.length),
      token,
    );
}

/** Replaces each word whose normalized form is `letters` with `GAP`. */
export function insertGaps(text: string, letters: string): string {
  const normalizedTokens = normalizeLetters(text).split(' ');
  return text
    .split(' ')
    .map((token, index) =>
      normalizedTokens[index]?.includes(letters) ? replaceWords(token, letters) : token,
    )
    .join(' ');
}

function addEllipses(text: string, isStartCut: boolean, isEndCut: boolean): string {
  const ending = isEndCut ? `${text.replace(CLAUSE_END, '').trimEnd()} …` : text;
  return isStartCut ? `… ${ending}` : ending;
}

/** Returns the runs of whole clauses that are short enough and hold the character at `index`. */
function listExcerpts(sentence: string, index: number): string[] {
  const starts = [0];
  const ends: number[] = [];
  for (const match of sentence.matchAll(CLAUSE_BOUNDARY)) {
    const spaceIndex = match.index + match[0].length - 1;
    if (spaceIndex < index) starts.push(spaceIndex + 1);
    else ends.push(spaceIndex);
  }
  ends.push(sentence.length);
  const excerpts: string[] = [];
  for (const start of starts) {
    for (const end of ends) {
      if (end - start > MAX_EXCERPT_LENGTH) break;
      const text = sentence.slice(start, end);
      if (text !== sentence && !FIVE_WORDS.test(text)) continue;
      const excerpt = addEllipses(text, start > 0, end < sentence.length);
      if (excerpt.length <= MAX_EXCERPT_LENGTH) excerpts.push(excerpt);
    }
  }
  return excerpts;
}

/** A conjunction can also join two nouns, so an excerpt starts with one only as a last resort. */
function compareExcerpts(first: string, second: string): number {
  return (
    Number(LEADING_CONJUNCTION.test(first)) - Number(LEADING_CONJUNCTION.test(second)) ||
    second.length - first.length
  );
}

/**
 * Returns the longest run of whole clauses that is short enough, holds the first gap of `sentence`
 * if it has one, and fails `isRejected`. Returns null if no such run has a content word.
 */
export function findExcerpt(
  sentence: string,
  language: Language,
  isRejected: (text: string) => boolean,
): string | null {
  const excerpts = listExcerpts(sentence, Math.max(0, sentence.indexOf(GAP))).sort(compareExcerpts);
  return (
    excerpts.find((excerpt) => !isRejected(excerpt) && hasUsableWord(excerpt, language)) ?? null
  );
}

function countPlainWords(tokens: string[]): number {
  return takeWhile(tokens, (token) => listWords(token).length > 0).length;
}

/** Returns the words around the first gap of `sentence`, up to any that `isRejected`, or null if they are too few. */
export function findFragment(
  sentence: string,
  language: Language,
  isRejected: (text: string) => boolean,
): string | null {
  const tokens = sentence.split(' ');
  const gapIndex = tokens.findIndex((token) => token.includes(GAP));
  const isIncluded = (index: number) =>
    Math.abs(index - gapIndex) <= MAX_FRAGMENT_RADIUS &&
    index >= 0 &&
    index < tokens.length &&
    !isRejected(tokens[index] ?? '');
  let start = gapIndex;
  let end = gapIndex + 1;
  while (isIncluded(start - 1)) start--;
  while (isIncluded(end)) end++;
  // A fragment that ends in "the" or "1.", or starts before an emoji, reads as a mistake.
  const hasContent = (token = '') => token.includes(GAP) || hasUsableWord(token, language);
  while (end < tokens.length && !hasContent(tokens[end - 1])) end--;
  if (start > 0) start = gapIndex - countPlainWords(tokens.slice(start, gapIndex).reverse());
  const fragment = addEllipses(tokens.slice(start, end).join(' '), start > 0, end < tokens.length);
  const isFair = end - start >= MIN_FRAGMENT_WORD_COUNT && hasUsableWord(fragment, language);
  return isFair && !isRejected(fragment) ? fragment : null;
}
