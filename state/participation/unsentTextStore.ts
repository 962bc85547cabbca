import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from '../loadPersistedStore';
import { getUserPath } from '../storagePaths';

/** What the user has entered into a field and not yet sent, by `<circleId>/<form>/<id>`. */
export type UnsentTextStore = StoreApi<Record<string, string>>;

export function loadUnsentTextStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<UnsentTextStore> {
  const schema = z.record(z.string(), z.string());
  return loadPersistedStore(storage, `${getUserPath(userId)}/unsentTexts`, schema, {});
}

/** Deletes the text under `key` and those under `key/`. */
export function clearUnsentTexts(store: UnsentTextStore, key: string): void {
  const entries = Object.entries(store.getState()).filter(
    ([candidate]) => !`${candidate}/`.startsWith(`${key}/`),
  );
  store.setState(Object.fromEntries(entries), true);
}
