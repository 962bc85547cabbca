import { isPurchaseActive, type Purchase } from '@inkfold/core/documents/purchase';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { ReceiptVerifier, StorePurchase } from '../services/ReceiptVerifier';
import { getPurchaseId } from './getPurchaseId';
import { savePurchases, type PurchaseChange } from './savePurchases';

export function createPurchase(storePurchase: StorePurchase, now: number): Purchase {
  const { product, store, storeTransactionId, isSandbox } = storePurchase;
  return {
    id: getPurchaseId(storePurchase),
    userId: null,
    circleId: null,
    product,
    store,
    storeTransactionId,
    isSandbox,
    status: 'pending',
    expiresAt: null,
    willRenew: false,
    renewalProduct: null,
    checkedAt: now,
    nextCheckAt: now,
    createdAt: now,
  };
}

/** Returns the subscription that a plan change on Google Play replaces, unless that is recorded already. */
export async function findReplacedPurchase(
  db: Database,
  transaction: Transaction,
  storePurchase: StorePurchase,
): Promise<Purchase | null> {
  const { replacedTransactionId } = storePurchase;
  if (replacedTransactionId === null) return null;
  const id = getPurchaseId({ ...storePurchase, storeTransactionId: replacedTransactionId });
  const purchase = await findDocument(db.purchases.doc(id), transaction);
  return purchase?.status === 'replaced' ? null : purchase;
}

/** Saves `change`, and ends `replaced` as soon as its successor is paid. */
export async function saveWithReplaced(
  services: FunctionServices,
  transaction: Transaction,
  change: PurchaseChange,
  replaced: Purchase | null,
): Promise<void> {
  const changes = [change];
  if (replaced && isPurchaseActive(change.after)) {
    changes.push({
      before: replaced,
      after: { ...replaced, status: 'replaced', willRenew: false, nextCheckAt: null },
    });
  }
  await savePurchases(services, transaction, changes);
}

/** Call it after the commit: a purchase that was never recorded should be refunded. */
export async function acknowledgePaidPurchase(
  receiptVerifier: ReceiptVerifier,
  storePurchase: StorePurchase,
): Promise<void> {
  if (storePurchase.needsAcknowledgement && isPurchaseActive(storePurchase)) {
    await receiptVerifier.acknowledgePurchase(storePurchase);
  }
}
