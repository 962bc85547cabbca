import { z } from 'zod/v4';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { draftFieldsSchema } from '../drafts/Draft';
import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getUserPath } from '../storage/storagePaths';

const pendingPickSchema = z.object({
  circleId: z.string(),
  maxCount: z.number(),
  /** Null for the circle's cartoon. `fields` recreates a blank draft, which is not stored. */
  draft: z.object({ id: z.string(), fields: draftFieldsSchema }).nullable(),
});
/** Where the photos of the open picker belong, in case Android kills the app meanwhile. */
export type PendingPick = z.infer<typeof pendingPickSchema>;

const stateSchema = z.object({ pick: pendingPickSchema.nullable() });
export type PendingPickStore = StoreApi<z.infer<typeof stateSchema>>;

export function loadPendingPickStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<PendingPickStore> {
  const key = `${getUserPath(userId)}/pendingPick`;
  return loadPersistedStore(storage, key, { schema: stateSchema }, { pick: null });
}
