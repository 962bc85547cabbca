import { useEffect, useEffectEvent } from 'react';

import type { Loadable } from './Loadable';
import { useIsOnline } from './useIsOnline';

/** Retries a failed load when the connection returns. */
export function useRetryOnReconnect({ error, retry }: Omit<Loadable<unknown>, 'data'>): void {
  const isOnline = useIsOnline();
  const retryFailure = useEffectEvent(() => {
    if (error) retry();
  });
  useEffect(() => {
    if (isOnline) retryFailure();
  }, [isOnline]);
}
