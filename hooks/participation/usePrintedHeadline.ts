import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { findStoredStory } from '@/state/issues/findStoredStory';

import { useAsyncData } from '../data/useAsyncData';
import { useHiddenItems } from './useHiddenItems';

/** Returns '' if the post is removed or hidden, or if its issue is not stored on this phone. */
export function usePrintedHeadline(circleId: string, postId: string): string {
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
  return isHidden ? '' : (story.data?.headline ?? '');
}
