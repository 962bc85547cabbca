import type { ReportedItem } from '@inkfold/core/contracts/removal';
import type { ReportTargetType } from '@inkfold/core/documents/report';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';

const TARGET_ICONS: Record<ReportTargetType, IconName> = {
  post: 'newspaper-variant-outline',
  letter: 'email-outline',
  answer: 'comment-outline',
  event: 'calendar-month-outline',
  question: 'comment-question-outline',
};
const STATUS_TONES = { open: 'warning', kept: 'success', removed: 'danger' } as const;

export function ReportCard({ item, onPress }: { item: ReportedItem; onPress(): void }) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatter();
  const { targetType, status, reportedAt, authorName } = item;
  const typeName = t(`circleSettings.reports.targetTypes.${targetType}`);
  const reason = item.reasons[0] ?? t('circleSettings.reports.noReason');
  const title =
    item.title || t(`circleSettings.reports.${status === 'removed' ? 'removedTitle' : 'noText'}`);
  const byline = authorName && t('circleSettings.reports.byline', { name: authorName });
  const label = [typeName, title, byline, reason].filter(Boolean).join(', ');
  return (
    <TouchableCard label={label} onPress={onPress} style={styles.card}>
      <Row>
        <Column gap="sm" style={styles.texts}>
          <Pill label={typeName} icon={TARGET_ICONS[targetType]} tone={STATUS_TONES[status]} />
          <View>
            <AppText variant="subheading" numberOfLines={3}>
              {title}
            </AppText>
            {byline !== '' && (
              <AppText variant="small" color="muted">
                {byline}
              </AppText>
            )}
          </View>
          <Row gap="sm">
            <Icon name="flag-outline" size={18} color="muted" />
            <AppText numberOfLines={3} style={styles.texts}>
              {reason}
            </AppText>
          </Row>
          <AppText variant="small" color="muted">
            {t('circleSettings.reports.reportCount', {
              count: item.reportCount,
              date: formatInstantDate(reportedAt),
            })}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md }, texts: { flex: 1 } });
