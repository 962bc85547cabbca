import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

dayjs.extend(utc);
dayjs.extend(timezone);

const DAYTIME_START_HOUR = 8;
const DAYTIME_END_HOUR = 21;

/** Zone names added since 2018, each with an older name that has the same current rules. */
const OLDER_ZONE_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

export interface LocalTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Hermes uses the phone's zone database, and throws a `RangeError` for a name that is newer. */
export function getSupportedTimeZone(timeZone: string): string {
  const olderName = OLDER_ZONE_NAMES[timeZone];
  return olderName && !isValidTimeZone(timeZone) ? olderName : timeZone;
}

function getOffsetMs(instant: number, timeZone: string): number {
  return dayjs(instant).tz(getSupportedTimeZone(timeZone)).utcOffset() * MINUTE_MS;
}

export function getLocalTime(instant: number, timeZone: string): LocalTime {
  const local = dayjs.utc(instant + getOffsetMs(instant, timeZone));
  return {
    date: local.format('YYYY-MM-DD'),
    weekday: local.day(),
    hour: local.hour(),
    minute: local.minute(),
  };
}

/**
 * Returns the instant at which the clock in `timeZone` shows `hour` on `date`. A repeated hour
 * resolves to its first occurrence, and a skipped hour to the end of the gap.
 */
export function getInstant(date: string, hour: number, timeZone: string): number {
  const wallTime = Date.parse(date) + hour * HOUR_MS;
  const withEarlierOffset = wallTime - getOffsetMs(wallTime - DAY_MS, timeZone);
  const withLaterOffset = wallTime - getOffsetMs(wallTime + DAY_MS, timeZone);
  const isExact = (instant: number) => instant + getOffsetMs(instant, timeZone) === wallTime;
  return [withEarlierOffset, withLaterOffset].find(isExact) ?? withEarlierOffset;
}

/** A user's `timeZone` is client input, so an unknown zone counts as daytime. */
export function isDaytime(instant: number, timeZone: string): boolean {
  if (!isValidTimeZone(timeZone)) return true;
  const { hour } = getLocalTime(instant, timeZone);
  return hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function countDays(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}
