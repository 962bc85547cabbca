import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod/v4';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getUserPath } from '../storage/storagePaths';
import type { UnsentTextStore } from './unsentTextStore';

const editTimesSchema = z.record(z.string(), z.number());

/** The time of the last change of each unsent text, by its key. */
export type EditTimeStore = StoreApi<z.infer<typeof editTimesSchema>>;

/** Returns a store that follows `unsentTexts`. */
export async function loadEditTimeStore(
  storage: KeyValueStorage,
  userId: string,
  unsentTexts: UnsentTextStore,
): Promise<EditTimeStore> {
  const storageKey = `${getUserPath(userId)}/editTimes`;
  const store = await loadPersistedStore(storage, storageKey, { schema: editTimesSchema }, {});
  unsentTexts.subscribe((texts, previousTexts) => {
    const editTimes = mapValues(texts, (text, key) =>
      text === previousTexts[key] ? (store.getState()[key] ?? 0) : Date.now(),
    );
    store.setState(editTimes, true);
  });
  return store;
}
