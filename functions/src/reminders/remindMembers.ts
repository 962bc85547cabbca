import { groupItems } from '@inkfold/core/composition/groupItems';
import { circleSchema, type Circle } from '@inkfold/core/documents/circle';
import { issueSchema } from '@inkfold/core/documents/issue';
import { idSchema } from '@inkfold/core/primitives';
import { isValidTimeZone } from '@inkfold/core/time/zonedTime';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { readMembers } from '../circles/readMembers';
import { findDocument, parseSnapshot } from '../database/documents';
import { getHistoryReference, readHistory } from '../issues/readHistory';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { notifyUsers } from '../shared/notifyUsers';
import { retryOnConflict } from '../shared/retryOnConflict';
import { getReminderWindow } from './getReminderWindow';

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

/** Returns the users with an unprinted post, letter, answer or question. Hearts and votes do not count. */
async function listContributorIds(firestore: Firestore, circleId: string): Promise<string[]> {
  const queryUnclaimed = (name: string) =>
    firestore.collection(name).where('circleId', '==', circleId).where('issueId', '==', null);
  const results = await Promise.all(
    [
      queryUnclaimed('posts').where('status', '==', 'submitted'),
      queryUnclaimed('reactions').where('kind', '==', 'letter'),
      queryUnclaimed('answers'),
      queryUnclaimed('questions'),
    ].map((query) => query.select('authorId', 'userId').get()),
  );
  return results.flatMap(({ docs }) =>
    docs.map((item) => item.get('authorId') ?? item.get('userId')),
  );
}

/** Returns a reminder window for each time zone of the circle's members. */
async function listWindows(firestore: Firestore, circle: Circle, publishAt: number) {
  const members = await readMembers(firestore, circle.id);
  return [...groupItems([...members.values()], ({ timeZone }) => timeZone)].map(
    ([timeZone, zoneMembers]) => ({
      ...getReminderWindow(publishAt, isValidTimeZone(timeZone) ? timeZone : circle.timeZone),
      userIds: zoneMembers.map(({ userId }) => userId),
    }),
  );
}

async function attemptReminder(services: FunctionServices, issueId: string): Promise<void> {
  const { firestore } = services;
  const now = services.getNow();
  const snapshot = await firestore.doc(`issues/${issueId}`).get();
  if (!snapshot.exists) return;
  const { circleId, publishAt } = parseSnapshot(issueSchema, snapshot);
  const circle = await findDocument(circleSchema, firestore.doc(`circles/${circleId}`));
  if (circle?.openIssue?.id !== issueId || publishAt <= now) return;

  const windows = await listWindows(firestore, circle, publishAt);
  const dueUserIds = windows
    .filter(({ startTime, endTime }) => startTime <= now && now < endTime)
    .flatMap(({ userIds }) => userIds);
  const { remindedUserIds } = await readHistory(firestore, circleId);
  const contributorIds = dueUserIds.length > 0 ? await listContributorIds(firestore, circleId) : [];
  const excludedIds = new Set([...remindedUserIds, ...contributorIds]);
  const recipientIds = dueUserIds.filter((userId) => !excludedIds.has(userId));
  const laterTimes = windows.map(({ startTime }) => startTime).filter((time) => time > now);

  // Recorded before the push: a lost reminder is better than a second one.
  const batch = firestore.batch();
  const reminderCheck = { publishAt, nextAt: Math.min(publishAt, ...laterTimes), checkedAt: now };
  batch.update(snapshot.ref, { reminderCheck }, { lastUpdateTime: snapshot.updateTime });
  batch.set(
    getHistoryReference(firestore, circleId),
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
