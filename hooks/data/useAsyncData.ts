import { skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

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
