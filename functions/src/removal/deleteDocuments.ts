import type { Query } from 'firebase-admin/firestore';

import { mapConcurrently } from '../shared/mapConcurrently';

const PAGE_SIZE = 500;
const DELETE_CONCURRENCY = 50;

/** Deletes singly: deleted documents count towards a batch's 10 MiB, and issue parts are large. */
export async function deleteDocuments(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(PAGE_SIZE).get();
    await mapConcurrently(docs, DELETE_CONCURRENCY, ({ ref }) => ref.delete());
    deletedCount = docs.length;
  } while (deletedCount === PAGE_SIZE);
}
