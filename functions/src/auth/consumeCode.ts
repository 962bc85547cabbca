import { timingSafeEqual } from 'node:crypto';

import { AppError } from '@inkfold/core/errors';
import { DAY_MS } from '@inkfold/core/time/durations';

import type { FunctionServices } from '../services/FunctionServices';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { retryOnConflict } from '../shared/retryOnConflict';
import { assertHashSecret } from './assertHashSecret';
import { getCodeHash, getCodeStateReference, type CodeScope } from './codeState';

const MAX_ATTEMPT_COUNT = 5;

/** For an address and a purpose. It bounds the guesses that all networks together can make. */
export const WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrongCodes',
  limit: 50,
  windowMs: DAY_MS,
  errorCode: 'signInDailyLimit',
};

/** Counted for each address and network, so that a stranger exhausts only their own share. */
export const NETWORK_WRONG_CODE_LIMIT: RateLimit = {
  name: 'networkWrongCodes',
  limit: 10,
  windowMs: DAY_MS,
  errorCode: 'signInDailyLimit',
};

type CodeCheck = { isRight: true } | { isRight: false; remainingAttemptCount: number };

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
): Promise<CodeCheck> {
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
    return { isRight: true };
  }

  const failedAttemptCount = storedCode.failedAttemptCount + 1;
  await snapshot.ref.update({ 'code.failedAttemptCount': failedAttemptCount }, precondition);
  return { isRight: false, remainingAttemptCount: MAX_ATTEMPT_COUNT - failedAttemptCount };
}

/** Counts before the check, so that concurrent guesses cannot pass a limit. Only a wrong code stays counted. */
async function checkCodeWithinLimits(
  services: FunctionServices,
  scope: CodeScope,
  code: string,
  network: string,
): Promise<CodeCheck> {
  const { email, purpose } = scope;
  const undoCounts: (() => Promise<void>)[] = [];
  let isWrong = false;
  try {
    undoCounts.push(
      await consumeRateLimit(services, NETWORK_WRONG_CODE_LIMIT, `${email}:${network}`),
    );
    undoCounts.push(await consumeRateLimit(services, WRONG_CODE_LIMIT, `${email}:${purpose}`));
    const check = await retryOnConflict(() => checkCode(services, scope, code));
    isWrong = !check.isRight;
    return check;
  } finally {
    if (!isWrong) await Promise.all(undoCounts.map((undoCount) => undoCount()));
  }
}

/** Marks `code` as used, or throws if it is not the valid code of `scope`. */
export async function consumeCode(
  services: FunctionServices,
  scope: CodeScope,
  code: string,
  network: string,
): Promise<void> {
  await assertHashSecret(services);
  const check = await checkCodeWithinLimits(services, scope, code, network);
  if (check.isRight) return;
  const { remainingAttemptCount } = check;
  if (remainingAttemptCount === 0) throw createAttemptsExceededError();
  throw new AppError('signInCodeWrong', 'code does not match the stored hash', {
    remainingAttemptCount,
  });
}
