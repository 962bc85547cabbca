import { DAY_MS, HOUR_MS, MINUTE_MS, WEEK_MS } from '@inkfold/core/time/durations';
import { getSupportedTimeZone } from '@inkfold/core/time/zonedTime';
import type { TFunction } from 'i18next';

import type { DeviceLocale } from '@/services/Services';

const SUNDAY_UTC = Date.UTC(2023, 0, 1);
const WEEKDAY_OPTIONS: Intl.DateTimeFormatOptions = { weekday: 'long' };
const DATE_OPTIONS: Intl.DateTimeFormatOptions = { weekday: 'long', day: 'numeric', month: 'long' };

export type Formatter = ReturnType<typeof createFormatter>;

/** Returns, for example, `New York` for `America/New_York`. */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Returns whether the next occurrence of the weekday and time of `instant` is `instant` itself. */
export function isWithinOneWeek(instant: number): boolean {
  return instant - Date.now() <= WEEK_MS;
}

/** Hermes on iOS ignores `hourCycle` beside `timeStyle`, so a known clock names its components. */
function getTimeOptions(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) return { timeStyle: 'short' };
  return uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/**
 * Formats instants in the phone's time zone, and `YYYY-MM-DD` dates in none. `formats` caches each
 * `Intl.DateTimeFormat`, which is slow to construct on Hermes. Any formatters can share one cache.
 */
export function createFormatter(
  t: TFunction,
  device: Omit<DeviceLocale, 'paperSize'>,
  formats = new Map<string, Intl.DateTimeFormat>(),
) {
  const locale = /^[A-Z]{2}$/.test(device.regionCode ?? '')
    ? `${device.language}-${device.regionCode}`
    : device.language;
  const timeOptions = getTimeOptions(device.uses24HourClock);

  function formatInstant(
    instant: number,
    timeZone: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const key = JSON.stringify([locale, timeZone, options]);
    const format =
      formats.get(key) ??
      new Intl.DateTimeFormat(locale, { ...options, timeZone: getSupportedTimeZone(timeZone) });
    formats.set(key, format);
    return format.format(instant);
  }

  function formatDayTime(instant: number, timeZone: string, dayOptions = WEEKDAY_OPTIONS): string {
    return `${formatInstant(instant, timeZone, dayOptions)}, ${formatInstant(instant, timeZone, timeOptions)}`;
  }

  /** Appends the circle's own time where that differs from the phone's. */
  function formatInBothZones(
    instant: number,
    circleTimeZone: string,
    dayOptions: Intl.DateTimeFormatOptions,
  ): string {
    const time = formatDayTime(instant, device.timeZone, dayOptions);
    const circleTime = formatDayTime(instant, circleTimeZone);
    if (formatDayTime(instant, device.timeZone) === circleTime) return time;
    return t('common.timeInZone', { time, circleTime, city: getZoneCity(circleTimeZone) });
  }

  return {
    locale,
    /** `January 2027` */
    formatMonth: (date: string) =>
      formatInstant(Date.parse(date), 'UTC', { month: 'long', year: 'numeric' }),
    /** `month` 1 is January. */
    formatMonthName: (month: number) =>
      formatInstant(Date.UTC(2023, month - 1), 'UTC', { month: 'long' }),
    /** `10 January` */
    formatDayMonth: (date: string) =>
      formatInstant(Date.parse(date), 'UTC', { day: 'numeric', month: 'long' }),
    /** `10 January 2027` */
    formatDate: (date: string) => formatInstant(Date.parse(date), 'UTC', { dateStyle: 'long' }),
    /** `10 January 2027` */
    formatInstantDate: (instant: number) =>
      formatInstant(instant, device.timeZone, { dateStyle: 'long' }),
    /** `09:00` */
    formatInstantTime: (instant: number) => formatInstant(instant, device.timeZone, timeOptions),
    /** `Sunday` */
    formatInstantWeekday: (instant: number) =>
      formatInstant(instant, device.timeZone, WEEKDAY_OPTIONS),
    /** `weekday` 0 is Sunday. */
    formatWeekday: (weekday: number, width: 'long' | 'short' = 'long') =>
      formatInstant(SUNDAY_UTC + weekday * DAY_MS, 'UTC', { weekday: width }),
    /** `time` is `HH:mm`. */
    formatEventTime: (time: string) =>
      formatInstant(Date.parse(`1970-01-01T${time}Z`), 'UTC', timeOptions),
    formatClockTime: (hour: number, minute = 0) =>
      formatInstant(hour * HOUR_MS + minute * MINUTE_MS, 'UTC', timeOptions),

    /** `Sunday, 09:00`, with the date if the weekday alone would name an earlier day. */
    formatPublishTime: (instant: number, circleTimeZone: string) =>
      formatInBothZones(
        instant,
        circleTimeZone,
        isWithinOneWeek(instant) ? WEEKDAY_OPTIONS : DATE_OPTIONS,
      ),
    /** `Sunday 17 January, 09:00` */
    formatPublishDateTime: (instant: number, circleTimeZone: string) =>
      formatInBothZones(instant, circleTimeZone, DATE_OPTIONS),

    /** `2 days 14 h`, `3 h 5 min` or `12 min` */
    formatDuration(durationMs: number): string {
      const totalMs = Math.max(1, Math.ceil(durationMs / MINUTE_MS)) * MINUTE_MS;
      const dayCount = Math.floor(totalMs / DAY_MS);
      const hours = Math.floor((totalMs % DAY_MS) / HOUR_MS);
      const minutes = (totalMs % HOUR_MS) / MINUTE_MS;
      if (dayCount > 0) return t('common.durationDays', { count: dayCount, hours });
      return hours > 0
        ? t('common.durationHours', { hours, minutes })
        : t('common.durationMinutes', { minutes });
    },
  };
}
