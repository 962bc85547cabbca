import type { Circle } from '@inkfold/core/documents/circle';
import { arePhotosExpired, getExpectedPhotoExpiryTime } from '@inkfold/core/plans/entitlements';
import { DAY_MS } from '@inkfold/core/time/durations';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../ui/useFormatter';
import { useNow } from '../ui/useNow';

/** From this long before the expiry, the reader shows it above the page and not only in its menu. */
const WARNING_PERIOD_MS = 30 * DAY_MS;

/** Describes when an issue's photos expire. Returns null if the circle keeps them permanently. */
export function usePhotoExpiry(circle: Circle, publishAt: number) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatter();
  const now = useNow();
  const expiryTime = getExpectedPhotoExpiryTime(circle, publishAt);
  if (expiryTime === null) return null;
  const isExpired = arePhotosExpired(circle, publishAt, now);
  const { endedPlan } = circle;
  const expiredTitle = endedPlan
    ? t('plans.end.photosReturn', { tier: t(`plans.tiers.${endedPlan.tier}`) })
    : t('reader.photoExpiry.expired');
  return {
    isExpired,
    isImminent: expiryTime - now < WARNING_PERIOD_MS,
    title: isExpired
      ? expiredTitle
      : t('reader.photoExpiry.upcoming', { date: formatInstantDate(expiryTime) }),
    subtitle: t(isExpired ? 'reader.photoExpiry.restore' : 'reader.photoExpiry.keep'),
  };
}
