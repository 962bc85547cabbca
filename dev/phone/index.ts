import Constants from 'expo-constants';

import { registerApp } from '@/app/registerApp';
import { createConnectivity } from '@/services/device/createConnectivity';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import { getDevicePersistence } from '@/services/firebase/getDevicePersistence';
import { FakeBilling } from '@/test/fakes/FakeBilling';

import { DEV_OPERATOR } from '../devOperator';
import { PORT_OFFSETS } from '../ports';
import { connectToEmulators } from './connectToEmulators';

// The emulators run on the machine that serves this bundle.
const [host, metroPort] = Constants.expoConfig?.hostUri?.split(':') ?? [];
if (!host) throw new Error('expoConfig.hostUri is missing: start this entry with `npm run dev`');

const clients = connectToEmulators(
  host,
  Number(metroPort) - PORT_OFFSETS.metro,
  getDevicePersistence(),
);

registerApp({
  ...createDeviceServices(),
  ...createFirebaseServices(clients, createConnectivity()),
  billing: new FakeBilling(),
  operator: DEV_OPERATOR,
});
