import { BoundedCache } from '../BoundedCache';
import { LIMITS } from '../limits';
import type { Language } from '../primitives';
import { detectLanguage, type TextLanguage } from './detectLanguage';
import { getGreetingLength } from './getGreetingLength';
import { isMeaningfulTitle } from './isMeaningfulTitle';
import { parseLine } from './parseLine';
import { parseText } from './parseText';
import type { ProseBlock, ProseText } from './ProseBlock';
import { repeatsOpening } from './repeatsOpening';
import { capitalizeRichText, joinRichTexts, sliceRichText, type RichText } from './RichText';
import { endsWithAbbreviation, splitSentences } from './splitSentences';
import { LEADING_WORDS, listLowerCaseWords, startsWithLowerCase } from './words';

export interface PostText {
  headline: string;
  body: string;
}

/** Each word of a post is in exactly one of `greeting`, `headline` and `blocks`. */
export interface PostParts {
  language: TextLanguage;
  /** Prints before the headline. Under an author's headline, a greeting stays in `blocks`. */
  greeting: RichText | null;
  headline: RichText | null;
  /** The headline is the first sentence of the body. */
  isPromoted: boolean;
  blocks: ProseBlock[];
}

interface SplitOptions {
  maxPromotedLength?: number;
  /** Neither a greeting nor a headline is taken from the body. */
  keepsBodyWhole?: boolean;
}

interface ParsedPost {
  language: TextLanguage;
  title: RichText;
  blocks: ProseBlock[];
}

const MAX_CACHED_POST_COUNT = 200;
/** A post is split several times: for its title, the puzzles, and each form that layout tries. */
const parsedPosts = new BoundedCache<string, ParsedPost>(MAX_CACHED_POST_COUNT);

/** Without punctuation or text after them, fewer words are a label: `last day`. */
const MIN_BARE_WORD_COUNT = 3;
const TERMINATED = /[.!?。！？।؟][^\p{L}\p{N}]{0,24}$/u;
const UNFINISHED = /(?:[,:;…–—-]|\.\.)$/;

function getOpeningBlock([block]: ProseBlock[]): ProseText | null {
  return block && (block.kind === 'paragraph' || block.kind === 'line') ? block : null;
}

/** Removes the first `length` characters of the opening block. */
function removeOpening(opening: ProseText, blocks: ProseBlock[], length: number): ProseBlock[] {
  const rest = { ...opening, ...sliceRichText(opening, length) };
  const [first, ...others] = rest.text === '' ? blocks.slice(1) : [rest, ...blocks.slice(1)];
  if (!first) return [];
  const isLastLine = first.kind === 'line' && (others[0]?.kind !== 'line' || others[0].isSpaced);
  const block: ProseBlock = isLastLine ? { ...first, kind: 'paragraph' } : first;
  return [{ ...block, isSpaced: false }, ...others];
}

function hasOpenPair(text: string): boolean {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return count(/[„“”«»]/g) % 2 === 1 || count(/\(/g) > count(/\)/g);
}

/** Tests whether `sentence`, the first of `opening`, is complete without the text after it. */
function isWhole(sentence: string, opening: ProseText, nextBlock?: ProseBlock): boolean {
  const isListNext = nextBlock?.kind === 'table' || nextBlock?.kind === 'item';
  const isListTitle = isListNext && sentence === opening.text && sentence.endsWith(':');
  if ((UNFINISHED.test(sentence) && !isListTitle) || hasOpenPair(sentence)) return false;
  const words = listLowerCaseWords(sentence);
  if (TERMINATED.test(sentence)) return words.length > 1 || /[。！？]/.test(sentence);
  if (LEADING_WORDS.has(words.at(-1) ?? '')) return false;
  if (sentence !== opening.text || !nextBlock) return words.length >= MIN_BARE_WORD_COUNT;
  // A first line without punctuation is a title, unless a poem or its own sentence goes on below.
  if (nextBlock.isSpaced || nextBlock.kind === 'table' || nextBlock.kind === 'item') return true;
  return opening.kind === 'paragraph' && !startsWithLowerCase(nextBlock.text);
}

/** Removes the full stop or colon that a headline does not need. */
export function removeFinalMark(sentence: RichText): RichText {
  const { text } = sentence;
  const hasMark = /[^.][.。:]$/.test(text) && !endsWithAbbreviation(text);
  return hasMark ? sliceRichText(sentence, 0, text.length - 1) : sentence;
}

function promoteSentence(parts: PostParts, maxLength: number): PostParts {
  const opening = getOpeningBlock(parts.blocks);
  const sentence = opening && maxLength > 0 && splitSentences(opening.text)[0]?.text;
  if (!opening || !sentence) return parts;
  const headline = removeFinalMark(sliceRichText(opening, 0, sentence.length));
  const isPromoted =
    headline.text.length <= maxLength &&
    !headline.spans.some(({ url }) => url) &&
    isMeaningfulTitle(sentence) &&
    isWhole(sentence, opening, parts.blocks[1]);
  if (!isPromoted) return parts;
  const blocks = removeOpening(opening, parts.blocks, sentence.length);
  return { ...parts, headline, isPromoted, blocks };
}

/** A greeting that nothing follows stays in `blocks`, as the post's whole text. */
function extractGreeting(parts: PostParts): PostParts {
  const opening = getOpeningBlock(parts.blocks);
  const length = opening ? getGreetingLength(opening.text) : 0;
  if (!opening || length === 0) return parts;
  const blocks = removeOpening(opening, parts.blocks, length);
  if (blocks.length === 0) return parts;
  const greeting = joinRichTexts(parts.greeting, sliceRichText(opening, 0, length));
  return { ...parts, greeting, blocks };
}

function addCapitals(parts: PostParts): PostParts {
  const { greeting, headline, blocks } = parts;
  const opening = getOpeningBlock(blocks);
  return {
    ...parts,
    greeting: greeting && capitalizeRichText(greeting),
    headline: headline && capitalizeRichText(headline),
    blocks: opening ? [capitalizeRichText(opening), ...blocks.slice(1)] : blocks,
  };
}

function parsePost({ headline, body }: PostText, paperLanguage: Language): ParsedPost {
  return parsedPosts.getValue(`${paperLanguage} ${headline.length} ${headline}${body}`, () => {
    const ownHeadline = repeatsOpening(headline, body) ? '' : headline;
    const language = detectLanguage(`${ownHeadline} ${body}`, paperLanguage);
    return { language, title: parseLine(ownHeadline, language), blocks: parseText(body, language) };
  });
}

/**
 * Splits a post into the parts that print. Without a headline of the author's, a whole first
 * sentence of at most `maxPromotedLength` characters becomes the headline and leaves the body.
 */
export function splitPost(
  post: PostText,
  paperLanguage: Language,
  { maxPromotedLength = LIMITS.headlineLength, keepsBodyWhole = false }: SplitOptions = {},
): PostParts {
  const { language, title, blocks } = parsePost(post, paperLanguage);
  const parts: PostParts = { language, greeting: null, headline: null, isPromoted: false, blocks };
  if (getGreetingLength(title.text) < title.text.length) {
    return addCapitals({ ...parts, headline: title });
  }
  if (keepsBodyWhole) return addCapitals({ ...parts, greeting: title.text === '' ? null : title });
  // A greeting can take two steps: `Dear all,` and, on the next line, `I hope you are well.`
  const firstParts = title.text === '' ? extractGreeting(parts) : { ...parts, greeting: title };
  const greetedParts = extractGreeting(firstParts);
  return addCapitals(promoteSentence(greetedParts, maxPromotedLength));
}
