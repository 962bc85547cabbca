import 'react-native-gesture-handler/jestSetup';
import '@/locales/i18n';

// These native libraries ship their own Jest doubles.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('../fakes/bottomSheet'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', regionCode: 'GB' }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }],
  };
});
