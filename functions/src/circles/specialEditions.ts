import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import {
  MAX_EDITION_LEAD_DAYS,
  type createSpecialEditionContract,
  type updateSpecialEditionContract,
} from '@inkfold/core/contracts/specialEditions';
import type { Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import { getPaperText } from '@inkfold/core/paperText/getPaperText';
import { getEditionPublishTime, SPECIAL_EDITION_HOUR } from '@inkfold/core/time/schedule';
import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';
import { isUndefined, omitBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { requireDocument } from '../database/documents';
import { findEditableIssue, moveOpenIssue } from '../issues/openIssue';
import { deletePdfsDurably } from '../media/deletePdfs';
import { getGiftCardPrefix } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { notifyUsers } from '../shared/notifyUsers';
import { assertSpecialEdition, assertStyleAllowed, resolveCirclePhoto } from './circleChecks';
import { addCircle } from './createCircle';
import { listOtherMemberIds } from './memberships';

function getValidPublishTime(editionDate: string, timeZone: string, now: number): number {
  const today = getLocalTime(now, timeZone).date;
  if (editionDate > addDays(today, MAX_EDITION_LEAD_DAYS)) {
    throw new AppError(
      'invalidInput',
      `editionDate ${editionDate} is over ${MAX_EDITION_LEAD_DAYS} days ahead`,
      { limit: MAX_EDITION_LEAD_DAYS },
    );
  }
  const publishAt = editionDate < today ? now : getEditionPublishTime(editionDate, timeZone);
  if (publishAt <= now) {
    throw new AppError('editionDatePassed', `The time of editionDate ${editionDate} has passed`);
  }
  return publishAt;
}

export async function createSpecialEdition(
  services: FunctionServices,
  { userId, request: { circleId, ...fields } }: Call<typeof createSpecialEditionContract>,
): Promise<ResponseOf<typeof createSpecialEditionContract>> {
  const publishAt = getValidPublishTime(fields.editionDate, fields.timeZone, services.getNow());
  return addCircle(services, {
    circleId,
    userId,
    publishAt,
    fields: {
      ...fields,
      dedication: fields.dedication || null,
      isSpecialEdition: true,
      kind: 'friends',
      countries: [],
      canMembersInvite: false,
      publishWeekday: getLocalTime(publishAt, fields.timeZone).weekday,
      publishHour: SPECIAL_EDITION_HOUR,
    },
  });
}

/** Returns the edition before the update, and its new publication time. */
async function applyUpdate(
  { db, getNow }: FunctionServices,
  { userId, request }: Call<typeof updateSpecialEditionContract>,
  transaction: Transaction,
): Promise<{ circle: Circle; publishAt: number }> {
  const now = getNow();
  const { circleId, coverPhotoKey, dedication, ...fields } = request;
  const { circle } = await requireEditor(db, circleId, userId, transaction);
  assertSpecialEdition(circle);
  const issue = await findEditableIssue(db, circle, now, transaction);
  if (issue === null) {
    throw new AppError('issueClosed', `Special edition ${circleId} is due or published`);
  }
  if (fields.style && fields.style !== circle.style) assertStyleAllowed(circle, fields.style);

  const timeZone = fields.timeZone ?? circle.timeZone;
  const editionDate = fields.editionDate ?? getLocalTime(issue.publishAt, circle.timeZone).date;
  const publishAt = getValidPublishTime(editionDate, timeZone, now);
  const changes = omitBy(
    {
      ...fields,
      dedication: dedication === '' ? null : dedication,
      coverPhoto: await resolveCirclePhoto(db, circleId, coverPhotoKey),
      publishWeekday: getLocalTime(publishAt, timeZone).weekday,
      previousPublishAt:
        publishAt === issue.publishAt
          ? undefined
          : new Date(Math.max(issue.publishAt, circle.previousPublishAt ?? 0)),
    },
    isUndefined,
  );
  transaction.update(db.circles.doc(circleId), changes);
  moveOpenIssue(db, issue, publishAt, transaction);
  return { circle, publishAt };
}

/** Tells everyone but `editorId` until when they can write. */
async function announcePublishTime(
  services: FunctionServices,
  circleId: string,
  editorId: string,
): Promise<void> {
  const { db } = services;
  const { name, editionDate } = await requireDocument(db.circles.doc(circleId));
  if (editionDate === null) return;
  const userIds = await listOtherMemberIds(db, circleId, editorId);
  await notifyUsers(services, userIds, {
    title: name,
    body: {
      en: `The edition has a new date: it comes out on the morning of ${getPaperText('en').formatDate(editionDate)}. You can write until then.`,
      de: `Die Ausgabe hat einen neuen Termin: Sie erscheint am Morgen des ${getPaperText('de').formatDate(editionDate)}. Bis dahin kannst du schreiben.`,
    },
    data: { kind: 'reminder', circleId },
    collapseId: `date-${circleId}`,
  });
}

export async function updateSpecialEdition(
  services: FunctionServices,
  call: Call<typeof updateSpecialEditionContract>,
): Promise<ResponseOf<typeof updateSpecialEditionContract>> {
  const { circle, publishAt } = await services.db.runTransaction((transaction) =>
    applyUpdate(services, call, transaction),
  );
  if (publishAt !== circle.openIssue?.publishAt) {
    await announcePublishTime(services, circle.id, call.userId);
  }
  // A stored card prints the previous dedication.
  await deletePdfsDurably(services, getGiftCardPrefix(circle.id));
  return { publishAt };
}
