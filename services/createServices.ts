import { Platform } from 'react-native';

import { createBilling } from './device/createBilling';
import { createDeviceServices } from './device/createDeviceServices';
import { createFirebaseServices } from './firebase/createFirebaseServices';
import { getDevicePersistence } from './firebase/getDevicePersistence';
import { initializeFirebase } from './firebase/initializeFirebase';
import type { Services } from './Services';
import { parseSettings } from './settings';

/** Returns the production services. */
export function createServices(): Services {
  // Expo inlines a setting only where it is read as `process.env.NAME`.
  const options = parseSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  const deviceServices = createDeviceServices();
  const clients = initializeFirebase(options, getDevicePersistence());
  return {
    ...deviceServices,
    ...createFirebaseServices(clients, deviceServices.connectivity),
    billing: createBilling(Platform.OS === 'ios' ? 'apple' : 'google'),
  };
}
