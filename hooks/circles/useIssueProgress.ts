import { getIssueProgressContract, type IssueProgress } from '@inkfold/core/contracts/newsroom';
import type { Circle } from '@inkfold/core/documents/circle';
import { canShowProgress } from '@inkfold/core/posts/issueProgress';
import { MINUTE_MS } from '@inkfold/core/time/durations';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';

import { useIsOnline } from '../data/useIsOnline';
import { useNow } from '../ui/useNow';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Follows the open issue's counts while the screen is in view. A change of `ownStoryCount` reloads
 * them. Returns undefined while they load, and null if there are none or they may be outdated.
 */
export function useIssueProgress(
  circle: Circle,
  ownStoryCount: number,
): IssueProgress | null | undefined {
  const { backend } = useServices();
  const { id: circleId, openIssue, memberCount } = circle;
  const issueId = openIssue?.id;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const refreshTime = useNow(REFRESH_INTERVAL_MS);
  const hasProgress = canShowProgress(circle);
  // Unlike a new key, `refetch` keeps the previous counts while it loads.
  const { data, isError, errorUpdateCount, refetch } = useQuery({
    queryKey: [getIssueProgressContract.name, circleId, issueId],
    queryFn: () => backend.call(getIssueProgressContract, { circleId }),
    enabled: false,
  });
  const shouldLoad = hasProgress && isFocused && isOnline;
  useEffect(() => {
    if (shouldLoad && AppState.currentState !== 'background') void refetch();
  }, [shouldLoad, refetch, issueId, memberCount, ownStoryCount, refreshTime]);

  if (!hasProgress || !isOnline || isError) return null;
  if (data) return data.progress;
  return errorUpdateCount === 0 ? undefined : null;
}
