import type { Circle } from '@inkfold/core/documents/circle';
import { issueSchema, type Issue } from '@inkfold/core/documents/issue';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseSnapshot } from './documents';

/** Returns the open issue, or null if it is due or a publication has claimed it. */
export async function findEditableIssue(
  firestore: Firestore,
  { openIssue }: Circle,
  now: number,
  transaction: Transaction,
): Promise<Issue | null> {
  if (openIssue === null) return null;
  const snapshot = await transaction.get(firestore.doc(`issues/${openIssue.id}`));
  const issue = parseSnapshot(issueSchema, snapshot);
  return issue.claimedAt === null && issue.publishAt > now ? issue : null;
}
