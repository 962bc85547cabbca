import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type {
  listRemovedMembersContract,
  removeMemberContract,
  unblockMemberContract,
} from '@inkfold/core/contracts/members';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Membership } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import { canRemoveMember } from '@inkfold/core/members/memberPermissions';
import type { Transaction } from 'firebase-admin/firestore';

import { findDocument, listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference, requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { logDeletion } from '../shared/logDeletion';
import type { EditorChange } from './editorRole';
import { getBlockReference } from './memberships';
import { deleteMembership } from './removeMembership';

/** Ends the membership, and keeps the user from rejoining. Returns who succeeds an editor. */
export async function expelMember(
  services: FunctionServices,
  circle: Circle,
  member: Membership,
  transaction: Transaction,
): Promise<EditorChange | null> {
  const { circleId, userId, displayName } = member;
  const editorChange = await deleteMembership(services, circle, member, null, transaction);
  transaction.set(getBlockReference(services.db, circleId, userId), {
    circleId,
    userId,
    displayName,
    removedAt: services.getNow(),
  });
  return editorChange;
}

/** Succeeds if `memberId` is not a member, so that a retry is harmless. */
export async function removeMember(
  services: FunctionServices,
  { userId, request: { circleId, memberId } }: Call<typeof removeMemberContract>,
): Promise<void> {
  const { db } = services;
  await db.runTransaction(async (transaction) => {
    const { circle, membership } = await requireEditor(db, circleId, userId, transaction);
    const member = await findDocument(getMembershipReference(db, circleId, memberId), transaction);
    if (member === null) return;
    if (!canRemoveMember(membership, member)) {
      throw new AppError('permissionDenied', `userId ${userId} cannot remove memberId ${memberId}`);
    }

    await expelMember(services, circle, member, transaction);
  });
  logDeletion('membership', { circleId, userId: memberId });
}

export async function listRemovedMembers(
  { db }: FunctionServices,
  { userId, request: { circleId } }: Call<typeof listRemovedMembersContract>,
): Promise<ResponseOf<typeof listRemovedMembersContract>> {
  await requireEditor(db, circleId, userId);
  const query = db.blockedMembers.where('circleId', '==', circleId);
  const members = await listDocuments(query);
  members.sort((first, second) => second.removedAt - first.removedAt);
  return { members: members.map(({ circleId: _circleId, ...member }) => member) };
}

export async function unblockMember(
  { db }: FunctionServices,
  { userId, request: { circleId, memberId } }: Call<typeof unblockMemberContract>,
): Promise<void> {
  await requireEditor(db, circleId, userId);
  await getBlockReference(db, circleId, memberId).delete();
}
