import { maxBy } from 'es-toolkit/array/maxBy';

import type { Circle, CircleSubscription, PlanTier } from '../documents/circle';
import { isPurchaseActive, type Purchase } from '../documents/purchase';
import type { User } from '../documents/user';
import { getDefaultStyle, getEntitlements, isStyleAllowed } from './entitlements';
import { isSubscription, PRODUCTS, type Product } from './products';
import { getHighestTier, getPlanEnd, getRenewalTier, includesTier } from './subscriptions';

function getTier({ product }: Pick<Purchase, 'product'>): PlanTier {
  return PRODUCTS[product].tier;
}

function getActiveTier(purchases: Purchase[]): PlanTier {
  return getHighestTier(purchases.filter(isPurchaseActive).map(getTier));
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

function deriveSubscriptions(purchases: Purchase[]): CircleSubscription[] {
  return purchases.filter(isPurchaseActive).flatMap((purchase) => {
    const { expiresAt } = purchase;
    if (expiresAt === null) return [];
    return { tier: getTier(purchase), renewalTier: getRenewalTier(purchase), expiresAt };
  });
}

/** For a circle whose plan ended before `endedPlan` was stored. */
function findExpiredPlan(purchases: Purchase[]): Circle['endedPlan'] {
  const expiredPurchases = purchases.filter(({ status }) => status === 'expired');
  const latest = maxBy(expiredPurchases, ({ expiresAt }) => expiresAt ?? 0);
  return latest?.expiresAt ? { tier: getTier(latest), endedAt: latest.expiresAt } : null;
}

function deriveEndedPlan(circle: Circle, purchases: Purchase[], now: number): Circle['endedPlan'] {
  const planTier = getActiveTier(purchases);
  if (circle.isSpecialEdition) return null;
  if (!includesTier(planTier, circle.planTier)) {
    return { tier: circle.planTier, endedAt: Math.min(now, getPlanEnd(circle)?.endsAt ?? now) };
  }
  if (planTier !== circle.planTier) return null;
  if (circle.endedPlan !== undefined) return circle.endedPlan;
  return planTier === 'free' ? findExpiredPlan(purchases) : null;
}

/** Returns the circle's plan fields, given the purchases that are assigned to it. */
export function deriveCirclePlan(
  circle: Circle,
  purchases: Purchase[],
  now: number,
): Pick<Circle, 'planTier' | 'memberLimit' | 'subscriptions' | 'endedPlan'> & CircleStyles {
  const updated = { ...circle, planTier: getActiveTier(purchases) };
  return {
    planTier: updated.planTier,
    memberLimit: getEntitlements(updated).memberLimit,
    subscriptions: deriveSubscriptions(purchases),
    endedPlan: deriveEndedPlan(circle, purchases, now),
    ...deriveStyles(updated),
  };
}

/** Returns the user's plan fields, given the purchases that they bought. */
export function deriveUserPlan(purchases: Purchase[]): Pick<User, 'plan' | 'planOwnerOf'> {
  const tier = getActiveTier(purchases.filter(({ product }) => isSubscription(product)));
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
export function isProductRedundant(product: Product, purchases: Purchase[]): boolean {
  const lastingTiers = purchases
    .filter(isPurchaseActive)
    .map((purchase) =>
      isSubscription(purchase.product) ? getRenewalTier(purchase) : getTier(purchase),
    );
  return includesTier(getHighestTier(lastingTiers), getTier({ product }));
}
