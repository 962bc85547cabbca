import { HOUR_MS, MINUTE_MS } from './durations';
import { isDaytime } from './zonedTime';

const FIRST_LEAD_MS = 3 * HOUR_MS;
const SECOND_LEAD_MS = 30 * MINUTE_MS;
const FALLBACK_LEAD_MS = 5 * MINUTE_MS;

/** Returns the time three hours before `cutoff`, or on the evening before if that is at night in `timeZone`. */
export function getFirstWarningTime(cutoff: number, timeZone: string): number {
  let time = cutoff - FIRST_LEAD_MS;
  while (!isDaytime(time, timeZone)) time -= HOUR_MS;
  return time;
}

/** Returns when to warn of work that must arrive by `cutoff`. Some of the times can be before `now`. */
export function listWarningTimes(cutoff: number, timeZone: string, now: number): number[] {
  const secondTime = cutoff - SECOND_LEAD_MS;
  if (secondTime <= now) return [cutoff - FALLBACK_LEAD_MS];
  return [getFirstWarningTime(cutoff, timeZone), secondTime];
}
