import { planIssues } from '@inkfold/core/calendar/IssuePlan';
import { listDelayedOccurrences } from '@inkfold/core/calendar/scheduleDates';
import type { Circle, OpenIssue } from '@inkfold/core/documents/circle';
import { isPaused } from '@inkfold/core/time/rhythm';
import {
  getFollowingPublishTime,
  getMovedPublishTime,
  getNextPublishTime,
  type Schedule,
} from '@inkfold/core/time/schedule';
import { useTranslation } from 'react-i18next';

import { useCalendar } from '@/hooks/participation/useCalendar';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';

import { Banner } from '../ui/Banner';
import { Hint } from '../ui/Hint';

const MAX_LISTED_DATE_COUNT = 5;

interface ScheduleEffectsProps {
  circle: Circle;
  openIssue: OpenIssue;
  /** The form's schedule, or null while it equals the circle's. */
  changedSchedule: Schedule | null;
}

interface DelayedDatesProps {
  circle: Circle;
  schedule: Schedule;
  publishAt: number;
}

function DelayedDates({ circle, schedule, publishAt }: DelayedDatesProps) {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatter();
  const { calendar } = useCalendar(circle);
  const nextPlan = planIssues({ ...circle, ...schedule }, { publishAt }, useNow());
  const lines = (calendar ? listDelayedOccurrences(calendar, nextPlan) : []).map(
    ({ circleDates: [{ title }], date }) => `${formatDayMonth(date)}: ${title}`,
  );
  if (lines.length === 0) return null;
  const message = [
    t('circleSettings.schedule.delayedDates', { count: lines.length }),
    ...lines.slice(0, MAX_LISTED_DATE_COUNT),
    ...(lines.length > MAX_LISTED_DATE_COUNT ? ['…'] : []),
  ].join('\n');
  return <Banner icon="clock-alert-outline" tone="warning" message={message} />;
}

/** Says when the next issue comes out, and what `changedSchedule` does to it and to its dates. */
export function ScheduleEffects({ circle, openIssue, changedSchedule }: ScheduleEffectsProps) {
  const { t } = useTranslation();
  const { formatInstantDate, formatPublishDateTime } = useFormatter();
  const now = useNow();
  const schedule = changedSchedule ?? circle;
  const formatTime = (publishAt: number) => ({
    date: formatInstantDate(publishAt),
    time: formatPublishDateTime(publishAt, schedule.timeZone),
  });
  const icon = 'newspaper-variant-outline';

  if (openIssue.publishAt <= now) {
    const time = formatTime(getFollowingPublishTime(schedule, openIssue.publishAt, now));
    return <Banner icon={icon} message={t('circleSettings.schedule.afterDueIssue', time)} />;
  }

  const publishAt = changedSchedule
    ? getMovedPublishTime(changedSchedule, circle, openIssue.publishAt, now)
    : openIssue.publishAt;
  if (publishAt === openIssue.publishAt) {
    return (
      <Banner icon={icon} message={t('circleSettings.schedule.current', formatTime(publishAt))} />
    );
  }

  const earliestTime = getNextPublishTime(schedule, now);
  const isEveryWeek = schedule.intervalWeekCount === 1 && !isPaused(schedule, now);
  return (
    <>
      <Banner
        icon={icon}
        tone="warning"
        message={t('circleSettings.schedule.willMove', formatTime(publishAt))}
      />
      <DelayedDates circle={circle} schedule={schedule} publishAt={publishAt} />
      {isEveryWeek && earliestTime < publishAt && (
        <Hint
          icon="information-outline"
          text={t('circleSettings.schedule.tooSoon', formatTime(earliestTime))}
        />
      )}
      <Hint icon="fountain-pen-tip" text={t('circleSettings.schedule.postsMove')} />
    </>
  );
}
