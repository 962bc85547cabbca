import { getYear } from '@inkfold/core/calendar/yearlyDates';
import { groupItems } from '@inkfold/core/composition/groupItems';
import type { Circle } from '@inkfold/core/documents/circle';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import type { Language } from '@inkfold/core/primitives';
import { countDays } from '@inkfold/core/time/zonedTime';
import type Holidays from 'date-holidays';
import { uniqBy } from 'es-toolkit';

interface Holiday {
  name: string;
  date: string;
}

/** Evaluating a country's rules takes milliseconds for each state, and most circles share a few countries. */
const holidayCache = new Map<string, Holiday[]>();

function listPublicHolidays(rules: Holidays, year: number): Holiday[] {
  const holidays = rules
    .getHolidays(year)
    // Most countries list Easter Sunday as an observance, because it is a Sunday anyway.
    .filter(({ type, rule, substitute }) => (type === 'public' || rule === 'easter') && !substitute)
    .map(({ name, date }) => ({ name, date: date.slice(0, 'YYYY-MM-DD'.length) }));
  return uniqBy(holidays, ({ date }) => date);
}

/** Returns the holidays that more than half of the states have, such as Thanksgiving in Canada. */
function listMajorityHolidays(holidaysByState: Holiday[][]): Holiday[] {
  return [...groupItems(holidaysByState.flat(), ({ date }) => date).values()]
    .filter((holidays) => holidays.length > holidaysByState.length / 2)
    .flat();
}

async function listHolidays(country: string, year: number, language: Language): Promise<Holiday[]> {
  const cacheKey = `${country}:${year}:${language}`;
  const cachedHolidays = holidayCache.get(cacheKey);
  if (cachedHolidays) return cachedHolidays;
  const { default: HolidayRules } = await import('date-holidays');
  // A regional name comes first: "Labor Day" is `en-us`.
  const languages = [language, 'en'].flatMap((code) => [`${code}-${country.toLowerCase()}`, code]);
  const countryRules = new HolidayRules(country, { languages });
  const holidaysByState = Object.keys(countryRules.getStates(country) ?? {}).map((state) =>
    listPublicHolidays(new HolidayRules(country, state, { languages }), year),
  );
  const holidays = uniqBy(
    [...listPublicHolidays(countryRules, year), ...listMajorityHolidays(holidaysByState)],
    ({ date }) => date,
  );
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
