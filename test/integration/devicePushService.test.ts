import { registerDeviceContract, unregisterDeviceContract } from '@inkfold/core/contracts/devices';
import { logger } from 'firebase-functions/logger';

import { createDevicePushService } from '../../functions/src/adapters/createDevicePushService';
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

it('still sends to Android when the iOS sender throws', async () => {
  await pushService.registerDevice('anna', IPHONE);
  await pushService.registerDevice('anna', ANDROID_PHONE);
  senders.ios.mockRejectedValue(new Error('APNs is down'));

  await expect(sendPush('anna')).rejects.toThrow('APNs is down');

  expect(senders.android).toHaveBeenCalledTimes(1);
});
