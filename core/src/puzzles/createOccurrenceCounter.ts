import { once } from 'es-toolkit/function/once';

import { getComparisonKey, normalizeLetters } from './puzzleWords';

/** Returns how many texts contain `phrase`, up to `maxCount`. */
export type OccurrenceCounter = (phrase: string, maxCount: number) => number;

/** Markup and punctuation make no difference to a key, so the stored texts serve as they are. */
export function createOccurrenceCounter(texts: string[]): OccurrenceCounter {
  const entries = texts.map((text) => ({
    letters: normalizeLetters(text),
    getKey: once(() => getComparisonKey(text)),
  }));
  return (phrase, maxCount) => {
    const key = getComparisonKey(phrase);
    const words = key.split(' ');
    let count = 0;
    for (const { letters, getKey } of entries) {
      // Few texts have every word, so few need a key.
      const isMatch = words.every((word) => letters.includes(word)) && getKey().includes(key);
      if (isMatch && ++count === maxCount) break;
    }
    return count;
  };
}
