import { useStore } from 'zustand';

import { useShareInbox } from '@/context/ShareInboxContext';
import type { SharedContent } from '@/state/shares/ShareInbox';
import { splitSharedPhotos } from '@/state/shares/createSharedDrafts';

/** Returns the usable share for which no paper has been chosen, or null. */
export function useWaitingShare(): SharedContent | null {
  const content = useStore(useShareInbox().store, (state) => state.content);
  return content && splitSharedPhotos(content).length > 0 ? content : null;
}
