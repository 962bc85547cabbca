import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Block } from '../documents/block';
import type { Report } from '../documents/report';
import { listStories, type IssueContent, type Story } from '../issue/IssueContent';
import { walkIssueContent } from '../issue/walkIssueContent';
import type { RedactionTarget } from './RedactionTarget';

export function getItemKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id}`;
}

/** Returns the targets of a reader's `reports`, `blocks` and `unsentItems`, each once, sorted. */
export function mergeHiddenItems(
  reports: readonly Pick<Report, 'targetType' | 'targetId' | 'companionIds'>[],
  blocks: readonly Pick<Block, 'blockedId'>[],
  unsentItems: readonly RedactionTarget[],
): RedactionTarget[] {
  const reportedItems = reports.flatMap(({ targetType, targetId, companionIds = [] }) =>
    [targetId, ...companionIds].map((id) => ({ type: targetType, id })),
  );
  const blockedAuthors = blocks.map(
    ({ blockedId }) => ({ type: 'author', id: blockedId }) as const,
  );
  const items = [...reportedItems, ...blockedAuthors, ...unsentItems];
  return sortBy(uniqBy(items, getItemKey), [getItemKey]);
}

/** For an item that is shown outside an issue. Use `hideItems` for the content of one. */
export function isItemHidden(
  hiddenItems: readonly RedactionTarget[],
  item: { type: string; id: string; authorId: string | null },
): boolean {
  return hiddenItems.some(({ type, id }) =>
    type === 'author' ? id === item.authorId : type === item.type && id === item.id,
  );
}

/** Returns the parts of the picture story that `postId` belongs to, or else its one story. */
export function listSeriesStories(content: IssueContent, postId: string): Story[] {
  const stories = listStories(content);
  const seriesId = stories.find(({ id }) => id === postId)?.seriesId;
  return stories.filter((story) => (seriesId ? story.seriesId === seriesId : story.id === postId));
}

/** Returns the ids of all posts of the picture story that `postId` belongs to, or else `postId`. */
export function listSeriesPostIds(content: IssueContent, postId: string): string[] {
  const stories = listSeriesStories(content, postId);
  return stories.length > 0 ? stories.map(({ id }) => id) : [postId];
}

/**
 * Returns one reader's copy of `content`, without the text, names and photos of `hiddenItems`.
 * Every screen and PDF gets its content from here. Returns `content` itself if it has none of them.
 */
export function hideItems(
  content: IssueContent,
  hiddenItems: readonly RedactionTarget[],
): IssueContent {
  const hiddenKeys = new Set(
    hiddenItems.flatMap(({ type, id }) =>
      (type === 'post' ? listSeriesPostIds(content, id) : [id]).map((itemId) =>
        getItemKey({ type, id: itemId }),
      ),
    ),
  );
  let hasHiddenItem = false;
  const copy = walkIssueContent(content, (item) => {
    const authorKey = getItemKey({ type: 'author', id: item.authorId });
    if (!hiddenKeys.has(getItemKey(item)) && !hiddenKeys.has(authorKey)) return 'keep';
    hasHiddenItem = true;
    return 'hide';
  });
  return hasHiddenItem ? copy : content;
}
