import { AppError } from '@inkfold/core/errors';
import {
  isSubscription,
  PRODUCTS,
  productSchema,
  type Product,
} from '@inkfold/core/plans/products';
import { DAY_MS } from '@inkfold/core/time/durations';

import { createFakeReceipt } from '@/dev/fakes/fakeReceipt';
import type {
  Billing,
  PurchaseRequest,
  StoreOutcome,
  StoreProduct,
  StoreTransaction,
} from '@/services/Billing';
import type { Unsubscribe } from '@/services/Unsubscribe';

const PRICES: Record<Product, number> = {
  plusMonthly: 3.99,
  plusYearly: 34.99,
  clubMonthly: 14.99,
  clubYearly: 129.99,
  special: 19.99,
};
const PERIOD_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };

/** An in-memory `Billing` without payments. `FakeReceiptVerifier` accepts its receipts. */
export class FakeBilling implements Billing {
  readonly store = 'google';
  /** How the user or the store answers each `buyProduct`. */
  purchaseStatus: StoreOutcome['status'] = 'purchased';
  isAvailable = true;
  readonly requests: PurchaseRequest[] = [];
  private readonly unfinishedTransactions = new Set<StoreTransaction>();
  private readonly listeners = new Set<() => void>();
  private transactionCount = 0;
  private subscription: StoreTransaction | null = null;

  /** Issues a transaction, as the store does after a payment or a later approval. */
  addTransaction({ product, userId, replacedPurchase }: PurchaseRequest): StoreTransaction {
    const { period } = PRODUCTS[product];
    const id = `${Date.now()}-${++this.transactionCount}`;
    const transaction: StoreTransaction = {
      id,
      receipt: createFakeReceipt({
        transactionId: id,
        product,
        accountId: userId,
        expiresAt: period && Date.now() + PERIOD_MS[period],
        replacedTransactionId: replacedPurchase?.storeTransactionId,
      }),
      finish: async () => void this.unfinishedTransactions.delete(transaction),
    };
    this.unfinishedTransactions.add(transaction);
    if (isSubscription(product)) this.subscription = transaction;
    this.listeners.forEach((listener) => listener());
    return transaction;
  }

  async getProducts(): Promise<StoreProduct[]> {
    this.assertAvailable();
    return productSchema.options.map((product) => ({
      product,
      displayPrice: `€${PRICES[product]}`,
      price: PRICES[product],
    }));
  }

  async buyProduct(request: PurchaseRequest): Promise<StoreOutcome> {
    this.assertAvailable();
    this.requests.push(request);
    const status = this.purchaseStatus;
    if (status !== 'purchased') return { status };
    return { status, transaction: this.addTransaction(request) };
  }

  async restorePurchases(): Promise<StoreTransaction[]> {
    this.assertAvailable();
    return this.subscription ? [this.subscription] : [];
  }

  async listUnfinishedTransactions(orderedProducts: Product[] = []): Promise<StoreTransaction[]> {
    this.assertAvailable();
    const ordered = [this.subscription ?? []]
      .flat()
      .filter(({ receipt }) => orderedProducts.includes(receipt.product));
    return [...new Set([...this.unfinishedTransactions, ...ordered])];
  }

  subscribe(onTransaction: () => void): Unsubscribe {
    this.listeners.add(onTransaction);
    return () => this.listeners.delete(onTransaction);
  }

  async openSubscriptionSettings(product: Product): Promise<void> {
    console.info(`[billing] openSubscriptionSettings ${product}`);
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new AppError('storeUnavailable', 'isAvailable is false');
  }
}
