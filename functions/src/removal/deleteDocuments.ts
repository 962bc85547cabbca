import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';

const PAGE_SIZE = 500;
const DELETE_CONCURRENCY = 50;

/** Deletes singly: deleted documents count towards a batch's 10 MiB, and issue parts are large. */
export async function deleteDocuments(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(PAGE_SIZE).get();
    await pMap(docs, ({ ref }) => ref.delete(), { concurrency: DELETE_CONCURRENCY });
    deletedCount = docs.length;
  } while (deletedCount === PAGE_SIZE);
}
