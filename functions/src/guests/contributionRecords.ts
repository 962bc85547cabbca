import { isCircleFull, type Circle } from '@inkfold/core/documents/circle';
import type { Post } from '@inkfold/core/documents/post';
import { AppError } from '@inkfold/core/errors';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findDocument, getSnapshots } from '../database/documents';
import type { BrowserGuest } from '../database/serverDocuments';
import { findEditableIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';

/** A browser guest's one post has the guest's id as its `id` and its `authorId`. */
export interface Contribution {
  guest: BrowserGuest;
  post: Post;
  circle: Circle;
}

export async function findContribution(
  db: Database,
  guestId: string,
  transaction?: Transaction,
): Promise<Contribution | null> {
  const [guestSnapshot, postSnapshot] = await getSnapshots(
    [db.browserGuests.doc(guestId), db.posts.doc(guestId)],
    transaction,
  );
  const guest = guestSnapshot.data();
  const post = postSnapshot.data();
  if (!guest || !post) return null;
  const circle = await findDocument(db.circles.doc(guest.circleId), transaction);
  return circle && { guest, post, circle };
}

/** An excluded post is a draft: no publication claims it, and its guest takes no seat. */
export function isExcluded({ status }: Post): boolean {
  return status === 'draft';
}

export async function assertBeforeCutoff(
  { db, getNow }: FunctionServices,
  circle: Circle,
  transaction: Transaction,
): Promise<void> {
  if ((await findEditableIssue(db, circle, getNow(), transaction)) === null) {
    throw new AppError('issueClosed', `Special edition ${circle.id} is due or published`);
  }
}

export function assertSeatAvailable(circle: Circle): void {
  if (!isCircleFull(circle)) return;
  const limit = circle.memberLimit;
  throw new AppError('circleFull', `circleId ${circle.id} is at its limit of ${limit}`, { limit });
}

export function addToMemberCount(
  db: Database,
  circleId: string,
  delta: number,
  transaction: Transaction,
): void {
  transaction.update(db.circles.doc(circleId), { memberCount: FieldValue.increment(delta) });
}
