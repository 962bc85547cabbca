import { partition } from 'es-toolkit/array/partition';

import { getPaperText } from '../../paperText/getPaperText';
import { getYearbookText, selectLabel } from '../../paperText/yearbookText';
import type { Message } from '../../issue/IssueContent';
import type { Language } from '../../primitives';
import type { Yearbook } from '../../yearbook/Yearbook';
import type { Article, Block, PostReference } from '../articles/Article';
import { chunkMessages } from '../articles/chunkMessages';
import { cleanText, createArticle, createBlocks } from '../articles/createArticle';
import { createMessageBlocks } from '../articles/listMessageSections';
import { appendSignature } from '../text/Passage';

/** One article, or the articles of one picture story. */
type StoryParts = [Article, ...Article[]];

function createLetterBlocks(letter: Message, language: Language, isFirst: boolean): Block[] {
  const blocks = createMessageBlocks(letter, language, {
    target: { kind: 'letter', letterId: letter.id },
  }).map((block, index, { length }): Block => {
    const format = { isSpaced: index === 0 && !isFirst, keepsWithNext: index < length - 1 };
    return block.kind === 'text' ? { ...block, ...format, role: 'letter' } : block;
  });
  const name = cleanText(letter.authorName);
  const last = blocks.at(-1);
  return last?.kind === 'text'
    ? [...blocks.slice(0, -1), { ...last, passage: appendSignature(last.passage, name) }]
    : [...blocks, ...createBlocks(`${letter.id}/name`, 'signature', name)];
}

/** Returns the letters to `posts` under their label, in runs that each fit one article. */
function listLetterChunks(
  { responsesByPostId, paper }: Yearbook,
  posts: PostReference[],
): Block[][] {
  const { language } = paper;
  const letters = posts.flatMap(({ id }) => responsesByPostId.get(id)?.letters ?? []);
  if (letters.length === 0) return [];
  const label = selectLabel(getYearbookText(language).letterLabels, letters.length);
  const continuedLabel = getPaperText(language).formatContinuedHeading(label);
  return chunkMessages(letters).map((chunk, chunkIndex) => [
    ...createBlocks(`${chunk[0]?.id}/label`, 'label', chunkIndex === 0 ? label : continuedLabel, {
      isSpaced: true,
      keepsWithNext: true,
    }),
    ...chunk.flatMap((letter, index) => createLetterBlocks(letter, language, index === 0)),
  ]);
}

function isBlockOfPost(block: Block, postId: string): boolean {
  return block.kind === 'text' && block.target?.kind === 'post' && block.target.postId === postId;
}

/** Returns `parts` with their letters: at the end of the text, or else in articles that follow directly. */
function addStoryLetters(yearbook: Yearbook, parts: StoryParts): Article[] {
  const [first, ...laterParts] = parts;
  const chunks = listLetterChunks(
    yearbook,
    parts.flatMap(({ posts }) => posts),
  );
  if (chunks.length === 0) return parts;
  // The byline of a notice ends its body, where it would seem to sign the last letter.
  const holdsLetters = chunks.length === 1 && !first.sequence && first.variant !== 'notice';
  if (holdsLetters) return [{ ...first, blocks: [...first.blocks, ...chunks.flat()] }];
  const letterArticles = chunks.map((blocks, index): Article => ({
    ...createArticle(`${first.id}/letters/${index}`, 'note', { tone: first.tone, blocks }),
    sequence: 'next',
  }));
  return [{ ...first, sequence: 'first' }, ...laterParts, ...letterArticles];
}

/** A brief with letters leaves the other briefs, and becomes a note. */
function addBriefLetters(yearbook: Yearbook, article: Article): Article[] {
  const listBlocks = (posts: PostReference[]) =>
    article.blocks.filter((block) => posts.some(({ id }) => isBlockOfPost(block, id)));
  const [answeredPosts, otherPosts] = partition(article.posts, ({ id }) =>
    Boolean(yearbook.responsesByPostId.get(id)?.letters.length),
  );
  const notes = answeredPosts.flatMap((post) => {
    const note = createArticle(post.id, 'note', { tone: article.tone, blocks: listBlocks([post]) });
    return addStoryLetters(yearbook, [{ ...note, posts: [post] }]);
  });
  if (otherPosts.length === 0) return notes;
  return [...notes, { ...article, posts: otherPosts, blocks: listBlocks(otherPosts) }];
}

/** Returns the `articles` of stories, each with the letters that it received. */
export function addLetters(yearbook: Yearbook, articles: Article[]): Article[] {
  const stories: StoryParts[] = [];
  for (const article of articles) {
    if (article.sequence === 'next') stories.at(-1)?.push(article);
    else stories.push([article]);
  }
  return stories.flatMap((parts) =>
    parts[0].variant === 'briefs'
      ? addBriefLetters(yearbook, parts[0])
      : addStoryLetters(yearbook, parts),
  );
}
