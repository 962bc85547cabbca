import type { Circle } from '@inkfold/core/documents/circle';
import { issueSchema, type Issue } from '@inkfold/core/documents/issue';
import { AppError } from '@inkfold/core/errors';
import type { Transaction } from 'firebase-admin/firestore';

import type { FunctionServices } from '../services/FunctionServices';
import { parseSnapshot } from '../shared/documents';

/** Returns the open issue of a weekly circle, read in `transaction`, if its cutoff has not passed. */
export async function requireEditableIssue(
  { firestore, getNow }: FunctionServices,
  transaction: Transaction,
  circle: Circle,
): Promise<Issue> {
  if (circle.isSpecialEdition || circle.openIssue === null) {
    throw new AppError('invalidInput', `circleId ${circle.id} has no weekly issue`);
  }
  const snapshot = await transaction.get(firestore.doc(`issues/${circle.openIssue.id}`));
  const issue = parseSnapshot(issueSchema, snapshot);
  if (issue.claimedAt !== null || issue.publishAt <= getNow()) {
    throw new AppError('publicationInProgress', `issueId ${issue.id} is past its cutoff`);
  }
  return issue;
}
