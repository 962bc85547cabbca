import { verifyPurchaseContract } from '@inkfold/core/contracts/billing';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { Purchase } from '@inkfold/core/documents/purchase';
import { getErrorCode } from '@inkfold/core/errors';
import type { Product } from '@inkfold/core/plans/products';

import type { StoreOutcome, StoreTransaction } from '@/services/Billing';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/Unsubscribe';

import { isTransientError, SyncLoop } from '../sync/SyncLoop';
import { PurchaseTargets } from './PurchaseTargets';

type Verification = ResponseOf<typeof verifyPurchaseContract>;

/**
 * `unconfirmed`: paid, and the server has not recorded it yet. `unassigned`: recorded, but it
 * cannot cover the circle. `scheduled`: the store applies the plan change at the next renewal.
 */
export type PurchaseStatus = StoreOutcome['status'] | 'unconfirmed' | 'unassigned' | 'scheduled';

export interface Order {
  product: Product;
  circleId: string;
  replacedPurchase: Purchase | null;
}

function getStatus({ purchase, assignmentError }: Verification, product: Product): PurchaseStatus {
  if (assignmentError) return 'unassigned';
  if (purchase.status === 'pending') return 'pending';
  return purchase.product === product ? 'purchased' : 'scheduled';
}

function canRetry(error: unknown): boolean {
  return isTransientError(error) || getErrorCode(error) === 'storeUnavailable';
}

/** Sends store transactions to the server, and finishes each only after the server has recorded it. */
export class PurchaseFlow {
  private readonly targets: PurchaseTargets;
  private readonly recoveryLoop: SyncLoop;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Pick<Services, 'backend' | 'billing' | 'connectivity' | 'storage'>,
    private readonly userId: string,
  ) {
    this.targets = new PurchaseTargets(services.storage, userId);
    this.recoveryLoop = new SyncLoop(services.connectivity, () => this.recoverTransactions());
  }

  /** Records interrupted purchases now, on reconnect, and whenever the store issues a transaction. */
  start(): Unsubscribe {
    const stopLoop = this.recoveryLoop.start();
    const unsubscribe = this.services.billing.subscribe(() => this.recoveryLoop.requestRun());
    return () => {
      stopLoop();
      unsubscribe();
    };
  }

  buyProduct(order: Order): Promise<PurchaseStatus> {
    return this.runExclusively(async () => {
      // An interrupted purchase of the same order must not be charged a second time.
      const transactions = await this.listUnfinishedTransactions();
      const recovered = (await this.recordTransactions(transactions)).find(
        ({ purchase }) =>
          purchase.product === order.product && purchase.circleId === order.circleId,
      );
      if (recovered) return getStatus(recovered, order.product);
      return (await this.isAwaitingApproval(order.circleId))
        ? 'pending'
        : this.requestPurchase(order);
    });
  }

  /** Apple issues no transaction before an approval, so only this phone knows of the order. */
  isAwaitingApproval(circleId: string): Promise<boolean> {
    return this.targets.isPending(circleId);
  }

  /** For an order that was declined, or that the buyer has settled by assigning a purchase. */
  discardOrders(circleId: string): Promise<void> {
    return this.runExclusively(() => this.targets.deleteTargets(circleId));
  }

  /** Returns the number of purchases that were restored. */
  restorePurchases(): Promise<number> {
    return this.runExclusively(async () => {
      const transactions = await this.services.billing.restorePurchases();
      for (const transaction of transactions) await this.recordTransaction(transaction);
      return transactions.length;
    });
  }

  /** The store also announces the transaction of a running purchase, which must be finished once. */
  private runExclusively<Value>(runOperation: () => Promise<Value>): Promise<Value> {
    const operation = this.lastOperation.then(runOperation, runOperation);
    this.lastOperation = operation;
    return operation;
  }

  private async listUnfinishedTransactions(): Promise<StoreTransaction[]> {
    const orderedProducts = await this.targets.listOrderedProducts();
    return this.services.billing.listUnfinishedTransactions(orderedProducts);
  }

  private async requestPurchase(order: Order): Promise<PurchaseStatus> {
    const { product, circleId, replacedPurchase } = order;
    const { userId, services, targets } = this;
    await targets.saveTarget(order);
    const outcome = await services.billing
      .buyProduct({ product, userId, replacedPurchase })
      .catch(async (error: unknown) => {
        await targets.deleteTargets(circleId);
        throw error;
      });
    if (outcome.status !== 'purchased') {
      const { status } = outcome;
      if (status === 'pending' || status === 'failed') await targets.saveTarget(order, { status });
      else await targets.deleteTargets(circleId);
      return status;
    }
    await targets.saveTarget(order, { transactionId: outcome.transaction.id });
    try {
      return getStatus(await this.recordTransaction(outcome.transaction), product);
    } catch (error) {
      if (!canRetry(error)) throw error;
      this.recoveryLoop.requestRun();
      return 'unconfirmed';
    }
  }

  private async recoverTransactions(): Promise<void> {
    await this.runExclusively(async () => {
      // A rejection would make a phone without a store retry indefinitely.
      const transactions = await this.listUnfinishedTransactions().catch(() => []);
      await this.recordTransactions(transactions);
    });
  }

  /** Skips a transaction that the server rejects, such as that of another account on this phone. */
  private async recordTransactions(transactions: StoreTransaction[]): Promise<Verification[]> {
    const verifications: Verification[] = [];
    for (const transaction of transactions) {
      try {
        verifications.push(await this.recordTransaction(transaction));
      } catch (error) {
        if (canRetry(error)) throw error;
      }
    }
    return verifications;
  }

  private async recordTransaction(transaction: StoreTransaction): Promise<Verification> {
    const { receipt } = transaction;
    const circleId = await this.targets.getCircleId(receipt.product, transaction.id);
    const verification = await this.services.backend
      .call(verifyPurchaseContract, { receipt, circleId })
      .catch(async (error: unknown) => {
        const code = getErrorCode(error);
        if (code === 'receiptExpired' || code === 'testPurchaseRefused') await transaction.finish();
        throw error;
      });
    // With `purchaseAlreadyUsed`, the transaction belongs to an earlier order that the server knows.
    if (circleId !== null && verification.assignmentError !== 'purchaseAlreadyUsed') {
      await this.targets.deleteTargets(circleId);
    }
    if (verification.purchase.status !== 'pending') {
      // The plan already applies, and the next recovery finishes the transaction.
      await transaction.finish().catch((error: unknown) => console.warn(error));
    }
    return verification;
  }
}
