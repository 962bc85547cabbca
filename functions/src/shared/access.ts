import type { Circle } from '@inkfold/core/documents/circle';
import { getMembershipId, isEditorRole, type Membership } from '@inkfold/core/documents/membership';
import type { User } from '@inkfold/core/documents/user';
import { AppError } from '@inkfold/core/errors';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findDocument, getSnapshots } from '../database/documents';

export interface CircleAccess {
  circle: Circle;
  membership: Membership;
}

export function getMembershipReference(db: Database, circleId: string, userId: string) {
  return db.memberships.doc(getMembershipId(circleId, userId));
}

export async function requireMember(
  db: Database,
  circleId: string,
  userId: string,
  transaction?: Transaction,
): Promise<CircleAccess> {
  const [circleSnapshot, membershipSnapshot] = await getSnapshots(
    [db.circles.doc(circleId), getMembershipReference(db, circleId, userId)],
    transaction,
  );
  const circle = circleSnapshot.data();
  const membership = membershipSnapshot.data();
  if (!circle || !membership) {
    throw new AppError('notMember', `userId ${userId} has no membership in circleId ${circleId}`);
  }
  return { circle, membership };
}

/** Accepts the roles `editor` and `coEditor`. */
export async function requireEditor(
  db: Database,
  circleId: string,
  userId: string,
  transaction?: Transaction,
): Promise<CircleAccess> {
  const access = await requireMember(db, circleId, userId, transaction);
  const { role } = access.membership;
  if (!isEditorRole(role)) {
    throw new AppError('editorRequired', `role must be editor or coEditor, got ${role}`);
  }
  return access;
}

/** Accepts a member who may write posts, in a circle that has an open issue. */
export async function requireContributor(
  db: Database,
  circleId: string,
  userId: string,
): Promise<CircleAccess> {
  const access = await requireMember(db, circleId, userId);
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
  db: Database,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const user = await findDocument(db.users.doc(userId), transaction);
  if (!user) throw new AppError('unauthenticated', `users/${userId} does not exist`);
  return user;
}
