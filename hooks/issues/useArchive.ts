import type { Issue } from '@inkfold/core/documents/issue';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import {
  ARCHIVE_PAGE_SIZE,
  getArchiveSource,
  getArchiveSpec,
} from '@/services/queries/issueSources';

import { useAction } from '../data/useAction';
import { useIsOnline } from '../data/useIsOnline';
import { useLiveData } from '../data/useLiveData';
import { useRetryOnReconnect } from '../data/useRetryOnReconnect';

/** Returns each issue once, newest first. Of two copies, the later in `issues` wins. */
function mergeIssues(issues: Issue[]): Issue[] {
  const issuesById = new Map(issues.map((issue) => [issue.id, issue]));
  return [...issuesById.values()].sort(
    (first, second) => (second.number ?? 0) - (first.number ?? 0),
  );
}

/** A circle's published issues. The first page is live and stored; older pages load on request. */
export function useArchive(circleId: string) {
  const { database } = useServices();
  const isOnline = useIsOnline();
  const records = useStore(useSession().issues.storage.records);
  const firstPage = useLiveData(getArchiveSource(circleId));
  // Includes the first page as it was, so that a new issue pushing one off it leaves no gap.
  const [paging, setPaging] = useState<{ issues: Issue[]; isComplete: boolean }>({
    issues: [],
    isComplete: false,
  });

  const pagedIssues = useMemo(
    () => mergeIssues([...paging.issues, ...(firstPage.data ?? [])]),
    [paging.issues, firstPage.data],
  );
  const oldestNumber = pagedIssues.at(-1)?.number ?? 0;
  const hasMore = !paging.isComplete && pagedIssues.length >= ARCHIVE_PAGE_SIZE && oldestNumber > 1;
  const nextPage = useAction(async () => {
    const page = await database.listDocuments(getArchiveSpec(circleId, oldestNumber));
    setPaging({ issues: [...pagedIssues, ...page], isComplete: page.length < ARCHIVE_PAGE_SIZE });
  });
  const loadMore = () => void (hasMore && nextPage.run());
  useRetryOnReconnect({ error: nextPage.error, retry: loadMore });

  // Without the server, the saved issues stay reachable however old they are.
  const showsSavedIssues = !isOnline || Boolean(nextPage.error ?? firstPage.error);
  const issues = useMemo(() => {
    if (!showsSavedIssues) return pagedIssues;
    const savedIssues = Object.values(records).map((record) => record.issue);
    return mergeIssues([
      ...savedIssues.filter((issue) => issue.circleId === circleId),
      ...pagedIssues,
    ]);
  }, [showsSavedIssues, pagedIssues, records, circleId]);

  return { issues, records, firstPage, hasMore, loadMore, loadMoreError: nextPage.error };
}
