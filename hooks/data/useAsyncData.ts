import type { Contract, RequestInput, ResponseOf } from '@inkfold/core/contracts/Contract';
import { skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

import type { Loadable } from './Loadable';

/**
 * Calls `loadData` on mount, on `retry`, when `queryKey` changes, and after a failure when the
 * connection returns. Views with the same `queryKey` share the result. Null loads nothing.
 */
export function useAsyncData<Value>(
  queryKey: QueryKey | null,
  loadData: () => Promise<Value>,
): Loadable<Value> {
  const queryClient = useQueryClient();
  const { data, error } = useQuery({
    queryKey: queryKey ?? [],
    queryFn: queryKey ? loadData : skipToken,
  });
  return {
    data,
    error: error ?? undefined,
    retry: () => void queryClient.resetQueries({ queryKey: queryKey ?? [], exact: true }),
  };
}

/** Loads the response of a callable that only reads. With a null `request` it calls nothing. */
export function useCallable<C extends Contract>(
  contract: C,
  request: RequestInput<C> | null,
): Loadable<ResponseOf<C> | undefined> {
  const { backend } = useServices();
  return useAsyncData(request === null ? null : [contract.name, request], async () =>
    request === null ? undefined : backend.call(contract, request),
  );
}
