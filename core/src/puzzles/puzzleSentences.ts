import { takeWhile } from 'es-toolkit';

import type { Language } from '../primitives';
import { listUsableWords, listWords } from './puzzleWords';

export const GAP = '____';

const MAX_EXCERPT_LENGTH = 72;
/** A shortened sentence keeps at least this many words, the gap included. */
const MIN_EXCERPT_WORD_COUNT = 5;
/** The limits of a fragment, which can start and end inside a clause. */
const MIN_FRAGMENT_WORD_COUNT = 4;
const MAX_FRAGMENT_RADIUS = 5;
const CLAUSE_END = /[,;:–—]$/;
const CONJUNCTION = /^(?:and|but|because|until|und|aber)$/;

/** Replaces each word whose normalized form is `letters` with `GAP`. */
export function insertGaps(text: string, letters: string): string {
  return listWords(text)
    .filter((word) => word.letters === letters)
    .reduceRight(
      (result, word) =>
        result.slice(0, word.index) + GAP + result.slice(word.index + word.text.length),
      text,
    );
}

function formatExcerpt(tokens: string[], start: number, end: number): string {
  const text = tokens.slice(start, end).join(' ');
  const ending = end < tokens.length ? `${text.replace(CLAUSE_END, '').trimEnd()} …` : text;
  return start > 0 ? `… ${ending}` : ending;
}

/** Returns the indexes at which an excerpt can start or end without splitting a clause. */
function listClauseBoundaries(tokens: string[]): number[] {
  const innerBoundaries = tokens.flatMap((token, index) => {
    if (index === 0) return [];
    return CONJUNCTION.test(token) || CLAUSE_END.test(tokens[index - 1] ?? '') ? [index] : [];
  });
  return [0, ...innerBoundaries, tokens.length];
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
  const tokens = sentence.split(' ');
  const gapIndex = Math.max(
    0,
    tokens.findIndex((token) => token.includes(GAP)),
  );
  const boundaries = listClauseBoundaries(tokens);
  const minWordCount = Math.min(tokens.length, MIN_EXCERPT_WORD_COUNT);
  const excerpts = boundaries
    .filter((start) => start <= gapIndex)
    .flatMap((start) =>
      boundaries
        .filter((end) => end > gapIndex && end - start >= minWordCount)
        .filter((end) => end - start <= MAX_EXCERPT_LENGTH / 2)
        .map((end) => formatExcerpt(tokens, start, end)),
    )
    .filter((excerpt) => excerpt.length <= MAX_EXCERPT_LENGTH);
  // A conjunction can also join two nouns, so an excerpt starts with one only as a last resort.
  const startsWithConjunction = (excerpt: string) =>
    Number(excerpt.startsWith('… ') && CONJUNCTION.test(excerpt.split(' ')[1] ?? ''));
  excerpts.sort(
    (first, second) =>
      startsWithConjunction(first) - startsWithConjunction(second) || second.length - first.length,
  );
  return (
    excerpts.find(
      (excerpt) => !isRejected(excerpt) && listUsableWords(excerpt, language).length > 0,
    ) ?? null
  );
}

function countPlainWords(tokens: string[]): number {
  return takeWhile(tokens, (token) => /[\p{L}\p{N}]/u.test(token)).length;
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
  const hasContent = (token = '') =>
    token.includes(GAP) || listUsableWords(token, language).length > 0;
  while (end < tokens.length && !hasContent(tokens[end - 1])) end--;
  if (start > 0) start = gapIndex - countPlainWords(tokens.slice(start, gapIndex).reverse());
  const fragment = formatExcerpt(tokens, start, end);
  const isFair =
    end - start >= MIN_FRAGMENT_WORD_COUNT && listUsableWords(fragment, language).length > 0;
  return isFair && !isRejected(fragment) ? fragment : null;
}
