import { isSubscription } from '@inkfold/core/plans/products';

import { listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { savePurchases } from './savePurchases';

/** For account deletion: unlinks the buyer. What was paid for keeps covering its circle. */
export function releaseUserPurchases(services: FunctionServices, userId: string): Promise<void> {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const purchases = await listDocuments(db.purchases.where('userId', '==', userId), transaction);
    const changes = purchases.map((before) => ({ before, after: { ...before, userId: null } }));
    await savePurchases(services, transaction, changes);
  });
}

/** For circle deletion: frees subscriptions for another circle. A consumable stays used. */
export function releaseCirclePurchases(
  services: FunctionServices,
  circleId: string,
): Promise<void> {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const purchases = await listDocuments(
      db.purchases.where('circleId', '==', circleId),
      transaction,
    );
    const changes = purchases
      .filter(({ product }) => isSubscription(product))
      .map((before) => ({ before, after: { ...before, circleId: null } }));
    await savePurchases(services, transaction, changes);
  });
}
