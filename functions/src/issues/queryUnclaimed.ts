import type { Collection, TypedQuery } from '../database/Collection';

/** Returns the circle's documents in `collection` that no publication has claimed. */
export function queryUnclaimed<Model, Fields extends { circleId: string; issueId: string | null }>(
  collection: Collection<Model, Fields>,
  circleId: string,
): TypedQuery<Model, Fields> {
  return collection.where('circleId', '==', circleId).where('issueId', '==', null);
}
