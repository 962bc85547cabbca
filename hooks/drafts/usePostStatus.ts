import type { Circle } from '@inkfold/core/documents/circle';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useRef } from 'react';

import { getPostStatus, type PostStatus } from '@/state/drafts/getPostStatus';

import { useIsOnline } from '../data/useIsOnline';
import { useDraftValue } from './useDrafts';

/** Follows where a post stands. It re-renders only when that changes, not while the author types. */
export function usePostStatus(draftId: string, circle: Circle): PostStatus {
  const isOnline = useIsOnline();
  const latest = useRef<PostStatus>(null);
  return useDraftValue(draftId, (draft, activity) => {
    const status = getPostStatus(draft, activity, circle, isOnline);
    if (!latest.current || !isEqual(latest.current, status)) latest.current = status;
    return latest.current;
  });
}
