import { getErrorCode } from '@inkfold/core/errors';
import {
  notifyManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';

import type { Services } from '@/services/Services';
import { getBackoffMs } from '@/state/sync/SyncLoop';

import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<Services | null>(null);

// The default, a timer, would delay each stored photo and the start of the app by a frame.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A result lasts only while a view shows it, so none outlives a sign-out.
        gcTime: 0,
        // Many queries read the phone's storage, and the others report `offline` themselves.
        networkMode: 'always',
        // A short outage, or one of the media host alone, ends without a reconnect. The delay has no
        // jitter, because each new value would restart the timer.
        refetchInterval: ({ state }) =>
          onlineManager.isOnline() &&
          getErrorCode(state.error) === 'offline' &&
          getBackoffMs(state.errorUpdateCount + 1, () => 1),
        refetchOnReconnect: ({ state }) => state.status === 'error',
        refetchOnWindowFocus: false,
        retry: false,
      },
    },
  });
}

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const { connectivity } = services;
    const updateOnlineManager = () => onlineManager.setOnline(connectivity.isOnline());
    updateOnlineManager();
    return connectivity.subscribe(updateOnlineManager);
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
