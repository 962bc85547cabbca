import type { IssuePlan } from '@inkfold/core/calendar/IssuePlan';
import type { CompositionInput } from '@inkfold/core/composition/CompositionInput';
import type { Circle } from '@inkfold/core/documents/circle';

import { readMembers } from '../circles/readMembers';
import { listDocuments } from '../database/documents';
import { listEventPosts, listEvents, readMigratedHistory } from '../participation/readCalendar';
import type { FunctionServices } from '../services/FunctionServices';
import type { Contributions } from './readContributions';
import { readSupplements } from './readSupplements';

type CircleContext = Omit<CompositionInput, keyof Contributions['documents']>;

/** Reads everything that composition needs apart from the claimed contributions. */
export async function readCircleContext(
  services: FunctionServices,
  circle: Circle,
  issuePlan: IssuePlan,
): Promise<CircleContext> {
  const { db } = services;
  const { number, date } = issuePlan.openIssue;
  const [members, teams, events, eventPosts, history, supplements] = await Promise.all([
    readMembers(db, circle.id),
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
