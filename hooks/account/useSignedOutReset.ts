import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { resetDevice } from '@/state/session/resetDevice';

import { useIsOnline } from '../data/useIsOnline';
import { useLanguage } from '../ui/useLanguage';

/** Resets the device however the sign-in ended, and again on reconnect, which Android needs. */
export function useSignedOutReset(isSignedOut: boolean): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const language = useLanguage();
  useEffect(() => {
    if (!isSignedOut) return;
    resetDevice(services, language).catch((error: unknown) =>
      console.warn('Resetting the device failed', error),
    );
  }, [isSignedOut, isOnline, services, language]);

  // Not repeated on reconnect: that could delete the sample issue's PDF while it is being shared.
  useEffect(() => {
    if (!isSignedOut) return;
    services.fileSharing
      .deleteFiles()
      .catch((error: unknown) => console.warn('Deleting the exported files failed', error));
  }, [isSignedOut, services]);
}
