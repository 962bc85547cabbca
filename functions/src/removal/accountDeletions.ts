import { idSchema } from '@inkfold/core/primitives';
import { HOUR_MS } from '@inkfold/core/time/durations';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Database } from '../database/Database';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';

/** An unused custom token lasts an hour, and so does the ID token that it yields. */
export const TOKEN_LIFETIME_MS = 2 * HOUR_MS;

export const deleteAccountTask = {
  name: 'deleteAccountData',
  payload: z.object({ userId: idSchema }),
} satisfies TaskContract;

export async function recordCircleIds(
  db: Database,
  userId: string,
  circleIds: string[],
): Promise<void> {
  if (circleIds.length === 0) return;
  await db.accountDeletions.doc(userId).update({
    circleIds: FieldValue.arrayUnion(...new Set(circleIds)),
  });
}

/** Starts the final run of each deletion: it catches late writes, and resumes a task that gave up. */
export async function enqueueDueAccountDeletions(services: FunctionServices): Promise<void> {
  const { docs } = await services.db.accountDeletions
    .where('requestedAt', '<=', new Date(services.getNow() - TOKEN_LIFETIME_MS))
    .select()
    .get();
  for (const { id } of docs) await services.taskQueue.enqueue(deleteAccountTask, { userId: id });
}
