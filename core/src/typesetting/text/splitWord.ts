import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { measureLine } from './createLine';
import { hyphenateWord } from './hyphenateWord';
import type { PassageSpan } from './Passage';
import { hasUnspacedScript } from './scripts';
import { getLinkUrl, sliceSpans } from './spans';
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
  /** The space after the fragment is a poor break, as in `Dr. Lee`, `22. Mai`, `200 g` or `Bravo !`. */
  isBound: boolean;
}

export interface Word {
  fragments: Fragment[];
  /** The widest fragment, including the width of a hyphen. */
  minLineWidth: number;
}

type Part = Pick<Fragment, 'text' | 'breakKind'>;
type Granularity = 'none' | 'syllables' | 'graphemes';

const ADDRESS = /:\/\/|^www\.|\w@\w|\w\.[a-z]{2,}\//;
/** Latin, Greek or Cyrillic letters and digits between punctuation. Unicode allows no break there. */
const PLAIN_WORD = /^["'(„“‘]*(?:[\wÀ-ɏΆ-ԯ'’]+|…)[.,;:!?"')”“’…]*$/;
/** Thai and Lao vowels that are written before their consonant, and the signs that join a consonant below. */
const JOINS_NEXT = /[\u0e40-\u0e44\u0ec0-\u0ec4\u1039\u17d2\ua9c0]$/;
/** A vowel that is written after its consonant, or a Myanmar consonant that ends its syllable. */
const JOINS_PREVIOUS = /^[\u0e2f-\u0e33\u0e45\u0e46\u0eb0-\u0eb3\u0ec6\p{M}\p{P}]|\u103a/u;
/** A full stop or a hyphen starts the next line, so that it is not read as punctuation. */
const ADDRESS_SEPARATOR = /(?=[.?#_-][a-z\d])|(?<=[/@=&])(?=[a-z\d])/i;
const MAX_SEGMENT_LENGTH = 9;
const MAX_READABLE_SEGMENT_LENGTH = 16;
const MAX_HYPHEN_WIDTH = 0.5;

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
  if (granularity === 'none') return [{ text: segment, breakKind: 'legal' }];
  return createParts(hyphenateWord(segment, language), 'hyphen');
}

function listParts(
  word: string,
  granularity: Granularity,
  language: string,
  spans: readonly PassageSpan[],
): Part[] {
  if (granularity !== 'graphemes' && (ADDRESS.test(word) || spans.some(getLinkUrl))) {
    return splitAddress(word);
  }
  if (PLAIN_WORD.test(word)) return splitSegment(word, granularity, language);
  return Array.from(new LineBreaker(word)).flatMap(({ substring }) =>
    splitSegment(substring, granularity, language),
  );
}

/** Splits `word` at its break opportunities, and within them by `granularity`. */
export function splitWord(
  word: string,
  granularity: Granularity,
  style: TextStyle,
  spans: readonly PassageSpan[],
): Word {
  const fragments: Fragment[] = [];
  let minLineWidth = 0;
  let start = 0;
  for (const part of listParts(word, granularity, style.language, spans)) {
    const { text } = part;
    const end = start + text.length;
    const breakKind = end === word.length ? 'space' : part.breakKind;
    const width = measureLine(text, style, sliceSpans(spans, start, end)) / style.fontSize;
    fragments.push({ text, width, breakKind, isBound: false });
    minLineWidth = Math.max(minLineWidth, width + (breakKind === 'hyphen' ? MAX_HYPHEN_WIDTH : 0));
    start = end;
  }
  return { fragments, minLineWidth };
}
