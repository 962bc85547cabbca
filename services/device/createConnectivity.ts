import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '../Connectivity';

export function createConnectivity(): Connectivity {
  // By default, NetInfo polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  // iOS delivers no network event to a suspended app, so the state can be stale on return.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return { isOnline: store.getState, subscribe: store.subscribe };
}
