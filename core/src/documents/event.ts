import { z } from 'zod';

import { idSchema, instantSchema } from '../primitives';
import type { CircleKind } from './circle';

/** `birthday`, `anniversary` and `workAnniversary` recur yearly from `date`. */
export const eventKindSchema = z.enum([
  'event',
  'holiday',
  'anniversary',
  'workAnniversary',
  'birthday',
]);
export type EventKind = z.infer<typeof eventKindSchema>;

/** In the order of the form. Mirrors `isEventKindOf` in firestore.rules. */
export function listEventKinds(circleKind: CircleKind): EventKind[] {
  const kinds: EventKind[] = ['birthday', 'event', 'anniversary', 'holiday'];
  return circleKind === 'company' ? [...kinds, 'workAnniversary'] : kinds;
}

/** `events/{id}`. For a birthday or a work anniversary, `title` is the person's name. */
export const eventSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  /** `DELETED_USER_ID` if the creator deleted their account and left the event to the circle. */
  createdBy: idSchema,
  kind: eventKindSchema,
  title: z.string(),
  /** `YYYY-MM-DD`. See `hasYear` for a yearly date without a year. */
  date: z.string(),
  updatedAt: instantSchema,
});
export type CircleEvent = z.infer<typeof eventSchema>;
