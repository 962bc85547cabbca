import { listKeys, type KeyValueStorage } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';

/** Returns the distinct path segments that follow `prefix` in the stored keys. */
export async function listStoredIds(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await listKeys(storage, prefix);
  return [...new Set(keys.flatMap((key) => key.slice(prefix.length).split('/', 1)))];
}

/** Deletes every storage entry and file under `path`, a prefix from `storagePaths`. */
export async function clearStoredData(
  { storage, files }: Pick<Services, 'storage' | 'files'>,
  path: string,
): Promise<void> {
  const keys = await listKeys(storage, `${path}/`);
  if (keys.length > 0) await storage.multiRemove(keys);
  await files.deleteDirectory(path);
}
