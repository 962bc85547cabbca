import type { Language } from '../../primitives';

interface Hyphenator {
  hyphenateSync(text: string): string;
}

const SOFT_HYPHEN = '\u00ad';
const MIN_WORD_LENGTH = 5;
const MIN_SUFFIX_LENGTH: Record<Language, number> = { en: 3, de: 2 };

/* eslint-disable @typescript-eslint/no-require-imports -- The patterns are large, so each language loads on first use. */
const HYPHENATOR_LOADERS: Record<Language, () => Hyphenator> = {
  en: () => require('hyphen/en-us'),
  de: () => require('hyphen/de'),
};
/* eslint-enable @typescript-eslint/no-require-imports */
const hyphenators: Partial<Record<Language, Hyphenator>> = {};

/** Returns the syllables of `word`, which may have punctuation around it. */
export function hyphenateWord(word: string, language: Language): string[] {
  if (word.length < MIN_WORD_LENGTH) return [word];
  const hyphenator = (hyphenators[language] ??= HYPHENATOR_LOADERS[language]());
  const syllables = hyphenator.hyphenateSync(word).split(SOFT_HYPHEN);
  const suffixLength = /^\p{L}*/u.exec(syllables.at(-1) ?? '')?.[0].length ?? 0;
  if (suffixLength >= MIN_SUFFIX_LENGTH[language]) return syllables;
  return [...syllables.slice(0, -2), syllables.slice(-2).join('')];
}
