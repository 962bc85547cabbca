import type { Firestore, Query } from 'firebase-admin/firestore';

import type { ItemKey } from './requirePrintedItem';

/** Returns the query for all members' reports on one item. */
export function getReportsQuery(
  firestore: Firestore,
  { circleId, targetType, targetId }: ItemKey,
): Query {
  return firestore
    .collection('reports')
    .where('circleId', '==', circleId)
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId);
}
