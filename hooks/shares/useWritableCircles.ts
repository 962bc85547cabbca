import { isEditionClosed } from '@inkfold/core/documents/circle';

import { useCircles, useOwnMemberships, type OwnCircle } from '../circles/useCircles';
import type { Loadable } from '../data/Loadable';
import { useNow } from '../ui/useNow';

/** Returns the circles that accept posts. `isComplete` is false while the circle of a membership is still loading. */
export function useWritableCircles(): Loadable<OwnCircle[]> & { isComplete: boolean } {
  const { data, error, retry } = useCircles();
  const memberships = useOwnMemberships().data;
  const now = useNow();
  return {
    data: data?.filter(({ circle }) => !isEditionClosed(circle, now)),
    error,
    retry,
    isComplete: data !== undefined && data.length === memberships?.length,
  };
}
