import { getDateInYear, getYear, YEARLY_EVENT_KINDS } from '../calendar/yearlyDates';
import { sortByTime } from '../composition/sortByTime';
import type { CircleEvent } from '../documents/event';
import { DAY_MS } from '../time/durations';

export interface EventOccurrence<Event> {
  id: string;
  event: Event;
  /** `YYYY-MM-DD` */
  date: string;
  /** Days from today; negative for a one-time event that has passed. */
  dayCount: number;
  /** Years since the event's own date. */
  yearCount: number;
}

function getNextDate({ kind, date }: CircleEvent, today: string): string {
  if (!YEARLY_EVENT_KINDS.includes(kind) || date >= today) return date;
  const dateThisYear = getDateInYear(date, getYear(today));
  return dateThisYear >= today ? dateThisYear : getDateInYear(date, getYear(today) + 1);
}

/** Returns the next occurrence of each event, soonest first, and then the past events, latest first. */
export function listEventOccurrences<Event extends CircleEvent>(
  events: Event[],
  today: string,
): EventOccurrence<Event>[] {
  const occurrences = sortByTime(
    events.map((event) => {
      const date = getNextDate(event, today);
      const dayCount = (Date.parse(date) - Date.parse(today)) / DAY_MS;
      return {
        id: event.id,
        event,
        date,
        dayCount,
        yearCount: getYear(date) - getYear(event.date),
      };
    }),
    ({ dayCount }) => dayCount,
  );
  return [
    ...occurrences.filter(({ dayCount }) => dayCount >= 0),
    ...occurrences.filter(({ dayCount }) => dayCount < 0).reverse(),
  ];
}
