import { isEqual } from 'es-toolkit/predicate/isEqual';

import { listPostDates } from '../calendar/CircleDate';
import { sortCalendarEntries } from '../calendar/sortCalendarEntries';
import type { CalendarEntry, IssueContent, LetterGroup, Story } from '../issue/IssueContent';
import { filterCrosswordClues } from '../puzzles/filterCrosswordClues';
import type { CrosswordClue } from '../puzzles/puzzleSchemas';
import { listSeriesStories } from '../removal/hideItems';
import { getPostTitle } from '../text/getPostTitle';

/** An event that now precedes the issue loses its entry. */
function correctCalendar(content: IssueContent, stories: Map<string, Story>): CalendarEntry[] {
  const entries = content.calendar.flatMap((entry) => {
    const story = entry.isPost && stories.get(entry.id);
    if (!story) return entry;
    return listPostDates([story], content.language)
      .filter(({ date }) => date === entry.date || date >= content.date)
      .map(({ title, date }) => ({ ...entry, title, date }));
  });
  return sortCalendarEntries(entries);
}

/**
 * Updates what `content` quotes of the story of `postId`. `source` is the corrected content of the
 * issue that printed the story, and may be `content` itself. A recall needs no update: it quotes
 * that issue a year later.
 */
export function correctQuotations(
  content: IssueContent,
  source: IssueContent,
  postId: string,
): IssueContent {
  const stories = new Map(
    listSeriesStories(source, postId)
      .filter(({ isRemoved }) => !isRemoved)
      .map((story) => [story.id, story]),
  );

  function correctLetterGroup(group: LetterGroup): LetterGroup {
    const story = stories.get(group.postId);
    if (!story || group.isRemoved) return group;
    return { ...group, headline: getPostTitle(story, content.language) || story.authorName };
  }

  function isSolutionCurrent(clue: CrosswordClue): boolean {
    const quotesStory = stories.has(clue.postId) || stories.has(clue.source?.id ?? '');
    return !quotesStory || (source.crossword?.clues ?? []).some((other) => isEqual(other, clue));
  }

  return {
    ...content,
    letterGroups: content.letterGroups.map(correctLetterGroup),
    calendar: correctCalendar(content, stories),
    previousCrossword: filterCrosswordClues(content.previousCrossword, isSolutionCurrent),
  };
}
