import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { joinCircleContract } from '@inkfold/core/contracts/invites';
import { isCircleFull, type Circle } from '@inkfold/core/documents/circle';
import type { Role } from '@inkfold/core/documents/membership';
import type { User } from '@inkfold/core/documents/user';
import { AppError } from '@inkfold/core/errors';
import { FieldValue } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import type { InviteRecord } from '../database/serverDocuments';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference, requireUser } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { retryOnConflict } from '../shared/retryOnConflict';
import { lookUpInvite, requireAdmission } from './admission';
import {
  assertBelowCircleLimit,
  createMembership,
  getDefaultRole,
  getMembershipsQuery,
  getSeatCount,
} from './memberships';
import { notifyJoinRefused } from './notifyJoinRefused';

/** Honorees are outside `memberLimit`, so the gift link needs a limit of its own. */
const MAX_HONOREE_COUNT = 5;

async function countHonorees(db: Database, circleId: string): Promise<number> {
  const query = getMembershipsQuery(db, circleId).where('role', '==', 'honoree');
  return (await query.count().get()).data().count;
}

async function assertCapacity(
  services: FunctionServices,
  circle: Circle,
  role: Role,
): Promise<void> {
  if (role === 'honoree') {
    const honoreeCount = await countHonorees(services.db, circle.id);
    if (honoreeCount >= MAX_HONOREE_COUNT) {
      throw new AppError('giftLimit', `circleId ${circle.id} has ${honoreeCount} honorees`, {
        limit: MAX_HONOREE_COUNT,
      });
    }
  } else if (isCircleFull(circle)) {
    await notifyJoinRefused(services, circle);
    const limit = circle.memberLimit;
    throw new AppError('circleFull', `circleId ${circle.id} is at its limit of ${limit}`, {
      limit,
    });
  }
}

async function addMembership(
  services: FunctionServices,
  invite: InviteRecord,
  user: User,
): Promise<Role> {
  const { db } = services;
  const { circle, lastUpdateTime, membership } = await requireAdmission(services, invite, user.id);
  if (membership) return membership.role;

  const role = invite.kind === 'gift' ? 'honoree' : getDefaultRole(circle);
  await assertCapacity(services, circle, role);
  // `lastJoinedAt` advances the circle's update time even when `memberCount` stays the same, so
  // the precondition serializes all joins.
  await db
    .batch()
    .update(
      db.circles.doc(circle.id),
      {
        memberCount: circle.memberCount + getSeatCount(circle, role),
        lastJoinedAt: FieldValue.serverTimestamp(),
      },
      { lastUpdateTime },
    )
    .create(
      getMembershipReference(db, circle.id, user.id),
      createMembership(circle.id, user, role, services.getNow()),
    )
    .commit();
  return role;
}

export async function joinCircle(
  services: FunctionServices,
  { userId, request: { code } }: Call<typeof joinCircleContract>,
  network: string,
): Promise<ResponseOf<typeof joinCircleContract>> {
  const invite = await lookUpInvite(services, code, { userId, network });
  const [user, { membership }] = await Promise.all([
    requireUser(services.db, userId),
    requireAdmission(services, invite, userId),
  ]);
  if (membership) return { circleId: invite.circleId, role: membership.role };

  // Reads that do not depend on the circle stay outside the retry, to keep the conflict window short.
  await assertBelowCircleLimit(services.db, userId);
  const role = await retryOnConflict(() => addMembership(services, invite, user));
  return { circleId: invite.circleId, role };
}
