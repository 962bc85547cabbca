import { reactionSchema } from '@inkfold/core/documents/reaction';
import { AppError } from '@inkfold/core/errors';

import { SERVER_TIME } from '@/services/Database';
import { createTestServices } from '@/test/fakes/createTestServices';

import { getBackoffMs } from '../sync/SyncLoop';
import { applyPendingWrites } from './applyPendingWrites';
import { Outbox } from './Outbox';

let services;
let outbox;
let stopOutbox;

async function restartOutbox() {
  stopOutbox?.();
  outbox = await Outbox.load(services, 'anna');
  stopOutbox = outbox.start();
}

function sendLetter(text, id = 'letter') {
  const fields = { circleId: 'home', postId: 'post', userId: 'anna', kind: 'letter', text };
  return outbox.setDocument({
    circleId: 'home',
    kind: 'letter',
    path: `reactions/${id}`,
    text,
    fields: { ...fields, issueId: null, createdAt: SERVER_TIME, updatedAt: SERVER_TIME },
  });
}

const failNextWrite = (code) =>
  jest.spyOn(services.database, 'setDocument').mockRejectedValueOnce(new AppError(code, code));
const listStoredTexts = () => [...services.database.documents.values()].map(({ text }) => text);
const listEntries = () => outbox.store.getState().entries;
const runTimers = () => jest.advanceTimersByTimeAsync(600_000);

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  await restartOutbox();
});

afterEach(() => jest.useRealTimers());

it('sends entries in order after a restart and a reconnect', async () => {
  services.connectivity.setOnline(false);
  await sendLetter('First', 'a');
  await sendLetter('Second', 'b');
  await restartOutbox();

  services.connectivity.setOnline(true);
  await runTimers();

  expect(listStoredTexts()).toEqual(['First', 'Second']);
  expect(listEntries()).toEqual([]);
});

it('replaces a waiting write to the same document', async () => {
  services.connectivity.setOnline(false);

  await sendLetter('Helo');
  await sendLetter('Hello');

  expect(listEntries().map(({ text }) => text)).toEqual(['Hello']);
});

it('sends a write that replaced one in flight', async () => {
  const setDocument = jest.spyOn(services.database, 'setDocument');
  setDocument.mockImplementationOnce(() => sendLetter('Hello'));

  await sendLetter('Helo');
  await runTimers();

  expect(listStoredTexts()).toEqual(['Hello']);
});

it('retries after a timeout', async () => {
  failNextWrite('timeout');

  await sendLetter('Hello');
  await runTimers();

  expect(listStoredTexts()).toEqual(['Hello']);
});

it('keeps a rejected entry with its error and text across a restart', async () => {
  failNextWrite('permissionDenied');
  await sendLetter('Hello');
  await runTimers();

  await restartOutbox();

  expect(listEntries()).toMatchObject([
    { status: 'refused', text: 'Hello', refusal: { code: 'permissionDenied' } },
  ]);
});

it('treats a denial as success when an earlier attempt has been printed', async () => {
  await sendLetter('Hello');
  await runTimers();
  services.database.documents.get('reactions/letter').issueId = 'issue';
  failNextWrite('permissionDenied');

  await sendLetter('Hello');
  await runTimers();

  expect(listEntries()).toEqual([]);
});

it('sends later entries after one fails repeatedly with internal', async () => {
  await outbox.callFunction('reportItem', {
    circleId: 'home',
    targetType: 'post',
    targetId: 'post',
    reason: '',
  });

  await sendLetter('Hello');
  await runTimers();

  expect(listStoredTexts()).toEqual(['Hello']);
  expect(listEntries()).toMatchObject([{ kind: 'report', status: 'refused' }]);
});

it('rejects a write that cannot be stored', async () => {
  services.storage.setItem = () => Promise.reject(new Error('database or disk is full'));

  await expect(sendLetter('Hello')).rejects.toMatchObject({ code: 'storageFull' });
});

it('shows a waiting write among the documents', async () => {
  services.connectivity.setOnline(false);

  await sendLetter('Hello');

  expect(applyPendingWrites([], listEntries(), 'reactions', reactionSchema)).toMatchObject([
    { id: 'letter', text: 'Hello', isPending: true },
  ]);
});

it('hides a document whose deletion is waiting', async () => {
  services.connectivity.setOnline(false);

  await outbox.deleteDocument({ circleId: 'home', kind: 'heart', path: 'reactions/heart' });

  expect(applyPendingWrites([{ id: 'heart' }], listEntries(), 'reactions', reactionSchema)).toEqual(
    [],
  );
});

it.each([
  [1, 0, 500],
  [1, 1, 1000],
  [4, 1, 8000],
  [50, 1, 60_000],
])('backs off after failure %i with jitter %i for %i ms', (failureCount, jitter, expectedMs) => {
  expect(getBackoffMs(failureCount, () => jitter)).toBe(expectedMs);
});

it('keeps an entry waiting if it is denied after the sign-in has ended', async () => {
  jest.spyOn(services.database, 'setDocument').mockImplementationOnce(async () => {
    stopOutbox();
    throw new AppError('permissionDenied', 'request.auth is null');
  });

  await sendLetter('Hello');
  await runTimers();

  expect(listEntries()).toMatchObject([{ text: 'Hello', status: 'waiting' }]);
});

it('sends no further entry after it has stopped', async () => {
  jest.spyOn(services.database, 'setDocument').mockImplementationOnce(async () => stopOutbox());
  await sendLetter('First', 'a');
  await sendLetter('Second', 'b');

  await runTimers();

  expect(listStoredTexts()).toEqual([]);
});
