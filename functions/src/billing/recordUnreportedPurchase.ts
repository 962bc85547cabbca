import { isPurchaseActive, type Purchase } from '@inkfold/core/documents/purchase';
import { idSchema } from '@inkfold/core/primitives';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { StorePurchase, StorePurchaseReference } from '../services/ReceiptVerifier';
import { applyStoreState } from './applyStoreState';
import { findAssignmentError } from './findAssignmentError';
import { sendPlanNotices } from './sendPlanNotices';
import {
  acknowledgePaidPurchase,
  createPurchase,
  findReplacedPurchase,
  saveWithReplaced,
} from './storePurchases';

async function findBuyerId(
  db: Database,
  transaction: Transaction,
  { accountId }: StorePurchase,
  replaced: Purchase | null,
): Promise<string | null> {
  const userId = idSchema.safeParse(replaced?.userId ?? accountId).data;
  return userId && (await findDocument(db.users.doc(userId), transaction)) ? userId : null;
}

/**
 * A plan change keeps its circle. A resubscription in the store returns to its circle if that still
 * needs it. Any other purchase waits for the app, which knows what it was bought for.
 */
async function findCircleId(
  db: Database,
  transaction: Transaction,
  { purchase, userId }: { purchase: Purchase; userId: string },
  { isOutOfApp }: StorePurchase,
  replaced: Purchase | null,
): Promise<string | null> {
  if (!replaced?.circleId) return null;
  const { circleId } = replaced;
  if (isPurchaseActive(replaced)) return circleId;
  if (!isOutOfApp) return null;
  const error = await findAssignmentError(db, transaction, { purchase, userId, circleId });
  return error ? null : circleId;
}

/**
 * Records and acknowledges a Google Play purchase of which no app has sent the receipt. One without
 * a living account stays unacknowledged, so that Google refunds it.
 */
export async function recordUnreportedPurchase(
  services: FunctionServices,
  reference: StorePurchaseReference,
): Promise<void> {
  const { db, receiptVerifier, getNow } = services;
  const checkedAt = getNow();
  const storePurchase = await receiptVerifier.getPurchase(reference);
  const recorded = await db.runTransaction(async (transaction) => {
    const purchase = applyStoreState(
      createPurchase(storePurchase, checkedAt),
      storePurchase,
      checkedAt,
    );
    const stored = await findDocument(db.purchases.doc(purchase.id), transaction);
    if (stored) return stored;
    const replaced = await findReplacedPurchase(db, transaction, storePurchase);
    const userId = await findBuyerId(db, transaction, storePurchase, replaced);
    if (userId === null) return null;
    const buyer = { purchase, userId };
    const circleId = await findCircleId(db, transaction, buyer, storePurchase, replaced);
    const after = { ...purchase, userId, circleId };
    await saveWithReplaced(services, transaction, { before: null, after }, replaced);
    return after;
  });
  if (!recorded) return;
  await acknowledgePaidPurchase(receiptVerifier, storePurchase);
  await sendPlanNotices(services, recorded.circleId);
}
