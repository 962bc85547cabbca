import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from './loadPersistedStore';
import { getUserPath } from './storagePaths';

const MAX_ENTRY_COUNT = 100;

const readingPositionSchema = z.object({
  /** Null on the front page, and on a page without text. */
  text: z.object({ passageId: z.string(), offset: z.number() }).nullable(),
  /** Applies if `text` is null or no longer in the issue. */
  pageIndex: z.number(),
});
export type ReadingPosition = z.infer<typeof readingPositionSchema>;

const stateSchema = z.object({
  /** The most recent last. */
  entries: z.array(z.object({ paperId: z.string(), position: readingPositionSchema })),
});
export type ReadingPositionStore = StoreApi<z.infer<typeof stateSchema>>;

export function loadReadingPositionStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<ReadingPositionStore> {
  return loadPersistedStore(storage, `${getUserPath(userId)}/readingPositions`, stateSchema, {
    entries: [],
  });
}

export function getReadingPosition(
  store: ReadingPositionStore,
  paperId: string,
): ReadingPosition | undefined {
  return store.getState().entries.find((entry) => entry.paperId === paperId)?.position;
}

export function saveReadingPosition(
  store: ReadingPositionStore,
  paperId: string,
  position: ReadingPosition,
): void {
  const otherEntries = store.getState().entries.filter((entry) => entry.paperId !== paperId);
  store.setState({ entries: [...otherEntries, { paperId, position }].slice(-MAX_ENTRY_COUNT) });
}
