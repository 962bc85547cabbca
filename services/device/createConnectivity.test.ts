import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

it('disables the reachability request to a third party', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [false, false],
  [null, true],
  [true, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const connectivity = createConnectivity();

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(connectivity.isOnline()).toBe(expectedIsOnline);
});

it('reads the network state again on return to the foreground', () => {
  createConnectivity();

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
