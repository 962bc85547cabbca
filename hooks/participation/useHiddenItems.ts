import { getItemKey } from '@inkfold/core/removal/hideItems';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import { getBlocksSource, getOwnReportsSource } from '@/services/queries/participationSources';
import { listHiddenItems } from '@/state/participation/listHiddenItems';

import { useLiveData, useLiveDataList } from '../data/useLiveData';
import { useStableArray } from '../ui/useStableArray';

/**
 * Returns what the user has reported or is removing, and whom they have blocked. The array changes
 * only when its items do. It is undefined until the phone has a copy of both, or has failed to get
 * one, so that a stored issue still opens offline.
 */
export function useHiddenItemsOfCircles(circleIds: string[]): RedactionTarget[] | undefined {
  const { userId, outbox } = useSession();
  const reports = useLiveDataList(circleIds.map((id) => getOwnReportsSource(id, userId)));
  const blocks = useLiveData(getBlocksSource(userId));
  const entries = useStore(
    outbox.store,
    useShallow((state) =>
      state.entries.filter(
        ({ kind, circleId }) => kind === 'block' || circleIds.includes(circleId),
      ),
    ),
  );
  const knownReports = reports.data.flatMap((circleReports) => circleReports ?? []);
  const items = useStableArray(
    listHiddenItems(knownReports, blocks.data ?? [], entries),
    getItemKey,
  );
  const areReportsLoading = reports.data.includes(undefined) && !reports.error;
  const areBlocksLoading = !blocks.data && !blocks.error;
  return areReportsLoading || areBlocksLoading ? undefined : items;
}

export function useHiddenItems(circleId: string | null): RedactionTarget[] | undefined {
  return useHiddenItemsOfCircles(circleId === null ? [] : [circleId]);
}

/** Returns a getter for the `hiddenItems` of a PDF request: those that the server may not know yet. */
export function useUnsentHiddenItems(): () => RedactionTarget[] {
  const { outbox } = useSession();
  return () => listHiddenItems([], [], outbox.store.getState().entries);
}
