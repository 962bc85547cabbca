import { listEventDates } from '../calendar/CircleDate';
import type { IssueContent } from '../issue/IssueContent';
import { countDays } from '../time/zonedTime';
import type { CompositionInput } from './CompositionInput';
import { sortByTime } from './sortByTime';

/** Returns the countdown to the next public holiday, or to an earlier holiday that a member entered. */
export function composeHoliday(input: CompositionInput): IssueContent['holiday'] {
  const publicHoliday = input.supplements.holiday ?? null;
  const [entry] = sortByTime(
    listEventDates(input.events, input.circle.kind).filter(
      ({ kind, date }) => kind === 'holiday' && date >= input.date,
    ),
    ({ date }) => Date.parse(date),
  );
  if (!entry || (publicHoliday && publicHoliday.date <= entry.date)) return publicHoliday;
  const { id, authorId, title, date } = entry;
  return { name: title, date, dayCount: countDays(input.date, date), event: { id, authorId } };
}
