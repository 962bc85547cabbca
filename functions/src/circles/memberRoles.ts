import type {
  setMemberRoleContract,
  transferEditorRoleContract,
} from '@inkfold/core/contracts/members';
import type { Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { assertRoleIsEditor } from './circleChecks';
import { getMembershipReference, getOrdinaryRole, requireMembership } from './memberships';

/** Only the editor changes roles, and neither their own nor that of an honoree. */
async function authorizeRoleChange(
  firestore: Firestore,
  { userId, request: { circleId, memberId } }: Call<typeof transferEditorRoleContract>,
  transaction: Transaction,
): Promise<{ circle: Circle; memberReference: DocumentReference }> {
  const { circle, membership } = await requireEditor(firestore, circleId, userId, transaction);
  assertRoleIsEditor(membership);
  const { role } = await requireMembership(firestore, circleId, memberId, transaction);
  if (role === 'editor' || role === 'honoree') {
    throw new AppError('permissionDenied', `The role ${role} of memberId cannot be changed`);
  }
  return { circle, memberReference: getMembershipReference(firestore, circleId, memberId) };
}

export async function setMemberRole(
  { firestore }: FunctionServices,
  call: Call<typeof setMemberRoleContract>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const { circle, memberReference } = await authorizeRoleChange(firestore, call, transaction);
    const role = call.request.role === 'coEditor' ? 'coEditor' : getOrdinaryRole(circle);
    transaction.update(memberReference, { role });
  });
}

export async function transferEditorRole(
  { firestore }: FunctionServices,
  call: Call<typeof transferEditorRoleContract>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const { circle, memberReference } = await authorizeRoleChange(firestore, call, transaction);
    const callerReference = getMembershipReference(firestore, circle.id, call.userId);
    transaction.update(memberReference, { role: 'editor' });
    transaction.update(callerReference, { role: 'coEditor' });
  });
}
