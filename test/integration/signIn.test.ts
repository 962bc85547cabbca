import {
  findDeletedAccountsContract,
  requestSignInCodeContract,
  updateDisplayNameContract,
  verifySignInCodeContract,
} from '@inkfold/core/contracts/auth';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@inkfold/core/time/durations';
import { logger } from 'firebase-functions/logger';

import { SIGN_IN_NETWORK_LIMIT } from '../../functions/src/auth/requestSignInCode';
import { getErrorCodes, readFields } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';

const EMAIL = 'anna@example.com';

let backend;
beforeEach(async () => {
  backend = await createTestBackend();
  jest.spyOn(logger, 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

async function requestCode(email = EMAIL, ip = undefined) {
  await backend.call(requestSignInCodeContract, null, { email, language: 'en' }, ip);
  return /\d{6}/.exec(backend.services.mailer.sentMails.at(-1).text)[0];
}

/** Returns the uid in the custom token. */
async function verifyCode(code, email = EMAIL) {
  const request = { email, code, language: 'de', timeZone: 'Europe/Vienna' };
  const { customToken } = await backend.call(verifySignInCodeContract, null, request);
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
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

describe('after ten requests in a day', () => {
  beforeEach(async () => {
    for (let count = 0; count < 10; count++) {
      await requestCode();
      backend.now += MINUTE_MS;
    }
  });

  it('rejects the next request', async () => {
    await expect(requestCode()).rejects.toMatchObject({ code: 'signInDailyLimit' });
  });

  it('accepts a request a day later', async () => {
    backend.now += DAY_MS;

    expect(await requestCode()).toMatch(/^\d{6}$/);
  });
});

describe('per IP address', () => {
  async function setRequestCount(count) {
    await requestCode('first@example.com');
    const { docs } = await backend.services.firestore.collection('rateLimits').get();
    await docs[0].ref.update({ count });
  }

  it('accepts the second request of the 300th person', async () => {
    await setRequestCount(599);

    expect(await requestCode()).toMatch(/^\d{6}$/);
  });

  it('rejects a request past the limit', async () => {
    await setRequestCount(SIGN_IN_NETWORK_LIMIT.limit);

    await expect(requestCode()).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('counts another address separately', async () => {
    await setRequestCount(SIGN_IN_NETWORK_LIMIT.limit);

    expect(await requestCode(EMAIL, '192.0.2.2')).toMatch(/^\d{6}$/);
  });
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
