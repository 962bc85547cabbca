import { AppError } from '@inkfold/core/errors';
import type { Firestore } from 'firebase-admin/firestore';

import { requireMember, type CircleAccess } from '../shared/access';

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
