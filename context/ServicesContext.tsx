import {
  notifyManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';

import type { Services } from '@/services/Services';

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
