import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
// Lacks `getExpoPushTokenAsync`, so a call that would contact Expo's servers fails these tests.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  addPushTokenListener: jest.fn(() => ({ remove() {} })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(async () => null),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const DATA = { kind: 'issuePublished', circleId: 'home', issueId: 'first' };

function createResponse(data) {
  return { actionIdentifier: 'default', notification: { request: { content: { data } } } };
}

function emitEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission response %j to %s', async (response, expectedPermission) => {
  ExpoNotifications.requestPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.requestPermission()).toBe(expectedPermission);
});

it('gives a silent channel low importance', async () => {
  await notifications.setChannels([
    { id: 'report', name: 'Day', isSilent: false },
    { id: 'report-silent', name: 'Night', isSilent: true },
  ]);
  expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['report', { name: 'Day', importance: 5 }],
    ['report-silent', { name: 'Night', importance: 4 }],
  ]);
});

describe('watchToken', () => {
  it('delivers each distinct token once', async () => {
    const listener = jest.fn();
    ExpoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'first' });
    notifications.watchToken(listener);
    await flushPromises();
    emitEvent(ExpoNotifications.addPushTokenListener, { type: 'ios', data: 'first' });
    emitEvent(ExpoNotifications.addPushTokenListener, { type: 'ios', data: 'second' });
    expect(listener.mock.calls).toEqual([
      [{ platform: 'ios', value: 'first' }],
      [{ platform: 'ios', value: 'second' }],
    ]);
  });

  it('drops a token that arrives after unsubscribing', async () => {
    const listener = jest.fn();
    ExpoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'late' });
    notifications.watchToken(listener)();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });

  it('logs a warning when the push service is unavailable', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const error = new Error('SERVICE_NOT_AVAILABLE');
    ExpoNotifications.getDevicePushTokenAsync.mockRejectedValue(error);
    notifications.watchToken(jest.fn());
    await flushPromises();
    expect(warn).toHaveBeenCalledWith('Requesting the device token failed', error);
  });
});

it('dismisses delivered notifications even if revoking the token fails', async () => {
  ExpoNotifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('offline'));
  await expect(notifications.revokeToken()).rejects.toThrow('offline');
  expect(ExpoNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

describe('watchTaps', () => {
  it('delivers the tap that started the app', () => {
    const listener = jest.fn();
    ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(DATA));
    notifications.watchTaps(listener);
    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  it('clears the tap that started the app', () => {
    ExpoNotifications.clearLastNotificationResponse.mockClear();
    ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(DATA));
    notifications.watchTaps(jest.fn());
    expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a tap with an unknown kind', () => {
    const listener = jest.fn();
    notifications.watchTaps(listener);
    emitEvent(
      ExpoNotifications.addNotificationResponseReceivedListener,
      createResponse({ ...DATA, kind: 'future' }),
    );
    expect(listener).not.toHaveBeenCalled();
  });
});

it.each([
  ['a push', { notification: null, data: { dataString: JSON.stringify(DATA) } }, [[DATA]]],
  ['malformed data', { notification: null, data: { dataString: '{' } }, []],
  ['a tap', createResponse(DATA), []],
])(
  'passes only valid data to the push handler when the task receives %s',
  async (_title, payload, expectedCalls) => {
    const handlePush = jest.fn();
    notifications.setPushHandler(handlePush);
    await defineTask.mock.lastCall[1]({ data: payload });
    expect(handlePush.mock.calls).toEqual(expectedCalls);
  },
);

describe('setScheduled', () => {
  const WARNING = {
    showAt: 5000,
    title: 'Home Times',
    body: 'Unsent',
    data: DATA,
    channelId: 'unsentWork-silent',
    isSilent: true,
  };

  it('schedules for the date and the channel', async () => {
    await notifications.setScheduled([WARNING]);
    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Home Times', body: 'Unsent', data: DATA, sound: false },
      trigger: { type: 'date', date: 5000, channelId: 'unsentWork-silent' },
    });
  });

  it('lets the later of two concurrent calls cancel what the earlier scheduled', async () => {
    await Promise.all([notifications.setScheduled([WARNING]), notifications.setScheduled([])]);
    const getLastCallOrder = ({ mock }) => mock.invocationCallOrder.at(-1);
    expect(
      getLastCallOrder(ExpoNotifications.cancelAllScheduledNotificationsAsync),
    ).toBeGreaterThan(getLastCallOrder(ExpoNotifications.scheduleNotificationAsync));
  });
});

describe('a data-only FCM message', () => {
  function receiveMessage(appState) {
    AppState.currentState = appState;
    notifications.setPushHandler(async () => {});
    const texts = { title: 'Home Times', message: 'No. 1 is out.' };
    const data = { ...texts, channelId: 'report', tag: 'first', dataString: JSON.stringify(DATA) };
    return defineTask.mock.lastCall[1]({ data: { notification: null, data } });
  }

  it('is presented while the app is open', async () => {
    await receiveMessage('active');
    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'first',
      content: { title: 'Home Times', body: 'No. 1 is out.', data: DATA },
      trigger: { channelId: 'report' },
    });
  });

  it('is left to the library in the background', async () => {
    await receiveMessage('background');
    expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
