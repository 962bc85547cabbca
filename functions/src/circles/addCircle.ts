import { circleSchema, type Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import { getEntitlements } from '@inkfold/core/plans/entitlements';

import { parseSnapshot } from '../database/documents';
import { addOpenIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';
import { requireUser } from '../shared/access';
import { retryOnConflict } from '../shared/retryOnConflict';
import { assertStyleAllowed } from './circleChecks';
import {
  assertBelowCircleLimit,
  createMembershipFields,
  getMembershipReference,
  getSeatCount,
} from './memberships';

type CircleFields = Pick<
  Circle,
  | 'name'
  | 'kind'
  | 'style'
  | 'language'
  | 'countries'
  | 'publishWeekday'
  | 'publishHour'
  | 'timeZone'
  | 'canMembersInvite'
  | 'isSpecialEdition'
> &
  Partial<Pick<Circle, 'occasion' | 'honoree' | 'dedication' | 'editionDate'>>;

interface NewCircle {
  circleId: string;
  userId: string;
  fields: CircleFields;
  publishAt: number;
}

const DEFAULT_FIELDS = {
  location: null,
  logo: null,
  inviteValidityDays: 30,
  planTier: 'free',
  occasion: null,
  honoree: null,
  dedication: null,
  coverPhoto: null,
  editionDate: null,
  latestIssue: null,
  contentRevision: 0,
} as const;

/** Returns the open issue's time if `userId` has already created this circle, and null if the id is free. */
async function findEarlierResult(
  { firestore }: FunctionServices,
  { circleId, userId }: NewCircle,
): Promise<number | null> {
  const [snapshot, tombstone] = await firestore.getAll(
    firestore.doc(`circles/${circleId}`),
    firestore.doc(`deletedCircles/${circleId}`),
  );
  if (!snapshot?.exists && !tombstone?.exists) return null;
  const circle = snapshot?.exists ? parseSnapshot(circleSchema, snapshot) : null;
  if (circle?.createdBy === userId && circle.openIssue) return circle.openIssue.publishAt;
  throw new AppError('permissionDenied', `circleId ${circleId} is already in use`);
}

async function writeCircle(
  services: FunctionServices,
  { circleId, userId, fields, publishAt }: NewCircle,
): Promise<void> {
  const { firestore } = services;
  const now = services.getNow();
  const circle = { ...DEFAULT_FIELDS, ...fields };
  assertStyleAllowed(circle, circle.style);
  const user = await requireUser(firestore, userId);
  await assertBelowCircleLimit(firestore, userId);

  const batch = firestore.batch();
  batch.create(firestore.doc(`circles/${circleId}`), {
    ...circle,
    memberCount: getSeatCount(circle, 'editor'),
    memberLimit: getEntitlements(circle).memberLimit,
    openIssue: addOpenIssue(services, batch, { circle: { ...circle, id: circleId }, publishAt }),
    createdBy: userId,
    createdAt: new Date(now),
  });
  batch.set(
    getMembershipReference(firestore, circleId, userId),
    createMembershipFields(circleId, user, 'editor', now),
  );
  await batch.commit();
}

/** Writes a free circle, its editor and its first open issue. A repeated call writes nothing. */
export function addCircle(
  services: FunctionServices,
  newCircle: NewCircle,
): Promise<{ circleId: string; publishAt: number }> {
  return retryOnConflict(async () => {
    const earlierPublishAt = await findEarlierResult(services, newCircle);
    if (earlierPublishAt === null) await writeCircle(services, newCircle);
    return { circleId: newCircle.circleId, publishAt: earlierPublishAt ?? newCircle.publishAt };
  });
}
