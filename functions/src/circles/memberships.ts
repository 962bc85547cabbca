import type { Circle } from '@inkfold/core/documents/circle';
import {
  getMembershipId,
  membershipSchema,
  type Membership,
  type Role,
} from '@inkfold/core/documents/membership';
import type { User } from '@inkfold/core/documents/user';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { listDocuments, parseSnapshot } from '../database/documents';

export function getMembershipReference(
  firestore: Firestore,
  circleId: string,
  userId: string,
): DocumentReference {
  return firestore.doc(`memberships/${getMembershipId(circleId, userId)}`);
}

/** `blockedMembers/{circleId_userId}` exists while a removed member may not rejoin. */
export function getBlockReference(
  firestore: Firestore,
  circleId: string,
  userId: string,
): DocumentReference {
  return firestore.doc(`blockedMembers/${getMembershipId(circleId, userId)}`);
}

export function getMembershipsQuery(firestore: Firestore, circleId: string): Query {
  return firestore.collection('memberships').where('circleId', '==', circleId);
}

/** Returns the user ids of the editor and the co-editors. */
export async function listEditorIds(firestore: Firestore, circleId: string): Promise<string[]> {
  const query = getMembershipsQuery(firestore, circleId).where('role', 'in', [
    'editor',
    'coEditor',
  ]);
  return (await listDocuments(membershipSchema, query)).map(({ userId }) => userId);
}

export async function findMembership(
  firestore: Firestore,
  circleId: string,
  userId: string,
  transaction: Transaction,
): Promise<Membership | null> {
  const snapshot = await transaction.get(getMembershipReference(firestore, circleId, userId));
  return snapshot.exists ? parseSnapshot(membershipSchema, snapshot) : null;
}

/** For the subject of a request. For the caller, use `requireMember`. */
export async function requireMembership(
  firestore: Firestore,
  circleId: string,
  memberId: string,
  transaction: Transaction,
): Promise<Membership> {
  const membership = await findMembership(firestore, circleId, memberId, transaction);
  if (membership === null) {
    throw new AppError('notFound', `memberId ${memberId} is not in circleId ${circleId}`);
  }
  return membership;
}

export function createMembershipFields(circleId: string, user: User, role: Role, now: number) {
  const { id: userId, displayName } = user;
  return { circleId, userId, role, displayName, teamId: null, joinedAt: new Date(now) };
}

/** Returns what a membership adds to `memberCount`. A special edition's organiser and honorees are free. */
export function getSeatCount(circle: Pick<Circle, 'isSpecialEdition'>, role: Role): number {
  return circle.isSpecialEdition && (role === 'editor' || role === 'honoree') ? 0 : 1;
}

export function getOrdinaryRole(circle: Pick<Circle, 'isSpecialEdition'>): Role {
  return circle.isSpecialEdition ? 'guest' : 'member';
}

export async function assertBelowCircleLimit(firestore: Firestore, userId: string): Promise<void> {
  const limit = LIMITS.circlesPerUser;
  const result = await firestore
    .collection('memberships')
    .where('userId', '==', userId)
    .count()
    .get();
  if (result.data().count >= limit) {
    throw new AppError('circleLimit', `userId ${userId} already has ${limit} circles`, { limit });
  }
}
