import { isCleanLine } from '../../text/isCleanLine';
import type { Passage } from '../text/Passage';
import type { Article, ArticleSection, BlockRole, TextBlock } from './Article';

/** Shorter sections run on without a heading; their kickers name them. */
export const MIN_HEADED_ARTICLE_COUNT = { print: 6, screen: 3 };

/** Controls, soft hyphens, zero-width spaces and bidirectional overrides. Joiners stay. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
const LINE_BREAKS = /\r\n|[\n\r\u2028\u2029]/;

export function cleanText(text: string): string {
  if (isCleanLine(text)) return text.trim();
  return text
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LONE_SURROGATES, '\ufffd')
    .normalize('NFC')
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** Returns null if `text` has nothing to print. */
export function createPassage(id: string, text: string, speech?: string): Passage | null {
  const cleanedText = cleanText(text);
  return cleanedText === '' ? null : { id, text: cleanedText, speech };
}

type BlockOptions = Omit<TextBlock, 'kind' | 'role' | 'passage'> & { speech?: string };

/** Returns a block for each non-blank line of `text`. A run of blank lines spaces the next block. */
export function createBlocks(
  id: string,
  role: BlockRole,
  text: string,
  { speech, ...options }: BlockOptions = {},
): TextBlock[] {
  const blocks: TextBlock[] = [];
  let isSpaced = options.isSpaced ?? false;
  for (const line of text.trim().split(LINE_BREAKS)) {
    const passage = createPassage(`${id}/${blocks.length}`, line, speech);
    if (passage) blocks.push({ ...options, kind: 'text', role, passage, isSpaced });
    isSpaced = !passage;
  }
  return blocks;
}

type ArticleFields = Partial<Pick<Article, 'tone' | 'icon' | 'figure' | 'blocks' | 'target'>> & {
  kicker?: string;
  headline?: string;
  headlineSpeech?: string;
  byline?: string;
};

export function createArticle(
  id: string,
  variant: Article['variant'],
  fields: ArticleFields,
): Article {
  return {
    id,
    variant,
    tone: fields.tone ?? 'light',
    sequence: null,
    posts: [],
    greeting: null,
    kicker: createPassage(`${id}/kicker`, fields.kicker ?? ''),
    headline: createPassage(`${id}/headline`, fields.headline ?? '', fields.headlineSpeech),
    byline: createPassage(`${id}/byline`, fields.byline ?? ''),
    icon: fields.icon ?? null,
    figure: fields.figure ?? null,
    blocks: fields.blocks ?? [],
    target: fields.target ?? null,
  };
}

/** Returns a section that converts each of `sources` when it is reached. */
export function createSection<Source>(
  heading: Pick<ArticleSection, 'id' | 'title' | 'placement'>,
  sources: readonly Source[],
  convertSource: (source: Source) => Article,
): ArticleSection {
  return {
    ...heading,
    articleCount: sources.length,
    *listArticles() {
      for (const source of sources) yield convertSource(source);
    },
  };
}

/** One or two boxes fill gaps elsewhere; more of them stay together. */
export function getBoxPlacement(boxCount: number): ArticleSection['placement'] {
  return boxCount <= 2 ? 'floating' : 'news';
}

/** Returns a section of the articles that are present. */
export function wrapArticles(
  heading: Pick<ArticleSection, 'id' | 'title' | 'placement'>,
  articles: (Article | null)[],
): ArticleSection {
  const presentArticles = articles.filter((article) => article !== null);
  return createSection(heading, presentArticles, (article) => article);
}
