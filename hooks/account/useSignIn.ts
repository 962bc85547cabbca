import { requestSignInCodeContract, verifySignInCodeContract } from '@inkfold/core/contracts/auth';
import { TERMS_VERSION } from '@inkfold/core/legal/legalTexts';
import { useRef } from 'react';

import { useDeviceStore } from '@/context/DeviceStoreContext';
import { useServices } from '@/context/ServicesContext';
import { requestPendingCode } from '@/state/session/requestPendingCode';

import { useLanguage } from '../ui/useLanguage';

interface VerifiedCode {
  email: string;
  code: string;
  customToken: string;
  emailRevision: number;
}

export function useSignIn() {
  const { auth, backend, getDeviceLocale } = useServices();
  const deviceStore = useDeviceStore();
  const language = useLanguage();
  // A code works once, so a retry after a failed sign-in must reuse its token.
  const verified = useRef<VerifiedCode>(null);

  /** Resolves to whether a code was sent. If not, the user can still enter the one from the last minute. */
  async function requestCode(email: string): Promise<boolean> {
    const pendingSignIn = await requestPendingCode(email, () =>
      backend.call(requestSignInCodeContract, { email, language }),
    );
    deviceStore.setState({ pendingSignIn });
    return !pendingSignIn.isEarlierCode;
  }

  async function verifyCode(email: string, code: string): Promise<void> {
    if (verified.current?.code !== code || verified.current.email !== email) {
      const { timeZone } = getDeviceLocale();
      const request = { email, code, language, timeZone, termsVersion: TERMS_VERSION };
      verified.current = {
        email,
        code,
        ...(await backend.call(verifySignInCodeContract, request)),
      };
    }
    const { customToken, emailRevision } = verified.current;
    await auth.signInWithToken(customToken);
    deviceStore.setState({
      pendingSignIn: null,
      signedInEmail: email,
      signedInEmailRevision: emailRevision,
    });
  }

  return { requestCode, verifyCode };
}
