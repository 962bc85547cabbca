import { groupItems } from '@inkfold/core/composition/groupItems';
import type { CircleEvent } from '@inkfold/core/documents/event';
import { listEventOccurrences } from '@inkfold/core/participation/listEventOccurrences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { useContentStyle } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { WithPending } from '@/state/outbox/applyPendingWrites';

import { EventRow } from './EventRow';

interface EventListProps {
  events: WithPending<CircleEvent>[];
  today: string;
  header: ReactNode;
  renderAction(event: CircleEvent): ReactNode;
}

/** The circle's dates by month of their next occurrence. */
export function EventList({ events, today, header, renderAction }: EventListProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const groups = groupItems(listEventOccurrences(events, today), ({ date, dayCount }) =>
    dayCount < 0 ? t('participation.events.past') : formatMonth(date),
  );
  return (
    <SectionList
      sections={[...groups].map(([title, data]) => ({ key: title, title, data }))}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={useContentStyle()}
      ListHeaderComponent={<Column>{header}</Column>}
      ListEmptyComponent={
        <EmptyState
          icon="cake-variant-outline"
          title={t('participation.events.emptyTitle')}
          message={t('participation.events.emptyMessage')}
        />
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
      renderItem={({ item }) => (
        <View style={styles.item}>
          <EventRow occurrence={item} action={renderAction(item.event)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
  item: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.sm },
});
