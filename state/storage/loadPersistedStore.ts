import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { addDefaults, type StoredFormat } from './StoredFormat';
import { readStoredState, writeStoredState } from './storedState';

/**
 * Returns a store that starts from the value under `key` and saves each change. A field that the
 * stored value lacks comes from `initialState`.
 */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  format: StoredFormat<State>,
  initialState: State,
): Promise<StoreApi<State>> {
  const schema = addDefaults(format.schema, initialState);
  const storedState = await readStoredState(storage, key, { ...format, schema });
  const store = createStore<State>(() => storedState ?? initialState);
  store.subscribe((state) => {
    writeStoredState(storage, key, format, state).catch((error: unknown) => console.warn(error));
  });
  return store;
}
