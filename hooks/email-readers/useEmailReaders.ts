import { listEmailReadersContract, type EmailReader } from '@inkfold/core/contracts/emailReaders';
import { SECOND_MS } from '@inkfold/core/time/durations';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

import type { Loadable } from '../data/Loadable';

/** Confirmations and deliveries happen outside the app, and no client can listen to the documents. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;

function getQueryKey(circleId: string) {
  return [listEmailReadersContract.name, circleId];
}

export function useEmailReaders(circleId: string): Loadable<EmailReader[]> {
  const { backend } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: getQueryKey(circleId),
    queryFn: () => backend.call(listEmailReadersContract, { circleId }),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return { data: data?.readers, error: error ?? undefined, retry: () => void refetch() };
}

/** Returns a function that loads the list again, while the previous one stays on screen. */
export function useRefreshEmailReaders(circleId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: getQueryKey(circleId) });
}
