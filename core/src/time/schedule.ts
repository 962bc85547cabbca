import type { Circle, OpenIssue } from '../documents/circle';
import { DAY_MS, HOUR_MS, WEEK_MS } from './durations';
import { addDays, getInstant, getLocalTime } from './zonedTime';

/** The time of the week at which issues come out. */
export type WeeklyTime = Pick<Circle, 'publishWeekday' | 'publishHour' | 'timeZone'>;
/** Selects the weeks that have an issue. */
export type Rhythm = Pick<Circle, 'intervalWeekCount' | 'pausedUntil'>;
export type Schedule = WeeklyTime & Rhythm;

const RHYTHM_FIELDS = ['intervalWeekCount', 'pausedUntil'] as const;
export const SCHEDULE_FIELDS = [
  'publishWeekday',
  'publishHour',
  'timeZone',
  ...RHYTHM_FIELDS,
] as const;

export const SPECIAL_EDITION_HOUR = 8;

/** Weekly issues are further apart than this, also across a schedule change. */
const MIN_ISSUE_GAP_MS = 60 * HOUR_MS;
/** Members can see a publication time for longer than this before it arrives. */
const MIN_NOTICE_MS = DAY_MS;

export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  return SCHEDULE_FIELDS.every((field) => first[field] === second[field]);
}

export function isSameRhythm(first: Rhythm, second: Rhythm): boolean {
  return RHYTHM_FIELDS.every((field) => first[field] === second[field]);
}

function getMinIssueGapMs({ intervalWeekCount }: Rhythm): number {
  return MIN_ISSUE_GAP_MS + (intervalWeekCount - 1) * WEEK_MS;
}

/** Returns the first occurrence of the weekly time that is later than `after`. */
export function getNextPublishTime(
  { publishWeekday, publishHour, timeZone }: WeeklyTime,
  after: number,
): number {
  const { date, weekday } = getLocalTime(after, timeZone);
  const dayCount = (publishWeekday - weekday + 7) % 7;
  const candidate = getInstant(addDays(date, dayCount), publishHour, timeZone);
  return candidate > after
    ? candidate
    : getInstant(addDays(date, dayCount + 7), publishHour, timeZone);
}

function getNextUnpausedTime(schedule: Schedule, after: number): number {
  const { pausedUntil, timeZone } = schedule;
  const lastPausedTime = pausedUntil ? getInstant(pausedUntil, 0, timeZone) - 1 : 0;
  return getNextPublishTime(schedule, Math.max(after, lastPausedTime));
}

/**
 * Returns the publication time of the issue after the one with the cutoff `publishAt`. It depends
 * on `now` only after an outage, which yields one issue and not one for each missed interval.
 */
export function getFollowingPublishTime(
  schedule: Schedule,
  publishAt: number,
  now: number,
): number {
  const afterGap = publishAt + getMinIssueGapMs(schedule);
  return getNextUnpausedTime(schedule, Math.max(afterGap, now + MIN_NOTICE_MS));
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
  const afterGap = latestIssue ? latestIssue.publishAt + getMinIssueGapMs(schedule) : 0;
  return getNextUnpausedTime(schedule, Math.max(afterNotice, afterGap));
}

/** Returns the date in the masthead of an issue that is not yet published. */
export function getIssueDate({ date, publishAt }: Omit<OpenIssue, 'id'>, timeZone: string): string {
  return date ?? getLocalTime(publishAt, timeZone).date;
}

export function getEditionPublishTime(editionDate: string, timeZone: string): number {
  return getInstant(editionDate, SPECIAL_EDITION_HOUR, timeZone);
}
