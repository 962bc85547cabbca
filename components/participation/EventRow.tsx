import { getRepetitionEnd } from '@inkfold/core/calendar/listOccurrenceDates';
import { isSameCircleDate, type Occurrence } from '@inkfold/core/calendar/scheduleDates';
import { getYearCount } from '@inkfold/core/calendar/yearlyDates';
import { EMPTY_EVENT_DETAILS } from '@inkfold/core/documents/event';
import type { EventOccurrence } from '@inkfold/core/participation/listEventOccurrences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { DayBadge } from './DayBadge';
import { EVENT_ICONS } from './eventIcons';
import { SurplusDateBanner } from './SurplusDateBanner';

const COUNTDOWN_DAY_COUNT = 14;

interface EventRowProps extends EventOccurrence {
  /** How the paper prints this day, or else the next day of its series, if that is known. */
  occurrence: Occurrence | undefined;
  openIssueNumber: number;
  /** Undefined without a team. */
  teamName: string | undefined;
  isPending: boolean;
  /** The date exceeds a limit, so no issue prints it yet. */
  isSurplus: boolean;
  /** The button that edits the event. */
  action: ReactNode;
}

/** Renders nothing for a day that is beyond the open issue. */
function IssuePill({
  occurrence,
  openIssueNumber,
}: {
  occurrence: Occurrence;
  openIssueNumber: number;
}) {
  const { t } = useTranslation();
  const { status, issueNumber: number } = occurrence;
  if (number > openIssueNumber) return null;
  return (
    <Pill
      tone={status === 'late' ? 'warning' : 'neutral'}
      icon={status === 'printed' ? 'check' : undefined}
      label={t(`participation.events.statuses.${status}`, { number })}
    />
  );
}

export function EventRow({
  circleDate,
  date,
  dayCount,
  occurrence,
  openIssueNumber,
  teamName,
  isPending,
  isSurplus,
  action,
}: EventRowProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { formatDate, formatEventTime } = useFormatter();
  const { source, kind, title } = circleDate;
  const { time, location, homeOrAway } = circleDate.details ?? EMPTY_EVENT_DETAILS;
  const untilDate = getRepetitionEnd(circleDate);
  const yearCount = getYearCount(circleDate, date);
  const printedDate = occurrence?.circleDates[0] ?? circleDate;
  const details = [
    t(homeOrAway ? `fixtures.matchKinds.${homeOrAway}` : `participation.events.kinds.${kind}`),
    teamName,
    time && formatEventTime(time),
    source !== 'event' && t(`participation.events.sources.${source}`),
    yearCount && t('participation.events.years', { count: yearCount }),
    dayCount < 0 && formatDate(date),
  ].filter(Boolean);

  function formatCountdown(): string {
    if (dayCount > 1) return t('participation.events.inDays', { count: dayCount });
    return t(dayCount === 0 ? 'participation.events.today' : 'participation.events.tomorrow');
  }

  return (
    <Card>
      <Row style={styles.summary}>
        <DayBadge date={date} />
        <Column gap="xs" style={styles.texts}>
          <AppText variant="subheading">{title}</AppText>
          <Hint icon={EVENT_ICONS[homeOrAway ? 'match' : kind]} text={details.join(' · ')} />
          {location !== '' && <Hint icon="map-marker-outline" text={location} />}
          {untilDate && (
            <Hint icon="repeat" text={t('fixtures.weeklyUntil', { date: formatDate(untilDate) })} />
          )}
          {!isSameCircleDate(printedDate, circleDate) && (
            <Hint
              icon="content-duplicate"
              text={t('participation.events.printedAs', { title: printedDate.title })}
            />
          )}
          <Row gap="xs" isWrapping>
            {dayCount >= 0 && dayCount <= COUNTDOWN_DAY_COUNT && (
              <Pill tone={dayCount === 0 ? 'success' : 'neutral'} label={formatCountdown()} />
            )}
            {occurrence && <IssuePill occurrence={occurrence} openIssueNumber={openIssueNumber} />}
            {isPending && !isOnline && (
              <Pill tone="warning" icon="cloud-off-outline" label={t('participation.waiting')} />
            )}
          </Row>
        </Column>
        {action}
      </Row>
      {isSurplus && <SurplusDateBanner circleDate={circleDate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { marginRight: -SPACING.xs },
  texts: { flex: 1 },
});
