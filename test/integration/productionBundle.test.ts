import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { dependencies } from '../../functions/package.json';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { getInviteCode } from '../support/circles';
import { createLoopbackCertificate } from '../support/createLoopbackCertificate';
import { createTestBackend, TEST_PROJECT_ID } from '../support/createTestBackend';
import { createTestCircle } from '../support/documents';
import { PRODUCTION_SETTINGS } from '../support/productionSettings';

// The bundle must be inside the repository to resolve its external packages.
const BUNDLE_PATH = path.resolve(`functions/lib/test-${process.pid}.js`);
const LIGHT_PACKAGES = [
  'es-toolkit',
  'firebase-admin',
  'firebase-functions',
  'nodemailer',
  'p-map',
  'p-retry',
  'suncalc',
  'zod',
];
const HEAVY_PACKAGES = [...Object.keys(dependencies), '@google-cloud/storage'].filter(
  (name) => !LIGHT_PACKAGES.includes(name),
);
const RAW_REQUEST = { ip: '192.0.2.1', headers: {} };

const receivedMails = [];
const { privateKey, certificate } = createLoopbackCertificate();
const smtpServer = new SMTPServer({
  secure: true,
  key: privateKey,
  cert: certificate,
  authOptional: true,
  disableReverseLookup: true,
  async onData(stream, _session, callback) {
    receivedMails.push(await simpleParser(stream));
    callback();
  },
});
let smtpPort;

beforeAll(async () => {
  // firebase-functions warns when a reloaded bundle calls setGlobalOptions again.
  jest.spyOn(console, 'warn').mockImplementation();
  await bundleFunctions('functions/src/index.ts', BUNDLE_PATH);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  smtpPort = listener.address().port;
});

afterEach(async () => {
  const { deleteApp, getApps } = jest.requireActual('firebase-admin/app');
  await Promise.all(getApps().map(deleteApp));
});

afterAll(async () => {
  rmSync(BUNDLE_PATH);
  await new Promise((resolve) => smtpServer.close(resolve));
});

/** Loads the bundle in a fresh module registry, and records each heavy package that it requires. */
function loadBundle(settings = {}) {
  Object.assign(process.env, PRODUCTION_SETTINGS, {
    FIREBASE_CONFIG: JSON.stringify({ projectId: TEST_PROJECT_ID }),
    SMTP_URL: `smtps://127.0.0.1:${smtpPort}?tls.rejectUnauthorized=false`,
    ...settings,
  });
  jest.resetModules();
  const loadedPackages = [];
  for (const name of HEAVY_PACKAGES) {
    jest.doMock(name, () => loadedPackages.push(name), { virtual: true });
  }
  return { functions: jest.requireActual(BUNDLE_PATH), loadedPackages };
}

async function signIn(functions) {
  const data = { email: 'anna@example.com', language: 'en', timeZone: 'Europe/Berlin' };
  await functions.requestSignInCode.run({ data, rawRequest: RAW_REQUEST });
  const [code] = /\d{6}/.exec(receivedMails.at(-1).text);
  const { customToken } = await functions.verifySignInCode.run({
    data: { ...data, code },
    rawRequest: RAW_REQUEST,
  });
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

it('deploys every function to europe-west3', () => {
  const { functions } = loadBundle();

  const regions = Object.values(functions).map(({ __endpoint }) => String(__endpoint.region));

  expect([...new Set(regions)]).toEqual(['europe-west3']);
});

it('binds the secrets to every function', () => {
  const { functions } = loadBundle();

  const secretLists = Object.values(functions).map(({ __endpoint }) =>
    String(__endpoint.secretEnvironmentVariables?.map(({ key }) => key)),
  );

  expect([...new Set(secretLists)]).toEqual([
    'HASH_SECRET,SMTP_URL,APNS_PRIVATE_KEY,APP_STORE_PRIVATE_KEY',
  ]);
});

it('gives every function at most ten instances', () => {
  const { functions } = loadBundle();

  const unlimitedNames = Object.keys(functions).filter(
    (name) => !(functions[name].__endpoint.maxInstances <= 10),
  );

  expect(unlimitedNames).toEqual([]);
});

it('fails with the name of a missing setting that the function needs', async () => {
  const { functions } = loadBundle({ HASH_SECRET: '' });

  await expect(signIn(functions)).rejects.toThrow('HASH_SECRET is missing');
});

it('signs in while the settings for the stores and for pushes are empty', async () => {
  await createTestBackend();
  const names = Object.keys(PRODUCTION_SETTINGS).filter((name) => /^(AP|ANDROID)/.test(name));
  const { functions } = loadBundle(Object.fromEntries(names.map((name) => [name, ''])));

  expect(await signIn(functions)).toEqual(expect.any(String));
});

it('signs in and joins without loading a PDF, image, font, holiday, push or store library', async () => {
  const backend = await createTestBackend();
  backend.now = null;
  const code = await getInviteCode(backend, await createTestCircle(backend));
  const { functions, loadedPackages } = loadBundle();

  const auth = { uid: await signIn(functions) };
  const { role } = await functions.joinCircle.run({
    auth,
    data: { code },
    rawRequest: RAW_REQUEST,
  });

  expect({ role, loadedPackages }).toEqual({ role: 'member', loadedPackages: [] });
});
