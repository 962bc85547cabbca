import type { Circle, PlanTier } from '@inkfold/core/documents/circle';
import { ENTITLEMENTS } from '@inkfold/core/plans/entitlements';
import { getPlanEnd } from '@inkfold/core/plans/subscriptions';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../ui/useFormatter';

export interface PlanNotice {
  stage: 'upcoming' | 'ended';
  /** When the plan ends or ended. */
  time: number;
  title: string;
  message: string;
}

/** Says when the circle's plan ends or ended, and what that changes. Returns null if neither applies. */
export function usePlanNotice(circle: Circle): PlanNotice | null {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatter();

  function createNotice(
    stage: PlanNotice['stage'],
    time: number,
    { tier, nextTier }: { tier: PlanTier; nextTier: PlanTier },
  ): PlanNotice {
    const values = {
      tier: t(`plans.tiers.${tier}`),
      date: formatInstantDate(time),
      dayCount: ENTITLEMENTS.free.photoRetentionDays,
      limit: ENTITLEMENTS.plus.memberLimit,
    };
    return {
      stage,
      time,
      title: t(`plans.end.${stage}Title`, values),
      message: t(`plans.end.${stage}Message.${nextTier === 'free' ? 'free' : 'plus'}`, values),
    };
  }

  const { planTier, endedPlan } = circle;
  const end = getPlanEnd(circle);
  if (end) return createNotice('upcoming', end.endsAt, { tier: planTier, nextTier: end.nextTier });
  if (!endedPlan) return null;
  return createNotice('ended', endedPlan.endedAt, { tier: endedPlan.tier, nextTier: planTier });
}
