import {
  confirmEmailChangeContract,
  requestEmailChangeContract,
} from '@inkfold/core/contracts/auth';

import { getErrorCodes, readFields } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import {
  getWrongCode,
  readLatestCode,
  requestSignInCode,
  signIn,
  verifySignInCode,
} from '../support/signIn';

const OLD_EMAIL = 'anna@old.example';
const NEW_EMAIL = 'anna@new.example';

let backend, userId;
beforeEach(async () => {
  backend = await createTestBackend();
  userId = await signIn(backend, OLD_EMAIL);
});

function requestChange(email = NEW_EMAIL) {
  return backend.call(requestEmailChangeContract, userId, { email, language: 'en' });
}

async function requestCode() {
  await requestChange();
  return readLatestCode(backend);
}

function confirmChange(code, callerId = userId) {
  return backend.call(confirmEmailChangeContract, callerId, { email: NEW_EMAIL, code });
}

it('mails the new address only', async () => {
  await confirmChange(await requestCode());

  expect(backend.services.mailer.sentMails.slice(1).map(({ to }) => to)).toEqual([NEW_EMAIL]);
});

it('signs the new address in to the same account', async () => {
  await confirmChange(await requestCode());

  expect(await signIn(backend, NEW_EMAIL)).toBe(userId);
});

it('opens a new account for the old address, also with a code from before the change', async () => {
  backend.now += 60_000;
  const code = await requestSignInCode(backend, OLD_EMAIL);
  await confirmChange(await requestCode());

  expect(await verifySignInCode(backend, { email: OLD_EMAIL, code })).not.toBe(userId);
});

it('keeps the old address until the right code arrives', async () => {
  const wrongCode = getWrongCode(await requestCode());

  expect(await getErrorCodes([confirmChange(wrongCode)])).toEqual(['signInCodeWrong']);
  expect(await signIn(backend, OLD_EMAIL)).toBe(userId);
});

it('increments emailRevision once for a repeated confirmation', async () => {
  const code = await requestCode();
  await confirmChange(code);

  expect(await confirmChange(code)).toEqual({ emailRevision: 1 });
  expect(await readFields(backend, `users/${userId}`)).toMatchObject({ emailRevision: 1 });
});

it('confirms the current address without a mail', async () => {
  expect(await requestChange(OLD_EMAIL)).toEqual({ emailRevision: 0 });
  expect(backend.services.mailer.sentMails).toHaveLength(1);
});

it('rejects the code of another user', async () => {
  const otherId = await signIn(backend, 'ben@example.com');

  await expect(confirmChange(await requestCode(), otherId)).rejects.toMatchObject({
    code: 'signInCodeWrong',
  });
});

it('does not accept its code for a sign-in', async () => {
  const code = await requestCode();

  await expect(verifySignInCode(backend, { email: NEW_EMAIL, code })).rejects.toMatchObject({
    code: 'signInCodeExpired',
  });
});

it('leaves the account one address when a sign-in claims the new one concurrently', async () => {
  const changeCode = await requestCode();
  const code = await requestSignInCode(backend, NEW_EMAIL);

  await getErrorCodes([
    confirmChange(changeCode),
    verifySignInCode(backend, { email: NEW_EMAIL, code }),
  ]);

  expect((await backend.services.db.emails.where('userId', '==', userId).get()).size).toBe(1);
});

it('rejects the 21st request of a user in a day', async () => {
  for (let count = 0; count < 20; count++) await requestChange(`anna${count}@new.example`);

  await expect(requestChange()).rejects.toMatchObject({ code: 'rateLimited' });
});

describe('an address that has another account', () => {
  let ownerId;
  beforeEach(async () => {
    ownerId = await signIn(backend, NEW_EMAIL);
  });

  it('gets the same response as an unused one', async () => {
    expect(await requestChange()).toEqual(await requestChange('unused@example.com'));
  });

  it('is not revealed by a wrong code', async () => {
    const wrongCode = getWrongCode(await requestCode());

    await expect(confirmChange(wrongCode)).rejects.toMatchObject({ code: 'signInCodeWrong' });
  });

  it('is refused with the page that deletes the other account without a sign-in', async () => {
    await expect(confirmChange(await requestCode())).rejects.toMatchObject({
      params: { deletionUrl: expect.stringMatching(/^http.*\/delete-account$/) },
    });
  });

  it('is refused for the right code, and both accounts keep their address', async () => {
    await expect(confirmChange(await requestCode())).rejects.toMatchObject({ code: 'emailTaken' });

    expect(await signIn(backend, NEW_EMAIL)).toBe(ownerId);
    expect(await signIn(backend, OLD_EMAIL)).toBe(userId);
  });
});
