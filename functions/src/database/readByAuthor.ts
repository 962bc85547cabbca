import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

export interface AuthorScan {
  authorField: 'authorId' | 'userId' | 'createdBy' | 'reporterId';
  /** The order of one author's documents. Without it, they are ordered by id. */
  order?: [field: 'submittedAt' | 'createdAt', direction: 'asc' | 'desc'];
  authorLimit: number;
}

/**
 * Returns the first `authorLimit` documents of each author in `query`, by author id. It reads at
 * most one page beyond an author's limit and skips their other documents, so the cost does not
 * depend on how many one author has stored.
 *
 * `query` must have only equality filters, and a projection must include the fields in `scan`.
 * Firestore needs an index on the filtered fields, then `authorField`, then `order`.
 */
export async function readByAuthor<Model, Fields extends DocumentData>(
  query: Query<Model, Fields>,
  { authorField, order, authorLimit }: AuthorScan,
): Promise<Map<string, QueryDocumentSnapshot<Model, Fields>[]>> {
  const authorQuery = query.orderBy(authorField).limit(PAGE_SIZE);
  const firstPageQuery = order ? authorQuery.orderBy(...order) : authorQuery;
  const snapshotsByAuthorId = new Map<string, QueryDocumentSnapshot<Model, Fields>[]>();
  let pageQuery = firstPageQuery;
  for (;;) {
    const { docs } = await pageQuery.get();
    for (const snapshot of docs) {
      const authorId: string = snapshot.get(authorField);
      const snapshots = snapshotsByAuthorId.get(authorId) ?? [];
      if (snapshots.length < authorLimit) snapshots.push(snapshot);
      snapshotsByAuthorId.set(authorId, snapshots);
    }
    const lastSnapshot = docs[PAGE_SIZE - 1];
    if (!lastSnapshot) return snapshotsByAuthorId;
    const lastAuthorId: string = lastSnapshot.get(authorField);
    const isAtLimit = snapshotsByAuthorId.get(lastAuthorId)?.length === authorLimit;
    pageQuery = firstPageQuery.startAfter(isAtLimit ? lastAuthorId : lastSnapshot);
  }
}
