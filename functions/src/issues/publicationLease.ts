// Each removal or correction makes a publication in progress compose again. The lease suspends
// them, so that an endless series of them cannot starve the publication.

import type { Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import { MINUTE_MS } from '@inkfold/core/time/durations';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';

/** Longer than an attempt on the largest issue. It is the delay of a removal if the holder terminates. */
const LEASE_DURATION_MS = 2 * MINUTE_MS;

function hasLease({ openIssue }: Circle, now: number): boolean {
  return now < (openIssue?.leaseEndsAt ?? 0);
}

/** Does nothing unless `issueId` is the open issue. The publication ends the lease by replacing `openIssue`. */
export async function acquirePublicationLease(
  { db, getNow }: FunctionServices,
  issueId: string,
): Promise<void> {
  const issue = await findDocument(db.issues.doc(issueId));
  if (issue === null) return;
  const reference = db.circles.doc(issue.circleId);
  await db.runTransaction(async (transaction) => {
    const circle = await findDocument(reference, transaction);
    const now = getNow();
    if (circle?.openIssue?.id !== issueId || hasLease(circle, now)) return;
    transaction.update(reference, { 'openIssue.leaseEndsAt': new Date(now + LEASE_DURATION_MS) });
  });
}

/** Call it in each transaction that increments `contentRevision`. Tasks and the outbox retry its error. */
export function assertNoPublicationLease(circle: Circle, now: number): void {
  if (hasLease(circle, now)) {
    throw new AppError('publicationInProgress', `circleId ${circle.id} has a publication lease`);
  }
}
