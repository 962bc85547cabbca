import type { Circle } from '../documents/circle';
import { getFollowingPublishTime, getMovedPublishTime, type Schedule } from './schedule';
import { addDays, getInstant, getLocalTime } from './zonedTime';

/** With the longest interval added, it stays within the year that `printedDates` covers. */
const MAX_PAUSE_DAY_COUNT = 180;
const DEFAULT_PAUSE_DAY_COUNT = 14;
const MAX_INTERVAL_WEEK_COUNT = 4;
/** After this many consecutive issues without a story, a slower rhythm is suggested. */
const SUGGESTION_QUIET_ISSUE_COUNT = 3;

type QuietState = Pick<Circle, 'quietIssueCount' | 'rhythmSuggestion'>;

export function isPaused(
  { pausedUntil, timeZone }: Pick<Schedule, 'pausedUntil' | 'timeZone'>,
  now: number,
): boolean {
  return pausedUntil !== null && now < getInstant(pausedUntil, 0, timeZone);
}

/** Returns the latest `pausedUntil` that an editor can choose at `now`. */
export function getMaxPauseDate(now: number, timeZone: string): string {
  return addDays(getLocalTime(now, timeZone).date, MAX_PAUSE_DAY_COUNT);
}

/** Returns the values of `pausedUntil` that delay an issue. `publishAt` is the open issue's cutoff. */
export function getPauseDateRange(
  schedule: Schedule,
  circle: Pick<Circle, 'latestIssue'>,
  publishAt: number,
  now: number,
): { minimumDate: string; defaultDate: string; maximumDate: string } {
  const unpausedSchedule = { ...schedule, pausedUntil: null };
  const nextTime =
    publishAt > now
      ? getMovedPublishTime(unpausedSchedule, circle, publishAt, now)
      : getFollowingPublishTime(unpausedSchedule, publishAt, now);
  const { date } = getLocalTime(nextTime, schedule.timeZone);
  return {
    minimumDate: addDays(date, 1),
    defaultDate: addDays(date, DEFAULT_PAUSE_DAY_COUNT),
    maximumDate: getMaxPauseDate(now, schedule.timeZone),
  };
}

/** Returns the fields that an issue with a story, or a change of rhythm, writes to the circle. */
export function resetQuietState({ rhythmSuggestion }: QuietState): QuietState {
  return { quietIssueCount: 0, ...(rhythmSuggestion && { rhythmSuggestion: 'closed' }) };
}

/** Returns the fields that the publication of an issue with `storyCount` stories writes to the circle. */
export function getNextQuietState(
  circle: QuietState & Pick<Circle, 'intervalWeekCount'>,
  storyCount: number,
): QuietState {
  if (storyCount > 0) return resetQuietState(circle);
  const quietIssueCount = (circle.quietIssueCount ?? 0) + 1;
  const isSuggestionDue =
    circle.rhythmSuggestion === undefined &&
    quietIssueCount >= SUGGESTION_QUIET_ISSUE_COUNT &&
    circle.intervalWeekCount < MAX_INTERVAL_WEEK_COUNT;
  return { quietIssueCount, ...(isSuggestionDue && { rhythmSuggestion: 'open' }) };
}
