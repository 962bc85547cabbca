import type { Circle } from '../documents/circle';
import { addDays, getInstant, getLocalTime } from './zonedTime';

export type Schedule = Pick<Circle, 'publishWeekday' | 'publishHour' | 'timeZone'>;

export const SPECIAL_EDITION_HOUR = 8;

/** Returns the first publication time that is later than `after`. */
export function getNextPublishTime(
  { publishWeekday, publishHour, timeZone }: Schedule,
  after: number,
): number {
  const { date, weekday } = getLocalTime(after, timeZone);
  const dayCount = (publishWeekday - weekday + 7) % 7;
  const candidate = getInstant(addDays(date, dayCount), publishHour, timeZone);
  return candidate > after
    ? candidate
    : getInstant(addDays(date, dayCount + 7), publishHour, timeZone);
}

export function getEditionPublishTime(editionDate: string, timeZone: string): number {
  return getInstant(editionDate, SPECIAL_EDITION_HOUR, timeZone);
}
