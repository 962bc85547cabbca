import { parseSettings } from './settings';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_OPERATOR_NAME: 'Example Press',
  EXPO_PUBLIC_OPERATOR_ADDRESS: '1 High Street',
  EXPO_PUBLIC_OPERATOR_EMAIL: ' privacy@example.test ',
};

it('returns the operator without surrounding spaces', () => {
  expect(parseSettings(ENVIRONMENT).operator).toEqual({
    name: 'Example Press',
    postalAddress: '1 High Street',
    email: 'privacy@example.test',
  });
});

it.each(Object.keys(ENVIRONMENT))('names %s when it is blank', (name) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: ' ' })).toThrow(
    `Missing or invalid settings: ${name}.`,
  );
});

it('rejects a malformed email address of the operator', () => {
  expect(() => parseSettings({ ...ENVIRONMENT, EXPO_PUBLIC_OPERATOR_EMAIL: 'privacy' })).toThrow(
    'EXPO_PUBLIC_OPERATOR_EMAIL',
  );
});
