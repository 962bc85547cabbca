import { z } from 'zod/v4';

import { purchaseSchema, storeSchema } from '../documents/purchase';
import { errorCodeSchema } from '../errors';
import { productSchema } from '../plans/products';
import { idSchema } from '../primitives';
import type { Contract } from './Contract';

const MAX_TOKEN_LENGTH = 20_000;

/**
 * The app buys with the user's id as `appAccountToken` (Apple) or `obfuscatedAccountId` (Google).
 * `token` is expo-iap's `purchaseToken`: a signed transaction, or Google's purchase token.
 */
export const receiptSchema = z.object({
  store: storeSchema,
  /** Selects the store's endpoint. The product that is granted comes from the store's response. */
  product: productSchema,
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Why a purchase cannot cover a circle. `invalidInput`: the product is for the other kind of circle. */
export const assignmentErrorSchema = errorCodeSchema.extract([
  'notMember',
  'invalidInput',
  'circleAlreadyCovered',
  'purchaseAlreadyUsed',
]);
export type AssignmentError = z.infer<typeof assignmentErrorSchema>;

/**
 * Records a purchase; idempotent. Finish the store transaction after a response whose status is not
 * `pending`, and after the errors `receiptExpired` and `testPurchaseRefused`.
 * A valid purchase that cannot cover `circleId` is
 * still recorded, and `assignmentError` says why.
 */
export const verifyPurchaseContract = {
  name: 'verifyPurchase',
  request: z.object({
    receipt: receiptSchema,
    /** Null for a restore, or for an interrupted purchase whose circle is unknown. */
    circleId: idSchema.nullable(),
  }),
  response: z.object({
    purchase: purchaseSchema,
    assignmentError: assignmentErrorSchema.nullable(),
  }),
} satisfies Contract;

/** Moves a subscription to another circle, or assigns a purchase that has no circle. */
export const movePurchaseContract = {
  name: 'movePurchase',
  request: z.object({ purchaseId: idSchema, circleId: idSchema }),
  response: z.object({ purchase: purchaseSchema }),
} satisfies Contract;
