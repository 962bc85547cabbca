// A notification only names a purchase: its state always comes from the store's API, so
// duplicate and out-of-order notifications are harmless.
import { getErrorCode } from '@inkfold/core/errors';
import { findProduct, type Product } from '@inkfold/core/plans/products';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { StorePurchaseKey } from '../services/ReceiptVerifier';
import { getPurchaseId } from './getPurchaseId';
import { recheckPurchaseTask } from './recheckPurchase';
import { recordUnreportedPurchase } from './recordUnreportedPurchase';

const appleNotificationSchema = z.object({ signedPayload: z.string() });

const googlePurchaseSchema = z.object({ purchaseToken: z.string() });
const googleNotificationSchema = z.object({
  subscriptionNotification: googlePurchaseSchema.optional(),
  oneTimeProductNotification: googlePurchaseSchema
    .extend({ sku: z.string().optional() })
    .optional(),
  voidedPurchaseNotification: googlePurchaseSchema.optional(),
});

/** Google finds a subscription by its token alone, and its response names the actual product. */
const ANY_SUBSCRIPTION: Product = 'plusMonthly';

function enqueueRecheck({ taskQueue }: FunctionServices, key: StorePurchaseKey): Promise<void> {
  return taskQueue.enqueue(recheckPurchaseTask, { purchaseId: getPurchaseId(key) });
}

/** Handles an App Store Server Notification (version 2) and returns the HTTP status. */
export async function handleAppleNotification(
  services: FunctionServices,
  body: unknown,
): Promise<200 | 400> {
  const { data } = appleNotificationSchema.safeParse(body);
  if (!data) return 400;
  try {
    const key = await services.receiptVerifier.verifyAppleNotification(data.signedPayload);
    if (key) await enqueueRecheck(services, key);
    return 200;
  } catch (error) {
    if (getErrorCode(error) === 'receiptInvalid') return 400;
    throw error;
  }
}

/** Handles a real-time developer notification from Google Play. It throws only if a retry can help. */
export async function handleGoogleNotification(
  services: FunctionServices,
  message: unknown,
): Promise<void> {
  const { subscriptionNotification, oneTimeProductNotification, voidedPurchaseNotification } =
    googleNotificationSchema.safeParse(message).data ?? {};
  const purchase =
    subscriptionNotification ?? oneTimeProductNotification ?? voidedPurchaseNotification;
  if (!purchase) return;
  const key = {
    store: 'google',
    storeTransactionId: purchase.purchaseToken,
    isSandbox: false,
  } as const;
  const product = subscriptionNotification
    ? ANY_SUBSCRIPTION
    : findProduct(oneTimeProductNotification?.sku ?? '');
  const stored = await findDocument(services.db.purchases.doc(getPurchaseId(key)));
  if (stored || !product) return enqueueRecheck(services, key);
  try {
    await recordUnreportedPurchase(services, { ...key, product });
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== 'receiptInvalid' && code !== 'receiptExpired') throw error;
    logger.warn('The store rejected a notified purchase', { purchaseId: getPurchaseId(key), code });
  }
}
