import type { setMemberNameContract } from '@inkfold/core/contracts/members';

import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';

export async function setMemberName(
  { db }: FunctionServices,
  { userId, request: { circleId, displayName } }: Call<typeof setMemberNameContract>,
): Promise<void> {
  await requireMember(db, circleId, userId);
  await getMembershipReference(db, circleId, userId).update({ displayName });
}
