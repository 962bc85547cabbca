import { DAY_MS, HOUR_MS, MINUTE_MS } from '@inkfold/core/time/durations';
import { getSupportedTimeZone } from '@inkfold/core/time/zonedTime';
import type { TFunction } from 'i18next';

import type { DeviceLocale } from '@/services/Services';

const SUNDAY_UTC = Date.UTC(2023, 0, 1);

export type Formatter = ReturnType<typeof createFormatter>;

/** Returns, for example, `New York` for `America/New_York`. */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Formats instants in the phone's time zone, and `YYYY-MM-DD` dates in none. */
export function createFormatter(t: TFunction, device: Omit<DeviceLocale, 'paperSize'>) {
  const locale = /^[A-Z]{2}$/.test(device.regionCode ?? '')
    ? `${device.language}-${device.regionCode}`
    : device.language;
  const timeOptions: Intl.DateTimeFormatOptions = {
    timeStyle: 'short',
    ...(device.uses24HourClock !== null && { hourCycle: device.uses24HourClock ? 'h23' : 'h12' }),
  };
  // Constructing an `Intl.DateTimeFormat` is slow on Hermes.
  const formats = new Map<string, Intl.DateTimeFormat>();

  function formatInstant(
    instant: number,
    timeZone: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const key = JSON.stringify([timeZone, options]);
    const format =
      formats.get(key) ??
      new Intl.DateTimeFormat(locale, { ...options, timeZone: getSupportedTimeZone(timeZone) });
    formats.set(key, format);
    return format.format(instant);
  }

  function formatWeekdayTime(instant: number, timeZone: string): string {
    return `${formatInstant(instant, timeZone, { weekday: 'long' })}, ${formatInstant(instant, timeZone, timeOptions)}`;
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
    /** `Sunday` */
    formatInstantTime: (instant: number) => formatInstant(instant, device.timeZone, timeOptions),
    formatInstantWeekday: (instant: number) =>
      formatInstant(instant, device.timeZone, { weekday: 'long' }),
    /** `weekday` 0 is Sunday. */
    formatWeekday: (weekday: number, width: 'long' | 'short' = 'long') =>
      formatInstant(SUNDAY_UTC + weekday * DAY_MS, 'UTC', { weekday: width }),
    formatClockTime: (hour: number, minute = 0) =>
      formatInstant(hour * HOUR_MS + minute * MINUTE_MS, 'UTC', timeOptions),

    /** `Sunday, 09:00`, followed by the circle's own time where that differs. */
    formatPublishTime(instant: number, circleTimeZone: string): string {
      const time = formatWeekdayTime(instant, device.timeZone);
      const circleTime = formatWeekdayTime(instant, circleTimeZone);
      if (time === circleTime) return time;
      return t('common.timeInZone', { time, circleTime, city: getZoneCity(circleTimeZone) });
    },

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
