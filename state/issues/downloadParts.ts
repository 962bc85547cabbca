import type { Issue } from '@inkfold/core/documents/issue';
import { AppError } from '@inkfold/core/errors';
import { getPartJson } from '@inkfold/core/issue/issueParts';

import type { Database } from '@/services/Database';
import { getIssuePartSpec } from '@/services/queries/issueSources';

/** Resolves to the input of `joinIssueParts`. */
export function downloadParts(database: Database, issue: Issue): Promise<string[]> {
  return Promise.all(
    issue.partIds.map(async (partId) => {
      const part = await database.getDocument(getIssuePartSpec(issue.id, partId));
      if (!part) throw new AppError('notFound', `Issue ${issue.id} has no part ${partId}`);
      return getPartJson(part);
    }),
  );
}
