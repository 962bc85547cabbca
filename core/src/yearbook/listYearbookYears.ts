import { rangeRight } from 'es-toolkit/math/rangeRight';

import { getYear } from '../calendar/yearlyDates';
import type { Circle } from '../documents/circle';
import { getLocalTime } from '../time/zonedTime';

/**
 * Returns the years from that of the latest issue back to the circle's first. The default is the
 * latest, except in January, when it is the finished year.
 */
export function listYearbookYears(
  { createdAt, latestIssue, timeZone }: Pick<Circle, 'createdAt' | 'latestIssue' | 'timeZone'>,
  now: number,
) {
  const getDate = (instant: number) => getLocalTime(instant, timeZone).date;
  const today = getDate(now);
  const currentYear = getYear(today);
  const latestYear = getYear(getDate(latestIssue?.publishAt ?? now));
  const years = rangeRight(Math.min(getYear(getDate(createdAt)), latestYear), latestYear + 1);
  const isJanuary = today.startsWith(`${currentYear}-01`);
  const defaultYear = isJanuary && years.includes(currentYear - 1) ? currentYear - 1 : latestYear;
  return { years, currentYear, defaultYear };
}
