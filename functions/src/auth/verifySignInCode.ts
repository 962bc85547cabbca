import { randomUUID, timingSafeEqual } from 'node:crypto';

import type { verifySignInCodeContract } from '@inkfold/core/contracts/auth';
import type { RequestOf, ResponseOf } from '@inkfold/core/contracts/Contract';
import { AppError } from '@inkfold/core/errors';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { PublicCall } from '../shared/createCallable';
import { retryOnConflict } from '../shared/retryOnConflict';
import { getCodeHash, getEmailHash, getSignInStateReference } from './signInState';

type VerifyRequest = RequestOf<typeof verifySignInCodeContract>;

const MAX_ATTEMPT_COUNT = 5;

function createAttemptsExceededError(): AppError {
  return new AppError('signInAttemptsExceeded', `failedAttemptCount reached ${MAX_ATTEMPT_COUNT}`, {
    limit: MAX_ATTEMPT_COUNT,
  });
}

/**
 * Each result follows a write under a precondition, so concurrent attempts are all counted. Only the
 * right code reveals that it was used, since a used code implies that the address has an account.
 */
async function consumeCode(
  services: FunctionServices,
  { email, code }: VerifyRequest,
): Promise<void> {
  const snapshot = await getSignInStateReference(services, email).get();
  const storedCode = snapshot.data()?.code;
  if (!storedCode || services.getNow() >= storedCode.expiresAt) {
    throw new AppError('signInCodeExpired', 'The code is missing or past expiresAt');
  }
  if (storedCode.failedAttemptCount >= MAX_ATTEMPT_COUNT) throw createAttemptsExceededError();

  const precondition = { lastUpdateTime: snapshot.updateTime };
  const codeHash = getCodeHash(services, email, code);
  if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.hash))) {
    if (storedCode.isUsed) throw new AppError('signInCodeExpired', 'The code has been used');
    await snapshot.ref.update({ 'code.isUsed': true }, precondition);
    return;
  }

  const failedAttemptCount = storedCode.failedAttemptCount + 1;
  await snapshot.ref.update({ 'code.failedAttemptCount': failedAttemptCount }, precondition);
  if (failedAttemptCount === MAX_ATTEMPT_COUNT) throw createAttemptsExceededError();
  throw new AppError('signInCodeWrong', 'code does not match the stored hash', {
    remainingAttemptCount: MAX_ATTEMPT_COUNT - failedAttemptCount,
  });
}

async function getOrCreateUserId(
  services: FunctionServices,
  { email, language, timeZone }: VerifyRequest,
): Promise<string> {
  const { db } = services;
  const indexReference = db.emails.doc(getEmailHash(services, email));
  const index = await findDocument(indexReference);
  // The index can outlive its user while an account deletion is in progress.
  if (index && (await db.users.doc(index.userId).get()).exists) return index.userId;

  const userId = randomUUID();
  await db
    .batch()
    .set(indexReference, { userId })
    .create(db.users.doc(userId), {
      id: userId,
      displayName: '',
      birthday: null,
      language,
      timeZone,
      mutedNotifications: [],
      plan: 'none',
      planOwnerOf: [],
      createdAt: services.getNow(),
    })
    .commit();
  return userId;
}

export async function verifySignInCode(
  services: FunctionServices,
  { request }: PublicCall<typeof verifySignInCodeContract>,
): Promise<ResponseOf<typeof verifySignInCodeContract>> {
  await retryOnConflict(() => consumeCode(services, request));
  const userId = await getOrCreateUserId(services, request);
  return { customToken: await services.auth.createCustomToken(userId) };
}
