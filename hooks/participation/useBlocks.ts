import { blockSchema, type Block } from '@inkfold/core/documents/block';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { getBlocksSource } from '@/services/queries/participationSources';
import { applyPendingWrites } from '@/state/outbox/applyPendingWrites';

import type { Loadable } from '../data/Loadable';
import { useLiveData } from '../data/useLiveData';

/** Returns the user's blocks, with the writes in the outbox applied. */
export function useBlocks(): Loadable<Block[]> {
  const { userId, outbox } = useSession();
  const stored = useLiveData(getBlocksSource(userId));
  const entries = useStore(outbox.store, (state) => state.entries);
  const data = stored.data && applyPendingWrites(stored.data, entries, 'blocks', blockSchema);
  return { ...stored, data };
}
