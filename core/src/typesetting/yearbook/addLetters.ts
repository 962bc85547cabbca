import { partition } from 'es-toolkit';

import { getYearbookText, selectLabel } from '../../paperText/yearbookText';
import type { Message } from '../../issue/IssueContent';
import type { Language } from '../../primitives';
import type { Yearbook } from '../../yearbook/Yearbook';
import type { Article, Block, PostReference } from '../articles/Article';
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

function listResponseBlocks(
  { responsesByPostId, paper }: Yearbook,
  posts: PostReference[],
): Block[] {
  const { language } = paper;
  const letters = posts.flatMap(({ id }) => responsesByPostId.get(id)?.letters ?? []);
  if (letters.length === 0) return [];
  const label = selectLabel(getYearbookText(language).letterLabels, letters.length);
  return [
    ...createBlocks(`${posts[0]?.id}/lettersLabel`, 'label', label, {
      isSpaced: true,
      keepsWithNext: true,
    }),
    ...letters.flatMap((letter, index) => createLetterBlocks(letter, language, index === 0)),
  ];
}

function isBlockOfPost(block: Block, postId: string): boolean {
  return block.kind === 'text' && block.target?.kind === 'post' && block.target.postId === postId;
}

/** A brief with letters leaves the other briefs, and becomes a note. */
function addBriefLetters(yearbook: Yearbook, article: Article): Article[] {
  const listBlocks = (posts: PostReference[]) =>
    article.blocks.filter((block) => posts.some(({ id }) => isBlockOfPost(block, id)));
  const [answeredPosts, otherPosts] = partition(article.posts, ({ id }) =>
    Boolean(yearbook.responsesByPostId.get(id)?.letters.length),
  );
  const notes = answeredPosts.map((post): Article => {
    const blocks = [...listBlocks([post]), ...listResponseBlocks(yearbook, [post])];
    return { ...createArticle(post.id, 'note', { tone: article.tone, blocks }), posts: [post] };
  });
  if (otherPosts.length === 0) return notes;
  return [...notes, { ...article, posts: otherPosts, blocks: listBlocks(otherPosts) }];
}

/** Returns `parts` with their letters in an article that follows them directly. */
function appendLetterArticle(yearbook: Yearbook, [first, ...laterParts]: StoryParts): Article[] {
  const posts = [first, ...laterParts].flatMap((part) => part.posts);
  const blocks = listResponseBlocks(yearbook, posts);
  if (blocks.length === 0) return [first, ...laterParts];
  const letters = createArticle(`${first.id}/letters`, 'note', { tone: first.tone, blocks });
  return [{ ...first, sequence: 'first' }, ...laterParts, { ...letters, sequence: 'next' }];
}

function addStoryLetters(yearbook: Yearbook, parts: StoryParts): Article[] {
  const [article] = parts;
  if (article.variant === 'briefs') return addBriefLetters(yearbook, article);
  // The byline of a notice ends its body, where it would seem to sign the last letter.
  if (article.sequence || article.variant === 'notice') return appendLetterArticle(yearbook, parts);
  const blocks = [...article.blocks, ...listResponseBlocks(yearbook, article.posts)];
  return [{ ...article, blocks }];
}

/** Returns the `articles` of stories, each with the letters that it received. */
export function addLetters(yearbook: Yearbook, articles: Article[]): Article[] {
  const stories: StoryParts[] = [];
  for (const article of articles) {
    if (article.sequence === 'next') stories.at(-1)?.push(article);
    else stories.push([article]);
  }
  return stories.flatMap((parts) => addStoryLetters(yearbook, parts));
}
