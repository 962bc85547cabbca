import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/IconName';
import type { Tone } from '@/constants/tones';
import type { PurchaseStatus } from '@/state/plans/PurchaseFlow';

import { Banner } from '../ui/Banner';

type NoticeStatus = Exclude<PurchaseStatus, 'purchased'>;

const APPEARANCES: Record<NoticeStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  unconfirmed: { tone: 'warning', icon: 'cloud-clock-outline' },
  unassigned: { tone: 'warning', icon: 'information-outline' },
  alreadyOwned: { tone: 'warning', icon: 'restore' },
  canceled: { tone: 'neutral', icon: 'information-outline' },
  scheduled: { tone: 'success', icon: 'calendar-check-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function PurchaseStatusBanner({ status }: { status: NoticeStatus }) {
  const { t } = useTranslation();
  return <Banner {...APPEARANCES[status]} message={t(`plans.results.${status}`)} />;
}
