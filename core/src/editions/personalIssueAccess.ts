import type { Circle } from '../documents/circle';
import type { User } from '../documents/user';
import { getEntitlements } from '../plans/entitlements';

/** My Paper is for a subscriber and for every member of a circle that a subscription covers. */
export function canReadPersonalIssue(
  user: Pick<User, 'plan'>,
  circles: readonly Pick<Circle, 'planTier' | 'isSpecialEdition'>[],
): boolean {
  return user.plan !== 'none' || circles.some((circle) => getEntitlements(circle).hasExtras);
}

/** Returns the issues that My Paper combines. A special edition is left out: it would recur forever. */
export function listPersonalIssueIds(
  circles: readonly Pick<Circle, 'isSpecialEdition' | 'latestIssue'>[],
): string[] {
  return circles.flatMap(({ isSpecialEdition, latestIssue }) =>
    latestIssue && !isSpecialEdition ? latestIssue.id : [],
  );
}
