import { requestSignInCodeContract, verifySignInCodeContract } from '@inkfold/core/contracts/auth';

export function readLatestCode(backend) {
  return backend.services.mailer.sentMails.at(-1).subject.slice(0, 6);
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export async function requestSignInCode(backend, email, ip = undefined) {
  await backend.call(requestSignInCodeContract, null, { email, language: 'en' }, ip);
  return readLatestCode(backend);
}

/** Returns the uid in the custom token. */
export async function verifySignInCode(backend, fields, ip = undefined) {
  const request = { language: 'de', timeZone: 'Europe/Vienna', ...fields };
  const { customToken } = await backend.call(verifySignInCodeContract, null, request, ip);
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

/** Returns the user id. It first advances the clock past the resend interval. */
export async function signIn(backend, email, fields = {}) {
  backend.now += 60_000;
  const code = await requestSignInCode(backend, email);
  return verifySignInCode(backend, { email, code, ...fields });
}
