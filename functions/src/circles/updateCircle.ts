import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import type { updateCircleContract } from '@inkfold/core/contracts/circles';
import type { RequestOf, ResponseOf } from '@inkfold/core/contracts/Contract';
import { canHaveBranding, getOpenIssueNumber, type Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { AppError } from '@inkfold/core/errors';
import { roundLocation } from '@inkfold/core/roundLocation';
import { DAY_MS } from '@inkfold/core/time/durations';
import { isUndefined, omitBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findEditableIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { announceScheduleChange, applySchedule, type ScheduleChange } from './changeSchedule';
import { assertStyleAllowed, resolveCirclePhoto } from './circleChecks';
import { findCurrentInvite, getExpiryFields, isInviteExpired } from './inviteRecords';

type UpdateRequest = RequestOf<typeof updateCircleContract>;

function assertUpdateAllowed(circle: Circle, { style, logoKey, accentColor }: UpdateRequest): void {
  if (circle.isSpecialEdition) {
    throw new AppError('permissionDenied', `circleId ${circle.id} needs updateSpecialEdition`);
  }
  if ((logoKey || accentColor) && !canHaveBranding(circle)) {
    throw new AppError(
      'permissionDenied',
      `logoKey and accentColor require kind club or company, got ${circle.kind}`,
    );
  }
  if (style && style !== circle.style) assertStyleAllowed(circle, style);
}

/** Returns the issue's question if it comes from the bank and so exists in every language. */
async function findBankQuestion(db: Database, issue: Issue | null, transaction: Transaction) {
  if (!issue?.questionId) return null;
  const snapshot = await transaction.get(db.questions.doc(issue.questionId));
  return snapshot.data()?.authorId === null ? snapshot.ref : null;
}

async function applyUpdate(
  { db, getNow }: FunctionServices,
  { userId, request }: Call<typeof updateCircleContract>,
  transaction: Transaction,
): Promise<ScheduleChange> {
  const now = getNow();
  const { circleId, logoKey, location, ...fields } = request;
  const { circle } = await requireEditor(db, circleId, userId, transaction);
  assertUpdateAllowed(circle, request);
  const logo = await resolveCirclePhoto(db, circleId, logoKey);
  const issue = await findEditableIssue(db, circle, now, transaction);
  const question = await findBankQuestion(db, issue, transaction);
  const invite = await findCurrentInvite(db, { circleId, kind: 'member' }, transaction);

  const changes = omitBy(
    { ...fields, logo, location: location && roundLocation(location) },
    isUndefined,
  );
  transaction.set(db.circles.doc(circleId), changes, { merge: true });

  const { language = circle.language, inviteValidityDays = circle.inviteValidityDays } = fields;
  if (question && language !== circle.language) {
    const issueNumber = getOpenIssueNumber(circle);
    transaction.update(question, { text: getBankQuestion({ ...circle, language }, issueNumber) });
  }
  if (invite && !isInviteExpired(invite, now) && inviteValidityDays !== circle.inviteValidityDays) {
    const expiresAt = now + inviteValidityDays * DAY_MS;
    transaction.update(db.invites.doc(invite.id), getExpiryFields(expiresAt));
  }

  return applySchedule(db, { circle, editableIssue: issue, request, now }, transaction);
}

/** If the open issue is already due, a new schedule applies from the issue after it. */
export async function updateCircle(
  services: FunctionServices,
  call: Call<typeof updateCircleContract>,
): Promise<ResponseOf<typeof updateCircleContract>> {
  const change = await services.db.runTransaction((transaction) =>
    applyUpdate(services, call, transaction),
  );
  await announceScheduleChange(services, change, call.userId);
  return { publishAt: change.publishAt };
}
