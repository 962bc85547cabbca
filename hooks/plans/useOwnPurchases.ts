import { isPurchaseActive, type Purchase } from '@inkfold/core/documents/purchase';
import { isSubscription } from '@inkfold/core/plans/products';

import { useSession } from '@/context/SessionContext';
import { getOwnPurchasesSource } from '@/services/queries/purchaseSources';

import { useLiveData, type LiveData } from '../data/useLiveData';

export function useOwnPurchases(): LiveData<Purchase[]> {
  return useLiveData(getOwnPurchasesSource(useSession().userId));
}

/** Returns the user's active subscriptions, or none while they load. */
export function useOwnSubscriptions(): Purchase[] {
  const { data: purchases = [] } = useOwnPurchases();
  return purchases.filter(
    (purchase) => isPurchaseActive(purchase) && isSubscription(purchase.product),
  );
}
