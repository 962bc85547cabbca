import { MINUTE_MS } from '@inkfold/core/time/durations';
import { mapValues } from 'es-toolkit/object/mapValues';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod/v4';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getUserPath } from '../storage/storagePaths';
import type { UnsentTextStore } from './unsentTextStore';

/** A newer time replaces the stored one only after this long, so that a keystroke causes no second write. */
const RESOLUTION_MS = MINUTE_MS;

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
    const now = Date.now();
    const storedTimes = store.getState();
    const editTimes = mapValues(texts, (text, key) => {
      const storedTime = storedTimes[key] ?? 0;
      return text !== previousTexts[key] && now - storedTime >= RESOLUTION_MS ? now : storedTime;
    });
    if (!isEqual(editTimes, storedTimes)) store.setState(editTimes, true);
  });
  return store;
}
