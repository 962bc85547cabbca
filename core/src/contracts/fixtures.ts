import { z } from 'zod/v4';

import { LIMITS } from '../limits';
import { dateSchema, idSchema, textSchema } from '../primitives';
import { eventDetailsInputSchema, eventTitleSchema } from './calendar';
import type { Contract } from './Contract';

const importedFixtureSchema = eventDetailsInputSchema.omit({ repeatsUntil: true }).extend({
  title: eventTitleSchema,
  date: dateSchema,
  importUid: textSchema.max(LIMITS.importUidLength),
  isCancelled: z.boolean(),
});
export type ImportedFixture = z.infer<typeof importedFixtureSchema>;

/**
 * For the members of a club. Applies `planFixtureImport` in one transaction, so it saves all of
 * `fixtures` or none, and a repeated call changes nothing. Errors: notFound for a `teamId`.
 */
export const importFixturesContract = {
  name: 'importFixtures',
  request: z.object({
    circleId: idSchema,
    fixtures: z.array(importedFixtureSchema).min(1).max(LIMITS.fixturesPerImport),
  }),
  response: z.object({}),
} satisfies Contract;
