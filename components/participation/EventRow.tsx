import { isSameCircleDate, type Occurrence } from '@inkfold/core/calendar/scheduleDates';
import { getYearCount } from '@inkfold/core/calendar/yearlyDates';
import type { EventKind } from '@inkfold/core/documents/event';
import type { EventOccurrence } from '@inkfold/core/participation/listEventOccurrences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import type { IconName } from '@/constants/IconName';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useFormatter } from '@/hooks/ui/useFormatter';

const COUNTDOWN_DAY_COUNT = 14;

export const EVENT_ICONS: Record<EventKind, IconName> = {
  birthday: 'cake-variant-outline',
  event: 'calendar-star',
  anniversary: 'ring',
  holiday: 'party-popper',
  workAnniversary: 'briefcase-outline',
};

interface EventRowProps extends EventOccurrence {
  /** How the paper prints this day, if that is known. */
  occurrence: Occurrence | undefined;
  openIssueNumber: number;
  isPending: boolean;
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
  isPending,
  action,
}: EventRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { formatDate, formatDayMonth, formatWeekday } = useFormatter();
  const day = new Date(date);
  const { source, kind, title } = circleDate;
  const yearCount = getYearCount(circleDate, date);
  const printedDate = occurrence?.circleDates[0] ?? circleDate;
  const details = [
    t(`participation.events.kinds.${kind}`),
    source !== 'event' && t(`participation.events.sources.${source}`),
    yearCount && t('participation.events.years', { count: yearCount }),
    dayCount < 0 && formatDate(date),
  ].filter(Boolean);

  function formatCountdown(): string {
    if (dayCount > 1) return t('participation.events.inDays', { count: dayCount });
    return t(dayCount === 0 ? 'participation.events.today' : 'participation.events.tomorrow');
  }

  return (
    <Card style={styles.card}>
      <Column accessible role="img" aria-label={formatDayMonth(date)} style={styles.day}>
        <AppText variant="overline" color="primary">
          {formatWeekday(day.getUTCDay(), 'short')}
        </AppText>
        <AppText variant="figure" color="primary">
          {day.getUTCDate()}
        </AppText>
      </Column>
      <Column gap="xs" style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        <Hint icon={EVENT_ICONS[kind]} text={details.join(' · ')} />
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
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  day: {
    minWidth: CONTROL_HEIGHT,
    gap: 0,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
  texts: { flex: 1 },
}));
