import type { deleteAccountContract } from '@inkfold/core/contracts/removal';
import { FirebaseAuthError } from 'firebase-admin/auth';

import { removeMembership } from '../circles/removeMembership';
import { listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';
import { logDeletion } from '../shared/logDeletion';
import { deleteAccountTask, recordCircleIds } from './accountDeletions';

/** `Auth.deleteUsers` would ignore a missing user too, but allows only one call a second. */
async function deleteAuthUser(auth: FunctionServices['auth'], userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isMissing = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isMissing) throw error;
  }
}

/** Deletes the user's memberships, devices, email index and sign-in record. Idempotent. */
export async function endAccountAccess(services: FunctionServices, userId: string): Promise<void> {
  const { db, auth, pushService } = services;
  const memberships = await listDocuments(db.memberships.where('userId', '==', userId));
  const circleIds = memberships.map(({ circleId }) => circleId);
  await recordCircleIds(db, userId, circleIds);
  // In series: each transaction can query `memberships`, and concurrent ones wait for each other's locks.
  for (const circleId of circleIds) await removeMembership(services, circleId, userId);

  await pushService.unregisterAllDevices(userId);
  // A new sign-in can reassign the index entry to a new user, so it is deleted where it is read.
  await db.runTransaction(async (transaction) => {
    const emails = await transaction.get(db.emails.where('userId', '==', userId));
    for (const { id, ref } of emails.docs) {
      transaction.delete(ref).delete(db.signInCodes.doc(id));
    }
  });
  await deleteAuthUser(auth, userId);
}

/**
 * The first write is irreversible: without `users/{userId}` no callable admits the user
 * to a circle, and the deletion record makes the scheduler finish whatever fails after it.
 */
export async function deleteAccount(
  services: FunctionServices,
  { userId, request: { keepsEvents } }: Call<typeof deleteAccountContract>,
): Promise<void> {
  const { db, taskQueue, getNow } = services;

  await db
    .batch()
    .set(db.accountDeletions.doc(userId), { requestedAt: getNow(), keepsEvents }, { merge: true })
    .delete(db.users.doc(userId))
    .commit();
  logDeletion('account', { userId, keepsEvents });
  await taskQueue.enqueue(deleteAccountTask, { userId });
  await endAccountAccess(services, userId);
}
