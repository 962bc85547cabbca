import { idSchema, instantSchema } from '@inkfold/core/primitives';
import { HOUR_MS } from '@inkfold/core/time/durations';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';

/** An unused custom token lasts an hour, and so does the ID token that it yields. */
export const TOKEN_LIFETIME_MS = 2 * HOUR_MS;

export const deleteAccountTask = {
  name: 'deleteAccountData',
  payload: z.object({ userId: idSchema }),
} satisfies TaskContract;

/** `accountDeletions/{userId}`: exists until a run completes after the user's tokens have expired. */
export const accountDeletionSchema = z.object({
  requestedAt: instantSchema,
  /** The circles to redact. Recorded before the documents that name them are deleted. */
  circleIds: z.array(idSchema).default([]),
});

export function getAccountDeletionReference(
  firestore: Firestore,
  userId: string,
): DocumentReference {
  return firestore.doc(`accountDeletions/${userId}`);
}

export async function recordCircleIds(
  firestore: Firestore,
  userId: string,
  circleIds: string[],
): Promise<void> {
  if (circleIds.length === 0) return;
  await getAccountDeletionReference(firestore, userId).update({
    circleIds: FieldValue.arrayUnion(...new Set(circleIds)),
  });
}

/** Starts the final run of each deletion: it catches late writes, and resumes a task that gave up. */
export async function enqueueDueAccountDeletions(services: FunctionServices): Promise<void> {
  const { docs } = await services.firestore
    .collection('accountDeletions')
    .where('requestedAt', '<=', new Date(services.getNow() - TOKEN_LIFETIME_MS))
    .select()
    .get();
  for (const { id } of docs) await services.taskQueue.enqueue(deleteAccountTask, { userId: id });
}
