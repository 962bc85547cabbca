import type { updateDisplayNameContract } from '@inkfold/core/contracts/auth';

import type { FunctionServices } from '../services/FunctionServices';
import { requireUser } from '../shared/access';
import type { Call } from '../shared/createCallable';

export async function updateDisplayName(
  { firestore }: FunctionServices,
  { userId, request: { displayName } }: Call<typeof updateDisplayNameContract>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const user = await requireUser(firestore, userId, transaction);
    const memberships = await transaction.get(
      firestore
        .collection('memberships')
        .where('userId', '==', userId)
        .where('displayName', '==', user.displayName),
    );
    transaction.update(firestore.doc(`users/${userId}`), { displayName });
    for (const { ref } of memberships.docs) transaction.update(ref, { displayName });
  });
}
