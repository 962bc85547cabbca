import { isEditionClosed, type Circle } from '@inkfold/core/documents/circle';
import type { Membership } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import type { Timestamp } from 'firebase-admin/firestore';

import { getSnapshots } from '../database/documents';
import type { InviteRecord } from '../database/serverDocuments';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference } from '../shared/access';
import { isInviteExpired } from './inviteRecords';
import { getBlockReference } from './memberships';

export interface Admission {
  circle: Circle;
  /** The precondition for a write that depends on `circle`. */
  lastUpdateTime: Timestamp | undefined;
  /** Null unless the user is a member already. */
  membership: Membership | null;
}

/** Throws unless `userId` is a member or `invite` admits them. It does not check capacity. */
export async function requireAdmission(
  { db, getNow }: FunctionServices,
  invite: InviteRecord,
  userId: string,
): Promise<Admission> {
  const { circleId } = invite;
  const [circleSnapshot, membershipSnapshot, blockSnapshot] = await getSnapshots([
    db.circles.doc(circleId),
    getMembershipReference(db, circleId, userId),
    getBlockReference(db, circleId, userId),
  ]);
  const circle = circleSnapshot.data();
  if (!circle) {
    throw new AppError('inviteUnknown', `circleId ${circleId} has been deleted`);
  }
  const lastUpdateTime = circleSnapshot.updateTime;
  const membership = membershipSnapshot.data();
  if (membership) return { circle, lastUpdateTime, membership };

  const now = getNow();
  if (blockSnapshot.exists) {
    throw new AppError('memberBlocked', `userId ${userId} is blocked in circleId ${circleId}`);
  }
  if (isInviteExpired(invite, now) || (invite.kind === 'member' && isEditionClosed(circle, now))) {
    throw new AppError('inviteExpired', `The invite to circleId ${circleId} has expired`);
  }
  if (invite.kind === 'gift' && circle.latestIssue === null) {
    throw new AppError('editionNotPublished', `Special edition ${circleId} has no latestIssue`);
  }
  return { circle, lastUpdateTime, membership: null };
}
