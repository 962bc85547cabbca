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
import { notifyUsers } from '../shared/notifyUsers';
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

/** Call it once the transaction of `expelMember` has committed. It names neither a reason nor who decided. */
export function notifyExpelledMember(
  services: FunctionServices,
  circle: Circle,
  userId: string,
): Promise<void> {
  return notifyUsers(services, [userId], {
    title: circle.name,
    body: {
      en: 'You are no longer a member of this paper. You can still download what you wrote.',
      de: 'Du bist kein Mitglied dieser Zeitung mehr. Was du geschrieben hast, kannst du weiterhin herunterladen.',
    },
    data: { kind: 'membershipEnded', circleId: circle.id },
    collapseId: `ended-${circle.id}`,
  });
}

/** Succeeds if `memberId` is not a member, so that a retry is harmless. */
export async function removeMember(
  services: FunctionServices,
  { userId, request: { circleId, memberId } }: Call<typeof removeMemberContract>,
): Promise<void> {
  const { db } = services;
  const formerCircle = await db.runTransaction(async (transaction) => {
    const { circle, membership } = await requireEditor(db, circleId, userId, transaction);
    const member = await findDocument(getMembershipReference(db, circleId, memberId), transaction);
    if (member === null) return null;
    if (!canRemoveMember(membership, member)) {
      throw new AppError('permissionDenied', `userId ${userId} cannot remove memberId ${memberId}`);
    }

    await expelMember(services, circle, member, transaction);
    return circle;
  });
  logDeletion('membership', { circleId, userId: memberId });
  if (formerCircle) await notifyExpelledMember(services, formerCircle, memberId);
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
