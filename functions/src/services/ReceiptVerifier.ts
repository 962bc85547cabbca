import type { Receipt } from '@inkfold/core/contracts/billing';
import type { Purchase } from '@inkfold/core/documents/purchase';

/** Identifies a purchase across all its renewals. */
export type StorePurchaseKey = Pick<Purchase, 'store' | 'storeTransactionId' | 'isSandbox'>;

export type StorePurchaseReference = StorePurchaseKey & Pick<Purchase, 'product'>;

/** The current state of a purchase, as its store reports it. */
export interface StorePurchase
  extends
    StorePurchaseReference,
    Pick<Purchase, 'status' | 'expiresAt' | 'willRenew'>,
    Partial<Pick<Purchase, 'renewalProduct'>> {
  /** The user id that the app passed to the store. Null for a code redeemed in the store. */
  accountId: string | null;
  /** Google: the `storeTransactionId` of the subscription that this one replaces. */
  replacedTransactionId: string | null;
  /** Google: bought in the Play Store, as a resubscription after a lapse is. */
  isOutOfApp?: boolean;
  /** Google refunds a purchase that is not acknowledged within three days. */
  needsAcknowledgement: boolean;
}

/** Each method rejects with the `AppError` code `receiptInvalid`, `receiptExpired` or `storeUnavailable`. */
export interface ReceiptVerifier {
  /** Returns the current state, not the state at the time of the receipt. */
  verifyReceipt(receipt: Receipt): Promise<StorePurchase>;
  getPurchase(reference: StorePurchaseReference): Promise<StorePurchase>;
  acknowledgePurchase(reference: StorePurchaseReference): Promise<void>;
  /** Returns the purchase that an App Store Server Notification is about, or null if it names none. */
  verifyAppleNotification(signedPayload: string): Promise<StorePurchaseKey | null>;
}
