import { movePurchaseContract } from '@inkfold/core/contracts/billing';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Purchase } from '@inkfold/core/documents/purchase';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { useAction, type Action } from '../data/useAction';

/** Assigns a purchase to a circle, and asks first if another circle loses it. */
export function useMovePurchase(): Action<[Purchase, Circle]> {
  const { t } = useTranslation();
  const { backend } = useServices();
  return useAction(async (purchase: Purchase, { id: circleId, name }: Circle) => {
    const isConfirmed =
      purchase.circleId === null ||
      (await requestConfirmation({
        title: t('plans.subscription.moveTitle', { name }),
        message: t('plans.subscription.moveMessage'),
        confirmLabel: t('plans.subscription.moveConfirm'),
      }));
    if (!isConfirmed) return;
    await backend.call(movePurchaseContract, { purchaseId: purchase.id, circleId });
    showToast(t('plans.subscription.moved', { name }));
  });
}
