import type { Circle, PlanTier } from '../documents/circle';
import type { PaperStyleId } from '../primitives';
import { DAY_MS } from '../time/durations';
import { getPlanEnd, type SubscribedCircle } from './subscriptions';

export interface Entitlements {
  /** In a special edition, the number of guests. */
  memberLimit: number;
  /** Counted from publication. Null means permanent. */
  photoRetentionDays: number | null;
  hasAllStyles: boolean;
  /** My Paper, the yearbook, and the cartoon and comic of the week. */
  hasExtras: boolean;
}

export const ENTITLEMENTS = {
  free: { memberLimit: 15, photoRetentionDays: 90, hasAllStyles: false, hasExtras: false },
  plus: { memberLimit: 50, photoRetentionDays: null, hasAllStyles: true, hasExtras: true },
  club: { memberLimit: 500, photoRetentionDays: null, hasAllStyles: true, hasExtras: true },
  freeSpecial: { memberLimit: 20, photoRetentionDays: 90, hasAllStyles: false, hasExtras: false },
  special: { memberLimit: 100, photoRetentionDays: null, hasAllStyles: true, hasExtras: false },
} as const satisfies Record<PlanTier | 'freeSpecial', Entitlements>;

type CirclePlan = Pick<Circle, 'planTier' | 'isSpecialEdition'>;

export function getEntitlements({ planTier, isSpecialEdition }: CirclePlan): Entitlements {
  return ENTITLEMENTS[isSpecialEdition && planTier === 'free' ? 'freeSpecial' : planTier];
}

const EMAIL_READER_LIMITS: Record<PlanTier, number> = { free: 3, plus: 10, club: 50, special: 0 };

/** A special edition has no readers by email: the confirmation mail would reveal the surprise. */
export function getEmailReaderLimit({ planTier, isSpecialEdition }: CirclePlan): number {
  return isSpecialEdition ? 0 : EMAIL_READER_LIMITS[planTier];
}

/** Returns the style that suits the circle's kind. It is always free. */
export function getDefaultStyle(circle: Pick<Circle, 'kind' | 'isSpecialEdition'>): PaperStyleId {
  if (circle.isSpecialEdition) return 'celebration';
  if (circle.kind === 'club') return 'sport';
  if (circle.kind === 'company') return 'business';
  return 'classic';
}

export function isStyleAllowed(
  circle: CirclePlan & Pick<Circle, 'kind'>,
  style: PaperStyleId,
): boolean {
  const freeStyles: PaperStyleId[] = ['classic', 'largePrint', getDefaultStyle(circle)];
  return getEntitlements(circle).hasAllStyles || freeStyles.includes(style);
}

/** Returns when the photos of an issue published at `publishAt` expire, or null if they never do. */
export function getPhotoExpiryTime(circle: CirclePlan, publishAt: number): number | null {
  const { photoRetentionDays } = getEntitlements(circle);
  return photoRetentionDays === null ? null : publishAt + photoRetentionDays * DAY_MS;
}

export function arePhotosExpired(circle: CirclePlan, publishAt: number, now: number): boolean {
  const expiryTime = getPhotoExpiryTime(circle, publishAt);
  return expiryTime !== null && now > expiryTime;
}

/** Like `getPhotoExpiryTime`, but also foresees the end of a cancelled plan. */
export function getExpectedPhotoExpiryTime(
  circle: CirclePlan & SubscribedCircle,
  publishAt: number,
): number | null {
  const end = getPlanEnd(circle);
  const expiryTime = getPhotoExpiryTime(
    { ...circle, planTier: end?.nextTier ?? circle.planTier },
    publishAt,
  );
  return expiryTime === null ? null : Math.max(expiryTime, end?.endsAt ?? expiryTime);
}
