import { circleSchema, type Circle } from '@inkfold/core/documents/circle';
import {
  getMembershipId,
  isEditorRole,
  membershipSchema,
  type Membership,
} from '@inkfold/core/documents/membership';
import { userSchema, type User } from '@inkfold/core/documents/user';
import { AppError } from '@inkfold/core/errors';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseSnapshot } from '../database/documents';

export interface CircleAccess {
  circle: Circle;
  membership: Membership;
}

export async function requireMember(
  firestore: Firestore,
  circleId: string,
  userId: string,
  transaction?: Transaction,
): Promise<CircleAccess> {
  const [circle, membership] = await (transaction ?? firestore).getAll(
    firestore.doc(`circles/${circleId}`),
    firestore.doc(`memberships/${getMembershipId(circleId, userId)}`),
  );
  if (!circle?.exists || !membership?.exists) {
    throw new AppError('notMember', `userId ${userId} has no membership in circleId ${circleId}`);
  }
  return {
    circle: parseSnapshot(circleSchema, circle),
    membership: parseSnapshot(membershipSchema, membership),
  };
}

/** Accepts the roles `editor` and `coEditor`. */
export async function requireEditor(
  firestore: Firestore,
  circleId: string,
  userId: string,
  transaction?: Transaction,
): Promise<CircleAccess> {
  const access = await requireMember(firestore, circleId, userId, transaction);
  const { role } = access.membership;
  if (!isEditorRole(role)) {
    throw new AppError('editorRequired', `role must be editor or coEditor, got ${role}`);
  }
  return access;
}

/** Accepts a member who may write posts, in a circle that has an open issue. */
export async function requireContributor(
  firestore: Firestore,
  circleId: string,
  userId: string,
): Promise<CircleAccess> {
  const access = await requireMember(firestore, circleId, userId);
  if (access.membership.role === 'honoree') {
    throw new AppError('permissionDenied', 'role honoree is read-only');
  }
  if (access.circle.openIssue === null) {
    throw new AppError('issueClosed', `circleId ${circleId} has no open issue`);
  }
  return access;
}

/** An ID token stays valid for up to an hour after its account is deleted; this rejects it. */
export async function requireUser(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const [snapshot] = await (transaction ?? firestore).getAll(firestore.doc(`users/${userId}`));
  if (!snapshot?.exists) throw new AppError('unauthenticated', `users/${userId} does not exist`);
  return parseSnapshot(userSchema, snapshot);
}
