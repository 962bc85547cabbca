import type { deleteCircleContract } from '@inkfold/core/contracts/circles';
import type { Circle } from '@inkfold/core/documents/circle';
import { idSchema } from '@inkfold/core/primitives';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { assertRoleIsEditor } from './circleChecks';
import { getMembershipsQuery } from './memberships';

/** Deletes every document and stored object of a circle that has a `deletedCircles` tombstone. */
export const deleteCircleTask = {
  name: 'deleteCircleData',
  payload: z.object({ circleId: idSchema }),
} satisfies TaskContract;

/** Ends all access and publication with `transaction`, and enqueues the deletion of the content. */
export async function startCircleDeletion(
  { firestore, taskQueue, getNow }: FunctionServices,
  circle: Circle,
  transaction: Transaction,
): Promise<void> {
  const memberships = await transaction.get(getMembershipsQuery(firestore, circle.id).select());
  // Enqueued before the commit: if the queue fails, the circle still exists and the caller can retry.
  await taskQueue.enqueue(deleteCircleTask, { circleId: circle.id });

  for (const { ref } of memberships.docs) transaction.delete(ref);
  if (circle.openIssue) transaction.delete(firestore.doc(`issues/${circle.openIssue.id}`));
  transaction.delete(firestore.doc(`circles/${circle.id}`));
  // Clients choose circle ids. The tombstone keeps a new circle from inheriting this one's data.
  transaction.set(firestore.doc(`deletedCircles/${circle.id}`), { deletedAt: new Date(getNow()) });
}

export async function deleteCircle(
  services: FunctionServices,
  { userId, request: { circleId } }: Call<typeof deleteCircleContract>,
): Promise<void> {
  const { firestore } = services;
  await firestore.runTransaction(async (transaction) => {
    const { circle, membership } = await requireEditor(firestore, circleId, userId, transaction);
    assertRoleIsEditor(membership);
    await startCircleDeletion(services, circle, transaction);
  });
}
