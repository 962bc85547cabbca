import type { deleteCircleContract } from '@inkfold/core/contracts/circles';
import type { Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import { canDeleteCircle } from '@inkfold/core/members/memberPermissions';
import { idSchema } from '@inkfold/core/primitives';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { getMembershipsQuery } from './memberships';

/** Deletes every document and stored object of a circle that has a `deletedCircles` tombstone. */
export const deleteCircleTask = {
  name: 'deleteCircleData',
  payload: z.object({ circleId: idSchema }),
} satisfies TaskContract;

/** Ends all access and publication with `transaction`, and enqueues the deletion of the content. */
export async function startCircleDeletion(
  { db, taskQueue, getNow }: FunctionServices,
  circle: Circle,
  transaction: Transaction,
): Promise<void> {
  const memberships = await transaction.get(getMembershipsQuery(db, circle.id).select());
  // Enqueued before the commit: if the queue fails, the circle still exists and the caller can retry.
  await taskQueue.enqueue(deleteCircleTask, { circleId: circle.id });

  for (const { ref } of memberships.docs) transaction.delete(ref);
  if (circle.openIssue) transaction.delete(db.issues.doc(circle.openIssue.id));
  transaction.delete(db.circles.doc(circle.id));
  // Clients choose circle ids. The tombstone keeps a new circle from inheriting this one's data.
  transaction.set(db.deletedCircles.doc(circle.id), { deletedAt: getNow() });
}

export async function deleteCircle(
  services: FunctionServices,
  { userId, request: { circleId } }: Call<typeof deleteCircleContract>,
): Promise<void> {
  const { db } = services;
  await db.runTransaction(async (transaction) => {
    const { circle, membership } = await requireEditor(db, circleId, userId, transaction);
    if (!canDeleteCircle(membership)) {
      throw new AppError('permissionDenied', `role must be editor, got ${membership.role}`);
    }
    await startCircleDeletion(services, circle, transaction);
  });
}
