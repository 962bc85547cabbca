import { useEffect, useState } from 'react';

import { useDeviceStore } from '@/context/DeviceStoreContext';
import { useServices } from '@/context/ServicesContext';
import { recordUserId } from '@/state/session/deviceStore';

/**
 * Returns the signed-in user's id, null if signed out, or undefined while unknown. It starts from
 * the stored id, because Firebase reports a restored sign-in only after a request of up to 60 s.
 */
export function useUserId(): string | null | undefined {
  const { auth } = useServices();
  const deviceStore = useDeviceStore();
  const [userId, setUserId] = useState<string | null | undefined>(
    deviceStore.getState().lastUserId ?? undefined,
  );

  useEffect(
    () =>
      auth.watchUserId((currentUserId) => {
        setUserId(currentUserId);
        recordUserId(deviceStore, currentUserId);
      }),
    [auth, deviceStore],
  );

  return userId;
}
