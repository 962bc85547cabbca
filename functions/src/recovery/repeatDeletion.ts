import { idSchema } from '@inkfold/core/primitives';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { deleteCircleTask, startCircleDeletion } from '../circles/deleteCircle';
import { enqueuePortraitErasure, erasePortraitTask } from '../circles/enqueuePortraitErasure';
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
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const circle = await findDocument(db.circles.doc(circleId), transaction);
    if (circle) await startCircleDeletion(services, circle, transaction);
  });
}

function repeatPortraitDeletion(
  services: FunctionServices,
  { circleId, userId, key }: z.infer<typeof erasePortraitTask.payload>,
): Promise<void> {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const reference = getMembershipReference(db, circleId, userId);
    const membership = await findDocument(reference, transaction);
    if (membership?.portrait?.key !== key) return;
    await enqueuePortraitErasure(services, membership);
    transaction.update(reference, { portrait: FieldValue.delete() });
  });
}

/** Applies a logged deletion to a restored database. It does nothing if the target is gone. */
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
