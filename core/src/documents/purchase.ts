import { z } from 'zod/v4';

import { productSchema } from '../plans/products';
import { idSchema, instantSchema } from '../primitives';

export const storeSchema = z.enum(['apple', 'google']);
export type Store = z.infer<typeof storeSchema>;

/**
 * `pending`: the store awaits payment. `gracePeriod`: a renewal failed and the plan still applies.
 * `replaced`: a plan change on Google Play issued a new purchase.
 */
export const purchaseStatusSchema = z.enum([
  'pending',
  'active',
  'gracePeriod',
  'expired',
  'refunded',
  'replaced',
]);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

/** `purchases/{id}`: a subscription with all its renewals, or a consumable. Only the server writes it. */
export const purchaseSchema = z.object({
  id: idSchema,
  /** Null after the buyer's account is deleted. */
  userId: idSchema.nullable(),
  /** Null until the buyer assigns the purchase with `movePurchase`. */
  circleId: idSchema.nullable(),
  product: productSchema,
  store: storeSchema,
  /** Apple's `originalTransactionId`, or Google's purchase token. */
  storeTransactionId: z.string(),
  /** True in Apple's sandbox, which App Review and TestFlight use. */
  isSandbox: z.boolean(),
  status: purchaseStatusSchema,
  /** The end of the paid period or the grace period. Null for a consumable. */
  expiresAt: instantSchema.nullable(),
  willRenew: z.boolean(),
  /** The product of the next period, which a scheduled plan change sets. Null means `product`. */
  renewalProduct: productSchema.nullable().default(null),
  /** When the server last requested the state from the store. */
  checkedAt: instantSchema,
  /** Null once the state is final. */
  nextCheckAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** Returns whether the purchase grants its plan. */
export function isPurchaseActive({ status }: Pick<Purchase, 'status'>): boolean {
  return status === 'active' || status === 'gracePeriod';
}
