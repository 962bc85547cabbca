import type { Circle } from '../documents/circle';

/** An issue prints an author's oldest `limit` messages of a kind, and the rest wait. */
export interface MessageQueue {
  limit: number;
  /** When the author sent each unprinted message that comes before this one. */
  earlierTimes: number[];
}

const UNLIMITED_QUEUE: MessageQueue = { limit: Infinity, earlierTimes: [] };

/** Returns the number of the issue that prints a message sent at the instant `sentAt`. */
export function getPrintIssueNumber(
  { latestIssue, openIssue }: Pick<Circle, 'latestIssue' | 'openIssue'>,
  sentAt: number,
  { limit, earlierTimes } = UNLIMITED_QUEUE,
): number {
  const openIssueNumber = (latestIssue?.number ?? 0) + 1;
  const isBeforeCutoff = (time: number) => !openIssue || time <= openIssue.publishAt;
  if (isBeforeCutoff(sentAt)) return openIssueNumber + Math.floor(earlierTimes.length / limit);
  const openIssueCount = Math.min(earlierTimes.filter(isBeforeCutoff).length, limit);
  return openIssueNumber + 1 + Math.floor((earlierTimes.length - openIssueCount) / limit);
}
