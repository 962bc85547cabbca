type Hyphenate = (text: string) => string;
type CreateHyphenator = (patterns: unknown, options: { html: boolean }) => Hyphenate;

interface Dictionary {
  hyphenate: Hyphenate;
  breakIndexesByWord: Map<string, number[]>;
}

const SOFT_HYPHEN = '\u00ad';
/** A run of at least five Latin letters. İ is left out, because its lower case is two characters. */
const LETTER_RUN = /[A-Za-zÀ-ÖØ-öø-įı-ž]{5,}/;
/** The letters that a hyphen leaves on its line, and that it carries over to the next. */
const MIN_HEAD_LENGTH = 2;
const MIN_TAIL_LENGTH = 3;

/* eslint-disable @typescript-eslint/no-require-imports -- The patterns are large, so each language loads on first use. */
const createHyphenator: CreateHyphenator = require('hyphen');
const PATTERN_LOADERS = new Map<string, () => unknown>([
  ['en', () => require('hyphen/patterns/en-us')],
  ['de', () => require('hyphen/patterns/de-1996')],
  ['es', () => require('hyphen/patterns/es')],
  ['fr', () => require('hyphen/patterns/fr')],
  ['it', () => require('hyphen/patterns/it')],
  ['nl', () => require('hyphen/patterns/nl')],
  ['pl', () => require('hyphen/patterns/pl')],
  ['pt', () => require('hyphen/patterns/pt')],
  ['sv', () => require('hyphen/patterns/sv')],
  ['tr', () => require('hyphen/patterns/tr')],
]);
/* eslint-enable @typescript-eslint/no-require-imports */

/** A hyphenator caches every word without limit, so it is replaced after this many. */
const MAX_CACHED_WORD_COUNT = 50_000;
const dictionaries = new Map<string, Dictionary>();

export function canHyphenate(language: string): boolean {
  return PATTERN_LOADERS.has(language);
}

function getDictionary(language: string): Dictionary | null {
  const cached = dictionaries.get(language);
  if (cached && cached.breakIndexesByWord.size < MAX_CACHED_WORD_COUNT) return cached;
  const loadPatterns = PATTERN_LOADERS.get(language);
  if (!loadPatterns) return null;
  const hyphenate = createHyphenator(loadPatterns(), { html: false });
  const dictionary = { hyphenate, breakIndexesByWord: new Map() };
  dictionaries.set(language, dictionary);
  return dictionary;
}

/** Returns the indexes in `letters` at which a hyphen may stand. */
function getBreakIndexes(letters: string, { hyphenate, breakIndexesByWord }: Dictionary): number[] {
  let indexes = breakIndexesByWord.get(letters);
  if (!indexes) {
    let end = 0;
    indexes = hyphenate(letters)
      .split(SOFT_HYPHEN)
      .map((syllable) => (end += syllable.length))
      .filter((index) => index >= MIN_HEAD_LENGTH && index <= letters.length - MIN_TAIL_LENGTH);
    breakIndexesByWord.set(letters, indexes);
  }
  return indexes;
}

/** Returns the syllables of `word`. Punctuation around it stays with the first and the last. */
export function hyphenateWord(word: string, language: string): string[] {
  const match = LETTER_RUN.exec(word);
  const dictionary = match && getDictionary(language);
  if (!dictionary) return [word];
  const syllables: string[] = [];
  let start = 0;
  for (const index of getBreakIndexes(match[0].toLowerCase(), dictionary)) {
    syllables.push(word.slice(start, match.index + index));
    start = match.index + index;
  }
  syllables.push(word.slice(start));
  return syllables;
}
