import { parseSettings } from './settings';

it('names a missing setting', () => {
  const environment = { EXPO_PUBLIC_FIREBASE_API_KEY: 'key', EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' ' };

  expect(() => parseSettings(environment)).toThrow(
    'Missing settings: EXPO_PUBLIC_FIREBASE_PROJECT_ID.',
  );
});
