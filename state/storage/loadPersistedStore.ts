import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { readStoredState, writeStoredState } from './storedState';

/** Returns a store that starts from the value under `key` and saves each change. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
  initialState: State,
): Promise<StoreApi<State>> {
  const storedState = await readStoredState(storage, key, schema);
  const store = createStore<State>(() => storedState ?? initialState);
  store.subscribe((state) => {
    writeStoredState(storage, key, state).catch((error: unknown) => console.warn(error));
  });
  return store;
}
