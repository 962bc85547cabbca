import { z } from 'zod/v4';

import { circleDateSchema } from '../calendar/CircleDate';
import { printedDatesSchema } from '../calendar/scheduleDates';
import { eventKindSchema, homeOrAwaySchema } from '../documents/event';
import { LIMITS } from '../limits';
import { createLineSchema, createOptionalLineSchema, dateSchema, idSchema } from '../primitives';
import type { Contract } from './Contract';

export const eventTitleSchema = createLineSchema(LIMITS.eventTitleLength);
export const eventLocationSchema = createOptionalLineSchema(LIMITS.eventLocationLength);

/** The valid values of `EventDetails`. Mirrors `hasValidDetails` in firestore.rules. */
export const eventDetailsInputSchema = z.object({
  time: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d)?$/),
  location: eventLocationSchema,
  teamId: idSchema.nullable(),
  repeatsUntil: dateSchema.nullable(),
  homeOrAway: homeOrAwaySchema.nullable(),
});

/** Returns the parts of the circle's calendar that a member cannot read from `events`. */
export const getCalendarContract = {
  name: 'getCalendar',
  request: z.object({ circleId: idSchema }),
  response: z.object({
    /** The members' birthdays, without the year, and the published Event posts. */
    dates: z.array(circleDateSchema),
    printedDates: printedDatesSchema,
  }),
} satisfies Contract;

/**
 * Editors only. Corrects any event of the circle, which keeps its creator and every detail that the
 * request omits. Errors: notFound.
 */
export const updateEventContract = {
  name: 'updateEvent',
  request: z.object({
    circleId: idSchema,
    eventId: idSchema,
    kind: eventKindSchema,
    title: eventTitleSchema,
    date: dateSchema,
    ...eventDetailsInputSchema.partial().shape,
  }),
  response: z.object({}),
} satisfies Contract;
