import type { Circle } from '@inkfold/core/documents/circle';
import { isItemHidden } from '@inkfold/core/removal/hideItems';
import { getPostTitle } from '@inkfold/core/text/getPostTitle';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { findStoredStory } from '@/state/issues/findStoredStory';

import { useAsyncData } from '../data/useAsyncData';
import { useHiddenItems } from './useHiddenItems';

/** Returns '' if the post is removed or hidden, or if its issue is not stored on this phone. */
export function usePrintedHeadline({ id: circleId, language }: Circle, postId: string): string {
  const { storage } = useSession().issues;
  const storedRevisions = useStore(storage.records, (records) =>
    Object.values(records)
      .map(({ issue }) => `${issue.id}@${issue.revision}`)
      .join(),
  );
  const story = useAsyncData(['storedStory', postId, storedRevisions], () =>
    findStoredStory(storage, circleId, postId),
  );
  const hiddenItems = useHiddenItems(circleId);
  if (!story.data || !hiddenItems) return '';
  const isHidden = isItemHidden(hiddenItems, { ...story.data, type: 'post' });
  return isHidden ? '' : getPostTitle(story.data, language);
}
