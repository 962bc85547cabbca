import { sortBy } from 'es-toolkit/array/sortBy';

import type { CalendarEntry } from '../issue/IssueContent';

/** Sorts by day, and within a day by time. An entry without a time comes first. */
export function sortCalendarEntries(entries: CalendarEntry[]): CalendarEntry[] {
  return sortBy(entries, ['date', ({ time }) => time ?? '']);
}
