import type { CircleEvent, EventKind } from '@inkfold/core/documents/event';
import type { EventOccurrence } from '@inkfold/core/participation/listEventOccurrences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Pill } from '@/components/ui/Pill';
import { Column } from '@/components/ui/Stack';
import type { IconName } from '@/constants/IconName';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { WithPending } from '@/state/outbox/applyPendingWrites';

const COUNTDOWN_DAY_COUNT = 14;

export const EVENT_ICONS: Record<EventKind, IconName> = {
  birthday: 'cake-variant-outline',
  event: 'calendar-star',
  anniversary: 'ring',
  holiday: 'party-popper',
  workAnniversary: 'briefcase-outline',
};

interface EventRowProps {
  occurrence: EventOccurrence<WithPending<CircleEvent>>;
  /** The button that edits or deletes the event. */
  action: ReactNode;
}

export function EventRow({
  occurrence: { event, date, dayCount, yearCount },
  action,
}: EventRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { formatDate, formatDayMonth, formatWeekday } = useFormatter();
  const day = new Date(date);
  const details = [
    t(`participation.events.kinds.${event.kind}`),
    event.kind !== 'birthday' &&
      yearCount > 0 &&
      t('participation.events.years', { count: yearCount }),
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
        <AppText variant="subheading">{event.title}</AppText>
        <Hint icon={EVENT_ICONS[event.kind]} text={details.join(' · ')} />
        {dayCount >= 0 && dayCount <= COUNTDOWN_DAY_COUNT && (
          <Pill tone={dayCount === 0 ? 'success' : 'neutral'} label={formatCountdown()} />
        )}
        {event.isPending && !isOnline && (
          <Pill tone="warning" icon="cloud-off-outline" label={t('participation.waiting')} />
        )}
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
