import type { movePurchaseContract } from '@inkfold/core/contracts/billing';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import { isPurchaseActive } from '@inkfold/core/documents/purchase';
import { AppError } from '@inkfold/core/errors';
import { isSubscription } from '@inkfold/core/plans/products';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';
import { findAssignmentError } from './findAssignmentError';
import { savePurchases } from './savePurchases';

export function movePurchase(
  { db }: FunctionServices,
  { userId, request: { purchaseId, circleId } }: Call<typeof movePurchaseContract>,
): Promise<ResponseOf<typeof movePurchaseContract>> {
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
    if (purchase.circleId === circleId) return { purchase };
    const errorCode =
      purchase.circleId === null || isSubscription(purchase.product)
        ? await findAssignmentError(db, transaction, { purchase, userId, circleId })
        : 'purchaseAlreadyUsed';
    if (errorCode) {
      throw new AppError(errorCode, `purchaseId ${purchaseId} cannot cover circleId ${circleId}`);
    }
    const moved = { ...purchase, circleId };
    await savePurchases(db, transaction, [{ before: purchase, after: moved }]);
    return { purchase: moved };
  });
}
