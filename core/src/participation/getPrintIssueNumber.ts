import type { Circle } from '../documents/circle';

/** Returns the number of the issue that prints a message sent at the instant `sentAt`. */
export function getPrintIssueNumber(
  { latestIssue, openIssue }: Pick<Circle, 'latestIssue' | 'openIssue'>,
  sentAt: number,
): number {
  const openIssueNumber = (latestIssue?.number ?? 0) + 1;
  return openIssue && sentAt > openIssue.publishAt ? openIssueNumber + 1 : openIssueNumber;
}
