import type { CircleDate } from '../calendar/CircleDate';
import { getRepetitionEnd, listOccurrenceDates } from '../calendar/listOccurrenceDates';
import { getDateInYear, getYear, isYearlyKind } from '../calendar/yearlyDates';
import { sortByTime } from '../composition/sortByTime';
import { addDays, countDays } from '../time/zonedTime';

export interface EventOccurrence {
  id: string;
  circleDate: CircleDate;
  /** `YYYY-MM-DD` */
  date: string;
  /** Days from today; negative for a one-time event that has passed. */
  dayCount: number;
}

/** Returns the next occurrence, or the last one of a series that has ended. */
function getWeeklyDate(circleDate: CircleDate, untilDate: string, today: string): string {
  const findDateInWeek = (startDate: string) =>
    listOccurrenceDates(circleDate, { startDate, endDate: addDays(startDate, 6) })[0];
  return findDateInWeek(today) ?? findDateInWeek(addDays(untilDate, -6)) ?? circleDate.date;
}

function getNextDate(circleDate: CircleDate, today: string): string {
  const { kind, date } = circleDate;
  const untilDate = getRepetitionEnd(circleDate);
  if (untilDate && date < today) return getWeeklyDate(circleDate, untilDate, today);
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
    ({ date, circleDate }) => Date.parse(`${date}T${circleDate.details?.time || '00:00'}Z`),
  );
  return [
    ...occurrences.filter(({ dayCount }) => dayCount >= 0),
    ...occurrences.filter(({ dayCount }) => dayCount < 0).reverse(),
  ];
}
