import type { Circle, OpenIssue } from '../documents/circle';
import { DAY_MS, HOUR_MS } from './durations';
import { addDays, getInstant, getLocalTime } from './zonedTime';

export type Schedule = Pick<Circle, 'publishWeekday' | 'publishHour' | 'timeZone'>;

export const SPECIAL_EDITION_HOUR = 8;
export const ISSUE_INTERVAL_DAY_COUNT = 7;

/** Issues are further apart than this, also across a schedule change. */
const MIN_ISSUE_GAP_MS = 60 * HOUR_MS;
/** Members can see a publication time for longer than this before it arrives. */
const MIN_NOTICE_MS = DAY_MS;

/** Returns the first publication time that is later than `after`. */
export function getNextPublishTime(
  { publishWeekday, publishHour, timeZone }: Schedule,
  after: number,
): number {
  const { date, weekday } = getLocalTime(after, timeZone);
  const dayCount = (publishWeekday - weekday + 7) % 7;
  const candidate = getInstant(addDays(date, dayCount), publishHour, timeZone);
  return candidate > after
    ? candidate
    : getInstant(addDays(date, dayCount + 7), publishHour, timeZone);
}

/**
 * Returns the publication time of the issue after the one with the cutoff `publishAt`. It depends
 * on `now` only after an outage, which yields one issue and not one for each missed week.
 */
export function getFollowingPublishTime(
  schedule: Schedule,
  publishAt: number,
  now: number,
): number {
  return getNextPublishTime(schedule, Math.max(publishAt + MIN_ISSUE_GAP_MS, now + MIN_NOTICE_MS));
}

/** Returns the time to which `schedule` moves an open issue whose cutoff `publishAt` is after `now`. */
export function getMovedPublishTime(
  schedule: Schedule,
  { latestIssue }: Pick<Circle, 'latestIssue'>,
  publishAt: number,
  now: number,
): number {
  // The current time, and any later one, needs no notice.
  const afterNotice = Math.min(now + MIN_NOTICE_MS, publishAt - 1);
  const afterGap = latestIssue ? latestIssue.publishAt + MIN_ISSUE_GAP_MS : 0;
  return getNextPublishTime(schedule, Math.max(afterNotice, afterGap));
}

/** Returns the date in the masthead of an issue that is not yet published. */
export function getIssueDate({ date, publishAt }: Omit<OpenIssue, 'id'>, timeZone: string): string {
  return date ?? getLocalTime(publishAt, timeZone).date;
}

export function getEditionPublishTime(editionDate: string, timeZone: string): number {
  return getInstant(editionDate, SPECIAL_EDITION_HOUR, timeZone);
}
