import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { Receipt } from '@inkfold/core/contracts/billing';
import type { PurchaseStatus } from '@inkfold/core/documents/purchase';
import { AppError, type ErrorCode } from '@inkfold/core/errors';
import { findProduct, isSubscription, PRODUCTS } from '@inkfold/core/plans/products';
import { SECOND_MS } from '@inkfold/core/time/durations';
import { z } from 'zod';

import type { StorePurchase, StorePurchaseReference } from '../services/ReceiptVerifier';
import { requireProduct } from './requireProduct';

export interface GoogleSettings {
  packageName: string;
  /** By default, the client calls Google as the functions' service account. */
  clientOptions?: Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'>;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Any other state (on hold, paused, expired) grants nothing. A cancelled subscription runs until `expiryTime`. */
const SUBSCRIPTION_STATUSES: Record<string, PurchaseStatus> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'gracePeriod',
};

const CONSUMABLE_STATUSES: Record<number, PurchaseStatus> = {
  0: 'active',
  1: 'refunded',
  2: 'pending',
};

const ERROR_CODES: Record<number, ErrorCode> = {
  400: 'receiptInvalid',
  404: 'receiptInvalid',
  410: 'receiptExpired',
};

const httpErrorSchema = z.object({ status: z.number() });

/** The library's error holds the URL with the purchase token, so only its status is reported. */
function throwAppError(error: unknown): never {
  const status = httpErrorSchema.safeParse(error).data?.status ?? 0;
  throw new AppError(
    ERROR_CODES[status] ?? 'storeUnavailable',
    `The Google Play Developer API request failed with HTTP status ${status}`,
  );
}

export class GoogleStoreClient {
  private readonly packageName: string;
  private readonly purchases: androidpublisher_v3.Resource$Purchases;

  constructor({ packageName, clientOptions }: GoogleSettings) {
    this.packageName = packageName;
    this.purchases = androidpublisher({
      version: 'v3',
      auth: new auth.GoogleAuth({ scopes: SCOPE }),
      timeout: REQUEST_TIMEOUT_MS,
      // The app and the task queue retry.
      retry: false,
      ...clientOptions,
    }).purchases;
  }

  verifyReceipt({ product, token }: Receipt): Promise<StorePurchase> {
    return this.getPurchase({
      store: 'google',
      storeTransactionId: token,
      isSandbox: false,
      product,
    });
  }

  getPurchase(reference: StorePurchaseReference): Promise<StorePurchase> {
    return isSubscription(reference.product)
      ? this.getSubscription(reference)
      : this.getConsumable(reference);
  }

  async acknowledgePurchase({
    product,
    storeTransactionId,
  }: StorePurchaseReference): Promise<void> {
    const { storeProductId } = PRODUCTS[product];
    const params = { packageName: this.packageName, token: storeTransactionId, requestBody: {} };
    const request = isSubscription(product)
      ? this.purchases.subscriptions.acknowledge({ ...params, subscriptionId: storeProductId })
      : this.purchases.products.acknowledge({ ...params, productId: storeProductId });
    await request.catch(throwAppError);
  }

  private async getSubscription(reference: StorePurchaseReference): Promise<StorePurchase> {
    const { store, storeTransactionId, isSandbox } = reference;
    const { data } = await this.purchases.subscriptionsv2
      .get({ packageName: this.packageName, token: storeTransactionId })
      .catch(throwAppError);
    // A deferred plan change has two line items; the one that has not started has no `expiryTime`.
    const [item] = (data.lineItems ?? []).toSorted((left, right) =>
      (right.expiryTime ?? '').localeCompare(left.expiryTime ?? ''),
    );
    const account =
      data.externalAccountIdentifiers ??
      data.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    return {
      store,
      storeTransactionId,
      isSandbox,
      product: requireProduct(item?.productId),
      status: SUBSCRIPTION_STATUSES[data.subscriptionState ?? ''] ?? 'expired',
      expiresAt: item?.expiryTime ? Date.parse(item.expiryTime) : null,
      willRenew: Boolean(item?.autoRenewingPlan?.autoRenewEnabled || item?.deferredItemReplacement),
      renewalProduct: findProduct(item?.deferredItemReplacement?.productId ?? ''),
      accountId: account?.obfuscatedExternalAccountId ?? null,
      replacedTransactionId:
        data.linkedPurchaseToken ?? data.outOfAppPurchaseContext?.expiredPurchaseToken ?? null,
      isOutOfApp: Boolean(data.outOfAppPurchaseContext),
      needsAcknowledgement: data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
  }

  private async getConsumable(reference: StorePurchaseReference): Promise<StorePurchase> {
    const { store, storeTransactionId, isSandbox, product } = reference;
    const productId = PRODUCTS[product].storeProductId;
    const { data } = await this.purchases.products
      .get({ packageName: this.packageName, productId, token: storeTransactionId })
      .catch(throwAppError);
    return {
      store,
      storeTransactionId,
      isSandbox,
      product: requireProduct(data.productId ?? productId),
      status: CONSUMABLE_STATUSES[data.purchaseState ?? -1] ?? 'expired',
      expiresAt: null,
      willRenew: false,
      accountId: data.obfuscatedExternalAccountId ?? null,
      replacedTransactionId: null,
      needsAcknowledgement: data.acknowledgementState === 0,
    };
  }
}
