import { range } from 'es-toolkit/math/range';

import { WEEK_DAY_COUNT } from '../time/durations';
import { addDays, countDays } from '../time/zonedTime';
import type { CircleDate } from './CircleDate';
import { getDateInYear, getYear, isYearlyKind } from './yearlyDates';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the last day on which a weekly event can occur, or null if the date does not recur weekly. */
export function getRepetitionEnd({ date, details }: CircleDate): string | null {
  return details?.repeatsUntil && details.repeatsUntil > date ? details.repeatsUntil : null;
}

/** The cost depends on `dateRange`, not on the length of the series. */
function listWeeklyDates(firstDate: string, untilDate: string, dateRange: DateRange): string[] {
  const { startDate, endDate } = dateRange;
  const countWeeks = (date: string) => countDays(firstDate, date) / WEEK_DAY_COUNT;
  const firstIndex = Math.max(0, Math.ceil(countWeeks(startDate)));
  const lastIndex = Math.floor(countWeeks(untilDate < endDate ? untilDate : endDate));
  return range(firstIndex, lastIndex + 1).map((index) =>
    addDays(firstDate, index * WEEK_DAY_COUNT),
  );
}

/** Returns the days in `dateRange` on which `circleDate` occurs, in ascending order. */
export function listOccurrenceDates(circleDate: CircleDate, dateRange: DateRange): string[] {
  const { kind, date } = circleDate;
  const { startDate, endDate } = dateRange;
  const untilDate = getRepetitionEnd(circleDate);
  if (untilDate) return listWeeklyDates(date, untilDate, dateRange);
  const candidates = isYearlyKind(kind)
    ? range(getYear(startDate), getYear(endDate) + 1).map((year) => getDateInYear(date, year))
    : [date];
  return candidates.filter((day) => day >= date && day >= startDate && day <= endDate);
}
