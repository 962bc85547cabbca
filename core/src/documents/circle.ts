import { z } from 'zod/v4';

import {
  dateSchema,
  idSchema,
  instantSchema,
  languageSchema,
  paperStyleIdSchema,
  photoSchema,
} from '../primitives';
import { coverSchema } from './issue';

export const circleKindSchema = z.enum(['family', 'friends', 'club', 'company']);
export type CircleKind = z.infer<typeof circleKindSchema>;

export const planTierSchema = z.enum(['free', 'plus', 'club', 'special']);
export type PlanTier = z.infer<typeof planTierSchema>;

/** An active subscription as the circle's members see it. It does not name its buyer. */
const circleSubscriptionSchema = z.object({
  tier: planTierSchema,
  /** The tier from `expiresAt` on: `free` if the subscription does not renew. */
  renewalTier: planTierSchema,
  /** Stored in epoch milliseconds. */
  expiresAt: z.number(),
});
export type CircleSubscription = z.infer<typeof circleSubscriptionSchema>;

export const occasionSchema = z.enum(['birthday', 'wedding', 'farewell']);
export type Occasion = z.infer<typeof occasionSchema>;

export const locationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type GeoLocation = z.infer<typeof locationSchema>;

/** The number of weeks from one issue to the next. */
export const intervalWeekCountSchema = z.literal([1, 2, 4]);
export type IntervalWeekCount = z.infer<typeof intervalWeekCountSchema>;

const openIssueSchema = z.object({
  id: idSchema,
  publishAt: instantSchema,
  /** Set if the schedule changes while the issue is due, so that a new time zone does not change its date. */
  date: dateSchema.optional(),
  /** Set by a publication that had to compose repeatedly. Until then, removals and corrections wait. */
  leaseEndsAt: instantSchema.optional(),
  /** When an editor's nudge for this issue was sent. */
  nudgedAt: instantSchema.optional(),
});
export type OpenIssue = z.infer<typeof openIssueSchema>;

/** `circles/{id}`. Only the server writes it. Members can read it, so it holds no invite code. */
export const circleSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: circleKindSchema,
  style: paperStyleIdSchema,
  language: languageSchema,
  /** ISO 3166-1 alpha-2 codes, for holidays. */
  countries: z.array(z.string()),
  /** 0 is Sunday. */
  publishWeekday: z.number(),
  publishHour: z.number(),
  timeZone: z.string(),
  intervalWeekCount: intervalWeekCountSchema.default(1),
  /** The earliest date of the next issue, in `timeZone`. A past date has no effect. */
  pausedUntil: dateSchema.nullable().default(null),
  /** The number of consecutive issues without a story, since the last change of rhythm. */
  quietIssueCount: z.number().optional(),
  /** Absent until a slower rhythm is suggested to the editors. `closed` is final. */
  rhythmSuggestion: z.enum(['open', 'closed']).optional(),
  /** A puzzle is on until an editor switches it off. */
  isCrosswordDisabled: z.boolean().optional(),
  isSudokuDisabled: z.boolean().optional(),
  isQuizDisabled: z.boolean().optional(),
  location: locationSchema.nullable(),
  /** A company's logo or a club's crest. */
  logo: photoSchema.nullable(),
  /** `#RRGGBB`: a club's or company's colour, in place of the style's. */
  accentColor: z.string().nullable().optional(),
  canMembersInvite: z.boolean(),
  inviteValidityDays: z.union([z.literal(30), z.literal(365)]),
  /** Memberships that count against `memberLimit`: in a special edition, the guests. */
  memberCount: z.number(),
  memberLimit: z.number(),
  planTier: planTierSchema,
  /** The paid style that the end of a plan replaced with the default style. */
  lapsedStyle: paperStyleIdSchema.nullable().optional(),
  /** Absent until a purchase of the circle is next checked. Read it with `listSubscriptions`. */
  subscriptions: z.array(circleSubscriptionSchema).optional(),
  /** The higher tier that the circle had before `planTier`. */
  endedPlan: z.object({ tier: planTierSchema, endedAt: instantSchema }).nullable().optional(),
  /** The ids of the plan pushes that have been sent and still apply. */
  sentPlanNoticeIds: z.array(z.string()).optional(),
  isSpecialEdition: z.boolean(),
  occasion: occasionSchema.nullable(),
  honoree: z.string().nullable(),
  dedication: z.string().nullable(),
  coverPhoto: photoSchema.nullable(),
  editionDate: dateSchema.nullable(),
  /** The latest publication time from which an editor has moved the special edition. */
  previousPublishAt: instantSchema.optional(),
  /** Null once a special edition is published. */
  openIssue: openIssueSchema.nullable(),
  latestIssue: z
    .object({
      id: idSchema,
      number: z.number(),
      publishAt: instantSchema,
      revision: z.number(),
      cover: coverSchema,
      /** Set if the issue reached `LIMITS.postsPerIssue`, and posts had to wait for the next. */
      isFull: z.boolean().optional(),
    })
    .nullable(),
  /** Incremented by each publication and removal. */
  contentRevision: z.number(),
  /** Incremented when an invite or gift code is replaced, so that an open screen reloads it. */
  inviteRevision: z.number().optional(),
  /** The `attemptNumber` of the `createCircle` call whose fields the circle has. */
  createAttemptNumber: z.number().optional(),
  /** Written by each join, so that each one changes the update time. */
  lastJoinedAt: instantSchema.optional(),
  /** When the editors were last notified that the circle is full. */
  joinRefusalNotifiedAt: instantSchema.optional(),
  /** Null after the creator's account is deleted. */
  createdBy: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Circle = z.infer<typeof circleSchema>;

/** Returns whether a circle of this kind can have a logo and an `accentColor`. */
export function canHaveBranding({ kind }: Pick<Circle, 'kind'>): boolean {
  return kind === 'club' || kind === 'company';
}

/** Returns the number that the open issue gets at publication. */
export function getOpenIssueNumber({ latestIssue }: Pick<Circle, 'latestIssue'>): number {
  return (latestIssue?.number ?? 0) + 1;
}

export function isCircleFull({
  memberCount,
  memberLimit,
}: Pick<Circle, 'memberCount' | 'memberLimit'>): boolean {
  return memberCount >= memberLimit;
}

/** A special edition closes at its publication time, even if the publication task is late. */
export function isEditionClosed(
  { isSpecialEdition, openIssue }: Pick<Circle, 'isSpecialEdition' | 'openIssue'>,
  now: number,
): boolean {
  return isSpecialEdition && (openIssue === null || now >= openIssue.publishAt);
}
