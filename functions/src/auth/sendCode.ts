import { randomInt } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
  SIGN_IN_RESEND_SECONDS,
} from '@inkfold/core/contracts/auth';
import { AppError } from '@inkfold/core/errors';
import type { Language } from '@inkfold/core/primitives';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@inkfold/core/time/durations';
import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { FunctionServices, Mail } from '../services/FunctionServices';
import { getMailErrorFields } from '../shared/getMailErrorFields';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { retryOnConflict } from '../shared/retryOnConflict';
import { assertHashSecret } from './assertHashSecret';
import { getCodeHash, getCodeStateReference, type CodeScope } from './codeState';
import { renderCodeMail } from './renderCodeMail';

/** For an address and a purpose. It bounds the mails that all networks together can cause. */
const MAX_REQUESTS_PER_DAY = 50;

/** Counted for each address and network, so that a stranger exhausts only their own share. */
const REQUESTER_LIMIT: RateLimit = {
  name: 'codeRequester',
  limit: 10,
  windowMs: DAY_MS,
  errorCode: 'signInDailyLimit',
};

/** For the whole service. It protects the SMTP account's quota and reputation. */
export const CODE_MAIL_LIMIT: RateLimit = {
  name: 'codeMails',
  limit: 3000,
  windowMs: HOUR_MS,
  errorCode: 'signInUnavailable',
};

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
  scope: CodeScope,
  now: number,
): Promise<void> {
  const snapshot = await getCodeStateReference(services, scope).get();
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

async function sendMail(services: FunctionServices, mail: Mail): Promise<void> {
  const undoCount = await consumeRateLimit(services, CODE_MAIL_LIMIT, 'all').catch(
    (error: unknown) => {
      logger.error('CODE_MAIL_LIMIT refused a mail', error);
      throw error;
    },
  );
  try {
    await services.mailer.send(mail);
  } catch (error) {
    logger.error('Sign-in mail delivery failed', getMailErrorFields(error));
    await undoCount();
    throw new AppError('mailDeliveryFailed', 'Mailer.send failed');
  }
}

/** The code is stored once its mail is sent, so a failed mail leaves the previous code valid. */
async function issueCode(
  services: FunctionServices,
  scope: CodeScope,
  language: Language,
): Promise<void> {
  const now = services.getNow();
  const reference = getCodeStateReference(services, scope);
  await retryOnConflict(() => recordRequest(services, scope, now));

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await sendMail(services, renderCodeMail(scope, code, language));
  } catch (error) {
    await reference.update({ requestTimes: FieldValue.arrayRemove(now) });
    throw error;
  }
  await reference.update({
    code: {
      hash: getCodeHash(services, scope, code),
      expiresAt: new Date(now + SIGN_IN_CODE_VALIDITY_MINUTES * MINUTE_MS),
      failedAttemptCount: 0,
    },
  });
}

/** Mails a one-time code. Neither the result nor the mail depends on whether the address has an account. */
export async function sendCode(
  services: FunctionServices,
  scope: CodeScope,
  language: Language,
  network: string,
): Promise<void> {
  await Promise.all([
    assertHashSecret(services),
    consumeRateLimit(services, SIGN_IN_NETWORK_LIMIT, network),
  ]);
  const undoRequest = await consumeRateLimit(
    services,
    REQUESTER_LIMIT,
    `${scope.email}:${network}`,
  );
  try {
    await issueCode(services, scope, language);
  } catch (error) {
    await undoRequest();
    throw error;
  }
}
