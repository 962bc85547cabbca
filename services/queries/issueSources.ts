import { issuePartSchema, issueSchema, type Issue } from '@inkfold/core/documents/issue';

import type { QuerySpec } from '../Database';
import { createQuerySource } from './LiveSource';

export const ARCHIVE_PAGE_SIZE = 12;

export function getIssueSpec(issueId: string) {
  return { path: `issues/${issueId}`, schema: issueSchema };
}

export function getIssuePartSpec(issueId: string, partId: string) {
  return { path: `issues/${issueId}/parts/${partId}`, schema: issuePartSchema };
}

/** One page of published issues, newest first, whose numbers are below `startAfterNumber`. */
export function getArchiveSpec(circleId: string, startAfterNumber?: number): QuerySpec<Issue> {
  return {
    collection: 'issues',
    schema: issueSchema,
    where: { circleId, status: 'published' },
    orderBy: { field: 'number', direction: 'desc', startAfter: startAfterNumber },
    limit: ARCHIVE_PAGE_SIZE,
  };
}

/** The archive's first page. */
export function getArchiveSource(circleId: string) {
  return createQuerySource(circleId, getArchiveSpec(circleId));
}
