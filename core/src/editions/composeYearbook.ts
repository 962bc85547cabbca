import { groupBy, sortBy } from 'es-toolkit';

import type { Circle } from '../documents/circle';
import { createIssueContent } from '../issue/createIssueContent';
import { listStories, type IssueContent, type Section } from '../issue/IssueContent';

type YearbookCircle = Pick<Circle, 'name' | 'kind' | 'language' | 'style' | 'logo'>;

/**
 * Combines a circle's issues of one year into a yearbook, with one section a month that has
 * stories. It is dated like the last issue. Returns null if no issue has a story.
 */
export function composeYearbook(
  circle: YearbookCircle,
  issues: readonly IssueContent[],
): IssueContent | null {
  const monthFormat = new Intl.DateTimeFormat(circle.language, { month: 'long', timeZone: 'UTC' });
  const sortedIssues = sortBy(issues, ['date']);
  const issuesByMonth = groupBy(sortedIssues, ({ date }) => monthFormat.format(new Date(date)));
  const sections = Object.entries(issuesByMonth).flatMap(([name, monthIssues]): Section[] => {
    const stories = monthIssues.flatMap(listStories).filter((story) => !story.isRemoved);
    return stories.length > 0 ? [{ kind: 'named', name, stories }] : [];
  });
  const lastIssue = sortedIssues.at(-1);
  if (!lastIssue || sections.length === 0) return null;
  return createIssueContent({
    edition: 'yearbook',
    title: circle.name,
    date: lastIssue.date,
    language: circle.language,
    circleKind: circle.kind,
    style: circle.style,
    logo: circle.logo,
    sections,
  });
}
