import type { Message, Story } from '../issue/IssueContent';
import { isSensitivePost } from '../posts/seriousNews';
import type { Language } from '../primitives';
import { findLinks } from '../text/findLinks';
import { isMailHeader } from '../text/mailLines';
import { parseText } from '../text/parseText';
import type { ProseBlock } from '../text/ProseBlock';
import { splitPost } from '../text/splitPost';
import { splitSentences, type Sentence } from '../text/splitSentences';
import type { QuoteSource } from './puzzleSchemas';
import { collapseWhitespace } from './puzzleWords';

/** A post, or an answer to the question of the week, as the puzzles can quote it. */
export interface PuzzleSource {
  reference: QuoteSource;
  /** The name in the byline. */
  name: string;
  /** The post was sent in for someone else, so two names print. */
  hasProxy: boolean;
  language: Language;
  /** A post's headline, or else its first sentence. Empty for an answer. */
  title: string;
  hasHeadline: boolean;
  /** The quotable sentences, without their quotation marks. */
  sentences: string[];
}

export interface WeeklyAnswers {
  text: string;
  answers: Message[];
}

/** Bounds the work for a large issue. */
const MAX_SOURCE_COUNT = 40;
const MAX_SENTENCE_COUNT = 12;
const MIN_SENTENCE_WORD_COUNT = 4;
/** The search for excerpts takes superlinear time in the clause count of a sentence. */
const MAX_SENTENCE_LENGTH = 300;
const LATIN_WORD = /[A-Za-zÀ-ɏḀ-ỿ][A-Za-zÀ-ɏḀ-ỿ'’]*/g;
const LONG_TOKEN = /(?:^| )[^ ]{31}/;
/** A gap's own character, a pasted chat's time stamp, or a letter of another script. */
const UNQUOTABLE_CHARACTER = /[_[\]]|(?![ -~À-ɏḀ-ỿ])\p{L}/u;
/** "My phone died" is no serious news, but it may print in the same issue as a death. */
const DEATH_WORD = /\b(?:died|dead|death|dying|gestorben|tot|tode?)\b|💀/i;

function removeQuotationMarks(text: string): string {
  return collapseWhitespace(text.replace(/["„“”«»]/g, ''));
}

function isPlainText(text: string): boolean {
  return (
    !LONG_TOKEN.test(text) &&
    !UNQUOTABLE_CHARACTER.test(text) &&
    !DEATH_WORD.test(text) &&
    findLinks(text).length === 0
  );
}

function listSentences(blocks: ProseBlock[]): string[] {
  const sentences: Sentence[] = [];
  for (const block of blocks) {
    if (sentences.length >= MAX_SENTENCE_COUNT) break;
    if (block.kind === 'table' || block.isQuoted || isMailHeader(block.text)) continue;
    sentences.push(...splitSentences(block.text));
  }
  return sentences
    .slice(0, MAX_SENTENCE_COUNT)
    .map(({ text }) => removeQuotationMarks(text).replace(/[,;]$/, ' …'));
}

function countLatinWords(text: string): number {
  return text.match(LATIN_WORD)?.length ?? 0;
}

function isQuotable(sentence: string): boolean {
  return (
    sentence.length <= MAX_SENTENCE_LENGTH &&
    !sentence.endsWith(':') &&
    countLatinWords(sentence) >= MIN_SENTENCE_WORD_COUNT &&
    isPlainText(sentence)
  );
}

/** Returns null for a story without text, or in a language whose stop words are unknown. */
export function createStorySource(story: Story, paperLanguage: Language): PuzzleSource | null {
  const { language, headline, blocks } = splitPost(story, paperLanguage, { maxPromotedLength: 0 });
  const sentences = listSentences(blocks);
  const title = headline ? removeQuotationMarks(headline.text) : sentences[0];
  if (!title || (language !== 'en' && language !== 'de')) return null;
  return {
    reference: { type: 'post', id: story.id, authorId: story.authorId },
    name: story.bylineName || story.authorName,
    hasProxy: story.bylineName !== '',
    language,
    title: isPlainText(title) ? title : '',
    hasHeadline: headline !== null,
    sentences: sentences.filter(isQuotable),
  };
}

/** The crossword and the quiz read the same stories. */
const sourceCaches: Record<Language, WeakMap<Story, PuzzleSource | null>> = {
  en: new WeakMap(),
  de: new WeakMap(),
};

function findUsableSource(story: Story, language: Language): PuzzleSource | null {
  const cache = sourceCaches[language];
  if (!cache.has(story)) {
    cache.set(story, isSensitivePost(story) ? null : createStorySource(story, language));
  }
  return cache.get(story) ?? null;
}

/** Returns the first stories that puzzles can use: never serious news, or a picture story with any. */
export function listStorySources(
  stories: Story[],
  language: Language,
  maxCount = MAX_SOURCE_COUNT,
): PuzzleSource[] {
  const sensitiveSeriesIds = new Set(
    stories
      .filter((story) => story.seriesId && isSensitivePost(story))
      .map((story) => story.seriesId),
  );
  const sources: PuzzleSource[] = [];
  for (const story of stories) {
    if (sources.length === maxCount) break;
    if (sensitiveSeriesIds.has(story.seriesId)) continue;
    const source = findUsableSource(story, language);
    if (source) sources.push(source);
  }
  return sources;
}

/** Returns the first usable answers. One is left out if it, or the question, is about serious news. */
export function listAnswerSources(
  weekly: WeeklyAnswers | null,
  language: Language,
  maxCount = MAX_SOURCE_COUNT,
): PuzzleSource[] {
  if (!weekly) return [];
  const sources: PuzzleSource[] = [];
  for (const { id, authorId, authorName, text } of weekly.answers.slice(0, MAX_SOURCE_COUNT)) {
    if (sources.length === maxCount) break;
    if (isSensitivePost({ kind: 'story', headline: weekly.text, body: text })) continue;
    sources.push({
      reference: { type: 'answer', id, authorId },
      name: authorName,
      hasProxy: false,
      language,
      title: '',
      hasHeadline: false,
      sentences: listSentences(parseText(text, language)).filter(isQuotable),
    });
  }
  return sources;
}
