import type { Circle, PlanTier } from '@inkfold/core/documents/circle';
import type { Purchase } from '@inkfold/core/documents/purchase';
import { getEmailReaderLimit } from '@inkfold/core/plans/entitlements';
import type { PlanOffer } from '@inkfold/core/plans/getPlanOffer';
import {
  getLastingTier,
  getPlanEnd,
  includesTier,
  isPaidTwice,
  listOtherSubscriptions,
} from '@inkfold/core/plans/subscriptions';
import { useTranslation } from 'react-i18next';

import { usePlanNotice } from '@/hooks/plans/usePlanNotice';

import { Banner } from '../ui/Banner';

interface PlanNoticesProps {
  circle: Circle;
  offer: PlanOffer;
  /** The user's own subscription, whichever circle it covers. */
  subscription: Purchase | undefined;
}

/** Says when the circle's plan ends or ended. Renders nothing if neither applies. */
function PlanEndBanner({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const notice = usePlanNotice(circle);
  if (!notice) return null;
  const nextTier = getPlanEnd(circle)?.nextTier;
  const sentences = [`${notice.title}.`, notice.message];
  if (nextTier === 'free') sentences.push(t('plans.end.upcomingDetails'));
  if (nextTier) {
    const limit = getEmailReaderLimit({ ...circle, planTier: nextTier });
    sentences.push(t('plans.end.upcomingReaderLimit', { limit }));
  }
  return <Banner tone="warning" icon="calendar-clock-outline" message={sentences.join(' ')} />;
}

/** The state of the circle's plan, above the plans that are for sale. */
export function PlanNotices({ circle, offer, subscription }: PlanNoticesProps) {
  const { t } = useTranslation();
  return (
    <>
      <PlanEndBanner circle={circle} />
      {offer.kind === 'covered' && (
        <Banner tone="success" icon="check-decagram" message={t('plans.notices.covered')} />
      )}
      {isPaidTwice(circle, subscription) && (
        <Banner
          tone="warning"
          message={`${t('plans.paidTwice.title')}. ${t('plans.paidTwice.message')}`}
        />
      )}
      {offer.kind === 'assign' && circle.isSpecialEdition && (
        <Banner icon="ticket-confirmation-outline" message={t('plans.notices.unusedPurchase')} />
      )}
    </>
  );
}

/** What buying `tier` means beside the subscriptions of other members. */
export function OverlapNotice({
  circle,
  offer,
  subscription,
  tier,
}: PlanNoticesProps & { tier: PlanTier }) {
  const { t } = useTranslation();
  const others = listOtherSubscriptions(circle, subscription);
  const otherTier = getLastingTier(others);
  if (others.length === 0) return null;
  if (otherTier === 'free') {
    return offer.kind === 'buy' ? <Banner message={t('plans.notices.takeover')} /> : null;
  }
  const key = includesTier(otherTier, tier) ? 'switchOverlap' : 'secondPlan';
  const message = t(`plans.notices.${key}`, { tier: t(`plans.tiers.${otherTier}`) });
  return <Banner tone="warning" message={message} />;
}
