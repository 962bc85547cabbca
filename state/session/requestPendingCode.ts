import { SIGN_IN_RESEND_SECONDS } from '@inkfold/core/contracts/auth';
import { AppError } from '@inkfold/core/errors';
import { SECOND_MS } from '@inkfold/core/time/durations';

import type { PendingCode } from './deviceStore';

/** Runs `sendCode`. If the server refuses it as too soon, the code of the last minute is pending. */
export async function requestPendingCode(
  email: string,
  sendCode: () => Promise<unknown>,
): Promise<PendingCode> {
  try {
    await sendCode();
    return { email, requestedAt: Date.now(), isEarlierCode: false };
  } catch (error) {
    if (!(error instanceof AppError) || error.code !== 'signInResendTooSoon') throw error;
    const { retryAfterSeconds = SIGN_IN_RESEND_SECONDS } = error.params;
    const requestedAt = Date.now() - (SIGN_IN_RESEND_SECONDS - retryAfterSeconds) * SECOND_MS;
    return { email, requestedAt, isEarlierCode: true };
  }
}
