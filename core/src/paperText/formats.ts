import dayjs from 'dayjs';
import 'dayjs/locale/de';

import type { Language } from '../primitives';

const EVENT_TIME = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d))?$/;

/** `dayAndMonth` is a dayjs pattern such as `D MMMM`. Calendar dates are formatted without a time zone. */
export function createDateFormats(
  language: Language,
  dayAndMonth: string,
  formatTime: (time: string) => string,
) {
  const createFormat = (pattern: string) => (date: string) =>
    dayjs(date).locale(language).format(pattern);
  const formatDay = createFormat(`dddd, ${dayAndMonth}`);
  return {
    formatDay,
    formatShortDay: createFormat(`ddd ${dayAndMonth.replace('MMMM', 'MMM')}`),
    formatDayMonth: createFormat(dayAndMonth),
    formatDate: createFormat(`${dayAndMonth} YYYY`),
    formatLongDate: createFormat(`dddd, ${dayAndMonth} YYYY`),

    /** Returns the empty string unless `eventTime` is `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. */
    formatEventTime(eventTime: string): string {
      const [, date, time] = EVENT_TIME.exec(eventTime) ?? [];
      if (!date) return '';
      return time ? `${formatDay(date)}, ${formatTime(time)}` : formatDay(date);
    },
  };
}

/** Returns a formatter such as `1 day`, `2 days`. */
export function createCountFormat(singular: string, plural: string) {
  return (count: number) => `${count} ${count === 1 ? singular : plural}`;
}

/** Returns a list such as `Ann, Ben and Tom`. */
export function formatList(items: string[], conjunction: string): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(` ${conjunction} `);
}
