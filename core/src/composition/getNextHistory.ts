import { getNextPrintedDates } from '../calendar/scheduleDates';
import { listStories, type IssueContent, type Story } from '../issue/IssueContent';
import { createCalendar } from './composeCalendar';
import type { CompositionInput } from './CompositionInput';
import type { FeaturedKind, PublicationHistory } from './PublicationHistory';

/** Returns the history after `content`. It drops former members and deleted events, so it stays bounded. */
export function getNextHistory(input: CompositionInput, content: IssueContent): PublicationHistory {
  const { history } = input;
  const stories = listStories(content);

  function recordAuthor(record: Record<string, number>, story: Story | null | undefined) {
    const nextRecord = story ? { ...record, [story.authorId]: input.number } : record;
    return Object.fromEntries(Object.entries(nextRecord).filter(([id]) => input.members.has(id)));
  }
  function recordFeature(kind: FeaturedKind) {
    const featuredStory = stories.find((story) => story.kind === kind && story.isFeatured);
    return recordAuthor(history.featureIssueNumbers[kind], featuredStory);
  }

  return {
    leadIssueNumbers: recordAuthor(history.leadIssueNumbers, content.lead),
    featureIssueNumbers: {
      recipe: recordFeature('recipe'),
      photo: recordFeature('photo'),
      applause: recordFeature('applause'),
    },
    printedDates: getNextPrintedDates(createCalendar(input, stories)),
    remindedUserIds: [],
  };
}
