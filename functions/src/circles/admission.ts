import type { InvitePreview, previewInviteContract } from '@inkfold/core/contracts/invites';
import { isCircleFull, isEditionClosed, type Circle } from '@inkfold/core/documents/circle';
import type { Membership } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import { HOUR_MS, MINUTE_MS } from '@inkfold/core/time/durations';
import type { Timestamp } from 'firebase-admin/firestore';

import { findDocument, getSnapshots } from '../database/documents';
import type { InviteRecord } from '../database/serverDocuments';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { isInviteExpired } from './inviteRecords';
import { getBlockReference } from './memberships';
import { notifyJoinRefused } from './notifyJoinRefused';

const USER_GUESS_LIMIT: RateLimit = {
  name: 'inviteGuessUser',
  limit: 10,
  windowMs: 15 * MINUTE_MS,
};

/** Allows 300 users behind one address two mistyped codes each. */
const NETWORK_GUESS_LIMIT: RateLimit = {
  name: 'inviteGuessNetwork',
  limit: 600,
  windowMs: HOUR_MS,
};

/** Returns the record of `code`, expired or not. Only unknown codes count against the rate limits. */
export async function lookUpInvite(
  services: FunctionServices,
  code: string,
  { userId, network }: { userId: string; network: string },
): Promise<InviteRecord> {
  const undoUserGuess = await consumeRateLimit(services, USER_GUESS_LIMIT, userId);
  const undoNetworkGuess = await consumeRateLimit(services, NETWORK_GUESS_LIMIT, network);
  const invite = await findDocument(services.db.invites.doc(code));
  if (invite === null) throw new AppError('inviteUnknown', 'code matches no invite');
  await Promise.all([undoUserGuess(), undoNetworkGuess()]);
  return invite;
}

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
  if (invite.kind === 'member' && isEditionClosed(circle, now)) {
    throw new AppError('editionClosed', `Special edition ${circleId} is due or published`);
  }
  if (isInviteExpired(invite, now)) {
    throw new AppError('inviteExpired', `The invite to circleId ${circleId} has expired`);
  }
  if (invite.kind === 'gift' && circle.latestIssue === null) {
    throw new AppError('editionNotPublished', `Special edition ${circleId} has no latestIssue`, {
      publishAt: circle.openIssue?.publishAt,
    });
  }
  return { circle, lastUpdateTime, membership: null };
}

export async function previewInvite(
  services: FunctionServices,
  { userId, request: { code } }: Call<typeof previewInviteContract>,
  network: string,
): Promise<InvitePreview> {
  const invite = await lookUpInvite(services, code, { userId, network });
  const { circle, membership } = await requireAdmission(services, invite, userId);
  const isFull = membership === null && invite.kind === 'member' && isCircleFull(circle);
  // The app says at once that the circle is full, so the invitee may never call joinCircle.
  if (isFull) await notifyJoinRefused(services, circle);
  return {
    circleId: circle.id,
    name: circle.name,
    kind: circle.kind,
    style: circle.style,
    language: circle.language,
    isSpecialEdition: circle.isSpecialEdition,
    occasion: circle.occasion,
    honoree: circle.honoree,
    memberCount: circle.memberCount,
    publishAt: circle.openIssue?.publishAt ?? null,
    isGift: invite.kind === 'gift',
    isMember: membership !== null,
    isFull,
  };
}
