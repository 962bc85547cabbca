import { Platform } from 'react-native';

import { createBilling } from './device/createBilling';
import { createConnectivity } from './device/createConnectivity';
import { createDeviceServices } from './device/createDeviceServices';
import { createFirebaseServices } from './firebase/createFirebaseServices';
import { getDevicePersistence } from './firebase/getDevicePersistence';
import { initializeFirebase } from './firebase/initializeFirebase';
import type { Services } from './Services';
import { parseSettings } from './settings';

/** Returns the production services. */
export function createServices(): Services {
  // Expo inlines a setting only where it is read as `process.env.NAME`.
  const { firebaseOptions, operator } = parseSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_OPERATOR_NAME: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    EXPO_PUBLIC_OPERATOR_ADDRESS: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS,
    EXPO_PUBLIC_OPERATOR_EMAIL: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
  });
  const clients = initializeFirebase(firebaseOptions, getDevicePersistence());
  return {
    ...createDeviceServices(),
    ...createFirebaseServices(clients, createConnectivity()),
    billing: createBilling(Platform.OS === 'ios' ? 'apple' : 'google'),
    operator,
  };
}
