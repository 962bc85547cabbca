import { z } from 'zod/v4';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getUserPath } from '../storage/storagePaths';

const MAX_ENTRY_COUNT = 100;

const readingPositionSchema = z.object({
  /** Null on the front page, and on a page without text. */
  text: z.object({ passageId: z.string(), offset: z.number() }).nullable(),
  /** Applies if `text` is null or no longer in the issue. */
  pageIndex: z.number(),
});
export type ReadingPosition = z.infer<typeof readingPositionSchema>;

const entrySchema = z.object({
  paperId: z.string(),
  /** Null for My Paper. */
  circleId: z.string().nullable(),
  position: readingPositionSchema,
});

const stateSchema = z.object({
  /** The most recent last. */
  entries: z.array(entrySchema),
});
export type ReadingPositionStore = StoreApi<z.infer<typeof stateSchema>>;

export function loadReadingPositionStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<ReadingPositionStore> {
  const key = `${getUserPath(userId)}/readingPositions`;
  return loadPersistedStore(storage, key, { schema: stateSchema }, { entries: [] });
}

export function getReadingPosition(
  store: ReadingPositionStore,
  paperId: string,
): ReadingPosition | undefined {
  return store.getState().entries.find((entry) => entry.paperId === paperId)?.position;
}

export function saveReadingPosition(
  store: ReadingPositionStore,
  entry: z.infer<typeof entrySchema>,
): void {
  const otherEntries = store.getState().entries.filter(({ paperId }) => paperId !== entry.paperId);
  store.setState({ entries: [...otherEntries, entry].slice(-MAX_ENTRY_COUNT) });
}

/** Deletes the positions in each circle that is not in `currentCircleIds`. */
export function pruneReadingPositions(
  store: ReadingPositionStore,
  currentCircleIds: string[],
): void {
  const { entries } = store.getState();
  const retainedEntries = entries.filter(
    ({ circleId }) => circleId === null || currentCircleIds.includes(circleId),
  );
  if (retainedEntries.length < entries.length) store.setState({ entries: retainedEntries });
}
