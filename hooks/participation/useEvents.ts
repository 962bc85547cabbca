import type { Circle } from '@inkfold/core/documents/circle';
import { eventSchema, type CircleEvent } from '@inkfold/core/documents/event';
import { listPastFixtures, type PastFixture } from '@inkfold/core/fixtures/listPastFixtures';
import { LIMITS } from '@inkfold/core/limits';
import { getLocalTime } from '@inkfold/core/time/zonedTime';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isNotNil } from 'es-toolkit/predicate/isNotNil';
import { useMemo, useState } from 'react';

import { getEventsSource, listCreatorEventSources } from '@/services/queries/participationSources';
import type { WithPending } from '@/state/outbox/applyPendingWrites';

import type { Loadable } from '../data/Loadable';
import { useLiveDataList } from '../data/useLiveData';
import { useNow } from '../ui/useNow';
import { usePendingWrites } from './useOutbox';

interface EventsState {
  /** With the writes in the outbox applied. */
  events: WithPending<CircleEvent>[];
  storedEvents: Loadable<CircleEvent[]>;
}

/** Returns the last creator of each page, up to the first page that is not full. */
function listLastCreatorIds(pages: (CircleEvent[] | undefined)[]): string[] {
  const creatorIds = pages.map((page) => page?.[LIMITS.datesPerMemberAndQuery - 1]?.createdBy);
  return takeWhile(creatorIds, isNotNil).filter(isNotNil);
}

/**
 * Watches the circle's events in pages. The creator at whom a full page ends gets sources of their
 * own, and the next page skips them, so nobody's events overload the phone or displace another's.
 */
function useStoredEvents(circleId: string): Loadable<CircleEvent[]> {
  const [lastCreatorIds, setLastCreatorIds] = useState<string[]>([]);
  const pages = useLiveDataList([
    getEventsSource(circleId),
    ...lastCreatorIds.map((creatorId) => getEventsSource(circleId, creatorId)),
  ]);
  const creatorLists = useLiveDataList(
    lastCreatorIds.flatMap((creatorId) => listCreatorEventSources(circleId, creatorId)),
  );
  const currentIds = listLastCreatorIds(pages.data);
  if (!isEqual(currentIds, lastCreatorIds)) setLastCreatorIds(currentIds);

  const data = useMemo(() => {
    if (!pages.data[0]) return undefined;
    const events = [...pages.data, ...creatorLists.data].flatMap((list) => list ?? []);
    return uniqBy(events, ({ id }) => id);
  }, [pages.data, creatorLists.data]);
  return {
    data,
    error: pages.error ?? creatorLists.error,
    retry() {
      pages.retry();
      creatorLists.retry();
    },
  };
}

export function useEvents(circleId: string): EventsState {
  const storedEvents = useStoredEvents(circleId);
  const events = usePendingWrites(circleId, 'events', eventSchema, storedEvents.data);
  return { events, storedEvents };
}

/** Returns the recent matches, for which a member may want to enter a result. */
export function usePastFixtures({ id, timeZone }: Circle): PastFixture[] {
  const { events } = useEvents(id);
  const today = getLocalTime(useNow(), timeZone).date;
  return useMemo(() => listPastFixtures(events, today), [events, today]);
}
