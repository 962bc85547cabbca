import type { ReportedItem } from '@inkfold/core/contracts/removal';
import { reportSchema, type Report } from '@inkfold/core/documents/report';
import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { ReportCard } from '@/components/circle-settings/ReportCard';
import { ReportSheet } from '@/components/circle-settings/ReportSheet';
import { AppBar } from '@/components/ui/AppBar';
import { OfflineBanner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen, useContentStyle } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { useReportedItems } from '@/hooks/participation/useReportedItems';
import { useSheetItem } from '@/hooks/ui/useSheetItem';

function ReportQueue({ circleId }: { circleId: string }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [status, setStatus] = useState<Report['status']>('open');
  const items = useReportedItems(circleId, status);
  const sheet = useSheetItem<ReportedItem>();
  return (
    <Screen header={<AppBar title={t('circleSettings.reports.title')} />} isScrollDisabled>
      <FlashList
        data={items.data ?? []}
        keyExtractor={(item) => item.reportId}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column style={styles.header}>
            <Row gap="sm" role="radiogroup" isWrapping>
              {reportSchema.shape.status.options.map((option) => (
                <Chip
                  key={option}
                  label={t(`circleSettings.reports.statuses.${option}`)}
                  isSelected={option === status}
                  onPress={() => setStatus(option)}
                />
              ))}
            </Row>
            {items.data && <OfflineBanner />}
          </Column>
        }
        renderItem={({ item }) => <ReportCard item={item} onPress={() => sheet.open(item)} />}
        ListEmptyComponent={
          items.data ? (
            <EmptyState
              icon="shield-check-outline"
              title={t(`circleSettings.reports.emptyTitle.${status}`)}
              message={t(`circleSettings.reports.emptyMessage.${status}`)}
            />
          ) : (
            <LoadingState state={items} />
          )
        }
      />
      {sheet.item && <ReportSheet item={sheet.item} isOpen={sheet.isOpen} onClose={sheet.close} />}
    </Screen>
  );
}

export function ReportsScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const { circleId } = route.params;
  return (
    <CircleGate circleId={circleId} title={t('circleSettings.reports.title')} isForEditors>
      {() => <ReportQueue circleId={circleId} />}
    </CircleGate>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.lg } });
