import { APP_ID } from '@inkfold/core/appIdentity';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { getMessaging } from 'firebase-admin/messaging';
import { getStorage } from 'firebase-admin/storage';
import { onInit } from 'firebase-functions/core';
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
import { readSettings, SECRETS, type Settings } from './settings';

// The Firebase CLI loads this module without settings to list the functions, so they are read in
// onInit, which runs before an instance's first invocation.
let settings: Settings;
onInit(() => {
  settings = readSettings();
});
setGlobalOptions({ secrets: SECRETS });

const app = initializeApp();
const db = createDatabase(getFirestore(app));

module.exports = createFunctions({
  db,
  auth: getAuth(app),
  getNow: Date.now,
  getHashSecret: () => settings.HASH_SECRET,
  mailer: createSmtpMailer(() => ({ url: settings.SMTP_URL, from: settings.MAIL_FROM })),
  mediaStore: createBucketMediaStore(() => getStorage(app).bucket(settings.MEDIA_BUCKET)),
  pushService: createDevicePushService(db, {
    android: createFcmSender(getMessaging(app)),
    ios: createApnsSender(() => ({
      production: settings.APNS_ENVIRONMENT === 'production',
      token: {
        key: settings.APNS_PRIVATE_KEY,
        keyId: settings.APNS_KEY_ID,
        teamId: settings.APPLE_TEAM_ID,
      },
    })),
  }),
  receiptVerifier: createStoreReceiptVerifier({
    getAppleSettings: () => ({
      bundleId: APP_ID,
      appAppleId: Number(settings.APP_STORE_ID),
      issuerId: settings.APP_STORE_ISSUER_ID,
      keyId: settings.APP_STORE_KEY_ID,
      privateKey: settings.APP_STORE_PRIVATE_KEY,
      rootCertificates: settings.APPLE_ROOT_CERTIFICATES,
    }),
    getGoogleSettings: () => ({ packageName: APP_ID }),
  }),
  taskQueue: createCloudTaskQueue(getFunctions(app)),
  weatherSource: null,
  getOperator: () => ({
    name: settings.OPERATOR_NAME,
    postalAddress: settings.OPERATOR_ADDRESS,
    email: settings.OPERATOR_EMAIL,
  }),
  getReportsEmail: () => settings.REPORTS_EMAIL,
  getLinkSettings: () => ({
    origin: settings.LINK_ORIGIN,
    appleTeamId: settings.APPLE_TEAM_ID,
    appStoreId: settings.APP_STORE_ID,
    androidCertificateFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
  }),
});
