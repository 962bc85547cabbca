import type { Circle } from '@inkfold/core/documents/circle';
import { composePersonalIssue } from '@inkfold/core/editions/composePersonalIssue';
import { listPersonalIssueIds } from '@inkfold/core/editions/personalIssueAccess';
import { hideItems } from '@inkfold/core/removal/hideItems';
import { useMemo } from 'react';

import { useHiddenItemsOfCircles } from '../participation/useHiddenItems';
import { useLanguage } from '../ui/useLanguage';
import { useIssues } from './useIssueContent';

/** Combines the latest issues of `circles`. If some fail to load, `content` holds the others and `error` is set. */
export function useMyPaper(circles: Circle[]) {
  const language = useLanguage();
  const issueIds = listPersonalIssueIds(circles);
  const { data: issues, error, retry } = useIssues(issueIds);
  const hiddenItems = useHiddenItemsOfCircles(circles.map(({ id }) => id));

  const isLoading = !hiddenItems || (issues.length < issueIds.length && !error);
  const sources = useMemo(
    () =>
      hiddenItems
        ? issues.map(({ issue, content }) => ({ issue, content: hideItems(content, hiddenItems) }))
        : [],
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
