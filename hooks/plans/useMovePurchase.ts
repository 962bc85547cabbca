import { movePurchaseContract } from '@inkfold/core/contracts/billing';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Purchase } from '@inkfold/core/documents/purchase';
import { ENTITLEMENTS } from '@inkfold/core/plans/entitlements';
import { PRODUCTS } from '@inkfold/core/plans/products';
import { getHighestTier, listOtherSubscriptions } from '@inkfold/core/plans/subscriptions';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { useCircles } from '../circles/useCircles';
import { useAction, type Action } from '../data/useAction';

/** Assigns a purchase to a circle, and asks first if another circle loses it. */
export function useMovePurchase(): Action<[Purchase, Circle]> {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { purchases } = useSession();
  const { data: ownCircles = [] } = useCircles();

  function describeLoss(purchase: Purchase): string {
    const circle = ownCircles.find(({ circle }) => circle.id === purchase.circleId)?.circle;
    const values = {
      name: circle?.name,
      tier: t(`plans.tiers.${PRODUCTS[purchase.product].tier}`),
      dayCount: ENTITLEMENTS.free.photoRetentionDays,
    };
    if (!circle) return t('plans.subscription.moveMessage.former', values);
    const otherTier = getHighestTier(
      listOtherSubscriptions(circle, purchase).map(({ tier }) => tier),
    );
    return otherTier === 'free'
      ? t('plans.subscription.moveMessage.last', values)
      : t('plans.subscription.moveMessage.shared', {
          ...values,
          tier: t(`plans.tiers.${otherTier}`),
        });
  }

  return useAction(async (purchase: Purchase, { id: circleId, name }: Circle) => {
    const isConfirmed =
      purchase.circleId === null ||
      (await requestConfirmation({
        title: t('plans.subscription.moveTitle', { name }),
        message: describeLoss(purchase),
        confirmLabel: t('plans.subscription.moveConfirm'),
      }));
    if (!isConfirmed) return;
    await backend.call(movePurchaseContract, { purchaseId: purchase.id, circleId });
    await purchases.discardOrders(circleId);
    showToast(t('plans.subscription.moved', { name }));
  });
}
