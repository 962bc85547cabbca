import { APP_ID } from '@inkfold/core/appIdentity';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { getMessaging } from 'firebase-admin/messaging';
import { getStorage } from 'firebase-admin/storage';
import { setGlobalOptions } from 'firebase-functions/options';

import { createApnsSender } from './adapters/createApnsSender';
import { createBucketMediaStore } from './adapters/createBucketMediaStore';
import { createCloudTaskQueue } from './adapters/createCloudTaskQueue';
import { createDevicePushService } from './adapters/createDevicePushService';
import { createFcmSender } from './adapters/createFcmSender';
import { createSmtpMailer } from './adapters/createSmtpMailer';
import { createStoreReceiptVerifier } from './adapters/createStoreReceiptVerifier';
import { createFunctions } from './createFunctions';
import { createDatabase } from './database/Database';
import { readSetting, readSettings, SECRETS } from './settings';

/** The most that a new project's Cloud Run quota is known to allow for one function. */
const MAX_INSTANCE_COUNT = 10;
setGlobalOptions({ secrets: SECRETS, maxInstances: MAX_INSTANCE_COUNT });

const app = initializeApp();
const db = createDatabase(getFirestore(app));

// The Firebase CLI loads this module without settings to list the functions, so each is read on use.
module.exports = createFunctions({
  db,
  auth: getAuth(app),
  getNow: Date.now,
  getHashSecret: () => readSetting('HASH_SECRET'),
  mailer: createSmtpMailer(() => {
    const settings = readSettings('SMTP_URL', 'MAIL_FROM');
    return { url: settings.SMTP_URL, from: settings.MAIL_FROM };
  }),
  mediaStore: createBucketMediaStore(() => getStorage(app).bucket(readSetting('MEDIA_BUCKET'))),
  pushService: createDevicePushService(db, {
    android: createFcmSender(getMessaging(app)),
    ios: createApnsSender(() => {
      const settings = readSettings(
        'APNS_ENVIRONMENT',
        'APNS_PRIVATE_KEY',
        'APNS_KEY_ID',
        'APPLE_TEAM_ID',
      );
      return {
        production: settings.APNS_ENVIRONMENT === 'production',
        token: {
          key: settings.APNS_PRIVATE_KEY,
          keyId: settings.APNS_KEY_ID,
          teamId: settings.APPLE_TEAM_ID,
        },
      };
    }),
  }),
  receiptVerifier: createStoreReceiptVerifier({
    getAppleSettings() {
      const settings = readSettings(
        'APP_STORE_ID',
        'APP_STORE_ISSUER_ID',
        'APP_STORE_KEY_ID',
        'APP_STORE_PRIVATE_KEY',
        'APPLE_ROOT_CERTIFICATES',
      );
      return {
        bundleId: APP_ID,
        appAppleId: Number(settings.APP_STORE_ID),
        issuerId: settings.APP_STORE_ISSUER_ID,
        keyId: settings.APP_STORE_KEY_ID,
        privateKey: settings.APP_STORE_PRIVATE_KEY,
        rootCertificates: settings.APPLE_ROOT_CERTIFICATES,
      };
    },
    getGoogleSettings: () => ({ packageName: APP_ID }),
  }),
  taskQueue: createCloudTaskQueue(getFunctions(app)),
  weatherSource: null,
  listSandboxTesterEmails: () => readSetting('SANDBOX_TESTER_EMAILS'),
  getOperator() {
    const settings = readSettings('OPERATOR_NAME', 'OPERATOR_ADDRESS', 'OPERATOR_EMAIL');
    return {
      name: settings.OPERATOR_NAME,
      postalAddress: settings.OPERATOR_ADDRESS,
      email: settings.OPERATOR_EMAIL,
    };
  },
  getReportsEmail: () => readSetting('REPORTS_EMAIL'),
  // Getters, because an invitation needs only `origin`, and the others come from the stores later.
  getLinkSettings: () => ({
    get origin() {
      return readSetting('LINK_ORIGIN');
    },
    get appleTeamId() {
      return readSetting('APPLE_TEAM_ID');
    },
    get appStoreId() {
      return readSetting('APP_STORE_ID');
    },
    get androidCertificateFingerprints() {
      return readSetting('ANDROID_CERTIFICATE_FINGERPRINTS');
    },
  }),
});
