import type { Purchase } from '@inkfold/core/documents/purchase';
import { getErrorCode } from '@inkfold/core/errors';
import { idSchema } from '@inkfold/core/primitives';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { ReceiptVerifier, StorePurchase } from '../services/ReceiptVerifier';
import type { TaskContract } from '../services/TaskQueue';
import { applyStoreState } from './applyStoreState';
import { sendPlanNotices } from './sendPlanNotices';
import { acknowledgePaidPurchase, findReplacedPurchase, saveWithReplaced } from './storePurchases';

export const recheckPurchaseTask = {
  name: 'recheckPurchase',
  payload: z.object({ purchaseId: idSchema }),
} satisfies TaskContract;

/** A purchase that the store no longer knows keeps its last state, and so ends at `expiresAt`. */
async function getCurrentState(
  receiptVerifier: ReceiptVerifier,
  purchase: Purchase,
): Promise<StorePurchase> {
  try {
    return await receiptVerifier.getPurchase(purchase);
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== 'receiptInvalid' && code !== 'receiptExpired') throw error;
    logger.warn('The store rejected a recorded purchase', { purchaseId: purchase.id, code });
    return {
      ...purchase,
      status: purchase.status === 'pending' ? 'expired' : purchase.status,
      accountId: null,
      replacedTransactionId: null,
      needsAcknowledgement: false,
    };
  }
}

/** Applies the store's current state. An unknown `purchaseId` is ignored. */
export async function recheckPurchase(
  services: FunctionServices,
  purchaseId: string,
): Promise<void> {
  const { db, receiptVerifier, getNow } = services;
  const purchase = await findDocument(db.purchases.doc(purchaseId));
  if (!purchase) return;
  const checkedAt = getNow();
  const storePurchase = await getCurrentState(receiptVerifier, purchase);
  await db.runTransaction(async (transaction) => {
    const before = await findDocument(db.purchases.doc(purchaseId), transaction);
    if (!before) return;
    const replaced = await findReplacedPurchase(db, transaction, storePurchase);
    const after = applyStoreState(before, storePurchase, checkedAt);
    await saveWithReplaced(services, transaction, { before, after }, replaced);
  });
  await acknowledgePaidPurchase(receiptVerifier, storePurchase);
  await sendPlanNotices(services, purchase.circleId);
}

const PAGE_SIZE = 200;

export async function enqueueDuePurchases({
  db,
  taskQueue,
  getNow,
}: FunctionServices): Promise<void> {
  const query = db.purchases
    .where('nextCheckAt', '<=', new Date(getNow()))
    .orderBy('nextCheckAt')
    .select('nextCheckAt')
    .limit(PAGE_SIZE);
  let { docs } = await query.get();
  while (docs.length > 0) {
    await Promise.all(
      docs.map(({ id }) => taskQueue.enqueue(recheckPurchaseTask, { purchaseId: id })),
    );
    ({ docs } = await query.startAfter(docs.at(-1)).get());
  }
}
