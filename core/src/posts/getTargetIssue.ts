import type { Circle } from '../documents/circle';
import { getFollowingPublishTime } from '../time/schedule';

export interface TargetIssue {
  number: number;
  publishAt: number;
}

/** Returns the issue that prints a post submitted at `submittedAt`, or null if a special edition has closed. */
export function getTargetIssue(circle: Circle, submittedAt: number): TargetIssue | null {
  if (!circle.openIssue) return null;
  const { publishAt } = circle.openIssue;
  const number = (circle.latestIssue?.number ?? 0) + 1;
  if (submittedAt <= publishAt) return { number, publishAt };
  if (circle.isSpecialEdition) return null;
  return { number: number + 1, publishAt: getFollowingPublishTime(circle, publishAt, submittedAt) };
}
