import type { Circle } from '../documents/circle';
import { isPurchaseActive, type Purchase, type Store } from '../documents/purchase';
import { ENTITLEMENTS } from './entitlements';
import { isSubscription, PRODUCTS, type Product } from './products';
import { getLastingTier, includesTier, listSubscriptions } from './subscriptions';

/**
 * What the user can do about a product. `assign`: use a purchase that they own for this circle.
 * `covered`: the circle keeps as much without the user's subscription. `otherStore`: only the store
 * that sold the subscription can change it.
 */
export type PlanOffer =
  | { kind: 'buy' | 'covered' | 'pending' | 'current' | 'otherStore' }
  | { kind: 'change' | 'assign'; purchase: Purchase };

export interface PlanContext {
  circle: Pick<Circle, 'id' | 'planTier' | 'subscriptions' | 'isSpecialEdition' | 'memberCount'>;
  /** The user's own purchases. Those of other members show only in `circle`. */
  purchases: Purchase[];
  store: Store;
}

/** Returns the user's active subscription, preferring the one that covers the circle. */
export function findSubscription({ circle, purchases }: PlanContext): Purchase | undefined {
  const subscriptions = purchases.filter(
    (purchase) => isPurchaseActive(purchase) && isSubscription(purchase.product),
  );
  return subscriptions.find(({ circleId }) => circleId === circle.id) ?? subscriptions[0];
}

function findUnusedConsumable(purchases: Purchase[]): Purchase | undefined {
  return purchases.find(
    (purchase) =>
      isPurchaseActive(purchase) && !isSubscription(purchase.product) && purchase.circleId === null,
  );
}

export function getPlanOffer(context: PlanContext, product: Product): PlanOffer {
  const { circle, purchases, store } = context;
  const owned = isSubscription(product)
    ? findSubscription(context)
    : findUnusedConsumable(purchases);
  if (purchases.some(({ status, circleId }) => status === 'pending' && circleId === circle.id)) {
    return { kind: 'pending' };
  }
  if (owned?.circleId === circle.id) {
    if (owned.product === product) return { kind: 'current' };
    return owned.store === store ? { kind: 'change', purchase: owned } : { kind: 'otherStore' };
  }
  // A store account has one subscription at a time, so a second purchase would only replace it.
  const { tier } = PRODUCTS[owned?.product ?? product];
  const lastingTier = circle.isSpecialEdition
    ? circle.planTier
    : getLastingTier(listSubscriptions(circle));
  if (includesTier(lastingTier, tier)) return { kind: 'covered' };
  return owned ? { kind: 'assign', purchase: owned } : { kind: 'buy' };
}

/** Returns the product that the plan screen selects first. */
export function getInitialProduct(context: PlanContext): Product {
  const { circle } = context;
  if (circle.isSpecialEdition) return 'special';
  const needsClub =
    circle.planTier === 'club' || circle.memberCount >= ENTITLEMENTS.plus.memberLimit;
  return findSubscription(context)?.product ?? (needsClub ? 'clubMonthly' : 'plusMonthly');
}
