import { registerDeviceContract, unregisterDeviceContract } from '@inkfold/core/contracts/devices';
import { logger } from 'firebase-functions/logger';

import { createDevicePushService } from '../../functions/src/adapters/createDevicePushService';
import { notifyUsers } from '../../functions/src/shared/notifyUsers';
import { createTestBackend } from '../support/createTestBackend';
import { createTestUser } from '../support/documents';
import { PUSH_MESSAGE } from '../support/pushMessage';

const IPHONE = { platform: 'ios', value: 'ios-token' };
const ANDROID_PHONE = { platform: 'android', value: 'android:token' };

let backend, senders, pushService;
beforeEach(async () => {
  backend = await createTestBackend();
  senders = { ios: jest.fn(async () => []), android: jest.fn(async () => []) };
  pushService = createDevicePushService(backend.services.db, senders);
  backend.services.pushService = pushService;
  jest.spyOn(logger, 'warn').mockImplementation();
});

/** Sends a push and returns the tokens that each platform received. */
async function sendPush(...userIds) {
  const { title, body, data, collapseId, isSilent } = PUSH_MESSAGE;
  senders.ios.mockClear();
  senders.android.mockClear();
  await pushService.send(userIds, title, body, data, { collapseId, isSilent });
  const getTokens = (sender) => sender.mock.calls.flatMap(([tokens]) => tokens);
  return { ios: getTokens(senders.ios), android: getTokens(senders.android) };
}

it('sends each token through the sender of its platform', async () => {
  const userId = await createTestUser(backend);
  await backend.call(registerDeviceContract, userId, { token: IPHONE });
  await backend.call(registerDeviceContract, userId, { token: ANDROID_PHONE });

  expect(await sendPush(userId)).toEqual({ ios: ['ios-token'], android: ['android:token'] });
});

it('finds the devices of more than 30 users', async () => {
  await pushService.registerDevice('user-64', IPHONE);
  const userIds = Array.from({ length: 65 }, (_, index) => `user-${index}`);

  expect((await sendPush(...userIds)).ios).toEqual(['ios-token']);
});

it('stops the first user’s pushes when a second user registers the same phone', async () => {
  await pushService.registerDevice('anna', IPHONE);
  await pushService.registerDevice('ben', IPHONE);

  expect((await sendPush('anna')).ios).toEqual([]);
});

it.each([
  ['anna', []],
  ['ben', ['ios-token']],
])('after unregisterDevice by %s, sends the owner’s push to %j', async (userId, expectedTokens) => {
  await pushService.registerDevice('anna', IPHONE);

  await backend.call(unregisterDeviceContract, userId, { token: IPHONE });

  expect((await sendPush('anna')).ios).toEqual(expectedTokens);
});

it('unregisters all devices of a user', async () => {
  await pushService.registerDevice('anna', IPHONE);
  await pushService.registerDevice('anna', ANDROID_PHONE);

  await pushService.unregisterAllDevices('anna');

  expect(await sendPush('anna')).toEqual({ ios: [], android: [] });
});

it('keeps ten devices for each user', async () => {
  for (let index = 0; index < 11; index++) {
    await pushService.registerDevice('anna', { platform: 'ios', value: `token-${index}` });
  }

  expect((await sendPush('anna')).ios).toHaveLength(10);
});

it.each([
  [true, []],
  [false, ['ios-token']],
])(
  'after a failure with isTokenInvalid %s, sends to %j',
  async (isTokenInvalid, expectedTokens) => {
    await pushService.registerDevice('anna', IPHONE);
    senders.ios.mockResolvedValueOnce([{ token: 'ios-token', reason: 'Reason', isTokenInvalid }]);
    await sendPush('anna');

    expect((await sendPush('anna')).ios).toEqual(expectedTokens);
  },
);

describe('a push that fails on one phone', () => {
  const { title, data, collapseId } = PUSH_MESSAGE;
  const notification = { title, body: { en: 'Out', de: 'Da' }, data, collapseId };
  let userId;

  beforeEach(async () => {
    jest.spyOn(logger, 'error').mockImplementation();
    userId = await createTestUser(backend);
    await pushService.registerDevice(userId, IPHONE);
    await pushService.registerDevice(userId, ANDROID_PHONE);
  });

  function countAttempts() {
    return { ios: senders.ios.mock.calls.length, android: senders.android.mock.calls.length };
  }

  it('is repeated for that phone alone when its sender throws', async () => {
    senders.ios.mockRejectedValueOnce(new Error('APNs is down'));

    await notifyUsers(backend.services, [userId], notification);
    await backend.runTasks();

    expect(countAttempts()).toEqual({ ios: 2, android: 1 });
  });

  it('fails its task while the platform rejects it, so that the queue retries', async () => {
    senders.ios.mockResolvedValue([{ token: 'ios-token', reason: 'Busy', isTokenInvalid: false }]);

    await notifyUsers(backend.services, [userId], notification);

    await expect(backend.runTasks()).rejects.toThrow('failed again');
  });

  it('is not repeated for an invalid token', async () => {
    senders.ios.mockResolvedValue([{ token: 'ios-token', reason: 'Gone', isTokenInvalid: true }]);

    await notifyUsers(backend.services, [userId], notification);

    expect(backend.services.taskQueue.pendingTasks).toEqual([]);
  });
});
