import type { EventKind } from '../documents/event';
import type { CalendarEntry } from '../issue/IssueContent';
import { dateSchema } from '../primitives';
import type { CompositionInput } from './CompositionInput';
import { normalizeLine } from './normalizeText';
import { sortByTime } from './sortByTime';

export const YEARLY_EVENT_KINDS: EventKind[] = ['birthday', 'anniversary', 'workAnniversary'];

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Clients choose event ids, so `id` alone could equal another member's user id. */
export function getCalendarKey({ authorId, id }: Pick<CalendarEntry, 'authorId' | 'id'>): string {
  return id === authorId ? id : `${authorId}_${id}`;
}

function isValidDate(date: string): boolean {
  return dateSchema.safeParse(date).success;
}

/** Returns the day and month of `date` in `year`. 29 February becomes 28 February in a common year. */
export function getDateInYear(date: string, year: number): string {
  const candidate = `${year}${date.slice(4)}`;
  return isValidDate(candidate) ? candidate : `${year}-02-28`;
}

/** Returns the members' birthdays and events with the dates that they entered. */
export function listCalendarEntries({ members, events }: CompositionInput): CalendarEntry[] {
  const birthdays = [...members].map(([userId, { displayName, birthday }]) => ({
    id: userId,
    createdBy: userId,
    kind: 'birthday' as const,
    title: displayName,
    date: birthday ?? '',
  }));
  return [...birthdays, ...events]
    .filter(({ createdBy, date }) => members.has(createdBy) && isValidDate(date))
    .map(({ id, createdBy, kind, title, date }) => ({
      id,
      authorId: createdBy,
      kind,
      title: normalizeLine(title),
      date,
      yearCount: null,
    }))
    .filter(({ title }) => title !== '');
}

/** The range reaches back to the previous issue, so a date entered late or missed still prints. */
function findYearlyOccurrence(entry: CalendarEntry, input: CompositionInput): CalendarEntry | null {
  const { startDate, endDate } = input.calendarRange;
  const endYear = getYear(endDate);
  const year = getDateInYear(entry.date, endYear) <= endDate ? endYear : endYear - 1;
  const date = getDateInYear(entry.date, year);
  if (date < startDate || date < entry.date) return null;
  if (input.history.calendarYears[getCalendarKey(entry)] === year) return null;
  const yearCount = year - getYear(entry.date);
  return {
    ...entry,
    date,
    yearCount: entry.kind === 'birthday' || yearCount < 1 ? null : yearCount,
  };
}

/** Returns the birthdays and anniversaries not yet printed this year and the upcoming events, by date. */
export function composeCalendar(input: CompositionInput): CalendarEntry[] {
  const entries = listCalendarEntries(input).flatMap((entry) => {
    if (YEARLY_EVENT_KINDS.includes(entry.kind)) return findYearlyOccurrence(entry, input) ?? [];
    return entry.date >= input.date && entry.date <= input.calendarRange.endDate ? entry : [];
  });
  return sortByTime(entries, (entry) => Date.parse(entry.date));
}
