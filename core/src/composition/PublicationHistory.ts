import { z } from 'zod';

const numbersByIdSchema = z.record(z.string(), z.number()).default({});

export const FEATURED_KINDS = ['recipe', 'photo', 'applause'] as const;
export type FeaturedKind = (typeof FEATURED_KINDS)[number];

/** `publicationHistories/{circleId}`. Only the server reads it. It holds ids and numbers, no text. */
export const publicationHistorySchema = z.object({
  /** By user id, the number of the last issue that the user led. */
  leadIssueNumbers: numbersByIdSchema,
  /** By user id, the number of the last issue that featured the user's post of that kind. */
  featureIssueNumbers: z
    .object({ recipe: numbersByIdSchema, photo: numbersByIdSchema, applause: numbersByIdSchema })
    .prefault({}),
  /** By `getCalendarKey`, the year of the last printed birthday or anniversary. */
  calendarYears: numbersByIdSchema,
  /** Users who got the reminder for the open issue. */
  remindedUserIds: z.array(z.string()).default([]),
});
export type PublicationHistory = z.infer<typeof publicationHistorySchema>;

export function createEmptyHistory(): PublicationHistory {
  return publicationHistorySchema.parse({});
}
