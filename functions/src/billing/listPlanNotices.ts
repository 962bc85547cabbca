import type { Circle, PlanTier } from '@inkfold/core/documents/circle';
import { getPaperText } from '@inkfold/core/paperText/getPaperText';
import { ENTITLEMENTS } from '@inkfold/core/plans/entitlements';
import {
  getPlanEnd,
  listSubscriptions,
  PLAN_END_WARNING_MS,
} from '@inkfold/core/plans/subscriptions';
import type { Language } from '@inkfold/core/primitives';
import { DAY_MS } from '@inkfold/core/time/durations';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

/** An end that is noticed later than this is not announced. */
const MAX_ENDED_NOTICE_DELAY_MS = 3 * DAY_MS;

const DAY_COUNT = ENTITLEMENTS.free.photoRetentionDays;
const PLUS_LIMIT = ENTITLEMENTS.plus.memberLimit;

export interface PlanNotice {
  /** Changes with what the notice says. */
  id: string;
  audience: 'editors' | 'payers';
  body: Record<Language, string>;
}

function getTierName(tier: PlanTier): string {
  return tier === 'club' ? 'Club' : 'Plus';
}

function findEndingNotice(circle: Circle, now: number): PlanNotice | null {
  const end = getPlanEnd(circle);
  if (!end || end.endsAt - now > PLAN_END_WARNING_MS) return null;
  const name = getTierName(circle.planTier);
  const { date } = getLocalTime(end.endsAt, circle.timeZone);
  const consequence =
    end.nextTier === 'free'
      ? {
          en: `Photos older than ${DAY_COUNT} days will then no longer be shown. Any member can take it over.`,
          de: `Fotos, die älter als ${DAY_COUNT} Tage sind, sind dann nicht mehr zu sehen. Jedes Mitglied kann den Tarif übernehmen.`,
        }
      : {
          en: `The paper then has Plus, for up to ${PLUS_LIMIT} people.`,
          de: `Danach gilt Plus, für bis zu ${PLUS_LIMIT} Personen.`,
        };
  return {
    id: `ending/${end.endsAt}/${end.nextTier}`,
    audience: 'editors',
    body: {
      en: `${name} ends on ${getPaperText('en').formatDate(date)}. ${consequence.en}`,
      de: `${name} endet am ${getPaperText('de').formatDate(date)}. ${consequence.de}`,
    },
  };
}

function findEndedNotice({ endedPlan, planTier }: Circle, now: number): PlanNotice | null {
  if (!endedPlan || now - endedPlan.endedAt > MAX_ENDED_NOTICE_DELAY_MS) return null;
  const name = getTierName(endedPlan.tier);
  const body =
    planTier === 'free'
      ? {
          en: `${name} has ended. Photos older than ${DAY_COUNT} days are no longer shown. A new plan brings them back.`,
          de: `${name} ist beendet. Fotos, die älter als ${DAY_COUNT} Tage sind, sind nicht mehr zu sehen. Ein neuer Tarif holt sie zurück.`,
        }
      : {
          en: `${name} has ended. The paper now has Plus, for up to ${PLUS_LIMIT} people.`,
          de: `${name} ist beendet. Jetzt gilt Plus, für bis zu ${PLUS_LIMIT} Personen.`,
        };
  return { id: `ended/${endedPlan.endedAt}`, audience: 'editors', body };
}

function findOverlapNotice(circle: Circle): PlanNotice | null {
  const renewalTiers = listSubscriptions(circle)
    .map(({ renewalTier }) => renewalTier)
    .filter((tier) => tier !== 'free');
  if (renewalTiers.length < 2) return null;
  return {
    id: `overlap/${renewalTiers.sort().join('+')}`,
    audience: 'payers',
    body: {
      en: 'You and another member both pay for this paper. One subscription is enough.',
      de: 'Du und ein anderes Mitglied zahlen beide für diese Zeitung. Ein Abo genügt.',
    },
  };
}

/** Returns the pushes that apply to the circle's plan at `now`, whether or not they have been sent. */
export function listPlanNotices(circle: Circle, now: number): PlanNotice[] {
  return [
    findEndedNotice(circle, now),
    findEndingNotice(circle, now),
    findOverlapNotice(circle),
  ].filter((notice) => notice !== null);
}
