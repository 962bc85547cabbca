import { createHmac } from 'node:crypto';

import {
  acceptTermsContract,
  findDeletedAccountsContract,
  updateDisplayNameContract,
} from '@inkfold/core/contracts/auth';
import { MINUTE_MS, SECOND_MS } from '@inkfold/core/time/durations';
import { logger } from 'firebase-functions/logger';

import { getErrorCodes, readFields } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';
import { getWrongCode, requestSignInCode, signIn, verifySignInCode } from '../support/signIn';

const EMAIL = 'anna@example.com';

let backend;
beforeEach(async () => {
  backend = await createTestBackend();
  jest.spyOn(logger, 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

function requestCode(email = EMAIL, ip = undefined) {
  return requestSignInCode(backend, email, ip);
}

function verifyCode(code, email = EMAIL, ip = undefined) {
  return verifySignInCode(backend, { email, code }, ip);
}

async function failNextRequest() {
  const error = Object.assign(new Error(`550 <${EMAIL}> is unknown`), { code: 'EENVELOPE' });
  jest.spyOn(backend.services.mailer, 'send').mockRejectedValueOnce(error);
  await expect(requestCode()).rejects.toMatchObject({ code: 'mailDeliveryFailed' });
}

it('creates a user with an empty displayName at the first sign-in', async () => {
  const userId = await verifyCode(await requestCode());

  expect(await readFields(backend, `users/${userId}`)).toMatchObject({
    displayName: '',
    language: 'de',
    timeZone: 'Europe/Vienna',
    plan: 'none',
  });
});

it('signs differently typed forms of an address in to one account', async () => {
  const firstId = await verifyCode(await requestCode(' Anna@Example.COM '), ' Anna@Example.COM ');
  backend.now += MINUTE_MS;

  expect(await verifyCode(await requestCode())).toBe(firstId);
});

it('creates a new account when the indexed user has been deleted', async () => {
  const firstId = await verifyCode(await requestCode());
  await backend.services.firestore.doc(`users/${firstId}`).delete();
  backend.now += MINUTE_MS;

  expect(await verifyCode(await requestCode())).not.toBe(firstId);
});

it('accepts a code pasted with a space', async () => {
  const code = await requestCode();

  expect(await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).toEqual(expect.any(String));
});

it('stores neither the address, the code nor the IP address', async () => {
  await verifyCode(await requestCode());
  backend.now += MINUTE_MS;
  const code = await requestCode();

  const collections = await backend.services.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const dump = JSON.stringify(snapshots.map(({ docs }) => docs.map((doc) => [doc.id, doc.data()])));
  expect(dump).not.toMatch(new RegExp(`anna|example|192\\.0|\\b${code}\\b`));
});

it('accepts a code once, even when it is sent twice concurrently', async () => {
  const code = await requestCode();

  expect(await getErrorCodes([verifyCode(code), verifyCode(code)])).toEqual(['signInCodeExpired']);
});

it('answers a wrong code alike, whether or not the right one has been used', async () => {
  const code = await requestCode();
  await verifyCode(code);

  await expect(verifyCode(getWrongCode(code))).rejects.toMatchObject({
    code: 'signInCodeWrong',
    params: { remainingAttemptCount: 4 },
  });
});

it('refuses a resend alike, whether or not the address has an account', async () => {
  await verifyCode(await requestCode());
  await requestCode('ben@example.com');

  const [annaError, benError] = await Promise.all(
    [EMAIL, 'ben@example.com'].map((email) => requestCode(email).catch((error) => ({ ...error }))),
  );

  expect(annaError).toMatchObject({ code: 'signInResendTooSoon' });
  expect(benError).toEqual(annaError);
});

it('finds the deleted accounts among those that a phone has stored', async () => {
  const userId = await verifyCode(await requestCode());

  const response = await backend.call(findDeletedAccountsContract, userId, {
    userIds: [userId, 'deleted'],
  });

  expect(response).toEqual({ userIds: ['deleted'] });
});

it('rejects a code after 10 minutes', async () => {
  const code = await requestCode();
  backend.now += 10 * MINUTE_MS;

  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'signInCodeExpired' });
});

it('rejects a code that was sent to another address', async () => {
  const code = await requestCode();

  await expect(verifyCode(code, 'ben@example.com')).rejects.toMatchObject({
    code: 'signInCodeExpired',
  });
});

it('reports the remaining attempts after a wrong code', async () => {
  const code = await requestCode();

  await expect(verifyCode(getWrongCode(code))).rejects.toMatchObject({
    code: 'signInCodeWrong',
    params: { remainingAttemptCount: 4 },
  });
});

it('checks five of ten concurrent wrong codes, and then rejects the right one', async () => {
  const code = await requestCode();

  const errorCodes = await getErrorCodes(
    Array(10)
      .fill(getWrongCode(code))
      .map((wrongCode) => verifyCode(wrongCode)),
  );

  expect(errorCodes.filter((errorCode) => errorCode === 'signInCodeWrong')).toHaveLength(4);
  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'signInAttemptsExceeded' });
});

