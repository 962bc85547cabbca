import type { Issue } from '@inkfold/core/documents/issue';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

export function moveOpenIssue(
  firestore: Firestore,
  issue: Issue,
  publishAt: number,
  transaction: Transaction,
): void {
  const time = new Date(publishAt);
  transaction.update(firestore.doc(`issues/${issue.id}`), { publishAt: time });
  transaction.update(firestore.doc(`circles/${issue.circleId}`), { 'openIssue.publishAt': time });
}
