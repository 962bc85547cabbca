import { membershipSchema } from '@inkfold/core/documents/membership';

import { removeMembership } from '../circles/removeMembership';
import { listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { mapConcurrently } from '../shared/mapConcurrently';
import { recordCircleIds } from './accountDeletions';

const CIRCLE_CONCURRENCY = 10;

/** Deletes the user's memberships, devices, email index and sign-in record. Idempotent. */
export async function endAccountAccess(services: FunctionServices, userId: string): Promise<void> {
  const { firestore, auth, pushService } = services;
  const memberships = await listDocuments(
    membershipSchema,
    firestore.collection('memberships').where('userId', '==', userId),
  );
  const circleIds = memberships.map(({ circleId }) => circleId);
  await recordCircleIds(firestore, userId, circleIds);
  await mapConcurrently(circleIds, CIRCLE_CONCURRENCY, (circleId) =>
    removeMembership(services, circleId, userId),
  );

  await pushService.unregisterAllDevices(userId);
  // A new sign-in can reassign the index entry to a new user, so it is deleted where it is read.
  await firestore.runTransaction(async (transaction) => {
    const emails = await transaction.get(
      firestore.collection('emails').where('userId', '==', userId),
    );
    for (const { id, ref } of emails.docs) {
      transaction.delete(ref).delete(firestore.doc(`signInCodes/${id}`));
    }
  });
  // Unlike `deleteUser`, this succeeds for a user who does not exist.
  const { failureCount } = await auth.deleteUsers([userId]);
  if (failureCount > 0) throw new Error(`deleteUsers failed for userId ${userId}`);
}
