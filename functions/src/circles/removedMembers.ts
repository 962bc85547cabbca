import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import {
  removedMemberSchema,
  type listRemovedMembersContract,
  type removeMemberContract,
  type unblockMemberContract,
} from '@inkfold/core/contracts/members';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import { instantSchema } from '@inkfold/core/primitives';

import { listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { assertRoleIsEditor } from './circleChecks';
import { findMembership, getBlockReference } from './memberships';
import { deleteMembership } from './removeMembership';

const blockSchema = removedMemberSchema.extend({ removedAt: instantSchema });

/** Succeeds if `memberId` is not a member, so that a retry is harmless. */
export async function removeMember(
  services: FunctionServices,
  { userId, request: { circleId, memberId } }: Call<typeof removeMemberContract>,
): Promise<void> {
  const { firestore } = services;
  await firestore.runTransaction(async (transaction) => {
    const { circle, membership } = await requireEditor(firestore, circleId, userId, transaction);
    if (memberId === userId) {
      throw new AppError('permissionDenied', 'memberId is the caller; use leaveCircle');
    }
    const member = await findMembership(firestore, circleId, memberId, transaction);
    if (member === null) return;
    if (isEditorRole(member.role)) assertRoleIsEditor(membership);

    await deleteMembership(services, circle, member, null, transaction);
    transaction.set(getBlockReference(firestore, circleId, memberId), {
      circleId,
      userId: memberId,
      displayName: member.displayName,
      removedAt: new Date(services.getNow()),
    });
  });
}

export async function listRemovedMembers(
  { firestore }: FunctionServices,
  { userId, request: { circleId } }: Call<typeof listRemovedMembersContract>,
): Promise<ResponseOf<typeof listRemovedMembersContract>> {
  await requireEditor(firestore, circleId, userId);
  const query = firestore.collection('blockedMembers').where('circleId', '==', circleId);
  const members = await listDocuments(blockSchema, query);
  return { members: members.sort((first, second) => second.removedAt - first.removedAt) };
}

export async function unblockMember(
  { firestore }: FunctionServices,
  { userId, request: { circleId, memberId } }: Call<typeof unblockMemberContract>,
): Promise<void> {
  await requireEditor(firestore, circleId, userId);
  await getBlockReference(firestore, circleId, memberId).delete();
}
