import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createDatabase } from '../functions/src/database/Database';
import type { FunctionServices } from '../functions/src/services/FunctionServices';
import { DEV_OPERATOR, DEV_REPORTS_EMAIL } from './devOperator';
import { getDevServerOrigin } from './environment';
import { FakeMailer } from './fakes/FakeMailer';
import { FakeMediaStore } from './fakes/FakeMediaStore';
import { FakePushService } from './fakes/FakePushService';
import { FakeReceiptVerifier } from './fakes/FakeReceiptVerifier';
import { FakeTaskQueue } from './fakes/FakeTaskQueue';
import { FakeWeatherSource } from './fakes/FakeWeatherSource';

/** Without `serviceAccountId`, the Admin SDK would request it from the metadata server. */
export function getLocalApp(projectId: string): App {
  return (
    getApps().find((app) => app.name === projectId) ??
    initializeApp({ projectId, serviceAccountId: 'dev@example.test' }, projectId)
  );
}

/** Returns server services on the emulators, with a fake for everything else. */
export function createLocalServices(projectId: string, mediaDirectory: string) {
  const app = getLocalApp(projectId);
  const firestore = getFirestore(app);
  const services = {
    db: createDatabase(firestore),
    auth: getAuth(app),
    getNow: Date.now,
    getHashSecret: () => 'local-hash-secret',
    mailer: new FakeMailer(),
    mediaStore: new FakeMediaStore(mediaDirectory, `${getDevServerOrigin()}/media`),
    pushService: new FakePushService(),
    receiptVerifier: new FakeReceiptVerifier(),
    taskQueue: new FakeTaskQueue(),
    weatherSource: new FakeWeatherSource(),
    getOperator: () => DEV_OPERATOR,
    getReportsEmail: () => DEV_REPORTS_EMAIL,
    listSandboxTesterEmails: (): string[] => [],
    getLinkSettings: () => ({
      origin: getDevServerOrigin(),
      appleTeamId: 'TEAMID0000',
      appStoreId: '0000000000',
      androidCertificateFingerprints: [],
    }),
  } satisfies FunctionServices;
  // Seeds and tests also write as a phone does, and read documents as they are stored.
  return { ...services, firestore };
}

export type LocalServices = ReturnType<typeof createLocalServices>;
