import type { CircleDate } from '@inkfold/core/calendar/CircleDate';
import { findSurplusDates } from '@inkfold/core/calendar/findSurplusDates';
import {
  scheduleDates,
  type Calendar,
  type Occurrence,
} from '@inkfold/core/calendar/scheduleDates';
import { getDateInYear, getYear } from '@inkfold/core/calendar/yearlyDates';
import { groupItems } from '@inkfold/core/composition/groupItems';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Team } from '@inkfold/core/documents/team';
import {
  listEventOccurrences,
  type EventOccurrence,
} from '@inkfold/core/participation/listEventOccurrences';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { FixtureImportLink } from '@/components/fixtures/FixtureImportLink';
import { AppText } from '@/components/ui/AppText';
import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { useContentStyle } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import type { CalendarState } from '@/hooks/participation/useCalendar';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { EventRow } from './EventRow';
import { getDatesLabels } from './getDatesLabels';

interface EventListProps extends Pick<CalendarState, 'pendingEventIds' | 'details'> {
  circle: Circle;
  calendar: Calendar;
  teams: Team[];
  today: string;
  renderAction(circleDate: CircleDate): ReactNode;
}

function getDateKey({ source, id }: CircleDate): string {
  return `${source}/${id}`;
}

/** Returns the occurrences up to a year from `today` in ascending order, by `getDateKey`. */
function indexOccurrences(calendar: Calendar, today: string): Map<string, Occurrence[]> {
  const { startDate } = calendar.plan;
  const endDate = getDateInYear(today, getYear(today) + 1);
  const occurrences = new Map<string, Occurrence[]>(
    calendar.dates.map((circleDate) => [getDateKey(circleDate), []]),
  );
  for (const occurrence of scheduleDates(calendar, { startDate, endDate })) {
    for (const circleDate of occurrence.circleDates) {
      occurrences.get(getDateKey(circleDate))?.push(occurrence);
    }
  }
  return occurrences;
}

/** The circle's dates by month of their next occurrence. */
export function EventList({
  circle,
  calendar,
  details,
  pendingEventIds,
  teams,
  today,
  renderAction,
}: EventListProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const rows = useMemo(() => listEventOccurrences(calendar.dates, today), [calendar, today]);
  const occurrences = useMemo(() => indexOccurrences(calendar, today), [calendar, today]);
  const surplusDates = useMemo(
    () => findSurplusDates(calendar.dates, calendar.plan.startDate),
    [calendar],
  );
  const groups = groupItems(rows, ({ date, dayCount }) =>
    dayCount < 0 ? t('participation.events.past') : formatMonth(date),
  );

  function renderRow(row: EventOccurrence) {
    const isPending = pendingEventIds.includes(row.id);
    const isConfirmed = details.data !== undefined && !isPending;
    // The next day of a weekly event can precede the open issue, which then prints a later one.
    const occurrence = occurrences
      .get(getDateKey(row.circleDate))
      ?.find(({ date }) => date >= row.date);
    return (
      <EventRow
        {...row}
        occurrence={isConfirmed ? occurrence : undefined}
        openIssueNumber={calendar.plan.openIssue.number}
        teamName={teams.find(({ id }) => id === row.circleDate.details?.teamId)?.name}
        isPending={isPending}
        isSurplus={surplusDates.has(row.circleDate)}
        action={renderAction(row.circleDate)}
      />
    );
  }

  const header = (
    <Column>
      <OfflineBanner />
      {details.error !== undefined && (
        <Banner
          message={t('participation.events.detailsMissing')}
          action={{ label: t('common.retry'), onPress: details.retry }}
        />
      )}
      {circle.kind === 'club' && (
        <View style={rows.length === 0 && styles.linkAboveEmptyState}>
          <FixtureImportLink circleId={circle.id} />
        </View>
      )}
    </Column>
  );
  const labels = getDatesLabels(circle);
  const isLoading = details.data === undefined && details.error === undefined;
  return (
    <SectionList
      sections={[...groups].map(([title, data]) => ({ key: title, title, data }))}
      keyExtractor={({ circleDate, date }) => `${date}/${getDateKey(circleDate)}`}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={useContentStyle()}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isLoading ? (
          <CardListSkeleton cardCount={1} />
        ) : (
          <EmptyState
            icon={labels.icon}
            title={t(labels.emptyTitle)}
            message={t(labels.emptyMessage)}
          />
        )
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <Hint icon="account-outline" text={t('participation.events.profileHint')} />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <AppText variant="overline" color="muted" role="heading" style={styles.heading}>
          {section.title}
        </AppText>
      )}
      renderItem={({ item }) => <View style={styles.item}>{renderRow(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  item: { paddingBottom: SPACING.sm },
  linkAboveEmptyState: { paddingBottom: SPACING.xl },
  footer: { paddingTop: SPACING.sm },
});
