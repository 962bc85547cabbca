import { useEffect, useEffectEvent, useState } from 'react';

import { useCounter } from '../ui/useCounter';
import type { Loadable } from './useLiveData';

/** Calls `loadData` on mount, on `retry` and when `key` changes. With a null `key` it loads nothing. */
export function useAsyncData<Value>(
  key: string | null,
  loadData: () => Promise<Value>,
): Loadable<Value> {
  const [retryCount, retry] = useCounter();
  const [result, setResult] = useState<{ requestId: string; data?: Value; error?: unknown }>();
  const requestId = key === null ? null : `${retryCount}:${key}`;
  const loadLatest = useEffectEvent(loadData);

  useEffect(() => {
    if (requestId === null) return;
    let isCurrent = true;
    loadLatest().then(
      (data) => isCurrent && setResult({ requestId, data }),
      (error: unknown) => isCurrent && setResult({ requestId, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestId]);

  const current = result?.requestId === requestId ? result : undefined;
  return { data: current?.data, error: current?.error, retry };
}
