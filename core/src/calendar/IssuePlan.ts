import { getOpenIssueNumber, type Circle, type OpenIssue } from '../documents/circle';
import { WEEK_DAY_COUNT } from '../time/durations';
import { getFollowingPublishTime, getIssueDate, type Schedule } from '../time/schedule';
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
  intervalDayCount: number;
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
    intervalDayCount: circle.intervalWeekCount * WEEK_DAY_COUNT,
  };
}

/** Returns the issue that comes `offset` issues after the open one. */
export function getPlannedIssue(plan: IssuePlan, offset: number): PlannedIssue {
  if (offset === 0) return plan.openIssue;
  return {
    number: plan.openIssue.number + offset,
    date: addDays(plan.followingDate, (offset - 1) * plan.intervalDayCount),
  };
}

/**
 * Returns the issue that prints something that happens on `date`: the last one on or before that
 * day. If every such issue is already out, it is the open issue, which prints it afterwards.
 */
export function getPrintIssue(plan: IssuePlan, date: string): PlannedIssue {
  if (date < plan.followingDate) return plan.openIssue;
  const intervalCount = Math.floor(countDays(plan.followingDate, date) / plan.intervalDayCount);
  return getPlannedIssue(plan, 1 + intervalCount);
}
