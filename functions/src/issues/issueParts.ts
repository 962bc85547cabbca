import { createHash } from 'node:crypto';

import { issuePartSchema, issueSchema, type Issue } from '@inkfold/core/documents/issue';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { joinIssueParts, splitIssueContent } from '@inkfold/core/issue/issueParts';
import type { Firestore } from 'firebase-admin/firestore';

import { findDocument, requireDocument } from '../database/documents';

/** `issue` must be published. Rejects with `notFound` if a removal has replaced its parts since. */
export async function readIssueContent(
  firestore: Firestore,
  issue: Pick<Issue, 'id' | 'partIds'>,
): Promise<IssueContent> {
  const parts = await Promise.all(
    issue.partIds.map((partId) =>
      requireDocument(issuePartSchema, firestore.doc(`issues/${issue.id}/parts/${partId}`)),
    ),
  );
  return joinIssueParts(parts.map((part) => part.json));
}

/**
 * Stores `content` as the parts of `issue.revision`, and returns the `partIds` to commit with that
 * revision. The parts are written outside that commit because they can exceed its 10 MiB limit.
 * Call `deleteStaleParts` after the commit, whether or not it succeeded.
 */
export async function writeIssueParts(
  firestore: Firestore,
  issue: Pick<Issue, 'id' | 'circleId' | 'revision'>,
  content: IssueContent,
): Promise<string[]> {
  const partIds: string[] = [];
  for (const json of splitIssueContent(content)) {
    const hash = createHash('sha256').update(json).digest('hex').slice(0, 20);
    const partId = `${issue.revision}-${partIds.length}-${hash}`;
    await firestore
      .doc(`issues/${issue.id}/parts/${partId}`)
      .set({ circleId: issue.circleId, schemaVersion: content.schemaVersion, json });
    partIds.push(partId);
  }
  return partIds;
}

/** Deletes the parts that the issue does not list, except those staged for a later revision. */
export async function deleteStaleParts(firestore: Firestore, issueId: string): Promise<void> {
  const reference = firestore.doc(`issues/${issueId}`);
  const issue = await findDocument(issueSchema, reference);
  const { docs } = await reference.collection('parts').select().get();
  const staleParts = docs.filter(
    ({ id }) => !issue || (!issue.partIds.includes(id) && parseInt(id, 10) <= issue.revision),
  );
  await Promise.all(staleParts.map((part) => part.ref.delete()));
}
