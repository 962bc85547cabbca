import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import type { Draft } from '@/state/drafts/Draft';
import type { OutboxEntry } from '@/state/outbox/OutboxEntry';
import { listTypedEntries, type UnsentTextKey } from '@/state/participation/unsentTextStore';

import { useDraftList } from '../drafts/useDrafts';
import { useOwnMemberships } from './useCircles';

export interface FormerWork {
  drafts: Draft[];
  entries: OutboxEntry[];
  textKeys: UnsentTextKey[];
}

/** Returns the unprinted work for circles that the user is no longer in, or only for `onlyCircleId`. */
export function useFormerCircleWork(onlyCircleId?: string): FormerWork {
  const { outbox, unsentTexts } = useSession();
  const { list } = useDraftList();
  const entries = useStore(outbox.store, (state) => state.entries);
  const memberships = useOwnMemberships().data;
  const isFormer = ({ circleId }: { circleId: string }) =>
    (!onlyCircleId || circleId === onlyCircleId) &&
    memberships?.every((membership) => membership.circleId !== circleId);
  // Selects the keys, so that typing in a form of a current circle causes no render.
  const textKeys = useStore(
    unsentTexts,
    useShallow((texts) =>
      listTypedEntries(texts)
        .filter(isFormer)
        .map(({ key }) => key),
    ),
  );
  return {
    drafts: list.filter((draft) => isFormer(draft) && draft.intent !== 'delete'),
    entries: entries.filter((entry) => entry.refusal && isFormer(entry)),
    textKeys,
  };
}
