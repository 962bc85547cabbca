import type { Circle, PlanTier } from '../documents/circle';
import { isPurchaseActive, type Purchase } from '../documents/purchase';
import type { User } from '../documents/user';
import { getDefaultStyle, getEntitlements, isStyleAllowed } from './entitlements';
import { isSubscription, PRODUCTS, type Product } from './products';

const TIERS_DESCENDING = ['special', 'club', 'plus'] as const;

type PlanPurchase = Pick<Purchase, 'product' | 'status' | 'circleId' | 'willRenew'>;

function getHighestTier(products: Product[]): PlanTier {
  const tiers = products.map((product) => PRODUCTS[product].tier);
  return TIERS_DESCENDING.find((tier) => tiers.includes(tier)) ?? 'free';
}

function getActiveProducts(purchases: PlanPurchase[]): Product[] {
  return purchases.filter(isPurchaseActive).map(({ product }) => product);
}

type CircleStyles = Pick<Circle, 'style' | 'lapsedStyle'>;

/** The lapsed style returns with the plan, unless an editor has chosen another style since. */
function deriveStyles(
  circle: Pick<Circle, 'kind' | 'isSpecialEdition' | 'planTier'> & CircleStyles,
): CircleStyles {
  const defaultStyle = getDefaultStyle(circle);
  const chosenStyle =
    circle.style === defaultStyle ? (circle.lapsedStyle ?? defaultStyle) : circle.style;
  return isStyleAllowed(circle, chosenStyle)
    ? { style: chosenStyle, lapsedStyle: null }
    : { style: defaultStyle, lapsedStyle: chosenStyle };
}

/** Returns the circle's plan fields, given the purchases that are assigned to it. */
export function deriveCirclePlan(
  circle: Pick<Circle, 'kind' | 'isSpecialEdition'> & CircleStyles,
  purchases: PlanPurchase[],
): Pick<Circle, 'planTier' | 'memberLimit'> & CircleStyles {
  const updated = { ...circle, planTier: getHighestTier(getActiveProducts(purchases)) };
  return {
    planTier: updated.planTier,
    memberLimit: getEntitlements(updated).memberLimit,
    ...deriveStyles(updated),
  };
}

/** Returns the user's plan fields, given the purchases that they bought. */
export function deriveUserPlan(purchases: PlanPurchase[]): Pick<User, 'plan' | 'planOwnerOf'> {
  const tier = getHighestTier(getActiveProducts(purchases).filter(isSubscription));
  const circleIds = purchases.filter(isPurchaseActive).flatMap(({ circleId }) => circleId ?? []);
  return {
    plan: tier === 'plus' || tier === 'club' ? tier : 'none',
    planOwnerOf: [...new Set(circleIds)].sort(),
  };
}

/**
 * Returns whether `product` would add nothing to the circle's `purchases`. A cancelled subscription
 * does not count, so that another member can take over before it ends.
 */
export function isProductRedundant(product: Product, purchases: PlanPurchase[]): boolean {
  const lastingProducts = getActiveProducts(
    purchases.filter((purchase) => purchase.willRenew || !isSubscription(purchase.product)),
  );
  return getHighestTier([...lastingProducts, product]) === getHighestTier(lastingProducts);
}
