import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '../Connectivity';

export function createConnectivity(): Connectivity {
  // By default, NetInfo polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { isOnline: store.getState, subscribe: store.subscribe };
}
