import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import {
  MAX_EDITION_LEAD_DAYS,
  type createSpecialEditionContract,
  type updateSpecialEditionContract,
} from '@inkfold/core/contracts/specialEditions';
import { AppError } from '@inkfold/core/errors';
import { getEditionPublishTime, SPECIAL_EDITION_HOUR } from '@inkfold/core/time/schedule';
import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';
import { isUndefined, omitBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { findEditableIssue, moveOpenIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { assertSpecialEdition, assertStyleAllowed, resolveCirclePhoto } from './circleChecks';
import { addCircle } from './createCircle';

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

async function applyUpdate(
  { db, getNow }: FunctionServices,
  { userId, request }: Call<typeof updateSpecialEditionContract>,
  transaction: Transaction,
): Promise<number> {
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
    },
    isUndefined,
  );
  transaction.update(db.circles.doc(circleId), changes);
  moveOpenIssue(db, issue, publishAt, transaction);
  return publishAt;
}

export async function updateSpecialEdition(
  services: FunctionServices,
  call: Call<typeof updateSpecialEditionContract>,
): Promise<ResponseOf<typeof updateSpecialEditionContract>> {
  const publishAt = await services.db.runTransaction((transaction) =>
    applyUpdate(services, call, transaction),
  );
  return { publishAt };
}
