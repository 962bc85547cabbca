import { z } from 'zod/v4';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getUserPath } from '../storage/storagePaths';

const selectionSchema = z.object({
  /** The circle that the Newsroom and Archive tabs show. */
  circleId: z.string().nullable(),
  openedIssueIds: z.array(z.string()),
});

export type SelectionStore = StoreApi<z.infer<typeof selectionSchema>>;

export function loadSelectionStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<SelectionStore> {
  const key = `${getUserPath(userId)}/selection`;
  const initialState = { circleId: null, openedIssueIds: [] };
  return loadPersistedStore(storage, key, { schema: selectionSchema }, initialState);
}

export function markIssueOpened(store: SelectionStore, issueId: string): void {
  const { openedIssueIds } = store.getState();
  if (!openedIssueIds.includes(issueId))
    store.setState({ openedIssueIds: [...openedIssueIds, issueId] });
}
