import type { CircleEvent } from '@inkfold/core/documents/event';
import { LIMITS } from '@inkfold/core/limits';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
import { readByAuthor } from '../database/readByAuthor';

const READ_CONCURRENCY = 8;

type EventQuery = ReturnType<Database['events']['limit']>;

/**
 * Returns the circle's events that match `addFilters`, at most `LIMITS.datesPerMemberAndQuery` of
 * each creator. If one query reaches that limit, each creator gets their own, because Firestore
 * cannot skip a creator within a range.
 */
export async function queryEvents(
  db: Database,
  circleId: string,
  addFilters: (query: EventQuery) => EventQuery,
  transaction?: Transaction,
): Promise<CircleEvent[]> {
  const limit = LIMITS.datesPerMemberAndQuery;
  const circleQuery = db.events.where('circleId', '==', circleId);
  const query = addFilters(circleQuery).limit(limit);
  const events = await listDocuments(query, transaction);
  if (events.length < limit) return events;

  const eventsByCreatorId = await readByAuthor(circleQuery.select('createdBy'), {
    authorField: 'createdBy',
    authorLimit: 1,
  });
  const eventLists = await pMap(
    eventsByCreatorId.keys(),
    (creatorId) => listDocuments(query.where('createdBy', '==', creatorId), transaction),
    { concurrency: READ_CONCURRENCY },
  );
  return eventLists.flat();
}
