import type { Circle } from '@inkfold/core/documents/circle';
import type { Purchase } from '@inkfold/core/documents/purchase';
import { ENTITLEMENTS, getEntitlements } from '@inkfold/core/plans/entitlements';
import { PRODUCTS } from '@inkfold/core/plans/products';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/IconName';
import type { Tone } from '@/constants/tones';
import { useMovePurchase } from '@/hooks/plans/useMovePurchase';
import { usePlanPurchase } from '@/hooks/plans/usePlanPurchase';
import type { PurchaseStatus } from '@/state/plans/PurchaseFlow';

import { AppBar } from '../ui/AppBar';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Screen } from '../ui/Screen';
import { BenefitTable } from './BenefitTable';
import { PlanHero } from './PlanHero';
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

function PurchaseStatusBanner({ status }: { status: NoticeStatus }) {
  const { t } = useTranslation();
  return <Banner {...APPEARANCES[status]} message={t(`plans.results.${status}`)} />;
}

export function PlanOverview({ circle, purchases }: { circle: Circle; purchases: Purchase[] }) {
  const { t } = useTranslation();
  const { products, product, selectProduct, offer, purchase, status, subscription } =
    usePlanPurchase(circle, purchases);
  const move = useMovePurchase();
  const { tier } = PRODUCTS[product];
  if (status === 'purchased') return <PurchaseSuccess circle={circle} tier={tier} />;

  const { isSpecialEdition, memberCount } = circle;
  const freeLimits = getEntitlements({ isSpecialEdition, planTier: 'free' });
  const currentProduct = subscription?.circleId === circle.id ? subscription.product : undefined;
  const canBuy = (offer.kind === 'buy' || offer.kind === 'change') && status !== 'pending';
  const canChoose = subscription
    ? currentProduct !== undefined
    : !isSpecialEdition && circle.planTier !== 'club';
  const hasFooter = canBuy || offer.kind === 'assign' || status !== null;

  const footer = (
    <>
      {status && <PurchaseStatusBanner status={status} />}
      <ErrorBanner error={purchase.error ?? move.error} />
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
      {offer.kind === 'covered' && (
        <Banner tone="success" icon="check-decagram" message={t('plans.notices.covered')} />
      )}
      {offer.kind === 'buy' && circle.planTier === 'plus' && (
        <Banner tone="warning" message={t('plans.notices.secondPlan')} />
      )}
      {offer.kind === 'assign' && isSpecialEdition && (
        <Banner icon="ticket-confirmation-outline" message={t('plans.notices.unusedPurchase')} />
      )}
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
