import type { movePurchaseContract } from '@inkfold/core/contracts/billing';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import { isPurchaseActive } from '@inkfold/core/documents/purchase';
import { AppError } from '@inkfold/core/errors';
import { isSubscription } from '@inkfold/core/plans/products';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';
import { findAssignmentError } from './findAssignmentError';
import { savePurchases, type PurchaseChange } from './savePurchases';
import { sendPlanNotices } from './sendPlanNotices';

/** Returns the purchase before and after the move. */
function assignPurchase(
  services: FunctionServices,
  { userId, request: { purchaseId, circleId } }: Call<typeof movePurchaseContract>,
): Promise<PurchaseChange> {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const purchase = await findDocument(db.purchases.doc(purchaseId), transaction);
    if (purchase?.userId !== userId) {
      throw new AppError('notFound', `userId ${userId} has no purchaseId ${purchaseId}`);
    }
    if (!isPurchaseActive(purchase)) {
      throw new AppError(
        'receiptExpired',
        `purchaseId ${purchaseId} has status ${purchase.status}`,
      );
    }
    if (purchase.circleId === circleId) return { before: purchase, after: purchase };
    const errorCode =
      purchase.circleId === null || isSubscription(purchase.product)
        ? await findAssignmentError(db, transaction, { purchase, userId, circleId })
        : 'purchaseAlreadyUsed';
    if (errorCode) {
      throw new AppError(errorCode, `purchaseId ${purchaseId} cannot cover circleId ${circleId}`);
    }
    const change = { before: purchase, after: { ...purchase, circleId } };
    await savePurchases(services, transaction, [change]);
    return change;
  });
}

export async function movePurchase(
  services: FunctionServices,
  call: Call<typeof movePurchaseContract>,
): Promise<ResponseOf<typeof movePurchaseContract>> {
  const { before, after } = await assignPurchase(services, call);
  await sendPlanNotices(services, before?.circleId ?? null);
  await sendPlanNotices(services, after.circleId);
  return { purchase: after };
}
