import { z } from 'zod';

import { circleDateSchema } from '../calendar/CircleDate';
import { printedDatesSchema } from '../calendar/scheduleDates';
import { eventKindSchema } from '../documents/event';
import { LIMITS } from '../limits';
import { createLineSchema, dateSchema, idSchema } from '../primitives';
import type { Contract } from './Contract';

export const eventTitleSchema = createLineSchema(LIMITS.eventTitleLength);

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

/** Editors only. Corrects any event of the circle, which keeps its creator. Errors: notFound. */
export const updateEventContract = {
  name: 'updateEvent',
  request: z.object({
    circleId: idSchema,
    eventId: idSchema,
    kind: eventKindSchema,
    title: eventTitleSchema,
    date: dateSchema,
  }),
  response: z.object({}),
} satisfies Contract;
