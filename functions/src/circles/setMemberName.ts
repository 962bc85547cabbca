import type { setMemberNameContract } from '@inkfold/core/contracts/members';

import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { getMembershipReference } from './memberships';

export async function setMemberName(
  { firestore }: FunctionServices,
  { userId, request: { circleId, displayName } }: Call<typeof setMemberNameContract>,
): Promise<void> {
  await requireMember(firestore, circleId, userId);
  await getMembershipReference(firestore, circleId, userId).update({ displayName });
}
