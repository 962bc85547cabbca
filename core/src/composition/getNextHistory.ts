import { listStories, type IssueContent, type Story } from '../issue/IssueContent';
import { getCalendarKey, getYear, YEARLY_EVENT_KINDS } from './composeCalendar';
import type { CompositionInput } from './CompositionInput';
import type { FeaturedKind, PublicationHistory } from './PublicationHistory';

type Entry = [id: string, value: number];

/** Returns the history after `content`. It drops former members and deleted events, so it stays bounded. */
export function getNextHistory(input: CompositionInput, content: IssueContent): PublicationHistory {
  const { history } = input;
  const eventKeys = input.events
    .filter(({ createdBy }) => input.members.has(createdBy))
    .map(({ id, createdBy }) => getCalendarKey({ id, authorId: createdBy }));
  const currentIds = new Set([...input.members.keys(), ...eventKeys]);
  const stories = listStories(content);

  function mergeEntries(record: Record<string, number>, entries: Entry[]): Record<string, number> {
    return Object.fromEntries(
      [...Object.entries(record), ...entries].filter(([id]) => currentIds.has(id)),
    );
  }
  function recordAuthor(record: Record<string, number>, story: Story | null | undefined) {
    return mergeEntries(record, story ? [[story.authorId, input.number]] : []);
  }
  function recordFeature(kind: FeaturedKind) {
    const featuredStory = stories.find((story) => story.kind === kind && story.isFeatured);
    return recordAuthor(history.featureIssueNumbers[kind], featuredStory);
  }

  const printedYears = content.calendar
    .filter(({ kind }) => YEARLY_EVENT_KINDS.includes(kind))
    .map((entry): Entry => [getCalendarKey(entry), getYear(entry.date)]);
  return {
    leadIssueNumbers: recordAuthor(history.leadIssueNumbers, content.lead),
    featureIssueNumbers: {
      recipe: recordFeature('recipe'),
      photo: recordFeature('photo'),
      applause: recordFeature('applause'),
    },
    calendarYears: mergeEntries(history.calendarYears, printedYears),
    remindedUserIds: [],
  };
}
