import type { Receipt } from '@inkfold/core/contracts/billing';
import type { Purchase, Store } from '@inkfold/core/documents/purchase';
import type { Product } from '@inkfold/core/plans/products';

import type { Unsubscribe } from './Unsubscribe';

export interface StoreProduct {
  product: Product;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
  price: number | null;
}

export interface StoreTransaction {
  /** The same whenever the store lists a paid transaction, unlike Apple's signed `receipt`. */
  id: string;
  receipt: Receipt;
  /** Until this resolves, `listUnfinishedTransactions` returns the transaction. */
  finish(): Promise<void>;
}

export interface PurchaseRequest {
  product: Product;
  userId: string;
  /** The user's current subscription, for a plan change. */
  replacedPurchase: Pick<Purchase, 'product' | 'storeTransactionId'> | null;
}

/** `pending`: the store awaits an approval, and issues the transaction later. */
export type StoreOutcome =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' | 'canceled' | 'alreadyOwned' | 'failed' };

/** The app store's billing. A method rejects with `storeUnavailable` if the store does not respond. */
export interface Billing {
  store: Store;
  /** Returns the products that the user's storefront sells. */
  getProducts(): Promise<StoreProduct[]>;
  buyProduct(request: PurchaseRequest): Promise<StoreOutcome>;
  /** Returns what the store account owns. The store may ask the user to sign in. */
  restorePurchases(): Promise<StoreTransaction[]>;
  /**
   * Also returns the owned subscriptions among `orderedProducts` on Google Play, where the server
   * finishes one from the store's notification, without knowing its circle.
   */
  listUnfinishedTransactions(orderedProducts?: Product[]): Promise<StoreTransaction[]>;
  /** Reports each new transaction, including renewals and approvals. */
  subscribe(onTransaction: () => void): Unsubscribe;
  openSubscriptionSettings(product: Product): Promise<void>;
}
