import { BoundedCache } from '../../BoundedCache';
import { isBoundToNext } from '../../text/splitSentences';
import { isSurname, mayBeName } from './names';
import type { PassageSpan } from './Passage';
import { NO_SPANS, sliceSpans } from './spans';
import { splitWord, type Fragment, type Word } from './splitWord';
import type { TextStyle } from './TextStyle';

/** A word, with what decides whether a space beside it is a poor break. */
interface Token extends Word {
  endsInFullStop: boolean;
  isPunctuation: boolean;
  isUnit: boolean;
}

/** Widths are in em, so they hold for any font size. */
interface StyleCaches {
  wholeTokens: BoundedCache<string, Token>;
  hyphenatedTokens: BoundedCache<string, Token>;
  paragraphs: BoundedCache<string, Word>;
}

const DETACHED_PUNCTUATION = /^[.,;:!?]+$/;
const UNIT = /^(?:[km]?g|[cdm]?l|[ckm]?m|oz|lbs?|tb?sp|[ET]L|°[CF]?|[%€]|Uhr|[ap]m)[.,;:!?)]*$/;
const NUMBER_END = /[\d¼½¾]$/;
const MAX_CACHED_WORD_COUNT = 20_000;
/** Enough for the articles of one page, each of which is broken for several widths. */
const MAX_CACHED_PARAGRAPH_COUNT = 200;
const MAX_CACHED_STYLE_COUNT = 200;
const cachesByStyle = new BoundedCache<string, StyleCaches>(MAX_CACHED_STYLE_COUNT);

function createCaches(): StyleCaches {
  return {
    wholeTokens: new BoundedCache(MAX_CACHED_WORD_COUNT),
    hyphenatedTokens: new BoundedCache(MAX_CACHED_WORD_COUNT),
    paragraphs: new BoundedCache(MAX_CACHED_PARAGRAPH_COUNT),
  };
}

function getCaches({ fontId, language, tracking, isUppercase, isHyphenated }: TextStyle) {
  const key = `${fontId} ${language} ${tracking} ${isUppercase} ${isHyphenated}`;
  return cachesByStyle.getValue(key, createCaches);
}

function createToken(text: string, isHyphenated: boolean, style: TextStyle, spans = NO_SPANS) {
  const granularity = isHyphenated && !mayBeName(text, style.language) ? 'syllables' : 'none';
  const { fragments, minLineWidth } = splitWord(text, granularity, style, spans);
  return {
    fragments,
    minLineWidth,
    endsInFullStop: text.endsWith('.'),
    isPunctuation: DETACHED_PUNCTUATION.test(text),
    isUnit: UNIT.test(text),
  };
}

/** The word cache shares its fragments, so the last of `fragments` is replaced with a copy. */
function bindLastFragment(fragments: Fragment[]): void {
  const last = fragments.pop();
  if (!last) return;
  fragments.push({ text: last.text, width: last.width, breakKind: last.breakKind, isBound: true });
}

function splitText(
  text: string,
  style: TextStyle,
  { wholeTokens, hyphenatedTokens }: StyleCaches,
  maxWidth: number,
  spans: readonly PassageSpan[],
): Word {
  const { language, isHyphenated: isStyleHyphenated } = style;
  const createWholeToken = (wordText: string) => createToken(wordText, false, style);
  const createHyphenatedToken = (wordText: string) => createToken(wordText, true, style);
  const fragments: Fragment[] = [];
  const signature = spans.find((span) => span.isSignature);
  const proseEnd = signature ? signature.start - 1 : text.length;
  let minLineWidth = 0;
  let previousText = '';
  let followsFullStop = false;
  let end = -1;
  for (const wordText of text.split(' ')) {
    const start = end + 1;
    end = start + wordText.length;
    const wordSpans = sliceSpans(spans, start, end);
    const isHyphenated =
      isStyleHyphenated && end < proseEnd && !isSurname(wordText, previousText, language);
    let token: Token;
    if (wordSpans.length > 0) token = createToken(wordText, isHyphenated, style, wordSpans);
    else if (isHyphenated) token = hyphenatedTokens.getValue(wordText, createHyphenatedToken);
    else token = wholeTokens.getValue(wordText, createWholeToken);
    let word: Word = token;
    if (word.minLineWidth > maxWidth) word = splitWord(wordText, 'syllables', style, wordSpans);
    if (word.minLineWidth > maxWidth) word = splitWord(wordText, 'graphemes', style, wordSpans);
    const isBound =
      token.isPunctuation ||
      (token.isUnit && NUMBER_END.test(previousText)) ||
      (followsFullStop && isBoundToNext(previousText, wordText));
    if (isBound) bindLastFragment(fragments);
    fragments.push(...word.fragments);
    if (word.minLineWidth > minLineWidth) minLineWidth = word.minLineWidth;
    previousText = wordText;
    followsFullStop = token.endsInFullStop;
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
  const caches = getCaches(style);
  if (spans.length === 0) {
    const createParagraph = () => splitText(text, style, caches, Infinity, spans);
    const paragraph = caches.paragraphs.getValue(text, createParagraph);
    if (paragraph.minLineWidth <= maxWidth) return paragraph.fragments;
  }
  return splitText(text, style, caches, maxWidth, spans).fragments;
}
