import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { hyphenateWord } from './hyphenateWord';
import { measureRuns } from './splitRuns';
import { applyCase, type TextStyle } from './TextStyle';

/** The text between two break opportunities. */
export interface Fragment {
  text: string;
  /** In em, with the style's tracking. */
  width: number;
  /** What follows: a space, a hyphenation point, another legal break, or a break of last resort. */
  breakKind: 'space' | 'hyphen' | 'legal' | 'forced';
}

type Division = 'none' | 'syllables' | 'graphemes';

const URL_PATTERN = /:\/\/|^www\.|\w@\w/;
const PLAIN_WORD = /^["'(„“‘]*[A-Za-zÀ-ÿ'’]+[.,;:!?"')”“’]*$/;
const MAX_CACHED_WORD_COUNT = 20_000;
const wordCaches = new Map<string, Map<string, Fragment[]>>();

function splitAtLegalBreaks(word: string): string[] {
  if (PLAIN_WORD.test(word)) return [word];
  return Array.from(new LineBreaker(word), ({ substring }) => substring);
}

function divideSegment(segment: string, division: Division, style: TextStyle): string[] {
  if (division === 'none') return [segment];
  if (division === 'graphemes') return [...splitGraphemes(segment)];
  return hyphenateWord(segment, style.language);
}

function splitWord(word: string, preferredDivision: Division, style: TextStyle): Fragment[] {
  const division = URL_PATTERN.test(word) ? 'graphemes' : preferredDivision;
  const innerBreakKind = division === 'graphemes' ? 'forced' : 'hyphen';
  const fragments: Fragment[] = [];
  for (const segment of splitAtLegalBreaks(word)) {
    divideSegment(segment, division, style).forEach((text, index, parts) => {
      const casedText = applyCase(text, style);
      fragments.push({
        text,
        width: measureRuns(casedText, style.fontId) + casedText.length * style.tracking,
        breakKind: index < parts.length - 1 ? innerBreakKind : 'legal',
      });
    });
  }
  const lastFragment = fragments.at(-1);
  if (lastFragment) lastFragment.breakKind = 'space';
  return fragments;
}

function getWordCache(style: TextStyle): Map<string, Fragment[]> {
  const { fontId, language, tracking, isUppercase, isHyphenated } = style;
  const key = `${fontId} ${language} ${tracking} ${isUppercase} ${isHyphenated}`;
  const existingCache = wordCaches.get(key);
  if (existingCache && existingCache.size < MAX_CACHED_WORD_COUNT) return existingCache;
  const cache = new Map<string, Fragment[]>();
  wordCaches.set(key, cache);
  return cache;
}

/**
 * Splits `text`, whose words are separated by single spaces. A word with a fragment wider than
 * `maxWidth` (em) is divided further: into syllables, or failing that into graphemes.
 */
export function splitFragments(text: string, style: TextStyle, maxWidth: number): Fragment[] {
  const cache = getWordCache(style);
  const isTooWide = (fragment: Fragment) =>
    fragment.width + (fragment.breakKind === 'hyphen' ? 0.5 : 0) > maxWidth;
  const fragments: Fragment[] = [];
  for (const word of text.split(' ')) {
    let wordFragments = cache.get(word);
    if (!wordFragments) {
      wordFragments = splitWord(word, style.isHyphenated ? 'syllables' : 'none', style);
      cache.set(word, wordFragments);
    }
    if (wordFragments.some(isTooWide)) wordFragments = splitWord(word, 'syllables', style);
    if (wordFragments.some(isTooWide)) wordFragments = splitWord(word, 'graphemes', style);
    for (const fragment of wordFragments) fragments.push(fragment);
  }
  return fragments;
}
