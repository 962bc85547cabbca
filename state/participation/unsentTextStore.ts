import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getUserPath } from '../storage/storagePaths';

/** What the user has entered into a field and not yet sent, by `<circleId>/<form>/<id>`. */
export type UnsentTextStore = StoreApi<Record<string, string>>;

/** The forms whose text is a letter, an answer or a question. */
const MESSAGE_FORMS = ['letter', 'weeklyAnswer', 'reply', 'question'];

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

/** Returns the keys of all texts in circles that are not in `currentCircleIds`. */
export function listFormerCircleKeys(
  texts: Record<string, string>,
  currentCircleIds: string[],
): string[] {
  return Object.keys(texts).filter(
    (key) => !currentCircleIds.some((circleId) => key.startsWith(`${circleId}/`)),
  );
}

/** Of former circles, keeps only the letters, answers and questions, which the Newsroom lists. */
export function pruneUnsentTexts(store: UnsentTextStore, currentCircleIds: string[]): void {
  const texts = store.getState();
  for (const key of listFormerCircleKeys(texts, currentCircleIds)) {
    const [, form = ''] = key.split('/');
    if (!MESSAGE_FORMS.includes(form) || !texts[key]?.trim()) clearUnsentTexts(store, key);
  }
}
