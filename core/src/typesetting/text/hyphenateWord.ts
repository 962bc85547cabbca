import type { Language } from '../../primitives';

type Hyphenate = (text: string) => string;
type CreateHyphenator = (patterns: unknown, options: { html: boolean }) => Hyphenate;

const SOFT_HYPHEN = '\u00ad';
/** A run of at least five letters of the Latin-1 range, which the patterns cover. */
const LETTER_RUN = /[A-Za-zÀ-ÖØ-öø-ÿ]{5,}/;

/* eslint-disable @typescript-eslint/no-require-imports -- The patterns are large, so each language loads on first use. */
const createHyphenator: CreateHyphenator = require('hyphen');
const PATTERN_LOADERS: Record<Language, () => unknown> = {
  en: () => require('hyphen/patterns/en-us'),
  de: () => require('hyphen/patterns/de-1996'),
};
/* eslint-enable @typescript-eslint/no-require-imports */

/** A hyphenator caches every word without limit, so it is replaced after this many. */
const MAX_CACHED_WORD_COUNT = 50_000;
const dictionaries: Partial<Record<Language, Dictionary>> = {};

interface Dictionary {
  hyphenate: Hyphenate;
  syllableLengthsByWord: Map<string, number[]>;
}

function getDictionary(language: Language): Dictionary {
  const dictionary = dictionaries[language];
  if (dictionary && dictionary.syllableLengthsByWord.size < MAX_CACHED_WORD_COUNT)
    return dictionary;
  return (dictionaries[language] = {
    hyphenate: createHyphenator(PATTERN_LOADERS[language](), { html: false }),
    syllableLengthsByWord: new Map(),
  });
}

/** Returns the length of each syllable that a hyphen may follow. */
function getSyllableLengths(letters: string, language: Language): number[] {
  const { hyphenate, syllableLengthsByWord } = getDictionary(language);
  let lengths = syllableLengthsByWord.get(letters);
  if (!lengths) {
    lengths = hyphenate(letters)
      .split(SOFT_HYPHEN)
      .map((syllable) => syllable.length);
    lengths.pop();
    syllableLengthsByWord.set(letters, lengths);
  }
  return lengths;
}

/** Returns the syllables of `word`. Punctuation around it stays with the first and the last. */
export function hyphenateWord(word: string, language: Language): string[] {
  const match = LETTER_RUN.exec(word);
  if (!match) return [word];
  const syllables: string[] = [];
  let start = 0;
  let end = match.index;
  for (const length of getSyllableLengths(match[0].toLowerCase(), language)) {
    end += length;
    syllables.push(word.slice(start, end));
    start = end;
  }
  syllables.push(word.slice(start));
  return syllables;
}
