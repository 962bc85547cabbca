import type { Circle } from '@inkfold/core/documents/circle';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { getPlanEnd, isPaidTwice } from '@inkfold/core/plans/subscriptions';
import { DAY_MS } from '@inkfold/core/time/durations';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCircle } from '@/hooks/circles/useCircles';
import { useExportOffer } from '@/hooks/exports/useExportOffer';
import { useReportedItems } from '@/hooks/participation/useReportedItems';
import { useOwnSubscriptions } from '@/hooks/plans/useOwnPurchases';
import { usePlanNotice } from '@/hooks/plans/usePlanNotice';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';

import { ReportBadge } from '../circle-settings/ReportBadge';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';

/** Afterwards only the Archive, the reader and the plans say that a plan has ended. */
const ENDED_NOTICE_DURATION_MS = 30 * DAY_MS;

interface CircleNoticesProps {
  circle: Circle;
  /** Shows the titles only. */
  isCompact?: boolean;
}

/** What needs attention in a circle: open reports, the end of its plan, and an earlier publication day. */
export function CircleNotices({ circle, isCompact }: CircleNoticesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate } = useFormatter();
  const now = useNow();
  const { id: circleId, openIssue, previousPublishAt } = circle;
  const role = useCircle(circleId).data?.membership.role;
  const reports = useReportedItems(role && isEditorRole(role) ? circleId : null, 'open');
  const planNotice = usePlanNotice(circle);
  const exportOffer = useExportOffer(circle);
  const subscription = useOwnSubscriptions().find((purchase) => purchase.circleId === circleId);
  const openPlans = () => navigation.navigate('Plans', { circleId });

  const rows: ListRowProps[] = [];
  const count = reports.data?.length;
  if (count) {
    rows.push({
      icon: 'shield-alert-outline',
      title: t('circleSettings.reports.notice', { count }),
      trailing: <ReportBadge count={count} />,
      onPress: () => navigation.navigate('Reports', { circleId }),
    });
  }
  if (planNotice && now < planNotice.time + ENDED_NOTICE_DURATION_MS) {
    const { title, message: subtitle } = planNotice;
    rows.push({ icon: 'calendar-clock-outline', title, subtitle, onPress: openPlans });
  }
  if (circle.latestIssue && getPlanEnd(circle)?.nextTier === 'free') rows.push(exportOffer);
  if (isPaidTwice(circle, subscription)) {
    rows.push({
      icon: 'credit-card-multiple-outline',
      title: t('plans.paidTwice.title'),
      subtitle: t('plans.paidTwice.message'),
      onPress: openPlans,
    });
  }
  if (
    role === 'guest' &&
    openIssue &&
    previousPublishAt &&
    openIssue.publishAt < previousPublishAt
  ) {
    rows.push({
      icon: 'calendar-clock-outline',
      title: t('specialEdition.movedEarlier.title', {
        date: formatInstantDate(openIssue.publishAt),
      }),
      subtitle: t('specialEdition.movedEarlier.message', {
        previousDate: formatInstantDate(previousPublishAt),
      }),
    });
  }

  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map((row) => (
        <ListRow key={row.title} {...row} subtitle={isCompact ? undefined : row.subtitle} />
      ))}
    </RowGroup>
  );
}
