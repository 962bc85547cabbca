import { getYear } from '@inkfold/core/composition/composeCalendar';
import type { Circle } from '@inkfold/core/documents/circle';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import type { Language } from '@inkfold/core/primitives';
import { countDays } from '@inkfold/core/time/zonedTime';

interface Holiday {
  name: string;
  date: string;
}

/** Evaluating a country's rules takes milliseconds, and most circles share a few countries. */
const holidayCache = new Map<string, Holiday[]>();

async function listHolidays(country: string, year: number, language: Language): Promise<Holiday[]> {
  const cacheKey = `${country}:${year}:${language}`;
  const cachedHolidays = holidayCache.get(cacheKey);
  if (cachedHolidays) return cachedHolidays;
  const { default: Holidays } = await import('date-holidays');
  const holidays = new Holidays(country, { languages: [language, 'en'] })
    .getHolidays(year)
    // Most countries list Easter Sunday as an observance, because it is a Sunday anyway.
    .filter(({ type, rule, substitute }) => (type === 'public' || rule === 'easter') && !substitute)
    .map(({ name, date }) => ({ name, date: date.slice(0, 'YYYY-MM-DD'.length) }));
  holidayCache.set(cacheKey, holidays);
  return holidays;
}

/** Returns the first public holiday on or after `date` in any of the circle's countries. */
export async function findNextHoliday(
  { countries, language }: Pick<Circle, 'countries' | 'language'>,
  date: string,
): Promise<IssueContent['holiday']> {
  const years = [getYear(date), getYear(date) + 1];
  const holidays = await Promise.all(
    countries.flatMap((country) => years.map((year) => listHolidays(country, year, language))),
  );
  const [holiday] = holidays
    .flat()
    .filter((candidate) => candidate.date >= date)
    .sort((first, second) => first.date.localeCompare(second.date));
  if (!holiday) return null;
  return { ...holiday, dayCount: countDays(date, holiday.date) };
}
