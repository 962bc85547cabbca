import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { BoundedCache } from '../../BoundedCache';
import { isBoundToNext } from '../../text/splitSentences';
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
   * What follows:
   * - `space`, `hyphen`: a space, or a hyphenation point.
   * - `legal`: another break that Unicode allows.
   * - `syllable`: a syllable of a script without spaces.
   * - `address`: another segment of a web or mail address.
   * - `opaque`: a character of a segment so long that nobody reads it.
   * - `forced`: a grapheme where no other break is possible.
   */
  breakKind: 'space' | 'hyphen' | 'legal' | 'syllable' | 'address' | 'opaque' | 'forced';
  /** The space after the fragment is a poor break, as in `Dr. Lee`, `22. Mai` or `Bravo !`. */
  isBound?: boolean;
}

type Part = Omit<Fragment, 'width'>;

/** A word or a paragraph. */
interface Word {
  fragments: Fragment[];
  /** The widest fragment, including the width of a hyphen. */
  minLineWidth: number;
}

/** Widths are in em, so they hold for any font size. */
type StyleCaches = Record<
  'wholeWords' | 'hyphenatedWords' | 'paragraphs',
  BoundedCache<string, Word>
>;

type Granularity = 'none' | 'syllables' | 'graphemes';

const ADDRESS = /:\/\/|^www\.|\w@\w|\w\.[a-z]{2,}\//;
const PLAIN_WORD = /^["'(„“‘]*[A-Za-zÀ-ÿ'’]+[.,;:!?"')”“’]*$/;
const DETACHED_PUNCTUATION = /^[.,;:!?]+$/;
/** Thai and Lao vowels that are written before their consonant, and the signs that join a consonant below. */
const JOINS_NEXT = /[\u0e40-\u0e44\u0ec0-\u0ec4\u1039\u17d2\ua9c0]$/;
/** A vowel that is written after its consonant, or a Myanmar consonant that ends its syllable. */
const JOINS_PREVIOUS = /^[\u0e2f-\u0e33\u0e45\u0e46\u0eb0-\u0eb3\u0ec6\p{M}\p{P}]|\u103a/u;
/** A full stop or a hyphen starts the next line, so that it is not read as punctuation. */
const ADDRESS_SEPARATOR = /(?=[.?#_-][a-z\d])|(?<=[/@=&])(?=[a-z\d])/i;
const MAX_SEGMENT_LENGTH = 9;
const MAX_READABLE_SEGMENT_LENGTH = 16;
const MAX_HYPHEN_WIDTH = 0.5;
const MAX_CACHED_WORD_COUNT = 20_000;
/** Enough for the articles of one page, each of which is broken for several widths. */
const MAX_CACHED_PARAGRAPH_COUNT = 200;
const MAX_CACHED_STYLE_COUNT = 200;
const cachesByStyle = new BoundedCache<string, StyleCaches>(MAX_CACHED_STYLE_COUNT);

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

function createParts(texts: string[], innerBreakKind: Part['breakKind']): Part[] {
  return texts.map((text, index) => ({
    text,
    breakKind: index < texts.length - 1 ? innerBreakKind : 'legal',
  }));
}

/** An address gets no hyphen. It breaks at its separators, and anywhere in a long segment. */
function splitAddress(address: string): Part[] {
  return address.split(ADDRESS_SEPARATOR).flatMap((segment) => {
    const parts = segment.length > MAX_SEGMENT_LENGTH ? [...splitGraphemes(segment)] : [segment];
    const innerBreakKind = segment.length > MAX_READABLE_SEGMENT_LENGTH ? 'opaque' : 'forced';
    return parts.map((text, index) => ({
      text,
      breakKind: index < parts.length - 1 ? innerBreakKind : 'address',
    }));
  });
}

function splitSegment(segment: string, granularity: Granularity, language: string): Part[] {
  if (granularity === 'graphemes') return createParts([...splitGraphemes(segment)], 'forced');
  if (hasUnspacedScript(segment)) return createParts(splitUnspacedText(segment), 'syllable');
  return createParts(
    granularity === 'none' ? [segment] : hyphenateWord(segment, language),
    'hyphen',
  );
}

function splitWord(
  word: string,
  granularity: Granularity,
  style: TextStyle,
  spans = NO_SPANS,
): Word {
  const isAddress = granularity !== 'graphemes' && (ADDRESS.test(word) || spans.some(getLinkUrl));
  const parts = isAddress
    ? splitAddress(word)
    : splitAtLegalBreaks(word).flatMap((segment) =>
        splitSegment(segment, granularity, style.language),
      );
  let end = 0;
  const fragments = parts.map(({ text, breakKind }): Fragment => {
    end += text.length;
    const width = measureLine(text, style, sliceSpans(spans, end - text.length, end));
    return { text, width: width / style.fontSize, breakKind };
  });
  const lastFragment = fragments.at(-1);
  if (lastFragment) lastFragment.breakKind = 'space';
  let minLineWidth = 0;
  for (const { width, breakKind } of fragments) {
    minLineWidth = Math.max(minLineWidth, width + (breakKind === 'hyphen' ? MAX_HYPHEN_WIDTH : 0));
  }
  return { fragments, minLineWidth };
}

function createCaches(): StyleCaches {
  return {
    wholeWords: new BoundedCache(MAX_CACHED_WORD_COUNT),
    hyphenatedWords: new BoundedCache(MAX_CACHED_WORD_COUNT),
    paragraphs: new BoundedCache(MAX_CACHED_PARAGRAPH_COUNT),
  };
}

function getCaches({ fontId, language, tracking, isUppercase, isHyphenated }: TextStyle) {
  const key = `${fontId} ${language} ${tracking} ${isUppercase} ${isHyphenated}`;
  return cachesByStyle.getValue(key, createCaches);
}

function createWord(text: string, isHyphenated: boolean, style: TextStyle, spans = NO_SPANS): Word {
  const granularity = isHyphenated && !mayBeName(text, style.language) ? 'syllables' : 'none';
  return splitWord(text, granularity, style, spans);
}

function splitText(text: string, style: TextStyle, maxWidth: number, spans = NO_SPANS): Word {
  const { wholeWords, hyphenatedWords } = getCaches(style);
  const createWholeWord = (wordText: string) => createWord(wordText, false, style);
  const createHyphenatedWord = (wordText: string) => createWord(wordText, true, style);
  const fragments: Fragment[] = [];
  const signature = spans.find((span) => span.isSignature);
  const proseEnd = signature ? signature.start - 1 : text.length;
  let minLineWidth = 0;
  let previousText = '';
  let end = -1;
  for (const wordText of text.split(' ')) {
    const start = end + 1;
    end = start + wordText.length;
    const wordSpans = sliceSpans(spans, start, end);
    const isHyphenated =
      style.isHyphenated && end < proseEnd && !isSurname(wordText, previousText, style.language);
    let word: Word;
    if (wordSpans.length > 0) word = createWord(wordText, isHyphenated, style, wordSpans);
    else if (isHyphenated) word = hyphenatedWords.getValue(wordText, createHyphenatedWord);
    else word = wholeWords.getValue(wordText, createWholeWord);
    if (word.minLineWidth > maxWidth) word = splitWord(wordText, 'syllables', style, wordSpans);
    if (word.minLineWidth > maxWidth) word = splitWord(wordText, 'graphemes', style, wordSpans);
    const previousFragment = fragments.at(-1);
    const isBound = isBoundToNext(previousText, wordText) || DETACHED_PUNCTUATION.test(wordText);
    if (previousFragment && isBound) {
      // The word cache shares its fragments, so this one is copied.
      fragments[fragments.length - 1] = { ...previousFragment, isBound: true };
    }
    for (const fragment of word.fragments) fragments.push(fragment);
    if (word.minLineWidth > minLineWidth) minLineWidth = word.minLineWidth;
    previousText = wordText;
  }
  return { fragments, minLineWidth };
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
): readonly Fragment[] {
  if (spans.length === 0) {
    const { paragraphs } = getCaches(style);
    const paragraph = paragraphs.getValue(text, () => splitText(text, style, Infinity));
    if (paragraph.minLineWidth <= maxWidth) return paragraph.fragments;
  }
  return splitText(text, style, maxWidth, spans).fragments;
}
