import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
