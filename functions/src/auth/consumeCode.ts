import { timingSafeEqual } from 'node:crypto';

import { AppError } from '@inkfold/core/errors';
import { DAY_MS } from '@inkfold/core/time/durations';

import type { FunctionServices } from '../services/FunctionServices';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { retryOnConflict } from '../shared/retryOnConflict';
import { assertHashSecret } from './assertHashSecret';
import { getCodeHash, getCodeStateReference, type CodeScope } from './codeState';

const MAX_ATTEMPT_COUNT = 5;

/** Counted for each address and network, so that a stranger cannot void every code of the owner. */
export const FAILED_ATTEMPT_LIMIT: RateLimit = {
  name: 'codeAttempts',
  limit: 20,
  windowMs: DAY_MS,
  errorCode: 'signInDailyLimit',
};

function createAttemptsExceededError(): AppError {
  return new AppError('signInAttemptsExceeded', `failedAttemptCount reached ${MAX_ATTEMPT_COUNT}`, {
    limit: MAX_ATTEMPT_COUNT,
  });
}

/**
 * Each result follows a write under a precondition, so concurrent attempts are all counted. Only the
 * right code reveals that it was used, since a used code implies that the address has an account.
 */
async function checkCode(
  services: FunctionServices,
  scope: CodeScope,
  code: string,
): Promise<void> {
  const snapshot = await getCodeStateReference(services, scope).get();
  const storedCode = snapshot.data()?.code;
  if (!storedCode || services.getNow() >= storedCode.expiresAt) {
    throw new AppError('signInCodeExpired', 'The code is missing or past expiresAt');
  }
  if (storedCode.failedAttemptCount >= MAX_ATTEMPT_COUNT) throw createAttemptsExceededError();

  const precondition = { lastUpdateTime: snapshot.updateTime };
  const codeHash = getCodeHash(services, scope, code);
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

/** Marks `code` as used, or throws if it is not the valid code of `scope`. */
export async function consumeCode(
  services: FunctionServices,
  scope: CodeScope,
  code: string,
  network: string,
): Promise<void> {
  await assertHashSecret(services);
  const subject = `${scope.email}:${network}`;
  const undoAttempt = await consumeRateLimit(services, FAILED_ATTEMPT_LIMIT, subject);
  await retryOnConflict(() => checkCode(services, scope, code));
  await undoAttempt();
}
