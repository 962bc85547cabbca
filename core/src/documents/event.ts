import { z } from 'zod';

import { idSchema, instantSchema } from '../primitives';

/** `birthday`, `anniversary` and `workAnniversary` recur yearly from `date`. */
export const eventKindSchema = z.enum([
  'event',
  'holiday',
  'anniversary',
  'workAnniversary',
  'birthday',
]);
export type EventKind = z.infer<typeof eventKindSchema>;

/** `events/{id}`. For a birthday or a work anniversary, `title` is the person's name. */
export const eventSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  createdBy: idSchema,
  kind: eventKindSchema,
  title: z.string(),
  /** `YYYY-MM-DD`. The rules check the shape, not the calendar. */
  date: z.string(),
  updatedAt: instantSchema,
});
export type CircleEvent = z.infer<typeof eventSchema>;