it('rejects a resend within a minute', async () => {
  await requestCode();
  backend.now += 45 * SECOND_MS;

  await expect(requestCode()).rejects.toMatchObject({
    code: 'signInResendTooSoon',
    params: { retryAfterSeconds: 15 },
  });
});

it('sends one mail for concurrent requests', async () => {
  await getErrorCodes([requestCode(), requestCode(), requestCode()]);

  expect(backend.services.mailer.sentMails).toHaveLength(1);
});

describe('after a failed mail', () => {
  it('accepts a resend at once', async () => {
    await failNextRequest();

    expect(await requestCode()).toMatch(/^\d{6}$/);
  });

  it('keeps the previous code valid', async () => {
    const code = await requestCode();
    backend.now += MINUTE_MS;
    await failNextRequest();

    expect(await verifyCode(code)).toEqual(expect.any(String));
  });

  it('logs the error code without the address', async () => {
    await failNextRequest();

    expect(logger.error.mock.calls).toEqual([
      ['Sign-in mail delivery failed', { code: 'EENVELOPE' }],
    ]);
  });
});

it('records the accepted termsVersion', async () => {
  const userId = await signIn(backend, EMAIL, { termsVersion: 1 });

  const user = (await backend.services.db.users.doc(userId).get()).data();
  expect(user.acceptedTerms).toEqual({ version: 1, acceptedAt: backend.now });
});

it('records the termsVersion that a signed-in user accepts', async () => {
  const userId = await signIn(backend, EMAIL);

  await backend.call(acceptTermsContract, userId, { termsVersion: 1 });

  const user = (await backend.services.db.users.doc(userId).get()).data();
  expect(user.acceptedTerms).toEqual({ version: 1, acceptedAt: backend.now });
});

it('keeps a later termsVersion when an older app accepts its own', async () => {
  const userId = await signIn(backend, EMAIL, { termsVersion: 2 });

  await backend.call(acceptTermsContract, userId, { termsVersion: 1 });

  expect((await readFields(backend, `users/${userId}`)).acceptedTerms.version).toBe(2);
});

it('signs in an account whose index entry release 1.0 wrote', async () => {
  const { editorId } = await createTestCircle(backend);
  const emailHash = createHmac('sha256', 'local-hash-secret')
    .update(`email:${EMAIL}`)
    .digest('hex');
  await backend.services.firestore.doc(`emails/${emailHash}`).set({ userId: editorId });

  expect(await signIn(backend, EMAIL)).toBe(editorId);
});

describe('after HASH_SECRET has been replaced', () => {
  let userId, getOriginalSecret;
  beforeEach(async () => {
    userId = await signIn(backend, EMAIL);
    getOriginalSecret = backend.services.getHashSecret;
    backend.services.getHashSecret = () => 'another-secret';
  });

  it('sends no code', async () => {
    await expect(requestCode()).rejects.toMatchObject({ code: 'signInUnavailable' });
  });

  it('verifies no code', async () => {
    await expect(verifyCode('123456')).rejects.toMatchObject({ code: 'signInUnavailable' });
  });

  it('signs in to the same account once the secret is restored', async () => {
    await getErrorCodes([requestCode()]);
    backend.services.getHashSecret = getOriginalSecret;

    expect(await signIn(backend, EMAIL)).toBe(userId);
  });
});

it('renames the user and only the memberships that used the previous name', async () => {
  const { circleId, editorId: userId } = await createTestCircle(backend);
  const { circleId: otherId } = await createTestCircle(backend);
  await createTestMember(backend, otherId, { userId, displayName: 'Mum' });

  await backend.call(updateDisplayNameContract, userId, { displayName: ' Anna  Berg ' });

  const paths = [
    `users/${userId}`,
    `memberships/${circleId}_${userId}`,
    `memberships/${otherId}_${userId}`,
  ];
  const documents = await Promise.all(paths.map((path) => readFields(backend, path)));
  expect(documents.map(({ displayName }) => displayName)).toEqual([
    'Anna Berg',
    'Anna Berg',
    'Mum',
  ]);
});
