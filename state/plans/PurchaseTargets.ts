import { productSchema, type Product } from '@inkfold/core/plans/products';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { getUserPath } from '../storage/storagePaths';
import type { StoredFormat } from '../storage/StoredFormat';
import { readStoredState, writeStoredState } from '../storage/storedState';

const FORMAT: StoredFormat<Partial<Record<Product, string | null>>> = {
  schema: z.partialRecord(productSchema, z.string().nullable()),
  mergeEntries: (states) => Object.assign({}, ...states),
};

/** Stores the circle for which each product is being bought, because a receipt does not name it. */
export class PurchaseTargets {
  private readonly key: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.key = `${getUserPath(userId)}/purchaseTargets`;
  }

  async getCircleId(product: Product): Promise<string | null> {
    const circleIds = await readStoredState(this.storage, this.key, FORMAT);
    return circleIds?.[product] ?? null;
  }

  async setCircleId(product: Product, circleId: string | null): Promise<void> {
    const circleIds = await readStoredState(this.storage, this.key, FORMAT);
    await writeStoredState(this.storage, this.key, FORMAT, { ...circleIds, [product]: circleId });
  }
}
