import type { PuzzleSource } from './puzzleSources';
import { normalizeLetters } from './puzzleWords';

export interface SourceSentence {
  text: string;
  source: PuzzleSource;
}

/** By normalized word, the sentences that have it, in the order of their sources. */
export type SentenceIndex = ReadonlyMap<string, SourceSentence[]>;

const POSSIBLE_ANSWER = /[A-Z]{3,}/g;

/** Reads each sentence of `sources` once. Only `words`, which are normalized, get an entry. */
export function indexSentences(sources: PuzzleSource[], words: string[]): SentenceIndex {
  const index = new Map<string, SourceSentence[]>(words.map((word) => [word, []]));
  for (const source of sources) {
    for (const text of source.sentences) {
      const sentence = { text, source };
      normalizeLetters(text)
        .match(POSSIBLE_ANSWER)
        ?.forEach((word) => {
          const sentences = index.get(word);
          if (sentences && sentences.at(-1) !== sentence) sentences.push(sentence);
        });
    }
  }
  return index;
}
