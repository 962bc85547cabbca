import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { parseJson } from './parseJson';

const STORAGE_VERSION = 1;

/**
 * Returns a store that starts from the value under `key` and saves each change. A stored value
 * that `schema` rejects is kept under `<key>.unreadable` instead of being overwritten.
 */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
  initialState: State,
): Promise<StoreApi<State>> {
  const json = await storage.getItem(key);
  const stored = z
    .object({ version: z.literal(STORAGE_VERSION), state: schema })
    .safeParse(parseJson(json)).data;
  if (json !== null && !stored) await storage.setItem(`${key}.unreadable`, json);

  const store = createStore<State>(() => stored?.state ?? initialState);
  store.subscribe((state) => {
    storage
      .setItem(key, JSON.stringify({ version: STORAGE_VERSION, state }))
      .catch((error: unknown) => console.warn(`Saving ${key} failed`, error));
  });
  return store;
}
