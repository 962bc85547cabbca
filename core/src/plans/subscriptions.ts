import type { Circle, CircleSubscription, PlanTier } from '../documents/circle';
import type { Purchase } from '../documents/purchase';
import { WEEK_MS } from '../time/durations';
import { PRODUCTS } from './products';

/** Editors get a push this long before a plan ends. */
export const PLAN_END_WARNING_MS = WEEK_MS;

const TIERS_DESCENDING = ['special', 'club', 'plus'] as const;

export type SubscribedCircle = Pick<Circle, 'planTier' | 'subscriptions'>;

export function getHighestTier(tiers: readonly PlanTier[]): PlanTier {
  return TIERS_DESCENDING.find((tier) => tiers.includes(tier)) ?? 'free';
}

/** Returns whether `tier` grants everything that `otherTier` does. */
export function includesTier(tier: PlanTier, otherTier: PlanTier): boolean {
  return getHighestTier([tier, otherTier]) === tier;
}

/** Returns the tier after the paid period. A subscription whose payment has failed counts as ending. */
export function getRenewalTier(
  purchase: Pick<Purchase, 'product' | 'status' | 'willRenew' | 'renewalProduct'>,
): PlanTier {
  const isRenewing = purchase.status === 'active' && purchase.willRenew;
  return isRenewing ? PRODUCTS[purchase.renewalProduct ?? purchase.product].tier : 'free';
}

/** A paid circle whose `subscriptions` have not been derived yet counts as having one that renews. */
export function listSubscriptions({
  planTier,
  subscriptions,
}: SubscribedCircle): CircleSubscription[] {
  if (subscriptions) return subscriptions;
  const isSubscribed = planTier === 'plus' || planTier === 'club';
  return isSubscribed ? [{ tier: planTier, renewalTier: planTier, expiresAt: Infinity }] : [];
}

/** Returns the subscriptions that cover `circle` apart from `ownPurchase`. */
export function listOtherSubscriptions(
  circle: SubscribedCircle & Pick<Circle, 'id'>,
  ownPurchase: Purchase | undefined,
): CircleSubscription[] {
  const subscriptions = listSubscriptions(circle);
  if (ownPurchase?.circleId !== circle.id) return subscriptions;
  const candidates = subscriptions.filter(
    ({ tier }) => tier === PRODUCTS[ownPurchase.product].tier,
  );
  const own =
    candidates.find(({ renewalTier }) => renewalTier === getRenewalTier(ownPurchase)) ??
    candidates[0];
  return subscriptions.filter((subscription) => subscription !== own);
}

/** Returns the tier that `subscriptions` keep up once every cancellation has taken effect. */
export function getLastingTier(subscriptions: readonly CircleSubscription[]): PlanTier {
  return getHighestTier(subscriptions.map(({ renewalTier }) => renewalTier));
}

/** Returns whether `ownPurchase` and another member's subscription both keep renewing for `circle`. */
export function isPaidTwice(
  circle: SubscribedCircle & Pick<Circle, 'id'>,
  ownPurchase: Purchase | undefined,
): boolean {
  return (
    ownPurchase?.circleId === circle.id &&
    getRenewalTier(ownPurchase) !== 'free' &&
    getLastingTier(listOtherSubscriptions(circle, ownPurchase)) !== 'free'
  );
}

export interface PlanEnd {
  endsAt: number;
  nextTier: PlanTier;
}

/** Returns when the circle loses `planTier`, or null if a subscription renews it. */
export function getPlanEnd(circle: SubscribedCircle): PlanEnd | null {
  const subscriptions = listSubscriptions(circle);
  const current = subscriptions.filter(({ tier }) => tier === circle.planTier);
  if (current.length === 0 || includesTier(getLastingTier(subscriptions), circle.planTier)) {
    return null;
  }
  const endsAt = Math.max(...current.map(({ expiresAt }) => expiresAt));
  const nextTiers = subscriptions.map(({ tier, renewalTier, expiresAt }) =>
    expiresAt > endsAt ? tier : renewalTier,
  );
  return { endsAt, nextTier: getHighestTier(nextTiers) };
}
