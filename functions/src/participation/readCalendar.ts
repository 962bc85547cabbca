import { getOccurrenceKey, type PrintedDates } from '@inkfold/core/calendar/scheduleDates';
import { isYearlyKind, YEARLY_EVENT_KINDS } from '@inkfold/core/calendar/yearlyDates';
import type { PublicationHistory } from '@inkfold/core/composition/PublicationHistory';
import type { Circle } from '@inkfold/core/documents/circle';
import type { CircleEvent } from '@inkfold/core/documents/event';
import type { Post } from '@inkfold/core/documents/post';
import { DAY_MS } from '@inkfold/core/time/durations';

import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
import { readIssueContent } from '../issues/issueParts';
import { readHistory } from '../issues/readHistory';
import { queryEvents } from './queryEvents';

/** The history document must stay under 1 MiB. A member needs 100 issues to print this many. */
const MAX_EVENT_POST_COUNT = 2000;

/** An issue of release 1.0 printed the dates of one week. The extra day covers a change of time zone. */
const VERSION_1_COVERAGE_MS = 8 * DAY_MS;

/** Events that ended before `startDate` are not read, so the cost does not grow with the circle's age. */
export async function listEvents(
  db: Database,
  circleId: string,
  startDate: string,
): Promise<CircleEvent[]> {
  const [yearlyEvents, upcomingEvents, weeklyEvents] = await Promise.all([
    queryEvents(db, circleId, (events) => events.where('kind', 'in', YEARLY_EVENT_KINDS)),
    queryEvents(db, circleId, (events) => events.where('date', '>=', startDate)),
    queryEvents(db, circleId, (events) => events.where('repeatsUntil', '>=', startDate)),
  ]);
  const oneTimeEvents = upcomingEvents.filter(
    ({ repeatsUntil }) => (repeatsUntil ?? '') < startDate,
  );
  return [
    ...yearlyEvents,
    ...[...oneTimeEvents, ...weeklyEvents].filter(({ kind }) => !isYearlyKind(kind)),
  ];
}

/** Returns the Event posts of the published issues whose event is on or after `startDate`. */
export async function listEventPosts(
  db: Database,
  circle: Circle,
  startDate: string,
): Promise<Post[]> {
  const posts = await listDocuments(
    db.posts
      .where('circleId', '==', circle.id)
      .where('status', '==', 'published')
      .where('eventTime', '>=', startDate)
      .limit(MAX_EVENT_POST_COUNT),
  );
  // A publication sets `status` on some posts before it commits.
  return posts.filter(({ kind, issueId }) => kind === 'event' && issueId !== circle.openIssue?.id);
}

async function readVersion1PrintedDates(
  db: Database,
  circleId: string,
  latestPublishAt: number,
): Promise<PrintedDates> {
  const issues = await listDocuments(
    db.issues
      .where('circleId', '==', circleId)
      .where('status', '==', 'published')
      .where('publishAt', '>=', new Date(latestPublishAt - VERSION_1_COVERAGE_MS)),
  );
  const contents = await Promise.all(issues.map((issue) => readIssueContent(db, issue)));
  return Object.fromEntries(
    contents.flatMap(({ calendar, number }) =>
      calendar.map(({ id, authorId, date }) => [
        getOccurrenceKey({ source: id === authorId ? 'profile' : 'event', id }, date),
        number ?? 0,
      ]),
    ),
  );
}

/**
 * Release 1.0 recorded only the years of yearly dates. Until the circle's next publication replaces
 * that history, `printedDates` comes from the recent issues themselves.
 */
export async function readMigratedHistory(
  db: Database,
  { id: circleId, latestIssue }: Circle,
): Promise<PublicationHistory> {
  const { calendarYears, ...history } = await readHistory(db, circleId);
  if (!calendarYears || !latestIssue) return history;
  const printedDates = await readVersion1PrintedDates(db, circleId, latestIssue.publishAt);
  return { ...history, printedDates };
}
