import { createStore } from 'zustand/vanilla';

import { ServerConnectivity } from '@/services/firebase/ServerConnectivity';

export const refuseRequest = () => Promise.reject(new TypeError('Network request failed'));
export const hangRequest = () => new Promise(() => {});
export const respondAfter = (delayMs) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs));

/** Returns a `ServerConnectivity` on a device with a network, and every state that it reports. */
export function createServerConnectivity(respond = respondAfter(50)) {
  const network = createStore(() => true);
  const sendProbe = jest.fn(respond);
  const device = { isOnline: network.getState, subscribe: network.subscribe };
  const connectivity = new ServerConnectivity(device, sendProbe);
  const reportedStates = [];
  connectivity.subscribe(() => reportedStates.push(connectivity.isOnline()));
  return { connectivity, reportedStates, sendProbe, setHasNetwork: network.setState };
}
