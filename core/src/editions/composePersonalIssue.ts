import { uniqBy } from 'es-toolkit/array/uniqBy';

import { createIssueContent } from '../issue/createIssueContent';
import {
  listStories,
  type CalendarEntry,
  type IssueContent,
  type Story,
} from '../issue/IssueContent';
import type { Language } from '../primitives';

const TITLES: Record<Language, string> = { en: 'My Paper', de: 'Meine Zeitung' };

function compareNewestFirst(first: IssueContent, second: IssueContent): number {
  return second.date.localeCompare(first.date) || first.title.localeCompare(second.title, 'en');
}

/** A scoreboard keeps its team, because a club can have several. */
function getLeadTeamName({ kind, teamName }: Story, title: string): string {
  return kind === 'match' && teamName ? `${title} · ${teamName}` : title;
}

/** Prefers a lead with a photo. The lead names its circle where a team's name would print. */
function selectLead(issues: readonly IssueContent[]): Story | null {
  const leads = issues.flatMap(({ lead, title }) =>
    lead && !lead.isRemoved ? { ...lead, teamName: getLeadTeamName(lead, title) } : [],
  );
  return leads.find((lead) => lead.photos.length > 0) ?? leads[0] ?? null;
}

function listOtherStories(issue: IssueContent, lead: Story | null): Story[] {
  return listStories(issue).filter((story) => !story.isRemoved && story.id !== lead?.id);
}

/** A member's own birthday has their user id, and can have another `title` in each circle. */
function getMergeKey({ id, authorId, kind, title, date }: CalendarEntry): string {
  return id === authorId ? id : `${kind}:${date}:${title}`;
}

/** Returns `issues` with each calendar entry only in the first issue that prints it. */
function removeRepeatedDates(issues: readonly IssueContent[]): IssueContent[] {
  const firstEntries = new Set(
    uniqBy(
      issues.flatMap((issue) => issue.calendar),
      getMergeKey,
    ),
  );
  return issues.map((issue) => ({
    ...issue,
    calendar: issue.calendar.filter((entry) => firstEntries.has(entry)),
  }));
}

/** A circle in a quiet week has a section too, which says so. */
function hasSection(issue: IssueContent, lead: Story | null): boolean {
  const { letterGroups, calendar, fixtures } = issue;
  const itemCount =
    listOtherStories(issue, lead).length + letterGroups.length + calendar.length + fixtures.length;
  return itemCount > 0 || listStories(issue).length === 0;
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
  const sectionIssues = removeRepeatedDates(sortedIssues).filter((issue) =>
    hasSection(issue, lead),
  );
  return createIssueContent({
    edition: 'personal',
    title: TITLES[language],
    date: newestIssue.date,
    intervalWeekCount: Math.max(...issues.map((issue) => issue.intervalWeekCount)),
    language,
    style: 'classic',
    lead,
    sections: sectionIssues.map((issue) => ({
      kind: 'named',
      name: issue.title,
      stories: listOtherStories(issue, lead),
    })),
    letterGroups: sectionIssues.flatMap((issue, sectionIndex) =>
      issue.letterGroups.map((group) => ({ ...group, sectionIndex })),
    ),
    calendar: sectionIssues.flatMap((issue, sectionIndex) =>
      issue.calendar.map((entry) => ({ ...entry, sectionIndex })),
    ),
    fixtures: sectionIssues.flatMap((issue, sectionIndex) =>
      issue.fixtures.map((entry) => ({ ...entry, sectionIndex })),
    ),
    sudoku: newestIssue.sudoku,
  });
}
