import type { Circle } from '@inkfold/core/documents/circle';
import { eventSchema, type CircleEvent } from '@inkfold/core/documents/event';
import { listPastFixtures, type PastFixture } from '@inkfold/core/fixtures/listPastFixtures';
import { getLocalTime } from '@inkfold/core/time/zonedTime';
import { useMemo } from 'react';

import { getEventsSource } from '@/services/queries/participationSources';
import type { WithPending } from '@/state/outbox/applyPendingWrites';

import type { Loadable } from '../data/Loadable';
import { useLiveData } from '../data/useLiveData';
import { useNow } from '../ui/useNow';
import { usePendingWrites } from './useOutbox';

interface EventsState {
  /** With the writes in the outbox applied. */
  events: WithPending<CircleEvent>[];
  storedEvents: Loadable<CircleEvent[]>;
}

export function useEvents(circleId: string): EventsState {
  const storedEvents = useLiveData(getEventsSource(circleId));
  const events = usePendingWrites(circleId, 'events', eventSchema, storedEvents.data);
  return { events, storedEvents };
}

/** Returns the recent matches, for which a member may want to enter a result. */
export function usePastFixtures({ id, timeZone }: Circle): PastFixture[] {
  const { events } = useEvents(id);
  const today = getLocalTime(useNow(), timeZone).date;
  return useMemo(() => listPastFixtures(events, today), [events, today]);
}
