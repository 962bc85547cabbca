import type { Circle } from '../documents/circle';
import { createIssueContent } from '../issue/createIssueContent';
import type { IssueContent } from '../issue/IssueContent';
import { getLocalTime } from '../time/zonedTime';
import { getTargetIssue } from './getTargetIssue';

/** Returns the empty issue that a post submitted at `now` would appear in, for its masthead and style. */
export function createPreviewContent(circle: Circle, now: number): IssueContent {
  const issue = getTargetIssue(circle, now);
  const { occasion, honoree } = circle;
  return createIssueContent({
    title: circle.name,
    number: issue?.number ?? null,
    date: getLocalTime(issue?.publishAt ?? now, circle.timeZone).date,
    language: circle.language,
    circleKind: circle.kind,
    style: circle.style,
    logo: circle.logo,
    accentColor: circle.accentColor ?? null,
    ...(occasion && {
      edition: 'special',
      keepsake: { occasion, honoree: honoree ?? '', dedication: '', coverPhoto: null },
    }),
  });
}
