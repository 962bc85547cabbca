import type { FunctionServices } from '../services/FunctionServices';
import { deleteAccountTask, getAccountDeletionReference } from './accountDeletions';
import { endAccountAccess } from './endAccountAccess';

/**
 * The first write is the point of no return: without `users/{userId}` no callable admits the user
 * to a circle, and the deletion record makes the scheduler finish whatever fails after it.
 */
export async function deleteAccount(services: FunctionServices, userId: string): Promise<void> {
  const { firestore, taskQueue, getNow } = services;
  const record = { requestedAt: new Date(getNow()) };
  await firestore
    .batch()
    .set(getAccountDeletionReference(firestore, userId), record, { merge: true })
    .delete(firestore.doc(`users/${userId}`))
    .commit();
  await taskQueue.enqueue(deleteAccountTask, { userId });
  await endAccountAccess(services, userId);
}
