import { HOUR_MS, MINUTE_MS } from './durations';
import { isDaytime } from './zonedTime';

const FIRST_LEAD_MS = 3 * HOUR_MS;
const LAST_LEAD_MS = 30 * MINUTE_MS;

/**
 * Returns when to warn of work that must arrive by `cutoff`: three hours before it, or the evening
 * before if that is at night in `timeZone`, and again half an hour before it.
 */
export function listWarningTimes(cutoff: number, timeZone: string): [first: number, last: number] {
  let firstTime = cutoff - FIRST_LEAD_MS;
  while (!isDaytime(firstTime, timeZone)) firstTime -= HOUR_MS;
  return [firstTime, cutoff - LAST_LEAD_MS];
}
