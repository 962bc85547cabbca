import type { IssuePlan } from '@inkfold/core/calendar/IssuePlan';
import type { CompositionInput, Member } from '@inkfold/core/composition/CompositionInput';
import type { Circle } from '@inkfold/core/documents/circle';

import { readMembers } from '../circles/readMembers';
import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
import { listEventPosts, listEvents, readMigratedHistory } from '../participation/readCalendar';
import type { FunctionServices } from '../services/FunctionServices';
import type { Contributions } from './readContributions';
import { readSupplements } from './readSupplements';

type CircleContext = Omit<CompositionInput, keyof Contributions['documents']>;

/** Returns the members and a special edition's browser guests, by `authorId`. */
async function readAuthors(db: Database, circle: Circle): Promise<Map<string, Member>> {
  const authors = new Map<string, Member>(await readMembers(db, circle.id));
  if (!circle.isSpecialEdition) return authors;
  const guests = await listDocuments(db.browserGuests.where('circleId', '==', circle.id));
  for (const { id, displayName } of guests) {
    authors.set(id, { displayName, role: 'guest', birthday: null });
  }
  return authors;
}

/** Reads everything that composition needs apart from the claimed contributions. */
export async function readCircleContext(
  services: FunctionServices,
  circle: Circle,
  issuePlan: IssuePlan,
): Promise<CircleContext> {
  const { db } = services;
  const { number, date } = issuePlan.openIssue;
  const [members, teams, events, eventPosts, history, supplements] = await Promise.all([
    readAuthors(db, circle),
    listDocuments(db.teams.where('circleId', '==', circle.id)),
    listEvents(db, circle.id, issuePlan.startDate),
    listEventPosts(db, circle, issuePlan.startDate),
    readMigratedHistory(db, circle),
    circle.isSpecialEdition ? {} : readSupplements(services, circle, date),
  ]);
  return {
    circle,
    number,
    date,
    issuePlan,
    members,
    teams,
    events,
    eventPosts,
    history,
    supplements,
  };
}
