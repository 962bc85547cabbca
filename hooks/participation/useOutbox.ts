import { useMemo } from 'react';
import type { z } from 'zod/v4';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import { applyPendingWrites, type WithPending } from '@/state/outbox/applyPendingWrites';
import type { OutboxEntry } from '@/state/outbox/OutboxEntry';

/** Returns the circle's entries, oldest first, in every status. */
export function useOutboxEntries(circleId: string | null): OutboxEntry[] {
  return useStore(
    useSession().outbox.store,
    useShallow(({ entries }) => entries.filter((entry) => entry.circleId === circleId)),
  );
}

/** Returns `documents` with the circle's unsent sets and deletes in `collection` applied. */
export function usePendingWrites<Value extends { id: string }>(
  circleId: string,
  collection: string,
  schema: z.ZodType<Value>,
  documents: Value[] | undefined,
): WithPending<Value>[] {
  const entries = useOutboxEntries(circleId);
  return useMemo(
    () => applyPendingWrites(documents ?? [], entries, collection, schema),
    [documents, entries, collection, schema],
  );
}
