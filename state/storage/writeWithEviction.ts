/** Deletes one cache entry. Resolves to false if the cache is empty. */
export type EvictCacheEntry = () => Promise<boolean>;

/** Repeats a failed `write` for as long as `evictCacheEntry` frees space. */
export async function writeWithEviction(
  write: () => Promise<void>,
  evictCacheEntry: EvictCacheEntry,
): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (!(await evictCacheEntry())) throw error;
    await writeWithEviction(write, evictCacheEntry);
  }
}
