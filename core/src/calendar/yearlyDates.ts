import type { EventKind } from '../documents/event';
import { dateSchema } from '../primitives';

export const YEARLY_EVENT_KINDS: EventKind[] = ['birthday', 'anniversary', 'workAnniversary'];

/** Marks a date without a year, as in Apple's Contacts. It is a leap year, so 29 February is valid. */
const UNKNOWN_YEAR = 1604;

export function isYearlyKind(kind: EventKind): boolean {
  return YEARLY_EVENT_KINDS.includes(kind);
}

export function isValidDate(date: string): boolean {
  return dateSchema.safeParse(date).success;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function hasYear(date: string): boolean {
  return getYear(date) !== UNKNOWN_YEAR;
}

/** `month` 1 is January. Returns null if the month has no such day. */
export function createYearlessDate(month: number, day: number): string | null {
  const date = [UNKNOWN_YEAR, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return isValidDate(date) ? date : null;
}

/** Returns the day and month of `date` in `year`. 29 February becomes 28 February in a common year. */
export function getDateInYear(date: string, year: number): string {
  const candidate = `${year}${date.slice(4)}`;
  return isValidDate(candidate) ? candidate : `${year}-02-28`;
}

export function omitYear(date: string): string {
  return getDateInYear(date, UNKNOWN_YEAR);
}

/** Returns the completed years of an anniversary on `occurrenceDate`, or null if none are printed. */
export function getYearCount(
  { kind, date }: { kind: EventKind; date: string },
  occurrenceDate: string,
): number | null {
  const yearCount = getYear(occurrenceDate) - getYear(date);
  return kind !== 'birthday' && hasYear(date) && yearCount > 0 ? yearCount : null;
}
