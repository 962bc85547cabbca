import { productSchema, type Product } from '@inkfold/core/plans/products';
import { DAY_MS } from '@inkfold/core/time/durations';
import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod/v4';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { getUserPath } from '../storage/storagePaths';
import type { StoredFormat } from '../storage/StoredFormat';
import { readStoredState, writeStoredState } from '../storage/storedState';

/** Apple discards an unanswered Ask to Buy request after this long, and reports nothing. */
const APPROVAL_TIMEOUT_MS = DAY_MS;

const targetSchema = z.object({
  product: productSchema,
  circleId: z.string(),
  /** A `failed` order is kept, because the store can still complete an interrupted purchase. */
  status: z.enum(['started', 'pending', 'failed']).default('started'),
  /** Set once the store has returned the order's transaction. */
  transactionId: z.string().nullable().default(null),
  updatedAt: z.number().default(0),
});
type Target = z.infer<typeof targetSchema>;
type TargetKey = Pick<Target, 'product' | 'circleId'>;

function getKey({ product, circleId }: TargetKey): string {
  return `${product}/${circleId}`;
}

const FORMAT: StoredFormat<Target[]> = {
  schema: z.array(targetSchema),
  migrations: [
    z
      .partialRecord(productSchema, z.string().nullable())
      .transform((circleIds) =>
        Object.entries(circleIds).flatMap(([product, circleId]) =>
          circleId ? { product, circleId } : [],
        ),
      ),
  ],
  mergeEntries: (states) => uniqBy(states.flat().reverse(), getKey).reverse(),
};

function isRecent({ updatedAt }: Target): boolean {
  return Date.now() - updatedAt < APPROVAL_TIMEOUT_MS;
}

/** Stores the circle of each order until the server has recorded it, because a receipt names none. */
export class PurchaseTargets {
  private readonly key: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.key = `${getUserPath(userId)}/purchaseTargets`;
  }

  /** Returns null if no order or several could have led to the transaction; the buyer then assigns it. */
  async getCircleId(product: Product, transactionId?: string): Promise<string | null> {
    const targets = (await this.readTargets()).filter((target) => target.product === product);
    const paidTarget = targets.find((target) => target.transactionId === transactionId);
    if (paidTarget) return paidTarget.circleId;
    const [failedTargets, openTargets] = partition(
      targets.filter((target) => target.transactionId === null),
      ({ status }) => status === 'failed',
    );
    const [target, ...others] = openTargets.length > 0 ? openTargets : failedTargets;
    return target && others.length === 0 ? target.circleId : null;
  }

  /** Omits `failed` orders, so that a subscription from before one does not count as its result. */
  async listOrderedProducts(): Promise<Product[]> {
    const targets = await this.readTargets();
    return targets.filter(({ status }) => status !== 'failed').map(({ product }) => product);
  }

  async isPending(circleId: string): Promise<boolean> {
    return (await this.readTargets()).some(
      (target) => target.circleId === circleId && target.status === 'pending' && isRecent(target),
    );
  }

  async saveTarget(
    { product, circleId }: TargetKey,
    fields: Partial<Pick<Target, 'status' | 'transactionId'>> = {},
  ): Promise<void> {
    const target = targetSchema.parse({ product, circleId, ...fields, updatedAt: Date.now() });
    const others = (await this.readTargets()).filter((other) => getKey(other) !== getKey(target));
    // An expired order could otherwise receive the transaction of this one.
    await writeStoredState(this.storage, this.key, FORMAT, [...others.filter(isRecent), target]);
  }

  async deleteTargets(circleId: string): Promise<void> {
    const targets = (await this.readTargets()).filter((target) => target.circleId !== circleId);
    await writeStoredState(this.storage, this.key, FORMAT, targets);
  }

  private async readTargets(): Promise<Target[]> {
    return (await readStoredState(this.storage, this.key, FORMAT)) ?? [];
  }
}
