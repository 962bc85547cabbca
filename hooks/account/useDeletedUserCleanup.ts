import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { clearDeletedUsers } from '@/state/session/otherUsers';

import { useIsOnline } from '../data/useIsOnline';

/** At each connection, deletes what this phone keeps for earlier users whose accounts are gone. */
export function useDeletedUserCleanup(): void {
  const services = useServices();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    clearDeletedUsers(services, userId).catch((error: unknown) =>
      console.warn('Clearing the data of deleted users failed', error),
    );
  }, [services, userId, isOnline]);
}
