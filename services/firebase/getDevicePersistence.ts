import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// The package's React Native build exports this function, but its type declarations omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function getDevicePersistence(): Persistence {
  const storage: ReactNativeAsyncStorage = AsyncStorage;
  return getReactNativePersistence(storage);
}
