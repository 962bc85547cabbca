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
  /** What follows: a space, a hyphenation point, another legal break, or a forced break between graphemes. */
  breakKind: 'space' | 'hyphen' | 'legal' | 'forced';
}

interface Word {
  fragments: Fragment[];
  /** The widest fragment, including the width of a hyphen. */
  minLineWidth: number;
}

type Granularity = 'none' | 'syllables' | 'graphemes';

const URL_PATTERN = /:\/\/|^www\.|\w@\w/;
const PLAIN_WORD = /^["'(„“‘]*[A-Za-zÀ-ÿ'’]+[.,;:!?"')”“’]*$/;
/** A URL gets no hyphen. It breaks after its separators, and anywhere in a longer segment. */
const MAX_URL_SEGMENT_LENGTH = 8;
const MAX_HYPHEN_WIDTH = 0.5;
const MAX_CACHED_WORD_COUNT = 20_000;
const wordCaches = new Map<string, Map<string, Word>>();

function splitAtLegalBreaks(word: string): string[] {
  if (PLAIN_WORD.test(word)) return [word];
  return Array.from(new LineBreaker(word), ({ substring }) => substring);
}

function splitSegment(segment: string, granularity: Granularity, style: TextStyle): string[] {
  if (granularity === 'none') return [segment];
  if (granularity === 'graphemes') return [...splitGraphemes(segment)];
  return hyphenateWord(segment, style.language);
}

function splitWord(word: string, preferredGranularity: Granularity, style: TextStyle): Word {
  const isUrl = preferredGranularity !== 'graphemes' && URL_PATTERN.test(word);
  const fragments: Fragment[] = [];
  for (const segment of splitAtLegalBreaks(word)) {
    const urlGranularity = segment.length > MAX_URL_SEGMENT_LENGTH ? 'graphemes' : 'none';
    const granularity = isUrl ? urlGranularity : preferredGranularity;
    const innerBreakKind = granularity === 'graphemes' ? 'forced' : 'hyphen';
    splitSegment(segment, granularity, style).forEach((text, index, parts) => {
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
  let minLineWidth = 0;
  for (const { width, breakKind } of fragments) {
    minLineWidth = Math.max(minLineWidth, width + (breakKind === 'hyphen' ? MAX_HYPHEN_WIDTH : 0));
  }
  return { fragments, minLineWidth };
}

function getWordCache(style: TextStyle): Map<string, Word> {
  const { fontId, language, tracking, isUppercase, isHyphenated } = style;
  const key = `${fontId} ${language} ${tracking} ${isUppercase} ${isHyphenated}`;
  const existingCache = wordCaches.get(key);
  if (existingCache && existingCache.size < MAX_CACHED_WORD_COUNT) return existingCache;
  const cache = new Map<string, Word>();
  wordCaches.set(key, cache);
  return cache;
}

/**
 * Splits `text`, whose words are separated by single spaces. A word with a fragment wider than
 * `maxWidth` (em) is split further: into syllables, or failing that into graphemes.
 */
export function splitFragments(text: string, style: TextStyle, maxWidth: number): Fragment[] {
  const cache = getWordCache(style);
  const fragments: Fragment[] = [];
  for (const wordText of text.split(' ')) {
    let word = cache.get(wordText);
    if (!word) {
      word = splitWord(wordText, style.isHyphenated ? 'syllables' : 'none', style);
      cache.set(wordText, word);
    }
    if (word.minLineWidth > maxWidth) word = splitWord(wordText, 'syllables', style);
    if (word.minLineWidth > maxWidth) word = splitWord(wordText, 'graphemes', style);
    for (const fragment of word.fragments) fragments.push(fragment);
  }
  return fragments;
}
