import { sortBy } from 'es-toolkit/array/sortBy';

/** Returns a copy in ascending time order. Ties sort by `id`, so the input order has no effect. */
export function sortByTime<Item extends { id: string }>(
  items: readonly Item[],
  getTime: (item: Item) => number,
): Item[] {
  return sortBy(items, [getTime, 'id']);
}
