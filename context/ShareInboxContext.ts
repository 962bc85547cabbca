import { createContext } from 'react';

import type { ShareInbox } from '@/state/shares/ShareInbox';

import { useRequiredContext } from './useRequiredContext';

export const ShareInboxContext = createContext<ShareInbox | null>(null);

export function useShareInbox(): ShareInbox {
  return useRequiredContext(ShareInboxContext, 'ShareInboxContext');
}
