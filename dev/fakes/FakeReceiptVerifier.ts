import type { Receipt } from '@inkfold/core/contracts/billing';
import { AppError } from '@inkfold/core/errors';
import { isSubscription } from '@inkfold/core/plans/products';

import type {
  ReceiptVerifier,
  StorePurchase,
  StorePurchaseKey,
  StorePurchaseReference,
} from '../../functions/src/services/ReceiptVerifier';
import { fakePurchaseSchema } from './fakeReceipt';

function parseToken(token: string) {
  try {
    return fakePurchaseSchema.parse(JSON.parse(token));
  } catch {
    throw new AppError('receiptInvalid', 'token was not created by createFakeReceipt');
  }
}

/** Accepts the receipts of `createFakeReceipt`. As on Google Play, the token identifies the purchase. */
export class FakeReceiptVerifier implements ReceiptVerifier {
  private readonly changesByToken = new Map<string, Partial<StorePurchase>>();

  /** Simulates a change in the store, such as a renewal or a refund. */
  updatePurchase(token: string, changes: Partial<StorePurchase>): void {
    this.changesByToken.set(token, { ...this.changesByToken.get(token), ...changes });
  }

  async verifyReceipt({ store, product, token }: Receipt): Promise<StorePurchase> {
    return this.getPurchase({ store, product, storeTransactionId: token, isSandbox: false });
  }

  async getPurchase({ store, storeTransactionId }: StorePurchaseReference): Promise<StorePurchase> {
    const { transactionId: _transactionId, ...purchase } = parseToken(storeTransactionId);
    return {
      ...purchase,
      store,
      storeTransactionId,
      isSandbox: false,
      willRenew: purchase.willRenew && isSubscription(purchase.product),
      needsAcknowledgement: store === 'google',
      ...this.changesByToken.get(storeTransactionId),
    };
  }

  async acknowledgePurchase({ storeTransactionId }: StorePurchaseReference): Promise<void> {
    this.updatePurchase(storeTransactionId, { needsAcknowledgement: false });
  }

  /** A fake notification is the token of the purchase. */
  async verifyAppleNotification(signedPayload: string): Promise<StorePurchaseKey> {
    parseToken(signedPayload);
    return { store: 'apple', storeTransactionId: signedPayload, isSandbox: false };
  }
}
