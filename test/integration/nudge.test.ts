import { nudgeMembersContract } from '@inkfold/core/contracts/newsroom';
import { pick } from 'es-toolkit';

import { sendNudge as runNudgeTask } from '../../functions/src/reminders/nudgeMembers';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { publishOpenIssue, readCircle } from '../support/publication';

let backend;
let circle;
let memberId;

beforeEach(async () => {
  backend = await createTestBackend();
  circle = await createTestCircle(backend);
  memberId = await createTestMember(backend, circle.circleId);
});

function requestNudge(userId = circle.editorId) {
  return backend.call(nudgeMembersContract, userId, { circleId: circle.circleId });
}

async function sendNudge(userId) {
  await requestNudge(userId);
  await backend.runTasks();
}

function listNudgedIds() {
  return backend.services.pushService.sentPushes
    .filter(({ data }) => data.kind === 'reminder')
    .flatMap(({ userIds }) => userIds);
}

it('reaches only the other members who have not written', async () => {
  await createTestPost(backend, circle.circleId, await createTestMember(backend, circle.circleId));

  await sendNudge();

  expect(listNudgedIds()).toEqual([memberId]);
});

it('skips a member who has muted reminders', async () => {
  await backend.services.firestore
    .doc(`users/${memberId}`)
    .update({ mutedNotifications: ['reminder'] });

  await sendNudge();

  expect(listNudgedIds()).toEqual([]);
});

it('is used up even if it reaches nobody', async () => {
  await createTestPost(backend, circle.circleId, memberId);

  await sendNudge();

  expect((await readCircle(backend, circle.circleId)).openIssue.nudgedAt).toBe(backend.now);
});

it('is sent once if two editors request it at the same time', async () => {
  const coEditorId = await createTestMember(backend, circle.circleId, { role: 'coEditor' });
  await requestNudge(coEditorId);

  await sendNudge();

  expect(listNudgedIds().filter((userId) => userId === memberId)).toHaveLength(1);
});

it('is sent by the retry of a task that failed to read the recipients', async () => {
  const { services } = backend;
  const payload = pick(circle, ['circleId', 'issueId', 'editorId']);
  jest.spyOn(services.db.memberships, 'where').mockImplementationOnce(() => {
    throw new Error('UNAVAILABLE');
  });
  await expect(runNudgeTask(services, payload)).rejects.toThrow('UNAVAILABLE');

  await runNudgeTask(services, payload);

  expect(listNudgedIds()).toEqual([memberId]);
});

it('is available again for the next issue', async () => {
  await sendNudge();
  await publishOpenIssue(backend, circle.circleId);
  backend.services.taskQueue.pendingTasks.length = 0;

  await sendNudge();

  expect(listNudgedIds()).toEqual([memberId, memberId]);
});

it('is rejected after the cutoff', async () => {
  backend.now = circle.publishAt;

  await expect(requestNudge()).rejects.toMatchObject({ code: 'publicationInProgress' });
});
