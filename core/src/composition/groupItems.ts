/**
 * `Map.groupBy`, which Hermes lacks. Groups keep the order of `items`. es-toolkit's `groupBy` returns
 * an object, which reorders numeric keys such as an id of digits.
 */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
