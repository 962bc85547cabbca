import { idSchema } from '@inkfold/core/primitives';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { deleteCircleTask, startCircleDeletion } from '../circles/deleteCircle';
import { erasePortraitTask } from '../circles/enqueuePortraitErasure';
import { removeMembership } from '../circles/removeMembership';
import { findDocument } from '../database/documents';
import { deleteAccount } from '../removal/deleteAccount';
import { eraseItemTask } from '../removal/eraseItem';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference } from '../shared/access';

/** What `logDeletion` writes. */
const deletionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('account'), userId: idSchema, keepsEvents: z.boolean() }),
  z.object({ kind: z.literal('membership'), circleId: idSchema, userId: idSchema }),
  deleteCircleTask.payload.extend({ kind: z.literal('circle') }),
  eraseItemTask.payload.extend({ kind: z.literal('item') }),
  erasePortraitTask.payload.extend({ kind: z.literal('portrait') }),
]);

function repeatCircleDeletion(services: FunctionServices, circleId: string): Promise<void> {
  const { db, taskQueue, getNow } = services;
  return db.runTransaction(async (transaction) => {
    const circle = await findDocument(db.circles.doc(circleId), transaction);
    if (circle) return startCircleDeletion(services, circle, transaction);
    // An import of some collections can restore a circle's content without the circle.
    await taskQueue.enqueue(deleteCircleTask, { circleId });
    transaction.set(db.deletedCircles.doc(circleId), { deletedAt: getNow() });
  });
}

function repeatPortraitDeletion(
  { db, taskQueue }: FunctionServices,
  { circleId, userId, key }: z.infer<typeof erasePortraitTask.payload>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const reference = getMembershipReference(db, circleId, userId);
    const membership = await findDocument(reference, transaction);
    await taskQueue.enqueue(erasePortraitTask, { circleId, userId, key });
    if (membership?.portrait?.key === key) {
      transaction.update(reference, { portrait: FieldValue.delete() });
    }
  });
}

/** Applies a logged deletion to a restored database. Idempotent. */
export async function repeatDeletion(services: FunctionServices, message: unknown): Promise<void> {
  const deletion = deletionSchema.parse(message);
  switch (deletion.kind) {
    case 'account': {
      const { userId, keepsEvents } = deletion;
      return deleteAccount(services, { userId, request: { keepsEvents } });
    }
    case 'membership':
      return removeMembership(services, deletion.circleId, deletion.userId);
    case 'circle':
      return repeatCircleDeletion(services, deletion.circleId);
    case 'item':
      return services.taskQueue.enqueue(eraseItemTask, deletion);
    case 'portrait':
      return repeatPortraitDeletion(services, deletion);
  }
}
