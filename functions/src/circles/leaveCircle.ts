import type { leaveCircleContract } from '@inkfold/core/contracts/members';

import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { requireMembership } from './memberships';
import { deleteMembership } from './removeMembership';

export async function leaveCircle(
  services: FunctionServices,
  { userId, request: { circleId, successorId = null } }: Call<typeof leaveCircleContract>,
): Promise<void> {
  const { db } = services;
  await db.runTransaction(async (transaction) => {
    const { circle, membership } = await requireMember(db, circleId, userId, transaction);
    const successor =
      successorId === null || successorId === userId
        ? null
        : await requireMembership(db, circleId, successorId, transaction);
    await deleteMembership(services, circle, membership, successor, transaction);
  });
}
