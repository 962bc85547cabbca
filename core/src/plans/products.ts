import { z } from 'zod/v4';

import type { PlanTier } from '../documents/circle';

export const productSchema = z.enum([
  'plusMonthly',
  'plusYearly',
  'clubMonthly',
  'clubYearly',
  'special',
]);
export type Product = z.infer<typeof productSchema>;

export interface ProductDefinition {
  /** The same id in App Store Connect and the Play Console. */
  storeProductId: string;
  tier: Exclude<PlanTier, 'free'>;
  /** The billing period of a subscription. Null for a consumable. */
  period: 'month' | 'year' | null;
}

export const PRODUCTS: Record<Product, ProductDefinition> = {
  plusMonthly: { storeProductId: 'inkfold_plus_monthly', tier: 'plus', period: 'month' },
  plusYearly: { storeProductId: 'inkfold_plus_yearly', tier: 'plus', period: 'year' },
  clubMonthly: { storeProductId: 'inkfold_club_monthly', tier: 'club', period: 'month' },
  clubYearly: { storeProductId: 'inkfold_club_yearly', tier: 'club', period: 'year' },
  special: { storeProductId: 'inkfold_special_edition', tier: 'special', period: null },
};

export function findProduct(storeProductId: string): Product | null {
  return productSchema.options.find((id) => PRODUCTS[id].storeProductId === storeProductId) ?? null;
}

export function isSubscription(product: Product): boolean {
  return PRODUCTS[product].period !== null;
}
