import { DAY_MS, MINUTE_MS } from '@inkfold/core/time/durations';
import { logger } from 'firebase-functions/logger';

import { NETWORK_WRONG_CODE_LIMIT, WRONG_CODE_LIMIT } from '../../functions/src/auth/consumeCode';
import { CODE_MAIL_LIMIT, SIGN_IN_NETWORK_LIMIT } from '../../functions/src/auth/sendCode';
import { getCounterReference } from '../../functions/src/shared/rateLimits';
import { getErrorCodes } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { getWrongCode, requestSignInCode, verifySignInCode } from '../support/signIn';

const EMAIL = 'anna@example.com';
const OWNER_IP = '198.51.100.7';

let backend;
beforeEach(async () => {
  backend = await createTestBackend();
  jest.spyOn(logger, 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

function requestCode(email = EMAIL, ip = undefined) {
  return requestSignInCode(backend, email, ip);
}

function setCount(rateLimit, subject, count) {
  const reference = getCounterReference(backend.services, rateLimit, subject, backend.now);
  return reference.set({ count, deleteAt: backend.now + DAY_MS });
}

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

  it('accepts a request from another network', async () => {
    expect(await requestCode(EMAIL, OWNER_IP)).toMatch(/^\d{6}$/);
  });

  it('accepts a request a day later', async () => {
    backend.now += DAY_MS;

    expect(await requestCode()).toMatch(/^\d{6}$/);
  });
});

describe('per IP address', () => {
  const setRequestCount = (count) => setCount(SIGN_IN_NETWORK_LIMIT, '192.0.2.1', count);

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

it('does not count a request that is refused as too soon', async () => {
  await requestCode();
  for (let count = 0; count < 10; count++) await getErrorCodes([requestCode()]);
  backend.now += MINUTE_MS;

  expect(await requestCode()).toMatch(/^\d{6}$/);
});

it('rejects the 51st request for an address from any network', async () => {
  for (let count = 0; count < 50; count++) {
    await requestCode(EMAIL, `192.0.2.${count}`);
    backend.now += MINUTE_MS;
  }

  await expect(requestCode(EMAIL, OWNER_IP)).rejects.toMatchObject({ code: 'signInDailyLimit' });
});

it('keeps a code valid while a network past its failed attempts guesses', async () => {
  await setCount(NETWORK_WRONG_CODE_LIMIT, `${EMAIL}:192.0.2.1`, NETWORK_WRONG_CODE_LIMIT.limit);
  const code = await requestCode(EMAIL, OWNER_IP);
  const guess = { email: EMAIL, code: getWrongCode(code) };

  await getErrorCodes(Array.from({ length: 5 }, () => verifySignInCode(backend, guess)));

  expect(await verifySignInCode(backend, { email: EMAIL, code }, OWNER_IP)).toEqual(
    expect.any(String),
  );
});

describe('wrong codes', () => {
  /** Requests a code, and enters a wrong one five times. Returns the error codes. */
  async function guessFiveTimes(ip) {
    backend.now += MINUTE_MS;
    const guess = { email: EMAIL, code: getWrongCode(await requestCode(EMAIL, ip)) };
    return getErrorCodes(Array.from({ length: 5 }, () => verifySignInCode(backend, guess, ip)));
  }

  async function signInOwner() {
    backend.now += MINUTE_MS;
    const code = await requestCode(EMAIL, OWNER_IP);
    return verifySignInCode(backend, { email: EMAIL, code }, OWNER_IP);
  }

  it('are not checked past the tenth from one network', async () => {
    await guessFiveTimes();
    await guessFiveTimes();

    expect(await guessFiveTimes()).toEqual(Array(5).fill('signInDailyLimit'));
  });

  it('are not checked past the 50th for an address, from any network', async () => {
    await setCount(WRONG_CODE_LIMIT, `${EMAIL}:signIn`, 45);
    await guessFiveTimes('192.0.2.2');

    expect(await guessFiveTimes('192.0.2.3')).toEqual(Array(5).fill('signInDailyLimit'));
  });

  it('do not count for the address once their network is refused', async () => {
    await setCount(WRONG_CODE_LIMIT, `${EMAIL}:signIn`, 39);
    for (let count = 0; count < 3; count++) await guessFiveTimes();

    expect(await signInOwner()).toEqual(expect.any(String));
  });

  it('do not count while no code is valid', async () => {
    await setCount(WRONG_CODE_LIMIT, `${EMAIL}:signIn`, 49);
    await getErrorCodes([verifySignInCode(backend, { email: EMAIL, code: '123456' })]);

    expect(await signInOwner()).toEqual(expect.any(String));
  });

  it('do not block the sign-in if they were for an account deletion', async () => {
    await setCount(WRONG_CODE_LIMIT, `${EMAIL}:accountDeletion`, 50);

    expect(await signInOwner()).toEqual(expect.any(String));
  });
});

it('sends no mail past the limit of the whole service', async () => {
  await setCount(CODE_MAIL_LIMIT, 'all', CODE_MAIL_LIMIT.limit);

  await expect(requestCode()).rejects.toMatchObject({ code: 'signInUnavailable' });
  expect(backend.services.mailer.sentMails).toEqual([]);
});
