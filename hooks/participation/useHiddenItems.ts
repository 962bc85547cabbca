import { getItemKey } from '@inkfold/core/removal/hideItems';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';

import { useSession } from '@/context/SessionContext';
import { getOwnReportsSource } from '@/services/queries/participationSources';
import { listHiddenItems } from '@/state/participation/listHiddenItems';

import { useLiveData } from '../data/useLiveData';
import { useStableArray } from '../ui/useStableArray';
import { useOutboxEntries } from './useOutbox';

/** Returns what the user has reported or is removing. The array changes only when its items do. */
export function useHiddenItems(circleId: string | null): RedactionTarget[] {
  const { userId } = useSession();
  const reports = useLiveData(circleId === null ? null : getOwnReportsSource(circleId, userId));
  const entries = useOutboxEntries(circleId);
  return useStableArray(listHiddenItems(reports.data ?? [], entries), getItemKey);
}

/** Returns a getter for the `hiddenItems` of a PDF request: those that the server may not know yet. */
export function useUnsentHiddenItems(): () => RedactionTarget[] {
  const { outbox } = useSession();
  return () => listHiddenItems([], outbox.store.getState().entries);
}
