import type { Circle } from '@inkfold/core/documents/circle';
import { composePersonalIssue } from '@inkfold/core/editions/composePersonalIssue';
import { listPersonalIssueIds } from '@inkfold/core/editions/personalIssueAccess';
import { getItemKey, hideItems } from '@inkfold/core/removal/hideItems';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { getOwnReportsSource } from '@/services/queries/participationSources';
import { listHiddenItems } from '@/state/participation/listHiddenItems';

import { useLiveDataList } from '../data/useLiveData';
import { useLanguage } from '../ui/useLanguage';
import { useStableArray } from '../ui/useStableArray';
import { useIssues } from './useIssueContent';

/** Combines the latest issues of `circles`. If some fail to load, `content` holds the others and `error` is set. */
export function useMyPaper(circles: Circle[]) {
  const { userId, outbox } = useSession();
  const language = useLanguage();
  const issueIds = listPersonalIssueIds(circles);
  const { data: issues, error, retry } = useIssues(issueIds);
  const reports = useLiveDataList(circles.map(({ id }) => getOwnReportsSource(id, userId)));
  const entries = useStore(outbox.store, (state) => state.entries);
  const hiddenItems = useStableArray(
    listHiddenItems(
      reports.data.flatMap((circleReports) => circleReports ?? []),
      entries,
    ),
    getItemKey,
  );

  const isLoading = issues.length < issueIds.length && !error;
  const sources = useMemo(
    () =>
      issues.map(({ issue, content }) => ({
        issue,
        content: hideItems(content, hiddenItems),
      })),
    [issues, hiddenItems],
  );
  const content = useMemo(
    () =>
      isLoading
        ? null
        : composePersonalIssue(
            sources.map((source) => source.content),
            language,
          ),
    [isLoading, sources, language],
  );
  return { content, sources, hasIssues: issueIds.length > 0, error, retry };
}
