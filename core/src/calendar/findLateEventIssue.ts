import type { Circle } from '../documents/circle';
import { getTargetIssue, type TargetIssue } from '../posts/getTargetIssue';
import { getIssueDate } from '../time/schedule';
import { getEventDate } from './CircleDate';

/** Returns the issue that prints an Event post submitted at `submittedAt`, if it comes out after the event. */
export function findLateEventIssue(
  circle: Circle,
  eventTime: string,
  submittedAt: number,
): TargetIssue | null {
  const issue = getTargetIssue(circle, submittedAt);
  if (!issue || eventTime === '') return null;
  return getEventDate(eventTime) < getIssueDate(issue, circle.timeZone) ? issue : null;
}
