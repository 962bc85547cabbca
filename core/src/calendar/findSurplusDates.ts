import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';

import { applyQuota } from '../composition/applyQuota';
import { LIMITS } from '../limits';
import type { CircleDate } from './CircleDate';
import { getRepetitionEnd } from './listOccurrenceDates';
import { getYear, isYearlyKind } from './yearlyDates';

export const DATE_QUOTA = { authorLimit: LIMITS.datesPerMember, totalLimit: LIMITS.datesPerCircle };
export const WEEKLY_DATE_QUOTA = {
  authorLimit: LIMITS.weeklyDatesPerMember,
  totalLimit: LIMITS.weeklyDatesPerCircle,
};

/** For a yearly date, returns its next day from `startDate`. A sort key, so 29 February needs no check. */
function getSortDate({ kind, date }: CircleDate, startDate: string): string {
  if (!isYearlyKind(kind) || date >= startDate) return date;
  const year = getYear(startDate);
  const monthDay = date.slice('YYYY'.length);
  return `${year}${monthDay}` >= startDate ? `${year}${monthDay}` : `${year + 1}${monthDay}`;
}

/**
 * Returns the events that exceed a member's or the circle's limit, which are the most distant ones.
 * They print only once they are within the limits. An event that ended before `startDate` does not count.
 */
export function findSurplusDates(dates: CircleDate[], startDate: string): Set<CircleDate> {
  const currentEvents = dates.filter(
    (circleDate) =>
      circleDate.source === 'event' &&
      (getRepetitionEnd(circleDate) ?? getSortDate(circleDate, startDate)) >= startDate,
  );
  const [weeklyEvents, otherEvents] = partition(
    sortBy(currentEvents, [(circleDate) => getSortDate(circleDate, startDate), 'id']),
    (circleDate) => getRepetitionEnd(circleDate) !== null,
  );
  const acceptedEvents = new Set([
    ...applyQuota(weeklyEvents, WEEKLY_DATE_QUOTA).acceptedItems,
    ...applyQuota(otherEvents, DATE_QUOTA).acceptedItems,
  ]);
  return new Set(currentEvents.filter((circleDate) => !acceptedEvents.has(circleDate)));
}
