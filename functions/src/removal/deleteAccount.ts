import type { FunctionServices } from '../services/FunctionServices';
import { deleteAccountTask } from './accountDeletions';
import { endAccountAccess } from './endAccountAccess';

/**
 * The first write is irreversible: without `users/{userId}` no callable admits the user
 * to a circle, and the deletion record makes the scheduler finish whatever fails after it.
 */
export async function deleteAccount(services: FunctionServices, userId: string): Promise<void> {
  const { db, taskQueue, getNow } = services;

  await db
    .batch()
    .set(db.accountDeletions.doc(userId), { requestedAt: getNow() }, { merge: true })
    .delete(db.users.doc(userId))
    .commit();
  await taskQueue.enqueue(deleteAccountTask, { userId });
  await endAccountAccess(services, userId);
}
