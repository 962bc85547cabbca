import { z } from 'zod/v4';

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

/** `unknown` also covers a neutral ground. */
export const homeOrAwaySchema = z.enum(['home', 'away', 'unknown']);
export type HomeOrAway = z.infer<typeof homeOrAwaySchema>;

/** The optional fields of the kind `event`. Every other kind ignores them. */
export const eventDetailsSchema = z.object({
  /** `HH:mm` in the circle's time zone, or empty. */
  time: z.string().default(''),
  location: z.string().default(''),
  /** May name a deleted team. */
  teamId: idSchema.nullable().default(null),
  /** `YYYY-MM-DD`, inclusive. If set, the event recurs weekly from `date`. */
  repeatsUntil: z.string().nullable().default(null),
  /** If set, the event is a match, and its `title` is the opponent. */
  homeOrAway: homeOrAwaySchema.nullable().default(null),
});
export type EventDetails = z.infer<typeof eventDetailsSchema>;

export const EMPTY_EVENT_DETAILS: EventDetails = eventDetailsSchema.parse({});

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
  ...eventDetailsSchema.shape,
  /** The UID in the calendar file that it was imported from, or empty. Only the server writes it. */
  importUid: z.string().default(''),
  updatedAt: instantSchema,
});
export type CircleEvent = z.infer<typeof eventSchema>;
