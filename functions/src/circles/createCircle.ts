import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import type { createCircleContract } from '@inkfold/core/contracts/circles';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import { getEntitlements } from '@inkfold/core/plans/entitlements';
import { getNextPublishTime } from '@inkfold/core/time/schedule';

import { getSnapshots } from '../database/documents';
import { addOpenIssue, findEditableIssue, moveOpenIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference, requireEditor, requireUser } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { retryOnConflict } from '../shared/retryOnConflict';
import { assertStyleAllowed } from './circleChecks';
import { assertBelowCircleLimit, createMembership, getSeatCount } from './memberships';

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
  Partial<
    Pick<Circle, 'occasion' | 'honoree' | 'dedication' | 'editionDate' | 'createAttemptNumber'>
  >;

interface NewCircle {
  circleId: string;
  userId: string;
  fields: CircleFields;
  publishAt: number;
}

const DEFAULT_FIELDS = {
  location: null,
  logo: null,
  intervalWeekCount: 1,
  pausedUntil: null,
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
async function findExistingPublishTime(
  { db }: FunctionServices,
  { circleId, userId }: NewCircle,
): Promise<number | null> {
  const [snapshot, tombstone] = await getSnapshots([
    db.circles.doc(circleId),
    db.deletedCircles.doc(circleId),
  ]);
  if (!snapshot.exists && !tombstone.exists) return null;
  const circle = snapshot.data();
  if (circle?.createdBy === userId && circle.openIssue) return circle.openIssue.publishAt;
  throw new AppError('permissionDenied', `circleId ${circleId} is already in use`);
}

async function writeCircle(
  services: FunctionServices,
  { circleId, userId, fields, publishAt }: NewCircle,
): Promise<void> {
  const { db } = services;
  const now = services.getNow();
  const circle = { ...DEFAULT_FIELDS, ...fields, id: circleId };
  assertStyleAllowed(circle, circle.style);
  const user = await requireUser(db, userId);
  await assertBelowCircleLimit(db, userId);

  const batch = db.batch();
  batch.create(db.circles.doc(circleId), {
    ...circle,
    memberCount: getSeatCount(circle, 'editor'),
    memberLimit: getEntitlements(circle).memberLimit,
    openIssue: { id: addOpenIssue(services, batch, { circle, publishAt }), publishAt },
    createdBy: userId,
    createdAt: now,
  });
  batch.set(
    getMembershipReference(db, circleId, userId),
    createMembership(circleId, user, 'editor', now),
  );
  await batch.commit();
}

/** Writes a free circle, its editor and its first open issue. A repeated call writes nothing. */
export function addCircle(
  services: FunctionServices,
  newCircle: NewCircle,
): Promise<{ circleId: string; publishAt: number }> {
  return retryOnConflict(async () => {
    const existingPublishAt = await findExistingPublishTime(services, newCircle);
    if (existingPublishAt === null) await writeCircle(services, newCircle);
    return { circleId: newCircle.circleId, publishAt: existingPublishAt ?? newCircle.publishAt };
  });
}

/**
 * Gives a circle that an earlier attempt has created the fields of this one, and returns whether it
 * did. An earlier attempt that arrives late changes nothing, nor does any once the circle is in use.
 */
function applyLaterAttempt(
  { db, getNow }: FunctionServices,
  { circleId, userId, fields, publishAt }: NewCircle,
): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    const { circle } = await requireEditor(db, circleId, userId, transaction);
    const issue = await findEditableIssue(db, circle, getNow(), transaction);
    const isUnused = !circle.lastJoinedAt && !circle.latestIssue && circle.planTier === 'free';
    const isLater = (fields.createAttemptNumber ?? 0) > (circle.createAttemptNumber ?? 0);
    if (!issue || !isUnused || !isLater || circle.isSpecialEdition) return false;

    const updatedCircle = { ...circle, ...fields };
    assertStyleAllowed(updatedCircle, fields.style);
    transaction.update(db.circles.doc(circleId), fields);
    moveOpenIssue(db, issue, publishAt, transaction);
    if (issue.questionId) {
      const text = getBankQuestion(updatedCircle, 1);
      transaction.update(db.questions.doc(issue.questionId), { text });
    }
    return true;
  });
}

export async function createCircle(
  services: FunctionServices,
  { userId, request: { circleId, attemptNumber, ...fields } }: Call<typeof createCircleContract>,
): Promise<ResponseOf<typeof createCircleContract>> {
  const newCircle = {
    circleId,
    userId,
    publishAt: getNextPublishTime(fields, services.getNow()),
    fields: {
      ...fields,
      isSpecialEdition: false,
      canMembersInvite: fields.kind === 'family' || fields.kind === 'friends',
      createAttemptNumber: attemptNumber,
    },
  };
  const response = await addCircle(services, newCircle);
  const isChanged = attemptNumber > 0 && (await applyLaterAttempt(services, newCircle));
  return isChanged ? { circleId, publishAt: newCircle.publishAt } : response;
}
