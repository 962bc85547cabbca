import { sortBy } from 'es-toolkit/array/sortBy';

export interface Quota {
  authorLimit: number;
  totalLimit: number;
}

export interface QuotaResult<Item> {
  acceptedItems: Item[];
  /** Whether `totalLimit` rejected an item that `authorLimit` allows. */
  isFull: boolean;
}

/**
 * Selects from `items`, which are in order of priority, round-robin by author: each author's first
 * item, then each author's second, and so on. An item with a `size` counts that many times, and is
 * accepted or rejected whole.
 */
export function applyQuota<Item extends { authorId: string; size?: number }>(
  items: readonly Item[],
  { authorLimit, totalLimit }: Quota,
): QuotaResult<Item> {
  const countsByAuthorId = new Map<string, number>();
  const candidates: { item: Item; rank: number }[] = [];
  for (const item of items) {
    const rank = (countsByAuthorId.get(item.authorId) ?? 0) + (item.size ?? 1);
    countsByAuthorId.set(item.authorId, rank);
    if (rank <= authorLimit) candidates.push({ item, rank });
  }

  const acceptedItems: Item[] = [];
  let totalCount = 0;
  for (const { item } of sortBy(candidates, ['rank'])) {
    totalCount += item.size ?? 1;
    if (totalCount > totalLimit) return { acceptedItems, isFull: true };
    acceptedItems.push(item);
  }
  return { acceptedItems, isFull: false };
}
