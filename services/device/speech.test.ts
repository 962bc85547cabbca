import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import { speech, START_TIMEOUT_MS } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  ['ios', 0.75, 0.75],
  ['ios', 1, 1],
  ['ios', 1.5, 1.167],
  ['android', 1.5, 1.5],
])('on %s, passes the speed %d as the rate %d', (platform, speed, expectedRate) => {
  jest.replaceProperty(Platform, 'OS', platform);
  void speech.speakText('Sheep', 'en', speed);
  expect(speak.mock.lastCall[1].rate).toBeCloseTo(expectedRate);
});

it('rejects if the engine never starts', async () => {
  const result = speech.speakText('Sheep', 'en', 1);
  jest.advanceTimersByTime(START_TIMEOUT_MS);
  await expect(result).rejects.toThrow('Speech did not start');
});

it('lets a started sentence outlast the timeout', async () => {
  const result = speech.speakText('Sheep', 'en', 1);
  const { onStart, onDone } = speak.mock.lastCall[1];
  onStart();
  jest.advanceTimersByTime(2 * START_TIMEOUT_MS);
  onDone();
  expect(await result).toBe('done');
});
