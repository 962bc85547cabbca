import type { AssignmentError, verifyPurchaseContract } from '@inkfold/core/contracts/billing';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import { isPurchaseActive, type Purchase } from '@inkfold/core/documents/purchase';
import { AppError } from '@inkfold/core/errors';
import { isSubscription } from '@inkfold/core/plans/products';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { StorePurchase } from '../services/ReceiptVerifier';
import type { Call } from '../shared/createCallable';
import { applyStoreState } from './applyStoreState';
import { assertTesterAllowed } from './assertTesterAllowed';
import { findAssignmentError, type Assignment } from './findAssignmentError';
import { getPurchaseId } from './getPurchaseId';
import { sendPlanNotices } from './sendPlanNotices';
import {
  acknowledgePaidPurchase,
  createPurchase,
  findReplacedPurchase,
  saveWithReplaced,
} from './storePurchases';

type Result = ResponseOf<typeof verifyPurchaseContract>;

/** A purchase that names no account, or whose account is deleted, goes to the first user who presents it. */
function canClaim(userId: string, { accountId }: StorePurchase, stored: Purchase | null): boolean {
  const ownerId = stored ? stored.userId : accountId;
  return accountId === userId || ownerId === userId || ownerId === null;
}

/** A receipt never moves a purchase that is in use: only a subscription that had lapsed is free again. */
async function assignCircle(
  db: Database,
  transaction: Transaction,
  assignment: Assignment,
  previous: Purchase | null,
): Promise<Result> {
  const { purchase, circleId } = assignment;
  if (purchase.circleId === circleId) return { purchase, assignmentError: null };
  const hadLapsed = isSubscription(purchase.product) && previous && hasEnded(previous);
  const assignmentError: AssignmentError | null =
    purchase.circleId === null || hadLapsed
      ? await findAssignmentError(db, transaction, assignment)
      : 'purchaseAlreadyUsed';
  return { purchase: assignmentError ? purchase : { ...purchase, circleId }, assignmentError };
}

function hasEnded(purchase: Purchase): boolean {
  return !isPurchaseActive(purchase) && purchase.status !== 'pending';
}

export async function verifyPurchase(
  services: FunctionServices,
  { userId, request: { receipt, circleId } }: Call<typeof verifyPurchaseContract>,
): Promise<Result> {
  const { db, receiptVerifier, getNow } = services;
  const checkedAt = getNow();
  const storePurchase = await receiptVerifier.verifyReceipt(receipt);
  if (storePurchase.isSandbox) await assertTesterAllowed(services, userId);
  const result = await db.runTransaction(async (transaction): Promise<Result> => {
    const purchaseId = getPurchaseId(storePurchase);
    const stored = await findDocument(db.purchases.doc(purchaseId), transaction);
    if (!canClaim(userId, storePurchase, stored)) {
      throw new AppError('purchaseOwnedByOtherUser', `purchaseId ${purchaseId} has another owner`);
    }
    const replaced = await findReplacedPurchase(db, transaction, storePurchase);
    const previous = stored ?? replaced;
    const purchase: Purchase = {
      ...applyStoreState(
        stored ?? createPurchase(storePurchase, checkedAt),
        storePurchase,
        checkedAt,
      ),
      userId,
      circleId: previous?.circleId ?? null,
    };
    const assigned =
      circleId === null || hasEnded(purchase)
        ? { purchase, assignmentError: null }
        : await assignCircle(db, transaction, { purchase, userId, circleId }, previous);
    const change = { before: stored, after: assigned.purchase };
    await saveWithReplaced(services, transaction, change, replaced);
    return assigned;
  });
  await sendPlanNotices(services, result.purchase.circleId);
  // An ended purchase is saved before it is rejected, so that a refund or a lapse applies at once.
  if (hasEnded(result.purchase)) {
    const { id, status } = result.purchase;
    throw new AppError('receiptExpired', `purchaseId ${id} has status ${status}`);
  }
  await acknowledgePaidPurchase(receiptVerifier, storePurchase);
  return result;
}
