import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { listEditorIds } from '../circles/memberships';
import type { Database } from '../database/Database';
import { getDocumentsById } from '../database/documents';

/** Returns the editors who see and decide reports on `authorId`'s items: the author only if alone. */
export function selectReviewerIds(editorIds: string[], authorId: string | undefined): string[] {
  const otherIds = editorIds.filter((id) => id !== authorId);
  return otherIds.length > 0 ? otherIds : editorIds;
}

/** Omits an editor whose account is being deleted. */
export async function listReviewerIds(
  db: Database,
  circleId: string,
  authorId: string | undefined,
  transaction?: Transaction,
): Promise<string[]> {
  const reviewerIds = selectReviewerIds(await listEditorIds(db, circleId), authorId);
  return [...(await getDocumentsById(db.users, reviewerIds, transaction)).keys()];
}

/** Makes the reviewers' apps list the reports again. Nobody else can observe the change. */
export function incrementReportRevisions(
  db: Database,
  reviewerIds: string[],
  transaction: Transaction,
): void {
  for (const userId of reviewerIds) {
    transaction.update(db.users.doc(userId), { reportRevision: FieldValue.increment(1) });
  }
}
