import type { Issue } from '@inkfold/core/documents/issue';
import { AppError, getErrorCode } from '@inkfold/core/errors';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { omit } from 'es-toolkit/object/omit';
import { useEffect, useMemo, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import type { LoadedIssue } from '@/state/issues/IssueCache';

import type { Loadable } from '../data/Loadable';
import { useIsOnline } from '../data/useIsOnline';
import { useRetryOnReconnect } from '../data/useRetryOnReconnect';
import { useCounter } from '../ui/useCounter';
import { useStableArray } from '../ui/useStableArray';

const OFFLINE_ERROR = new AppError('offline', 'The issue is not stored and there is no connection');

/** Loads published issues: the stored copies at once, then each newer revision. `data` lists those that have loaded. */
export function useIssues(inputIds: string[]): Loadable<LoadedIssue[]> & { data: LoadedIssue[] } {
  const { issues } = useSession();
  const isOnline = useIsOnline();
  const issueIds = useStableArray(inputIds, (id) => id);
  const [loadedIssues, setLoadedIssues] = useState<Record<string, LoadedIssue>>({});
  const [failure, setFailure] = useState<{ issueId: string; error: unknown }>();
  const [retryCount, countRetry] = useCounter();

  useEffect(() => {
    const unsubscribers = issueIds.map((issueId) =>
      issues.watchIssue(issueId, {
        onValue: (loaded) =>
          setLoadedIssues((previous) =>
            previous[issueId]?.issue.revision === loaded.issue.revision
              ? previous
              : { ...previous, [issueId]: loaded },
          ),
        onError(error) {
          setFailure({ issueId, error });
          // The loaded revision can contain items that the unreadable revision has removed.
          if (getErrorCode(error) === 'updateRequired') {
            setLoadedIssues((previous) => omit(previous, [issueId]));
          }
        },
      }),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [issues, issueIds, retryCount]);

  function retryLoading() {
    setFailure(undefined);
    countRetry();
  }
  useRetryOnReconnect({ error: failure, retry: retryLoading });

  const data = useMemo(
    () => issueIds.flatMap((id) => loadedIssues[id] ?? []),
    [issueIds, loadedIssues],
  );
  const missingIds = issueIds.filter((id) => !loadedIssues[id]);
  const isUnavailable = !isOnline && missingIds.some((id) => !issues.storage.getRecord(id));
  if (isUnavailable) return { data, error: OFFLINE_ERROR, retry: retryLoading };
  const error = failure && missingIds.includes(failure.issueId) ? failure.error : undefined;
  return { data, error, retry: retryLoading };
}

/** Loads a published issue of the circle, and keeps it on the phone with its photos. */
export function useIssueContent(
  circleId: string,
  issueId: string,
): Loadable<IssueContent> & { issue: Issue | undefined } {
  const { data, error, retry } = useIssues([issueId]);
  const loaded = data.find(({ issue }) => issue.circleId === circleId);
  return { data: loaded?.content, issue: loaded?.issue, error, retry };
}
