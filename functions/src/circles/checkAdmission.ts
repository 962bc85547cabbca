import { circleSchema, type Circle } from '@inkfold/core/documents/circle';
import { membershipSchema, type Membership } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { parseSnapshot } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { isEditionClosed } from './circleChecks';
import { isInviteExpired, type InviteRecord } from './inviteRecords';
import { getBlockReference, getMembershipReference } from './memberships';

export interface Admission {
  circle: Circle;
  circleSnapshot: DocumentSnapshot;
  /** Null unless the user is a member already. */
  membership: Membership | null;
}

/** Throws unless `userId` is a member or `invite` admits them. It does not check capacity. */
export async function checkAdmission(
  { firestore, getNow }: FunctionServices,
  invite: InviteRecord,
  userId: string,
): Promise<Admission> {
  const { circleId } = invite;
  const [circleSnapshot, membershipSnapshot, blockSnapshot] = await firestore.getAll(
    firestore.doc(`circles/${circleId}`),
    getMembershipReference(firestore, circleId, userId),
    getBlockReference(firestore, circleId, userId),
  );
  if (!circleSnapshot?.exists) {
    throw new AppError('inviteUnknown', `circleId ${circleId} has been deleted`);
  }
  const circle = parseSnapshot(circleSchema, circleSnapshot);
  if (membershipSnapshot?.exists) {
    const membership = parseSnapshot(membershipSchema, membershipSnapshot);
    return { circle, circleSnapshot, membership };
  }

  const now = getNow();
  if (blockSnapshot?.exists) {
    throw new AppError('memberBlocked', `userId ${userId} is blocked in circleId ${circleId}`);
  }
  if (isInviteExpired(invite, now) || (invite.kind === 'member' && isEditionClosed(circle, now))) {
    throw new AppError('inviteExpired', `The invite to circleId ${circleId} has expired`);
  }
  if (invite.kind === 'gift' && circle.latestIssue === null) {
    throw new AppError('editionNotPublished', `Special edition ${circleId} has no latestIssue`);
  }
  return { circle, circleSnapshot, membership: null };
}
