import { AppError } from '@inkfold/core/errors';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import type { LiveSource } from '@/services/queries/LiveSource';
import { parseSnapshotJson } from '@/state/sync/SnapshotCache';

import { useCounter } from '../ui/useCounter';
import { useStableArray } from '../ui/useStableArray';
import type { Loadable } from './Loadable';
import { useIsOnline } from './useIsOnline';

const OFFLINE_ERROR = new AppError('offline', 'No stored copy and no connection');

export interface LiveData<Value> extends Loadable<Value> {
  /** False while `data` is only the stored copy. */
  isConfirmed: boolean;
}

/** Watches several sources. `data` has one entry a source, which is undefined until it has loaded. */
export function useLiveDataList<Value>(
  inputSources: LiveSource<Value>[],
): LiveData<(Value | undefined)[]> & { data: (Value | undefined)[] } {
  const { snapshots } = useSession();
  const isOnline = useIsOnline();
  const sources = useStableArray(inputSources, (source) => snapshots.getKey(source));
  const [retryCount, retry] = useCounter();

  useEffect(() => {
    const unsubscribers = sources.map((source) => snapshots.watch(source));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [snapshots, sources, retryCount]);

  const entries = useStore(
    snapshots.store,
    useShallow((state) => sources.map((source) => state[snapshots.getKey(source)])),
  );
  const data = useMemo(
    () => sources.map((source, index) => parseSnapshotJson(source, entries[index]?.json)),
    [sources, entries],
  );
  const isUnavailable = !isOnline && data.includes(undefined);
  return {
    data,
    error:
      entries.find((entry) => entry?.error)?.error ?? (isUnavailable ? OFFLINE_ERROR : undefined),
    isConfirmed: entries.every((entry) => entry?.isConfirmed),
    retry,
  };
}

/** Returns the stored copy of `source` at once, and then follows the server. Null watches nothing. */
export function useLiveData<Value>(source: LiveSource<Value> | null): LiveData<Value> {
  const list = useLiveDataList(source ? [source] : []);
  return { ...list, data: list.data[0] };
}
