import { z } from 'zod/v4';

import { normalizeLine } from '../composition/normalizeText';
import type { CircleKind } from '../documents/circle';
import {
  eventDetailsSchema,
  eventKindSchema,
  type CircleEvent,
  type EventDetails,
} from '../documents/event';
import type { Post } from '../documents/post';
import { getPaperText } from '../paperText/getPaperText';
import type { Language } from '../primitives';
import { getPostTitle } from '../text/getPostTitle';
import { isValidDate, omitYear } from './yearlyDates';

/** Anything that the paper's calendar prints: an event, a profile's birthday or an Event post. */
export const circleDateSchema = z.object({
  source: z.enum(['profile', 'event', 'post']),
  /** The id of the user, the event or the post. */
  id: z.string(),
  authorId: z.string(),
  kind: eventKindSchema,
  title: z.string(),
  /** `YYYY-MM-DD`. For a yearly kind, the first occurrence. */
  date: z.string(),
});

export interface CircleDate extends z.infer<typeof circleDateSchema> {
  /** Only for source `event` with kind `event`. */
  details?: EventDetails;
  /** Prints in the fixtures box, and not in the dates box. */
  isFixture?: boolean;
}

export type EventFields = Omit<CircleEvent, 'circleId' | 'importUid' | 'updatedAt'>;

export type EventPost = Pick<Post, 'id' | 'authorId' | 'headline' | 'body' | 'eventTime'>;

/** Returns the `YYYY-MM-DD` part of a post's `eventTime`. */
export function getEventDate(eventTime: string): string {
  return eventTime.slice(0, 'YYYY-MM-DD'.length);
}

/** Titles and dates are client input. */
function listPrintableDates(dates: CircleDate[]): CircleDate[] {
  return dates
    .map((circleDate) => ({ ...circleDate, title: normalizeLine(circleDate.title) }))
    .filter(({ title, date }) => title !== '' && date !== '' && isValidDate(date));
}

/** In a club, a match and a team's event are fixtures. */
export function toCircleDate(event: EventFields, circleKind: CircleKind): CircleDate {
  const { id, createdBy, kind, title, date } = event;
  const circleDate = { source: 'event', id, authorId: createdBy, kind, title, date } as const;
  if (kind !== 'event') return circleDate;
  const details = eventDetailsSchema.parse(event);
  return {
    ...circleDate,
    details: { ...details, location: normalizeLine(details.location) },
    isFixture: circleKind === 'club' && (details.homeOrAway !== null || details.teamId !== null),
  };
}

/** An event belongs to the circle, so it counts whether or not its creator is still a member. */
export function listEventDates(events: EventFields[], circleKind: CircleKind): CircleDate[] {
  return listPrintableDates(events.map((event) => toCircleDate(event, circleKind)));
}

/** Omits the year of birth, which only the member may read. */
export function listProfileDates(
  members: ReadonlyMap<string, { displayName: string; birthday: string | null }>,
): CircleDate[] {
  return listPrintableDates(
    [...members].map(([userId, { displayName, birthday }]) => ({
      source: 'profile',
      id: userId,
      authorId: userId,
      kind: 'birthday',
      title: displayName,
      date: birthday ? omitYear(birthday) : '',
    })),
  );
}

export function listPostDates(posts: EventPost[], language: Language): CircleDate[] {
  return listPrintableDates(
    posts.map(({ id, authorId, headline, body, eventTime }) => ({
      source: 'post',
      id,
      authorId,
      kind: 'event',
      title: getPostTitle({ headline, body }, language) || getPaperText(language).kickers.event,
      date: getEventDate(eventTime),
    })),
  );
}
