import { circleSchema, type Circle } from '@inkfold/core/documents/circle';
import {
  getMembershipId,
  isEditorRole,
  membershipSchema,
  type Membership,
} from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseSnapshot } from './documents';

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
