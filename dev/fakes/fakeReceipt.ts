// Imports no Node module, because the app's fake Billing uses it too.
import type { Receipt } from '@inkfold/core/contracts/billing';
import { purchaseStatusSchema } from '@inkfold/core/documents/purchase';
import { productSchema } from '@inkfold/core/plans/products';
import { z } from 'zod/v4';

/** The token of a fake receipt is this object as JSON. */
export const fakePurchaseSchema = z.object({
  /** Any unique string. */
  transactionId: z.string(),
  product: productSchema,
  /** The buyer's user id. */
  accountId: z.string().nullable(),
  /** Epoch milliseconds. Null for a consumable. */
  expiresAt: z.number().nullable(),
  status: purchaseStatusSchema.default('active'),
  willRenew: z.boolean().default(true),
  /** For a plan change, the token of the previous receipt. */
  replacedTransactionId: z.string().nullable().default(null),
});

export function createFakeReceipt(purchase: z.input<typeof fakePurchaseSchema>): Receipt {
  return { store: 'google', product: purchase.product, token: JSON.stringify(purchase) };
}
