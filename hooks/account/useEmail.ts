import {
  confirmEmailChangeContract,
  requestEmailChangeContract,
} from '@inkfold/core/contracts/auth';

import { useDeviceState, useDeviceStore } from '@/context/DeviceStoreContext';
import { useServices } from '@/context/ServicesContext';
import { requestPendingCode } from '@/state/session/requestPendingCode';

import { useLanguage } from '../ui/useLanguage';
import { useUser } from './useUser';

/** Returns null if this phone has not stored the user's address, or another phone has changed it since. */
export function useOwnEmail(): string | null {
  const email = useDeviceState('signedInEmail');
  const storedRevision = useDeviceState('signedInEmailRevision');
  const currentRevision = useUser().data?.emailRevision ?? 0;
  return storedRevision >= currentRevision ? email : null;
}

/** `onConfirmed` receives an address once the server has confirmed that it is the user's. */
export function useEmailChange(onConfirmed: (email: string) => void) {
  const { backend } = useServices();
  const deviceStore = useDeviceStore();
  const language = useLanguage();

  function storeEmail(email: string, emailRevision: number): void {
    deviceStore.setState({
      pendingEmailChange: null,
      signedInEmail: email,
      signedInEmailRevision: emailRevision,
    });
    onConfirmed(email);
  }

  /** Resolves to whether a code was sent. The user's own address needs none. */
  async function requestCode(email: string): Promise<boolean> {
    let ownRevision: number | null = null;
    const pendingEmailChange = await requestPendingCode(email, async () => {
      const response = await backend.call(requestEmailChangeContract, { email, language });
      ownRevision = response.emailRevision;
    });
    if (ownRevision !== null) {
      storeEmail(email, ownRevision);
      return false;
    }
    deviceStore.setState({ pendingEmailChange });
    return !pendingEmailChange.isEarlierCode;
  }

  async function verifyCode(email: string, code: string): Promise<void> {
    const { emailRevision } = await backend.call(confirmEmailChangeContract, { email, code });
    storeEmail(email, emailRevision);
  }

  return { requestCode, verifyCode };
}
