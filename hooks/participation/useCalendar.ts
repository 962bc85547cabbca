import { listEventDates } from '@inkfold/core/calendar/CircleDate';
import { planIssues } from '@inkfold/core/calendar/IssuePlan';
import type { Calendar } from '@inkfold/core/calendar/scheduleDates';
import { getCalendarContract } from '@inkfold/core/contracts/calendar';
import type { Circle } from '@inkfold/core/documents/circle';
import { isItemHidden } from '@inkfold/core/removal/hideItems';
import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';

import type { Loadable } from '../data/Loadable';
import { useAsyncData } from '../data/useAsyncData';
import { useNow } from '../ui/useNow';
import { useEvents } from './useEvents';
import { useHiddenItems } from './useHiddenItems';

export interface CalendarState {
  /** Null in a circle without an open issue. */
  calendar: Calendar | null;
  /** The ids of the events whose latest write is still in the outbox. */
  pendingEventIds: string[];
  /** The events, of which the phone has a stored copy. */
  events: Loadable<unknown>;
  /** The profile birthdays, the Event posts and `printedDates`, which need a connection. */
  details: Loadable<unknown>;
}

/** Returns the circle's calendar as publication will see it, with the writes in the outbox applied. */
export function useCalendar(circle: Circle): CalendarState {
  const { backend } = useServices();
  const now = useNow();
  const circleId = circle.id;
  const hiddenItems = useHiddenItems(circleId);
  const { events, storedEvents } = useEvents(circleId);
  const details = useAsyncData([getCalendarContract.name, circleId, circle.latestIssue?.id], () =>
    backend.call(getCalendarContract, { circleId }),
  );

  const calendar = useMemo(() => {
    const { dates = [], printedDates = {} } = details.data ?? {};
    const allDates = [...dates, ...listEventDates(events, circle.kind)];
    return (
      circle.openIssue && {
        dates: allDates.filter(
          ({ source, id, authorId }) =>
            hiddenItems && !isItemHidden(hiddenItems, { type: source, id, authorId }),
        ),
        plan: planIssues(circle, circle.openIssue, now),
        printedDates,
      }
    );
  }, [circle, details.data, events, hiddenItems, now]);

  const pendingEventIds = events.filter(({ isPending }) => isPending).map(({ id }) => id);
  return { calendar, pendingEventIds, events: storedEvents, details };
}
