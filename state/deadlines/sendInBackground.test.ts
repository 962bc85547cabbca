import { listPosts } from '@/test/support/composer';
import {
  createStoredSession,
  queueAnswer,
  submitPost,
  writeDraft,
} from '@/test/support/unsentWork';

import { SessionCache } from '../session/SessionCache';
import { BACKGROUND_TIMEOUT_MS, sendInBackground } from './sendInBackground';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Without `sessions`, the task starts in a new process. */
async function runTask(services, sessions = new SessionCache(services)) {
  const task = sendInBackground(services, sessions);
  await jest.advanceTimersByTimeAsync(BACKGROUND_TIMEOUT_MS);
  await task;
}

it('sends a stored post and the outbox', async () => {
  const { services, session } = await createStoredSession();
  await submitPost(session);
  await queueAnswer(session);
  await runTask(services);
  expect(listPosts(services)).toMatchObject([{ status: 'submitted' }]);
  expect(services.database.documents.has('answers/question_anna')).toBe(true);
});

it('cancels the warnings and itself once everything has arrived', async () => {
  const { services, session } = await createStoredSession();
  await submitPost(session);
  services.notifications.scheduled = [{ title: 'Home Times' }];
  await runTask(services);
  expect(services.notifications.scheduled).toEqual([]);
  expect(services.backgroundTask.setEnabled).toHaveBeenLastCalledWith(false);
});

it('keeps the warnings and itself if the server stays unreachable', async () => {
  const { services, session } = await createStoredSession();
  await submitPost(session);
  services.connectivity.setOnline(false);
  await runTask(services);
  expect(services.notifications.scheduled).toHaveLength(2);
  expect(services.backgroundTask.setEnabled).toHaveBeenLastCalledWith(true);
});

it('does not submit a draft', async () => {
  const { services, session } = await createStoredSession();
  await writeDraft(session);
  await runTask(services);
  expect(listPosts(services)).toMatchObject([{ status: 'draft' }]);
});

it('sends nothing while signed out', async () => {
  const { services, session } = await createStoredSession();
  await submitPost(session);
  await services.auth.signOut();
  await runTask(services);
  expect(listPosts(services)).toEqual([]);
});

it("leaves the screens' sync running", async () => {
  const { services } = await createStoredSession();
  const sessions = new SessionCache(services);
  const session = await sessions.getSession('anna');
  const stopSync = session.sync.start();
  await submitPost(session, 'first');
  await runTask(services, sessions);
  await submitPost(session, 'second');
  await jest.advanceTimersByTimeAsync(5000);
  stopSync();
  expect(listPosts(services)).toHaveLength(2);
});

it('uploads at most two photos at a time', async () => {
  const { services, session } = await createStoredSession();
  services.backend.handlers.uploadPhoto = jest.fn(() => new Promise(() => {}));
  for (const id of ['first', 'second', 'third']) {
    await writeDraft(session, id);
    await session.drafts.addPhoto(id, 'file:///cache/photo.jpg');
  }
  await runTask(services);
  expect(services.backend.handlers.uploadPhoto).toHaveBeenCalledTimes(2);
});
