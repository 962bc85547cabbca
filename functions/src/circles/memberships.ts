import type { setMemberNameContract } from '@inkfold/core/contracts/members';
import type { Circle } from '@inkfold/core/documents/circle';
import { getMembershipId, type Membership, type Role } from '@inkfold/core/documents/membership';
import type { User } from '@inkfold/core/documents/user';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findDocument, listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';

export function getBlockReference(db: Database, circleId: string, userId: string) {
  return db.blockedMembers.doc(getMembershipId(circleId, userId));
}

export function getMembershipsQuery(db: Database, circleId: string) {
  return db.memberships.where('circleId', '==', circleId);
}

/** Returns the user ids of the editor and the co-editors. */
export async function listEditorIds(db: Database, circleId: string): Promise<string[]> {
  const query = getMembershipsQuery(db, circleId).where('role', 'in', ['editor', 'coEditor']);
  return (await listDocuments(query)).map(({ userId }) => userId);
}

/** For the subject of a request. For the caller, use `requireMember`. */
export async function requireMembership(
  db: Database,
  circleId: string,
  memberId: string,
  transaction: Transaction,
): Promise<Membership> {
  const membership = await findDocument(
    getMembershipReference(db, circleId, memberId),
    transaction,
  );
  if (membership === null) {
    throw new AppError('notFound', `memberId ${memberId} is not in circleId ${circleId}`);
  }
  return membership;
}

export function createMembership(
  circleId: string,
  user: User,
  role: Role,
  now: number,
): Membership {
  const { id: userId, displayName } = user;
  const id = getMembershipId(circleId, userId);
  return { id, circleId, userId, role, displayName, teamId: null, joinedAt: now };
}

/** Returns what a membership adds to `memberCount`. A special edition's editor and honorees add 0. */
export function getSeatCount(circle: Pick<Circle, 'isSpecialEdition'>, role: Role): number {
  return circle.isSpecialEdition && (role === 'editor' || role === 'honoree') ? 0 : 1;
}

export function getDefaultRole(circle: Pick<Circle, 'isSpecialEdition'>): Role {
  return circle.isSpecialEdition ? 'guest' : 'member';
}

export async function assertBelowCircleLimit(db: Database, userId: string): Promise<void> {
  const limit = LIMITS.circlesPerUser;
  const result = await db.memberships.where('userId', '==', userId).count().get();
  if (result.data().count >= limit) {
    throw new AppError('circleLimit', `userId ${userId} already has ${limit} circles`, { limit });
  }
}

export async function setMemberName(
  { db }: FunctionServices,
  { userId, request: { circleId, displayName } }: Call<typeof setMemberNameContract>,
): Promise<void> {
  await requireMember(db, circleId, userId);
  await getMembershipReference(db, circleId, userId).update({ displayName });
}

/** Returns the ids of the circle's members, without `excludedUserId`. */
export async function listOtherMemberIds(
  db: Database,
  circleId: string,
  excludedUserId: string,
): Promise<string[]> {
  const memberships = await listDocuments(getMembershipsQuery(db, circleId));
  return memberships.map(({ userId }) => userId).filter((userId) => userId !== excludedUserId);
}
