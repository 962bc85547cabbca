import {
  isPurchaseActive,
  type Purchase,
  type PurchaseStatus,
} from '@inkfold/core/documents/purchase';
import { PLAN_END_WARNING_MS } from '@inkfold/core/plans/subscriptions';
import { DAY_MS, HOUR_MS } from '@inkfold/core/time/durations';

import type { StorePurchase } from '../services/ReceiptVerifier';

export type StoreState = Pick<
  StorePurchase,
  'product' | 'status' | 'expiresAt' | 'willRenew' | 'renewalProduct'
>;

/** A store may report a renewal some time after the period has ended. */
const RENEWAL_TOLERANCE_MS = DAY_MS;
/** Both stores retry a failed renewal for up to 60 days. */
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS;
/** Later refunds of a consumable arrive by store notification only. */
const REFUND_POLLING_PERIOD_MS = 90 * DAY_MS;

function getStatus(state: StoreState, now: number): PurchaseStatus {
  if (!isPurchaseActive(state) || state.expiresAt === null) return state.status;
  const toleranceMs = state.status === 'active' && state.willRenew ? RENEWAL_TOLERANCE_MS : 0;
  return now < state.expiresAt + toleranceMs ? state.status : 'expired';
}

function getNextCheckTime(purchase: Purchase, now: number): number | null {
  const { status, expiresAt, createdAt } = purchase;
  if (status === 'replaced') return null;
  if (status === 'pending') return now + HOUR_MS;
  if (isPurchaseActive(purchase) && expiresAt !== null) {
    // The pushes about a plan's end are sent by the checks at these two times.
    const dueTime = [expiresAt - PLAN_END_WARNING_MS, expiresAt].find((time) => time > now);
    return Math.min(now + DAY_MS, dueTime ?? now + HOUR_MS);
  }
  const pollingEndTime =
    expiresAt === null ? createdAt + REFUND_POLLING_PERIOD_MS : expiresAt + BILLING_RETRY_PERIOD_MS;
  return now < pollingEndTime ? now + DAY_MS : null;
}

/** Returns `purchase` with the `state` that was requested at `checkedAt`, unless it has a later or final one. */
export function applyStoreState(
  purchase: Purchase,
  state: StoreState,
  checkedAt: number,
): Purchase {
  if (purchase.status === 'replaced' || purchase.checkedAt > checkedAt) return purchase;
  const { product, expiresAt, willRenew, renewalProduct = null } = state;
  const status = getStatus(state, checkedAt);
  const updated = { ...purchase, product, status, expiresAt, willRenew, renewalProduct, checkedAt };
  return { ...updated, nextCheckAt: getNextCheckTime(updated, checkedAt) };
}
