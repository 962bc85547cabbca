import type { Circle } from '@inkfold/core/documents/circle';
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
  const isHidden = useHiddenItems(circleId).some(
    ({ type, id }) => type === 'post' && id === postId,
  );
  return isHidden || !story.data ? '' : getPostTitle(story.data, language);
}
