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
  const sortedIssues = [...issues].sort((first, second) => first.date.localeCompare(second.date));
  const sections: Section[] = [];
  for (const issue of sortedIssues) {
    const name = monthFormat.format(new Date(issue.date));
    const stories = listStories(issue).filter((story) => !story.isRemoved);
    const previousSection = sections.at(-1);
    if (previousSection?.name === name) previousSection.stories.push(...stories);
    else if (stories.length > 0) sections.push({ kind: 'named', name, stories });
  }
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
