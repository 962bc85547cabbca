import { isSubscription } from '@inkfold/core/plans/products';

import type { FunctionServices } from '../services/FunctionServices';
import { listPurchases } from './purchaseDocuments';
import { savePurchases } from './savePurchases';

/** For account deletion: unlinks the buyer. What was paid for keeps covering its circle. */
export function releaseUserPurchases(
  { firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const purchases = await listPurchases(firestore, transaction, 'userId', userId);
    const changes = purchases.map((before) => ({ before, after: { ...before, userId: null } }));
    await savePurchases(firestore, transaction, changes);
  });
}

/** For circle deletion: frees subscriptions for another circle. A consumable stays used. */
export function releaseCirclePurchases(
  { firestore }: FunctionServices,
  circleId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const purchases = await listPurchases(firestore, transaction, 'circleId', circleId);
    const changes = purchases
      .filter(({ product }) => isSubscription(product))
      .map((before) => ({ before, after: { ...before, circleId: null } }));
    await savePurchases(firestore, transaction, changes);
  });
}
