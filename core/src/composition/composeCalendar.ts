import {
  getEventDate,
  listEventDates,
  listPostDates,
  listProfileDates,
} from '../calendar/CircleDate';
import { listDueOccurrences, type Calendar } from '../calendar/scheduleDates';
import { getYearCount } from '../calendar/yearlyDates';
import type { CalendarEntry, Story } from '../issue/IssueContent';
import type { CompositionInput } from './CompositionInput';

/** `stories` are the issue's own. One about an event that has passed needs no calendar entry. */
export function createCalendar(input: CompositionInput, stories: Story[]): Calendar {
  const eventStories = stories.filter(
    ({ kind, eventTime }) => kind === 'event' && getEventDate(eventTime) >= input.date,
  );
  return {
    dates: [
      ...listProfileDates(input.members),
      ...listEventDates(input.events),
      ...listPostDates([...input.eventPosts, ...eventStories], input.circle.language),
    ],
    plan: input.issuePlan,
    printedDates: input.history.printedDates,
  };
}

export function composeCalendar(calendar: Calendar): CalendarEntry[] {
  return listDueOccurrences(calendar).map(({ circleDates: [circleDate], date }) => {
    const { source, id, authorId, kind, title } = circleDate;
    const yearCount = getYearCount(circleDate, date);
    return {
      id,
      authorId,
      kind,
      title,
      date,
      yearCount,
      ...(source === 'post' && { isPost: true }),
    };
  });
}
