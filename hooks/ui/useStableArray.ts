import { useState } from 'react';

/** Returns the previous array for as long as its items have the same keys. */
export function useStableArray<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const key = JSON.stringify(items.map(getKey));
  const [stable, setStable] = useState({ key, items });
  if (stable.key === key) return stable.items;
  setStable({ key, items });
  return items;
}
