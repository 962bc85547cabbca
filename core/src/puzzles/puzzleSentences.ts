import { clamp } from 'es-toolkit';

import { splitSentences } from '../text/splitSentences';
import { collapseWhitespace, containsAddress, listWords } from './puzzleWords';

export const GAP = '____';

const MIN_WORD_COUNT = 4;
const MAX_TOKEN_LENGTH = 30;
const MAX_EXCERPT_LENGTH = 80;

function isQuotable(sentence: string): boolean {
  return (
    listWords(sentence).length >= MIN_WORD_COUNT &&
    !containsAddress(sentence) &&
    !sentence.includes('_') &&
    sentence.split(' ').every((token) => token.length <= MAX_TOKEN_LENGTH)
  );
}

/** Returns the sentences of `body` that a clue or a question can quote, without quotation marks. */
export function listSentences(body: string): string[] {
  return body
    .split(/[\r\n]+/)
    .flatMap((line) => splitSentences(collapseWhitespace(line)))
    .map(({ text }) => collapseWhitespace(text.replace(/["„“”«»]/g, '')))
    .filter(isQuotable);
}

/** Sorts `texts` by their count of words from `headline`, ascending: such words reveal the answer. */
export function sortByHeadlineOverlap(texts: string[], headline: string): string[] {
  const headlineLetters = new Set(listWords(headline).map((word) => word.letters));
  return texts
    .map((text) => ({
      text,
      overlapCount: listWords(text).filter((word) => headlineLetters.has(word.letters)).length,
    }))
    .sort((first, second) => first.overlapCount - second.overlapCount)
    .map(({ text }) => text);
}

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

/** Shortens `sentence` to the words around its first gap, or to its start if it has no gap. */
export function getExcerpt(sentence: string): string {
  if (sentence.length <= MAX_EXCERPT_LENGTH) return sentence;
  const centeredStart = sentence.indexOf(GAP) - MAX_EXCERPT_LENGTH / 2;
  const start = clamp(centeredStart, 0, sentence.length - MAX_EXCERPT_LENGTH);
  const end = start + MAX_EXCERPT_LENGTH;
  let excerpt = sentence.slice(start, end);
  if (start > 0) excerpt = excerpt.replace(/^\S* /, '… ');
  if (end < sentence.length) excerpt = excerpt.replace(/[,;:]? \S*$/, ' …');
  return excerpt;
}
