import {
  requestSignInCodeContract,
  SIGN_IN_RESEND_SECONDS,
  verifySignInCodeContract,
} from '@inkfold/core/contracts/auth';
import { AppError } from '@inkfold/core/errors';
import { SECOND_MS } from '@inkfold/core/time/durations';
import { useRef } from 'react';

import { useDeviceStore } from '@/context/DeviceStoreContext';
import { useServices } from '@/context/ServicesContext';

import { useLanguage } from '../ui/useLanguage';

export function useSignIn() {
  const { auth, backend, getDeviceLocale } = useServices();
  const deviceStore = useDeviceStore();
  const language = useLanguage();
  // A code works once, so a retry after a failed sign-in must reuse its token.
  const verified = useRef<{ code: string; customToken: string }>(null);

  /** Resolves to whether a code was sent. If not, the user can still enter the one from the last minute. */
  async function requestCode(email: string): Promise<boolean> {
    try {
      await backend.call(requestSignInCodeContract, { email, language });
      deviceStore.setState({
        pendingSignIn: { email, requestedAt: Date.now(), isEarlierCode: false },
      });
      return true;
    } catch (error) {
      if (!(error instanceof AppError) || error.code !== 'signInResendTooSoon') throw error;
      const { retryAfterSeconds = SIGN_IN_RESEND_SECONDS } = error.params;
      const requestedAt = Date.now() - (SIGN_IN_RESEND_SECONDS - retryAfterSeconds) * SECOND_MS;
      deviceStore.setState({ pendingSignIn: { email, requestedAt, isEarlierCode: true } });
      return false;
    }
  }

  async function verifyCode(email: string, code: string): Promise<void> {
    if (verified.current?.code !== code) {
      const { timeZone } = getDeviceLocale();
      verified.current = {
        code,
        ...(await backend.call(verifySignInCodeContract, { email, code, language, timeZone })),
      };
    }
    await auth.signInWithToken(verified.current.customToken);
    deviceStore.setState({ pendingSignIn: null, signedInEmail: email });
  }

  return { requestCode, verifyCode };
}
