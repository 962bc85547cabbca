import type { updateDisplayNameContract } from '@inkfold/core/contracts/auth';

import type { FunctionServices } from '../services/FunctionServices';
import { requireUser } from '../shared/access';
import type { Call } from '../shared/createCallable';

export async function updateDisplayName(
  { db }: FunctionServices,
  { userId, request: { displayName } }: Call<typeof updateDisplayNameContract>,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const user = await requireUser(db, userId, transaction);
    const memberships = await transaction.get(
      db.memberships.where('userId', '==', userId).where('displayName', '==', user.displayName),
    );
    transaction.update(db.users.doc(userId), { displayName });
    for (const { ref } of memberships.docs) transaction.update(ref, { displayName });
  });
}
