import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { measureLine } from './createLine';
import { hyphenateWord } from './hyphenateWord';
import { isSurname, mayBeName } from './names';
import type { PassageSpan } from './Passage';
import { hasUnspacedScript } from './scripts';
import { getLinkUrl, NO_SPANS, sliceSpans } from './spans';
import type { TextStyle } from './TextStyle';

/** The text between two break opportunities. */
export interface Fragment {
  text: string;
  /** In em, with the style's tracking. */
  width: number;
  /**
   * What follows: a space, a hyphenation point, another legal break, a syllable of a script without
   * spaces, or a forced break between graphemes.
   */
  breakKind: 'space' | 'hyphen' | 'legal' | 'syllable' | 'forced';
}

interface Word {
  fragments: Fragment[];
  /** The widest fragment, including the width of a hyphen. */
  minLineWidth: number;
}

type Granularity = 'none' | 'syllables' | 'graphemes';

const URL_PATTERN = /:\/\/|^www\.|\w@\w|\w\.[a-z]{2,}\//;
const PLAIN_WORD = /^["'(„“‘]*[A-Za-zÀ-ÿ'’]+[.,;:!?"')”“’]*$/;
/** Thai and Lao vowels that are written before their consonant, and the signs that join a consonant below. */
const JOINS_NEXT = /[\u0e40-\u0e44\u0ec0-\u0ec4\u1039\u17d2\ua9c0]$/;
/** A vowel that is written after its consonant, or a Myanmar consonant that ends its syllable. */
const JOINS_PREVIOUS = /^[\u0e2f-\u0e33\u0e45\u0e46\u0eb0-\u0eb3\u0ec6\p{M}\p{P}]|\u103a/u;
/** A URL gets no hyphen. It breaks after its separators, and anywhere in a longer segment. */
const MAX_URL_SEGMENT_LENGTH = 8;
const MAX_HYPHEN_WIDTH = 0.5;
const MAX_CACHED_WORD_COUNT = 20_000;
const wordCaches = new Map<string, Map<string, Word>>();

function splitAtLegalBreaks(word: string): string[] {
  if (PLAIN_WORD.test(word)) return [word];
  return Array.from(new LineBreaker(word), ({ substring }) => substring);
}

/** Splits text in a script without spaces wherever a syllable can start. */
function splitUnspacedText(text: string): string[] {
  const syllables: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    const previous = syllables.at(-1);
    const isJoined =
      previous !== undefined &&
      (JOINS_NEXT.test(previous) ||
        JOINS_PREVIOUS.test(grapheme) ||
        !hasUnspacedScript(previous + grapheme));
    if (isJoined) syllables[syllables.length - 1] += grapheme;
    else syllables.push(grapheme);
  }
  return syllables;
}

/** Returns the parts of `segment`, and the kind of the breaks between them. */
function splitSegment(
  segment: string,
  granularity: Granularity,
  language: string,
): [string[], Fragment['breakKind']] {
  if (granularity === 'graphemes') return [[...splitGraphemes(segment)], 'forced'];
  if (hasUnspacedScript(segment)) return [splitUnspacedText(segment), 'syllable'];
  return [granularity === 'none' ? [segment] : hyphenateWord(segment, language), 'hyphen'];
}

function splitWord(
  word: string,
  preferredGranularity: Granularity,
  style: TextStyle,
  spans = NO_SPANS,
): Word {
  const isUrl =
    preferredGranularity !== 'graphemes' && (URL_PATTERN.test(word) || spans.some(getLinkUrl));
  const fragments: Fragment[] = [];
  let start = 0;
  for (const segment of splitAtLegalBreaks(word)) {
    const urlGranularity = segment.length > MAX_URL_SEGMENT_LENGTH ? 'graphemes' : 'none';
    const granularity = isUrl ? urlGranularity : preferredGranularity;
    const [parts, innerBreakKind] = splitSegment(segment, granularity, style.language);
    parts.forEach((text, index) => {
      const partSpans = sliceSpans(spans, start, start + text.length);
      start += text.length;
      fragments.push({
        text,
        width: measureLine(text, style, partSpans) / style.fontSize,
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

function getGranularity(word: string, { isHyphenated, language }: TextStyle): Granularity {
  return isHyphenated && !mayBeName(word, language) ? 'syllables' : 'none';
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

function getCachedWord(cache: Map<string, Word>, text: string, style: TextStyle): Word {
  let word = cache.get(text);
  if (!word) {
    word = splitWord(text, getGranularity(text, style), style);
    cache.set(text, word);
  }
  return word;
}

/**
 * Splits `text`, whose words are separated by single spaces. Names and the last word have no
 * hyphenation points. A word with a fragment wider than `maxWidth` (em) is split further all the
 * same: into syllables, or failing that into graphemes.
 */
export function splitFragments(
  text: string,
  style: TextStyle,
  maxWidth: number,
  spans: readonly PassageSpan[],
): Fragment[] {
  const cache = getWordCache(style);
  const fragments: Fragment[] = [];
  const signature = spans.find((span) => span.isSignature);
  const proseEnd = signature ? signature.start - 1 : text.length;
  let previousText = '';
  let end = -1;
  for (const wordText of text.split(' ')) {
    const start = end + 1;
    end = start + wordText.length;
    const wordSpans = sliceSpans(spans, start, end);
    let word =
      wordSpans.length === 0
        ? getCachedWord(cache, wordText, style)
        : splitWord(wordText, getGranularity(wordText, style), style, wordSpans);
    if (word.fragments.length > 1 && (end >= proseEnd || isSurname(wordText, previousText))) {
      word = splitWord(wordText, 'none', style, wordSpans);
    }
    if (word.minLineWidth > maxWidth) word = splitWord(wordText, 'syllables', style, wordSpans);
    if (word.minLineWidth > maxWidth) word = splitWord(wordText, 'graphemes', style, wordSpans);
    for (const fragment of word.fragments) fragments.push(fragment);
    previousText = wordText;
  }
  return fragments;
}
