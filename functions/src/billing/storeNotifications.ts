// A notification only triggers a recheck: the state always comes from the store's API, so
// duplicate and out-of-order notifications are harmless.
import { getErrorCode } from '@inkfold/core/errors';
import { z } from 'zod';

import type { FunctionServices } from '../services/FunctionServices';
import type { StorePurchaseKey } from '../services/ReceiptVerifier';
import { getPurchaseId } from './getPurchaseId';
import { recheckPurchaseTask } from './recheckPurchase';

const appleNotificationSchema = z.object({ signedPayload: z.string() });

const googlePurchaseSchema = z.object({ purchaseToken: z.string() }).optional();
const googleNotificationSchema = z.object({
  subscriptionNotification: googlePurchaseSchema,
  oneTimeProductNotification: googlePurchaseSchema,
  voidedPurchaseNotification: googlePurchaseSchema,
});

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

/** Handles a real-time developer notification from Google Play. */
export async function handleGoogleNotification(
  services: FunctionServices,
  message: unknown,
): Promise<void> {
  const notification = googleNotificationSchema.parse(message);
  const purchase =
    notification.subscriptionNotification ??
    notification.oneTimeProductNotification ??
    notification.voidedPurchaseNotification;
  if (!purchase) return;
  await enqueueRecheck(services, {
    store: 'google',
    storeTransactionId: purchase.purchaseToken,
    isSandbox: false,
  });
}
