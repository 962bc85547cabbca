import type { CircleDate } from '../calendar/CircleDate';
import { getDateInYear, getYear, isYearlyKind } from '../calendar/yearlyDates';
import { sortByTime } from '../composition/sortByTime';
import { countDays } from '../time/zonedTime';

export interface EventOccurrence {
  id: string;
  circleDate: CircleDate;
  /** `YYYY-MM-DD` */
  date: string;
  /** Days from today; negative for a one-time event that has passed. */
  dayCount: number;
}

function getNextDate({ kind, date }: CircleDate, today: string): string {
  if (!isYearlyKind(kind) || date >= today) return date;
  const dateThisYear = getDateInYear(date, getYear(today));
  return dateThisYear >= today ? dateThisYear : getDateInYear(date, getYear(today) + 1);
}

/** Returns the next occurrence of each date, soonest first, and then the past events, latest first. */
export function listEventOccurrences(dates: CircleDate[], today: string): EventOccurrence[] {
  const occurrences = sortByTime(
    dates.map((circleDate) => {
      const date = getNextDate(circleDate, today);
      return { id: circleDate.id, circleDate, date, dayCount: countDays(today, date) };
    }),
    ({ dayCount }) => dayCount,
  );
  return [
    ...occurrences.filter(({ dayCount }) => dayCount >= 0),
    ...occurrences.filter(({ dayCount }) => dayCount < 0).reverse(),
  ];
}
