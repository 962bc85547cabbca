import { createIssueContent } from '../issue/createIssueContent';
import {
  listStories,
  type CalendarEntry,
  type IssueContent,
  type Section,
  type Story,
} from '../issue/IssueContent';
import type { Language } from '../primitives';

const TITLES: Record<Language, string> = { en: 'My Paper', de: 'Meine Zeitung' };

function compareNewestFirst(first: IssueContent, second: IssueContent): number {
  return second.date.localeCompare(first.date) || first.title.localeCompare(second.title, 'en');
}

/** Prefers a lead with a photo. The lead names its circle where a team's name would print. */
function selectLead(issues: readonly IssueContent[]): Story | null {
  const leads = issues.flatMap(({ lead, title }) =>
    lead && !lead.isRemoved ? { ...lead, teamName: title } : [],
  );
  return leads.find((lead) => lead.photos.length > 0) ?? leads[0] ?? null;
}

function createSection(issue: IssueContent, lead: Story | null): Section {
  const stories = listStories(issue).filter((story) => !story.isRemoved && story.id !== lead?.id);
  return { kind: 'named', name: issue.title, stories };
}

/** A member's own birthday has their user id, and can have another `title` in each circle. */
function getMergeKey({ id, authorId, kind, title, date }: CalendarEntry): string {
  return id === authorId ? id : `${kind}:${date}:${title}`;
}

/** An entry that several circles print appears once. */
function mergeCalendars(issues: readonly IssueContent[]): IssueContent['calendar'] {
  const entries = issues.flatMap((issue) => issue.calendar);
  const entriesByKey = new Map(entries.map((entry) => [getMergeKey(entry), entry]));
  return [...entriesByKey.values()].sort((first, second) => first.date.localeCompare(second.date));
}

/**
 * Combines the latest issue of each of a reader's circles into My Paper, with one section a
 * circle, newest first. Returns null if `issues` is empty.
 */
export function composePersonalIssue(
  issues: readonly IssueContent[],
  language: Language,
): IssueContent | null {
  const sortedIssues = [...issues].sort(compareNewestFirst);
  const [newestIssue] = sortedIssues;
  if (!newestIssue) return null;
  const lead = selectLead(sortedIssues);
  return createIssueContent({
    edition: 'personal',
    title: TITLES[language],
    date: newestIssue.date,
    language,
    style: 'classic',
    lead,
    sections: sortedIssues
      .map((issue) => createSection(issue, lead))
      .filter((section) => section.stories.length > 0),
    letterGroups: sortedIssues.flatMap((issue) => issue.letterGroups),
    calendar: mergeCalendars(sortedIssues),
    sudoku: newestIssue.sudoku,
  });
}
