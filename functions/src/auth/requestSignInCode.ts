import { randomInt } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
  SIGN_IN_RESEND_SECONDS,
  type requestSignInCodeContract,
} from '@inkfold/core/contracts/auth';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import { AppError } from '@inkfold/core/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@inkfold/core/time/durations';
import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { FunctionServices } from '../services/FunctionServices';
import type { PublicCall } from '../shared/createCallable';
import { getClientNetwork } from '../shared/getClientNetwork';
import { getMailErrorFields } from '../shared/getMailErrorFields';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { retryOnConflict } from '../shared/retryOnConflict';
import { renderSignInMail } from './renderSignInMail';
import { getCodeHash, getSignInStateReference } from './signInState';

const MAX_REQUESTS_PER_DAY = 10;

/** Allows 300 users behind one address two codes each. */
export const SIGN_IN_NETWORK_LIMIT: RateLimit = {
  name: 'signInNetwork',
  limit: 600,
  windowMs: HOUR_MS,
};

function assertRequestAllowed(requestTimes: number[], now: number): void {
  const [firstTime = 0] = requestTimes;
  if (requestTimes.length >= MAX_REQUESTS_PER_DAY) {
    throw new AppError('signInDailyLimit', `Reached ${MAX_REQUESTS_PER_DAY} requests in 24 hours`, {
      limit: MAX_REQUESTS_PER_DAY,
      retryAfterSeconds: Math.ceil((firstTime + DAY_MS - now) / SECOND_MS),
    });
  }
  const elapsedSeconds = Math.floor((now - (requestTimes.at(-1) ?? 0)) / SECOND_MS);
  if (elapsedSeconds < SIGN_IN_RESEND_SECONDS) {
    throw new AppError('signInResendTooSoon', `The last request was ${elapsedSeconds} s ago`, {
      retryAfterSeconds: SIGN_IN_RESEND_SECONDS - elapsedSeconds,
    });
  }
}

async function recordRequest(
  services: FunctionServices,
  email: string,
  now: number,
): Promise<void> {
  const snapshot = await getSignInStateReference(services, email).get();
  const recentTimes = snapshot.data()?.requestTimes.filter((time) => time > now - DAY_MS) ?? [];
  assertRequestAllowed(recentTimes, now);

  const requestTimes = [...recentTimes, now];
  const deleteAt = now + DAY_MS;
  await (snapshot.exists
    ? snapshot.ref.update(
        { requestTimes, deleteAt: new Date(deleteAt) },
        { lastUpdateTime: snapshot.updateTime },
      )
    : snapshot.ref.create({ requestTimes, deleteAt, code: null }));
}

/** The code is stored once its mail is sent, so a failed mail leaves the previous code valid. */
export async function requestSignInCode(
  services: FunctionServices,
  { request: { email, language }, rawRequest }: PublicCall<typeof requestSignInCodeContract>,
): Promise<ResponseOf<typeof requestSignInCodeContract>> {
  const now = services.getNow();
  const reference = getSignInStateReference(services, email);
  await consumeRateLimit(services, SIGN_IN_NETWORK_LIMIT, getClientNetwork(rawRequest));
  await retryOnConflict(() => recordRequest(services, email, now));

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await services.mailer.send(renderSignInMail(email, code, language));
  } catch (error) {
    logger.error('Sign-in mail delivery failed', getMailErrorFields(error));
    await reference.update({ requestTimes: FieldValue.arrayRemove(now) });
    throw new AppError('mailDeliveryFailed', 'Mailer.send failed');
  }

  await reference.update({
    code: {
      hash: getCodeHash(services, email, code),
      expiresAt: new Date(now + SIGN_IN_CODE_VALIDITY_MINUTES * MINUTE_MS),
      failedAttemptCount: 0,
    },
  });
  return { resendAfterSeconds: SIGN_IN_RESEND_SECONDS };
}
