import NetInfo from '@react-native-community/netinfo';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { backgroundTask } from './backgroundTask';

jest.mock('@react-native-community/netinfo', () => ({ refresh: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('refreshes the network state before it runs the handler', async () => {
  const calls = [];
  NetInfo.refresh.mockImplementation(async () => calls.push('refresh'));
  backgroundTask.setHandler(async () => void calls.push('handler'));
  await defineTask.mock.lastCall[1]();
  expect(calls).toEqual(['refresh', 'handler']);
});

it('registers the task with the shortest interval', async () => {
  await backgroundTask.setEnabled(true);
  expect(registerTaskAsync).toHaveBeenCalledWith('send-unsent-work', { minimumInterval: 15 });
});

it.each([
  ['active', 1],
  ['background', 0],
])('on iOS in the state %s, unregisters the task %i times', async (appState, expectedCount) => {
  AppState.currentState = appState;
  await backgroundTask.setEnabled(false);
  expect(unregisterTaskAsync).toHaveBeenCalledTimes(expectedCount);
});
