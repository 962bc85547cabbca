import { createHash } from 'node:crypto';

import type { Issue } from '@inkfold/core/documents/issue';
import { getErrorCode } from '@inkfold/core/errors';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { getPartJson, joinIssueParts, splitIssueContent } from '@inkfold/core/issue/issueParts';
import pRetry from 'p-retry';

import type { Database } from '../database/Database';
import { findDocument, requireDocument } from '../database/documents';

/** `issue` must be published. Rejects with `notFound` if a removal has replaced its parts since. */
export async function readIssueContent(
  db: Database,
  issue: Pick<Issue, 'id' | 'partIds'>,
  joinParts = joinIssueParts,
): Promise<IssueContent> {
  const parts = await Promise.all(
    issue.partIds.map((partId) => requireDocument(db.getIssueParts(issue.id).doc(partId))),
  );
  return joinParts(parts.map(getPartJson));
}

/** Like `readIssueContent`, but follows a removal that has replaced the parts since `issue` was read. */
export function readLatestContent(db: Database, issue: Issue): Promise<IssueContent> {
  return pRetry(
    async (attemptNumber) =>
      readIssueContent(
        db,
        attemptNumber === 1 ? issue : await requireDocument(db.issues.doc(issue.id)),
      ),
    { retries: 3, minTimeout: 0, shouldRetry: ({ error }) => getErrorCode(error) === 'notFound' },
  );
}

/**
 * Stores `content` as the parts of `issue.revision`, and returns the `partIds` to commit with that
 * revision. The parts are written outside that commit because they can exceed its 10 MiB limit.
 * Call `deleteStaleParts` after the commit, whether or not it succeeded.
 */
export async function writeIssueParts(
  db: Database,
  issue: Pick<Issue, 'id' | 'circleId' | 'revision'>,
  content: IssueContent,
): Promise<string[]> {
  const partIds: string[] = [];
  for (const json of splitIssueContent(content)) {
    const hash = createHash('sha256').update(json).digest('hex').slice(0, 20);
    const partId = `${issue.revision}-${partIds.length}-${hash}`;
    await db
      .getIssueParts(issue.id)
      .doc(partId)
      .set({ id: partId, circleId: issue.circleId, schemaVersion: content.schemaVersion, json });
    partIds.push(partId);
  }
  return partIds;
}

/** Deletes the parts that the issue does not list, except those staged for a later revision. */
export async function deleteStaleParts(db: Database, issueId: string): Promise<void> {
  const issue = await findDocument(db.issues.doc(issueId));
  const { docs } = await db.getIssueParts(issueId).select().get();
  const staleParts = docs.filter(
    ({ id }) => !issue || (!issue.partIds.includes(id) && parseInt(id, 10) <= issue.revision),
  );
  await Promise.all(staleParts.map((part) => part.ref.delete()));
}
