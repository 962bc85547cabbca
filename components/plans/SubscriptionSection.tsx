import type { Purchase } from '@inkfold/core/documents/purchase';
import { PRODUCTS } from '@inkfold/core/plans/products';
import { getRenewalTier } from '@inkfold/core/plans/subscriptions';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useCircles } from '@/hooks/circles/useCircles';
import { useMovePurchase } from '@/hooks/plans/useMovePurchase';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { ActionRow } from '../ui/ActionRow';
import { Banner, ErrorBanner } from '../ui/Banner';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';

/** The user's own subscription, whichever circle it covers. */
export function SubscriptionSection({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { formatInstantDate } = useFormatter();
  const move = useMovePurchase();
  const circles = (useCircles().data ?? []).map(({ circle }) => circle);
  const coveredCircle = circles.find(({ id }) => id === purchase.circleId);
  const otherCircles = circles.filter(
    (circle) => circle !== coveredCircle && !circle.isSpecialEdition,
  );
  const { tier, period } = PRODUCTS[purchase.product];
  const storeName = t(`plans.stores.${purchase.store}`);
  const isSameStore = purchase.store === billing.store;

  function getCoverageText(): string {
    if (coveredCircle) return t('plans.subscription.covers', { name: coveredCircle.name });
    return t(`plans.subscription.${purchase.circleId ? 'coversFormer' : 'coversNone'}`);
  }

  function getTermText(): string {
    if (purchase.expiresAt === null) return '';
    const date = formatInstantDate(purchase.expiresAt);
    const renewalTier = getRenewalTier(purchase);
    if (renewalTier === 'free') return t('plans.subscription.ends', { date });
    if (renewalTier === tier) return t('plans.subscription.renews', { date });
    return t('plans.subscription.changes', { date, tier: t(`plans.tiers.${renewalTier}`) });
  }

  function moveToCircle(circleId: string) {
    const circle = otherCircles.find(({ id }) => id === circleId);
    if (circle) void move.run(purchase, circle);
  }

  return (
    <Section title={t('plans.subscription.title')}>
      {purchase.status === 'gracePeriod' && (
        <Banner
          tone="warning"
          icon="credit-card-off-outline"
          message={t('plans.notices.gracePeriod')}
        />
      )}
      <RowGroup>
        <ListRow
          icon="star-four-points-outline"
          title={`${t(`plans.tiers.${tier}`)} · ${t(`plans.periods.${period ?? 'month'}`)}`}
          subtitle={`${getCoverageText()}\n${getTermText()}`}
        />
        {isSameStore && (
          <ActionRow
            icon="open-in-new"
            title={t('plans.subscription.manage')}
            subtitle={storeName}
            performAction={() => billing.openSubscriptionSettings(purchase.product)}
          />
        )}
        {otherCircles.length > 0 && (
          <ChoiceRow
            icon="swap-horizontal"
            title={t('plans.subscription.move')}
            value=""
            options={otherCircles.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={moveToCircle}
          />
        )}
      </RowGroup>
      {!isSameStore && <Banner message={t('plans.notices.otherStore', { store: storeName })} />}
      <ErrorBanner error={move.error} />
    </Section>
  );
}
