import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';

import { groupItems } from '../../composition/groupItems';
import type { Story } from '../../issue/IssueContent';
import { getPaperText, type PaperText } from '../../paperText/getPaperText';
import { isBareResult } from '../../posts/matchResult';
import { isMeaningfulTitle } from '../../text/isMeaningfulTitle';
import type { Article, Block } from './Article';
import { createArticle, createBlocks } from './createArticle';
import { createResultsArticle } from './createResultsArticle';
import { createStoryArticle, type StoryIssue, type StoryOptions } from './createStoryArticle';

/** More briefs than this start another article, so that each fits beside a story. */
const MAX_BRIEF_COUNT = 5;
/** A brief moves up by at most this many stories to join others. */
const BRIEF_LOOKAHEAD_COUNT = 12;
/** An article of briefs has the first of these tones that any of them has. */
const BRIEF_TONES = ['light', 'sensitive', 'neutral'] as const;

/** Returns each story alone, except for the parts of a picture story, which stay together. */
export function groupSeries(stories: readonly Story[]): Story[][] {
  return [...groupItems(stories, (story) => story.seriesId || story).values()];
}

/** Words such as "more" only link two parts, and are no subheading. */
function asSmallNote(block: Block): Block {
  if (block.kind !== 'text') return block;
  const spans = block.passage.spans?.filter(({ url }) => url);
  return { ...block, role: 'signature', passage: { ...block.passage, spans } };
}

/** Returns an article for each part, so that each remains its own post to tap or to remove. */
function createSeriesArticles(parts: Story[], issue: StoryIssue, options: StoryOptions): Article[] {
  const text = getPaperText(issue.language);
  const countPhotos = (stories: Story[]) => sumBy(stories, ({ photos }) => photos.length);
  return parts.map((story, index): Article => {
    const isFirst = index === 0;
    const kicker = story.kind === 'story' ? text.formatPictureCount(countPhotos(parts)) : undefined;
    const article = isFirst
      ? createStoryArticle(story, issue, { ...options, prefersHeadline: true, kicker })
      : createStoryArticle({ ...story, kind: 'photo', authorName: '', bylineName: '' }, issue, {
          sectionName: story.teamName,
          kicker: '',
        });
    const hasFewWords = ['short', 'picture'].includes(article.variant) && article.figure !== null;
    const variant = hasFewWords ? 'series' : article.variant;
    if (isFirst) return { ...article, variant, sequence: 'first' };

    // On a screen, a part without words needs a line that can be tapped.
    const firstNumber = countPhotos(parts.slice(0, index)) + 1;
    const label = text.formatPictureRange(firstNumber, firstNumber + story.photos.length - 1);
    const labelBlocks = createBlocks(`${story.id}/range`, 'signature', label, {
      medium: 'screen',
      speech: '',
    });
    const textBlocks = isMeaningfulTitle(story.body)
      ? article.blocks
      : article.blocks.map(asSmallNote);
    const blocks = textBlocks.length > 0 ? textBlocks : labelBlocks;
    const posts = article.posts.map((post) => ({ ...post, title: '' }));
    return { ...article, variant, sequence: 'next', blocks, posts };
  });
}

function mergeBriefs(briefs: Article[], text: PaperText): Article {
  const posts = briefs.flatMap((brief) => brief.posts);
  const blocks = briefs.flatMap(({ blocks: textBlocks, byline, target }) => {
    const bylineBlocks: Block[] = byline
      ? [{ kind: 'text', role: 'signature', passage: byline }]
      : [];
    return [...textBlocks, ...bylineBlocks].map((block) => ({
      ...block,
      target: target ?? undefined,
    }));
  });
  const tone = BRIEF_TONES.find((candidate) => briefs.some((brief) => brief.tone === candidate));
  const article = createArticle(`briefs/${posts[0]?.id}`, 'briefs', { tone, blocks });
  const headline = { id: `${article.id}/headline`, text: text.inBrief };
  return { ...article, headline, posts };
}

/** Removes the briefs that can join the first from `articles`. None passes its author's earlier post. */
function extractBriefs(articles: Article[]): { briefs: Article[]; others: Article[] } {
  const briefs: Article[] = [];
  const others: Article[] = [];
  for (const article of articles) {
    const authorId = article.posts[0]?.authorId;
    const canJoin =
      article.variant === 'briefs' &&
      briefs.length < MAX_BRIEF_COUNT &&
      !others.some(({ posts }) => authorId && posts[0]?.authorId === authorId);
    (canJoin ? briefs : others).push(article);
  }
  return { briefs, others };
}

/** Converts `stories` lazily and in order. Briefs that are close together become one article. */
function* generateArticles(
  stories: readonly Story[],
  issue: StoryIssue,
  options: StoryOptions,
): Generator<Article> {
  const groups = groupSeries(stories).values();
  let pendingArticles: Article[] = [];
  function convertStories(articleCount: number): void {
    while (pendingArticles.length < articleCount) {
      const parts = groups.next().value;
      const first = parts?.[0];
      if (!first) return;
      if (parts.length > 1) pendingArticles.push(...createSeriesArticles(parts, issue, options));
      else pendingArticles.push(createStoryArticle(first, issue, options));
    }
  }

  for (convertStories(1); pendingArticles[0]; convertStories(1)) {
    const [article, ...laterArticles] = pendingArticles;
    if (article?.variant === 'briefs') {
      convertStories(BRIEF_LOOKAHEAD_COUNT);
      const { briefs, others } = extractBriefs(pendingArticles);
      pendingArticles = others;
      yield mergeBriefs(briefs, getPaperText(issue.language));
    } else if (article) {
      pendingArticles = laterArticles;
      yield article;
    }
  }
}

/**
 * Returns the articles of `stories`, after a box with the results of `resultStories` if those hold
 * several matches. A bare result then prints in that box alone.
 */
export function* listStoryArticles(
  stories: readonly Story[],
  issue: StoryIssue,
  { resultStories = stories, ...options }: StoryOptions & { resultStories?: readonly Story[] } = {},
): Generator<Article> {
  const [bareResults, otherStories] = partition(stories, isBareResult);
  const resultsArticle = createResultsArticle(resultStories, bareResults, issue.language);
  if (resultsArticle) yield resultsArticle;
  yield* generateArticles(resultsArticle ? otherStories : stories, issue, options);
}
