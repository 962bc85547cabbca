import type { Circle } from '@inkfold/core/documents/circle';
import type { Purchase } from '@inkfold/core/documents/purchase';
import { ENTITLEMENTS, getEntitlements } from '@inkfold/core/plans/entitlements';
import { PRODUCTS } from '@inkfold/core/plans/products';
import { getLastingTier, listSubscriptions } from '@inkfold/core/plans/subscriptions';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/IconName';
import type { Tone } from '@/constants/tones';
import { useMovePurchase } from '@/hooks/plans/useMovePurchase';
import { usePlanPurchase } from '@/hooks/plans/usePlanPurchase';
import type { PurchaseStatus } from '@/state/plans/PurchaseFlow';

import { PhotoExpiryOffer } from '../exports/PhotoExpiryOffer';
import { AppBar } from '../ui/AppBar';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Screen } from '../ui/Screen';
import { BenefitTable } from './BenefitTable';
import { PlanHero } from './PlanHero';
import { OverlapNotice, PlanNotices } from './PlanNotices';
import { PlanTerms } from './PlanTerms';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseSuccess } from './PurchaseSuccess';
import { SubscriptionPicker } from './SubscriptionPicker';
import { SubscriptionSection } from './SubscriptionSection';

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

function PurchaseStatusBanner({ status, onDiscard }: { status: NoticeStatus; onDiscard?(): void }) {
  const { t } = useTranslation();
  const action = onDiscard && { label: t('plans.retryDeclined'), onPress: onDiscard };
  return <Banner {...APPEARANCES[status]} message={t(`plans.results.${status}`)} action={action} />;
}

export function PlanOverview({ circle, purchases }: { circle: Circle; purchases: Purchase[] }) {
  const { t } = useTranslation();
  const {
    products,
    product,
    selectProduct,
    offer,
    purchase,
    status,
    canBuy,
    discardRequest,
    subscription,
  } = usePlanPurchase(circle, purchases);
  const move = useMovePurchase();
  const { tier } = PRODUCTS[product];
  if (status === 'purchased') return <PurchaseSuccess circle={circle} tier={tier} />;

  const { isSpecialEdition, memberCount } = circle;
  const freeLimits = getEntitlements({ isSpecialEdition, planTier: 'free' });
  const currentProduct = subscription?.circleId === circle.id ? subscription.product : undefined;
  const canChoose = subscription
    ? currentProduct !== undefined
    : !isSpecialEdition && getLastingTier(listSubscriptions(circle)) !== 'club';
  const hasFooter = canBuy || offer.kind === 'assign' || status !== null;

  const footer = (
    <>
      {status && <PurchaseStatusBanner status={status} onDiscard={discardRequest?.run} />}
      <ErrorBanner error={purchase.error ?? move.error ?? discardRequest?.error} />
      {canBuy && (
        <OverlapNotice circle={circle} offer={offer} subscription={subscription} tier={tier} />
      )}
      {canBuy && (
        <PurchaseButton
          product={product}
          products={products}
          isPlanChange={offer.kind === 'change'}
          isPending={purchase.isPending}
          onPress={purchase.run}
        />
      )}
      {offer.kind === 'assign' && (
        <Button
          label={t('plans.assign', { name: circle.name })}
          variant="accent"
          isLoading={move.isPending}
          onPress={() => move.run(offer.purchase, circle)}
        />
      )}
    </>
  );

  return (
    <Screen header={<AppBar title={t('plans.title')} />} footer={hasFooter && footer}>
      <PlanHero circle={circle} />
      <PlanNotices circle={circle} offer={offer} subscription={subscription} />
      <PhotoExpiryOffer circle={circle} />
      {subscription && <SubscriptionSection purchase={subscription} />}
      {canChoose && (
        <SubscriptionPicker
          value={product}
          currentProduct={currentProduct}
          products={products}
          onChange={selectProduct}
        />
      )}
      {canBuy && tier === 'plus' && memberCount >= ENTITLEMENTS.plus.memberLimit && (
        <Banner tone="warning" message={t('plans.notices.tooSmall', { memberCount })} />
      )}
      <BenefitTable circle={circle} tier={tier} />
      {circle.planTier !== 'special' && (
        <Hint
          icon="image-outline"
          text={t('plans.photoRule', { dayCount: freeLimits.photoRetentionDays })}
        />
      )}
      {!isSpecialEdition && (
        <Hint
          icon="account-group-outline"
          text={t('plans.lapseRule', { limit: freeLimits.memberLimit })}
        />
      )}
      <PlanTerms isSubscription={!isSpecialEdition} />
    </Screen>
  );
}
