import { z } from 'zod/v4';

import { printedDatesSchema } from '../calendar/scheduleDates';

const numbersByIdSchema = z.record(z.string(), z.number()).default({});

export const FEATURED_KINDS = ['recipe', 'photo', 'applause'] as const;
export type FeaturedKind = (typeof FEATURED_KINDS)[number];

/** `publicationHistories/{circleId}`. Only the server reads it. It holds ids, dates and numbers, no text. */
export const publicationHistorySchema = z.object({
  /** By user id, the number of the last issue that the user led. */
  leadIssueNumbers: numbersByIdSchema,
  /** By user id, the number of the last issue that featured the user's post of that kind. */
  featureIssueNumbers: z
    .object({ recipe: numbersByIdSchema, photo: numbersByIdSchema, applause: numbersByIdSchema })
    .prefault({}),
  /** The printed occurrences from the latest issue's date on. */
  printedDates: printedDatesSchema.default({}),
  /** Users who got the reminder for the open issue. */
  remindedUserIds: z.array(z.string()).default([]),
});
export type PublicationHistory = z.infer<typeof publicationHistorySchema>;

export function createEmptyHistory(): PublicationHistory {
  return publicationHistorySchema.parse({});
}
