import { YEARLY_EVENT_KINDS } from '@inkfold/core/composition/composeCalendar';
import type { CompositionInput } from '@inkfold/core/composition/CompositionInput';
import { getOpenIssueNumber, type Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';

import { readMembers } from '../circles/readMembers';
import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
import { readHistory } from '../issues/readHistory';
import type { FunctionServices } from '../services/FunctionServices';
import type { Contributions } from './readContributions';
import { readSupplements } from './readSupplements';

type CircleContext = Omit<CompositionInput, keyof Contributions['documents']>;

/**
 * Rules cannot limit how many events a member creates, and each printed yearly event adds a key of
 * up to 250 bytes to the history document, which must stay under 1 MiB for the issue to commit.
 */
const MAX_EVENTS_PER_QUERY = 2000;

/** Past one-off events are not read, so the cost does not grow with the circle's age. */
async function listEvents(db: Database, circleId: string, date: string) {
  const events = db.events.where('circleId', '==', circleId).limit(MAX_EVENTS_PER_QUERY);
  const [yearlyEvents, upcomingEvents] = await Promise.all([
    listDocuments(events.where('kind', 'in', YEARLY_EVENT_KINDS)),
    listDocuments(events.where('date', '>=', date)),
  ]);
  return [
    ...yearlyEvents,
    ...upcomingEvents.filter(({ kind }) => !YEARLY_EVENT_KINDS.includes(kind)),
  ];
}

/** Reads everything that composition needs apart from the claimed contributions. */
export async function readCircleContext(
  services: FunctionServices,
  circle: Circle,
  issue: Issue,
  nextPublishAt: number,
): Promise<CircleContext> {
  const { db } = services;
  const { date } = getLocalTime(issue.publishAt, circle.timeZone);
  const nextDate = getLocalTime(nextPublishAt, circle.timeZone).date;
  const endDate = nextDate > date ? addDays(nextDate, -1) : date;
  const [members, teams, events, history, supplements] = await Promise.all([
    readMembers(db, circle.id),
    listDocuments(db.teams.where('circleId', '==', circle.id)),
    listEvents(db, circle.id, date),
    readHistory(db, circle.id),
    circle.isSpecialEdition ? {} : readSupplements(services, circle, date),
  ]);
  const number = getOpenIssueNumber(circle);
  const calendarRange = { startDate: circle.latestIssue?.cover.date ?? date, endDate };
  return { circle, number, date, calendarRange, members, teams, events, history, supplements };
}
