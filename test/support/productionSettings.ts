const PRIVATE_KEY = '-----BEGIN PRIVATE KEY-----\ndummy\n-----END PRIVATE KEY-----';

/** Well-formed dummy values for every setting of functions/src/index.ts. */
export const PRODUCTION_SETTINGS = {
  MEDIA_BUCKET: 'inkfold-media',
  MAIL_FROM: 'Inkfold <post@inkfold.example>',
  OPERATOR_NAME: 'Example Press GmbH',
  OPERATOR_ADDRESS: 'Musterstraße 1, 60311 Frankfurt am Main',
  OPERATOR_EMAIL: 'privacy@inkfold.example',
  REPORTS_EMAIL: 'reports@inkfold.example',
  LINK_ORIGIN: 'https://inkfold.example/',
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('ab').join(':'),
  APPLE_TEAM_ID: 'TEAMID0000',
  APNS_KEY_ID: 'KEYID00000',
  APNS_ENVIRONMENT: 'production',
  APP_STORE_ID: '1234567890',
  APP_STORE_ISSUER_ID: '00000000-0000-0000-0000-000000000000',
  APP_STORE_KEY_ID: 'KEYID00001',
  APPLE_ROOT_CERTIFICATES: 'AAAA, BBBB',
  SANDBOX_TESTER_EMAILS: '',
  HASH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://127.0.0.1',
  APNS_PRIVATE_KEY: PRIVATE_KEY,
  APP_STORE_PRIVATE_KEY: PRIVATE_KEY,
};
