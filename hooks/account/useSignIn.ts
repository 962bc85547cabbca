import { requestSignInCodeContract, verifySignInCodeContract } from '@inkfold/core/contracts/auth';
import { getErrorCode } from '@inkfold/core/errors';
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

  async function requestCode(email: string): Promise<void> {
    try {
      await backend.call(requestSignInCodeContract, { email, language });
    } catch (error) {
      // The code of the earlier request is still valid, so the user can go on to enter it.
      if (getErrorCode(error) !== 'signInResendTooSoon') throw error;
    }
    deviceStore.setState({ pendingSignIn: { email, requestedAt: Date.now() } });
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
    deviceStore.setState({ pendingSignIn: null });
  }

  return { requestCode, verifyCode };
}
