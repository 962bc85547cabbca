import { getOpenIssueNumber, type Circle, type OpenIssue } from '../documents/circle';
import {
  getFollowingPublishTime,
  getIssueDate,
  ISSUE_INTERVAL_DAY_COUNT,
  type Schedule,
} from '../time/schedule';
import { addDays, countDays, getLocalTime } from '../time/zonedTime';

export interface PlannedIssue {
  number: number;
  /** `YYYY-MM-DD` in the circle's time zone, like every date here. */
  date: string;
}

/** The dates of a circle's future issues. */
export interface IssuePlan {
  /** The earliest day that can still print: that of the latest issue, or of the circle's creation. */
  startDate: string;
  openIssue: PlannedIssue;
  /** The date of the issue after the open one. From then on, issues follow at the interval. */
  followingDate: string;
}

export function planIssues(
  circle: Schedule & Pick<Circle, 'latestIssue' | 'createdAt'>,
  openIssue: Omit<OpenIssue, 'id'>,
  now: number,
): IssuePlan {
  const { latestIssue, createdAt, timeZone } = circle;
  const followingTime = getFollowingPublishTime(circle, openIssue.publishAt, now);
  return {
    startDate: latestIssue?.cover.date ?? getLocalTime(createdAt, timeZone).date,
    openIssue: { number: getOpenIssueNumber(circle), date: getIssueDate(openIssue, timeZone) },
    followingDate: getLocalTime(followingTime, timeZone).date,
  };
}

/**
 * Returns the issue that prints something that happens on `date`: the last one on or before that
 * day. If every such issue is already out, it is the open issue, which prints it afterwards.
 */
export function getPrintIssue({ openIssue, followingDate }: IssuePlan, date: string): PlannedIssue {
  if (date < followingDate) return openIssue;
  const intervalCount = Math.floor(countDays(followingDate, date) / ISSUE_INTERVAL_DAY_COUNT);
  return {
    number: openIssue.number + 1 + intervalCount,
    date: addDays(followingDate, intervalCount * ISSUE_INTERVAL_DAY_COUNT),
  };
}
