/** Like `Promise.all(items.map(transform))`, with at most `concurrency` calls pending. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  concurrency: number,
  transform: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  // The workers share one iterator, so each item is taken once.
  const entries = items.entries();
  async function runWorker(): Promise<void> {
    for (const [index, item] of entries) results[index] = await transform(item);
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  return results;
}
