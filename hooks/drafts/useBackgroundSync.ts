import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';

/** Sends unsent work for as long as the user is signed in. */
export function useBackgroundSync(): void {
  const { sync } = useSession();
  useEffect(() => sync.start(), [sync]);
}
