import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { AppError } from '@inkfold/core/errors';
import type { Transaction } from 'firebase-admin/firestore';

import type { FunctionServices } from '../services/FunctionServices';
import { findEditableIssue } from '../shared/findEditableIssue';

/** Returns the open issue of a weekly circle, read in `transaction`, if its cutoff has not passed. */
export async function requireEditableIssue(
  { firestore, getNow }: FunctionServices,
  transaction: Transaction,
  circle: Circle,
): Promise<Issue> {
  if (circle.isSpecialEdition || circle.openIssue === null) {
    throw new AppError('invalidInput', `circleId ${circle.id} has no weekly issue`);
  }
  const issue = await findEditableIssue(firestore, circle, getNow(), transaction);
  if (issue === null) {
    throw new AppError(
      'publicationInProgress',
      `issueId ${circle.openIssue.id} is past its cutoff`,
    );
  }
  return issue;
}
