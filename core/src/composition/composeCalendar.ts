import { sortBy } from 'es-toolkit/array/sortBy';
import { pickBy } from 'es-toolkit/object/pickBy';

import {
  getEventDate,
  listEventDates,
  listPostDates,
  listProfileDates,
  type CircleDate,
} from '../calendar/CircleDate';
import { listDueFixtures, listDueOccurrences, type Calendar } from '../calendar/scheduleDates';
import { sortCalendarEntries } from '../calendar/sortCalendarEntries';
import { getYearCount } from '../calendar/yearlyDates';
import type { Team } from '../documents/team';
import type { CalendarEntry, FixtureEntry, Story } from '../issue/IssueContent';
import type { CompositionInput } from './CompositionInput';

/** `stories` are the issue's own. One about an event that has passed needs no calendar entry. */
export function createCalendar(input: CompositionInput, stories: Story[]): Calendar {
  const eventStories = stories.filter(
    ({ kind, eventTime }) => kind === 'event' && getEventDate(eventTime) >= input.date,
  );
  return {
    dates: [
      ...listProfileDates(input.members),
      ...listEventDates(input.events, input.circle.kind),
      ...listPostDates([...input.eventPosts, ...eventStories], input.circle.language),
    ],
    plan: input.issuePlan,
    printedDates: input.history.printedDates,
  };
}

function getPrintedDetails({ details }: CircleDate, teams: Team[]) {
  return {
    time: details?.time ?? '',
    location: details?.location ?? '',
    teamName: teams.find(({ id }) => id === details?.teamId)?.name ?? '',
  };
}

export function composeCalendar(calendar: Calendar, teams: Team[]): CalendarEntry[] {
  const entries = listDueOccurrences(calendar).map(
    ({ circleDates: [circleDate], date }): CalendarEntry => {
      const { source, id, authorId, kind, title } = circleDate;
      return {
        id,
        authorId,
        kind,
        title,
        date,
        yearCount: getYearCount(circleDate, date),
        ...pickBy(getPrintedDetails(circleDate, teams), Boolean),
        ...(source === 'post' && { isPost: true }),
      };
    },
  );
  return sortCalendarEntries(entries);
}

export function composeFixtures(calendar: Calendar, teams: Team[]): FixtureEntry[] {
  if (!calendar.dates.some(({ isFixture }) => isFixture)) return [];
  const entries = listDueFixtures(calendar).map(({ circleDates: [circleDate], date }) => {
    const { id, authorId, title, details } = circleDate;
    const homeOrAway = details?.homeOrAway ?? null;
    return { id, authorId, title, date, homeOrAway, ...getPrintedDetails(circleDate, teams) };
  });
  return sortBy(entries, ['date', 'time', 'teamName']);
}
