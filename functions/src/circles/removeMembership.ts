import type { leaveCircleContract } from '@inkfold/core/contracts/members';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Membership, Role } from '@inkfold/core/documents/membership';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findDocument, listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { logDeletion } from '../shared/logDeletion';
import { startCircleDeletion } from './deleteCircle';
import { assignEditorRole, notifyNewEditor, type EditorChange } from './editorRole';
import { enqueuePortraitErasure } from './enqueuePortraitErasure';
import { getMembershipsQuery, getSeatCount, requireMembership } from './memberships';

/** `honoree` is included, so that a special edition is not deleted when all its guests leave. */
const SUCCESSION_ORDER: Role[] = ['coEditor', 'member', 'guest', 'honoree'];

async function findSuccessor(
  db: Database,
  circleId: string,
  transaction: Transaction,
): Promise<Membership | null> {
  const memberships = getMembershipsQuery(db, circleId);
  for (const role of SUCCESSION_ORDER) {
    const query = memberships.where('role', '==', role).orderBy('joinedAt').limit(1);
    const [earliestMember] = await listDocuments(query, transaction);
    if (earliestMember) return earliestMember;
  }
  return null;
}

/** Deletes `membership`, its portrait and the member's own copy by email with `transaction`, which must not have written yet. Returns who succeeds an editor. */
export async function deleteMembership(
  services: FunctionServices,
  circle: Circle,
  membership: Membership,
  chosenSuccessor: Membership | null,
  transaction: Transaction,
): Promise<EditorChange | null> {
  const { db } = services;
  let editorChange: EditorChange | null = null;
  const ownCopies = await transaction.get(
    db.emailReaders
      .where('circleId', '==', circle.id)
      .where('addedBy', '==', membership.userId)
      .where('isOwnCopy', '==', true),
  );
  let memberCount = circle.memberCount - getSeatCount(circle, membership.role);
  if (membership.role === 'editor') {
    const successor = chosenSuccessor ?? (await findSuccessor(db, circle.id, transaction));
    if (!successor) {
      await startCircleDeletion(services, circle, transaction);
      return null;
    }
    editorChange = assignEditorRole(services, circle, successor, transaction);
    memberCount += getSeatCount(circle, 'editor') - getSeatCount(circle, successor.role);
  }
  await enqueuePortraitErasure(services, membership);
  for (const { ref } of ownCopies.docs) transaction.delete(ref);
  transaction.delete(db.memberships.doc(membership.id));
  transaction.update(db.circles.doc(circle.id), { memberCount });
  return editorChange;
}

/**
 * Takes `userId` out of a circle, and does nothing if they are not in it. An editor's role passes to
 * the longest-serving co-editor, else member. The last departure deletes the circle.
 */
export async function removeMembership(
  services: FunctionServices,
  circleId: string,
  userId: string,
): Promise<void> {
  const { db } = services;
  const editorChange = await db.runTransaction(async (transaction) => {
    const circle = await findDocument(db.circles.doc(circleId), transaction);
    const membership = await findDocument(
      getMembershipReference(db, circleId, userId),
      transaction,
    );
    if (!circle || !membership) return null;
    return deleteMembership(services, circle, membership, null, transaction);
  });
  await notifyNewEditor(services, editorChange);
}

export async function leaveCircle(
  services: FunctionServices,
  { userId, request: { circleId, successorId = null } }: Call<typeof leaveCircleContract>,
): Promise<void> {
  const { db } = services;
  const editorChange = await db.runTransaction(async (transaction) => {
    const { circle, membership } = await requireMember(db, circleId, userId, transaction);
    const successor =
      successorId === null || successorId === userId
        ? null
        : await requireMembership(db, circleId, successorId, transaction);
    return deleteMembership(services, circle, membership, successor, transaction);
  });
  logDeletion('membership', { circleId, userId });
  await notifyNewEditor(services, editorChange);
}
