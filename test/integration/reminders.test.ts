import { HOUR_MS } from '@inkfold/core/time/durations';

import { remindMembers } from '../../functions/src/reminders/remindMembers';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import {
  publishOpenIssue,
  runScheduledTasks,
  writeLetter,
  writeMessage,
} from '../support/publication';

const SATURDAY_NOON = Date.parse('2027-01-09T11:00:00Z');

let backend;
let circle;

beforeEach(async () => {
  backend = await createTestBackend();
  circle = await createTestCircle(backend);
});

function listRemindedIds() {
  return backend.services.pushService.sentPushes
    .filter(({ data }) => data.kind === 'reminder')
    .flatMap(({ userIds }) => userIds);
}

async function runReminders(now) {
  backend.now = now;
  await runScheduledTasks(backend, 'scheduleReminders');
}

function setTimeZone(userId, timeZone) {
  return backend.services.firestore.doc(`users/${userId}`).update({ timeZone });
}

it.each([
  ['Europe/Berlin', '2027-01-09T09:00:00.000Z'],
  ['Pacific/Auckland', '2027-01-08T21:00:00.000Z'],
  ['America/Los_Angeles', '2027-01-09T18:00:00.000Z'],
  ['No/Where', '2027-01-09T09:00:00.000Z'],
])('reminds a member in %s once, at %s', async (timeZone, expectedTime) => {
  await setTimeZone(circle.editorId, timeZone);
  const pushTimes = [];
  backend.services.pushService.send = async () => {
    pushTimes.push(new Date(backend.now).toISOString());
    return [];
  };

  for (let hourCount = 42; hourCount > 0; hourCount--) {
    await runReminders(circle.publishAt - hourCount * HOUR_MS);
  }

  expect(pushTimes).toEqual([expectedTime]);
});

it('reminds only the members who have sent nothing', async () => {
  const { circleId, editorId } = circle;
  await createTestPost(backend, circleId, editorId, { status: 'draft', submittedAt: null });
  await createTestPost(backend, circleId, await createTestMember(backend, circleId));
  await writeLetter(backend, { circleId, userId: await createTestMember(backend, circleId) });
  await writeMessage(backend, 'answers', {
    circleId,
    userId: await createTestMember(backend, circleId),
  });

  await runReminders(SATURDAY_NOON);

  expect(listRemindedIds()).toEqual([editorId]);
});

it('sends no reminder at night after an outage', async () => {
  await runReminders(Date.parse('2027-01-09T22:00:00Z'));

  expect(listRemindedIds()).toEqual([]);
});

it('sends one reminder from overlapping tasks', async () => {
  backend.now = SATURDAY_NOON;

  await Promise.all([1, 2, 3].map(() => remindMembers(backend.services, circle.issueId)));

  expect(listRemindedIds()).toEqual([circle.editorId]);
});

it('reminds the member again for the next issue', async () => {
  await runReminders(SATURDAY_NOON);
  await publishOpenIssue(backend, circle.circleId);

  await runReminders(Date.parse('2027-01-16T11:00:00Z'));

  expect(listRemindedIds()).toEqual([circle.editorId, circle.editorId]);
});
