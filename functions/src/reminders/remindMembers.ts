import { groupItems } from '@inkfold/core/composition/groupItems';
import type { Circle } from '@inkfold/core/documents/circle';
import { idSchema } from '@inkfold/core/primitives';
import { DAY_MS } from '@inkfold/core/time/durations';
import { addDays, getInstant, getLocalTime, isValidTimeZone } from '@inkfold/core/time/zonedTime';
import { z } from 'zod';

import { readMembers } from '../circles/readMembers';
import type { Database } from '../database/Database';
import { findDocument } from '../database/documents';
import { readHistory } from '../issues/readHistory';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { notifyUsers } from '../shared/notifyUsers';
import { retryOnConflict } from '../shared/retryOnConflict';
import { listContributorIds } from './listContributorIds';

export const remindMembersTask = {
  name: 'remindMembers',
  payload: z.object({ issueId: idSchema }),
} satisfies TaskContract;

const WEEKLY_BODY = {
  en: 'The paper comes out tomorrow. A photo and a few lines are plenty.',
  de: 'Morgen erscheint die Zeitung. Ein Foto und ein paar Zeilen genügen.',
};
const SPECIAL_EDITION_BODY = {
  en: 'The special edition comes out tomorrow. There is still time for your wish.',
  de: 'Morgen erscheint die Sonderausgabe. Noch ist Zeit für deinen Gruß.',
};

const START_HOUR = 10;
const END_HOUR = 21;
/** If an issue is postponed by more than this after its reminders, members get another. */
const REMINDER_VALIDITY_MS = 6 * DAY_MS;

/** Returns when a reminder may arrive: in daytime on the day before `publishAt`, both in `timeZone`. */
function getReminderWindow(
  publishAt: number,
  timeZone: string,
): { startTime: number; endTime: number } {
  const date = addDays(getLocalTime(publishAt, timeZone).date, -1);
  return {
    startTime: getInstant(date, START_HOUR, timeZone),
    endTime: getInstant(date, END_HOUR, timeZone),
  };
}

/** Returns a reminder window for each time zone of the circle's members. */
async function listWindows(db: Database, circle: Circle, publishAt: number) {
  const members = await readMembers(db, circle.id);
  return [...groupItems([...members.values()], ({ timeZone }) => timeZone)].map(
    ([timeZone, zoneMembers]) => ({
      ...getReminderWindow(publishAt, isValidTimeZone(timeZone) ? timeZone : circle.timeZone),
      userIds: zoneMembers.map(({ userId }) => userId),
    }),
  );
}

async function attemptReminder(services: FunctionServices, issueId: string): Promise<void> {
  const { db } = services;
  const now = services.getNow();
  const snapshot = await db.issues.doc(issueId).get();
  const issue = snapshot.data();
  if (!issue) return;
  const { circleId, publishAt } = issue;
  const circle = await findDocument(db.circles.doc(circleId));
  if (circle?.openIssue?.id !== issueId || publishAt <= now) return;

  const windows = await listWindows(db, circle, publishAt);
  const dueUserIds = windows
    .filter(({ startTime, endTime }) => startTime <= now && now < endTime)
    .flatMap(({ userIds }) => userIds);
  const history = await readHistory(db, circleId);
  const isPostponed =
    publishAt - (issue.reminderCheck?.publishAt ?? publishAt) > REMINDER_VALIDITY_MS;
  const remindedUserIds = isPostponed ? [] : history.remindedUserIds;
  const contributorIds = dueUserIds.length > 0 ? await listContributorIds(db, circleId) : [];
  const excludedIds = new Set([...remindedUserIds, ...contributorIds]);
  const recipientIds = dueUserIds.filter((userId) => !excludedIds.has(userId));
  const laterTimes = windows.map(({ startTime }) => startTime).filter((time) => time > now);

  // Recorded before the push: a reminder is sent at most once.
  const batch = db.batch();
  const reminderCheck = { publishAt, nextAt: Math.min(publishAt, ...laterTimes), checkedAt: now };
  batch.update(snapshot.ref, { reminderCheck }, { lastUpdateTime: snapshot.updateTime });
  batch.set(
    db.publicationHistories.doc(circleId),
    { circleId, remindedUserIds: [...remindedUserIds, ...recipientIds] },
    { merge: true },
  );
  await batch.commit();
  await notifyUsers(services, recipientIds, {
    title: circle.name,
    body: circle.isSpecialEdition ? SPECIAL_EDITION_BODY : WEEKLY_BODY,
    data: { kind: 'reminder', circleId },
    collapseId: `reminder-${issueId}`,
  });
}

/** Reminds, once for each issue, the members who have sent nothing and whose reminder window is open. */
export function remindMembers(services: FunctionServices, issueId: string): Promise<void> {
  return retryOnConflict(() => attemptReminder(services, issueId));
}
