import { listKeys } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';

/** Deletes every storage entry and file under `path`, a prefix from `storagePaths`. */
export async function clearStoredData(
  { storage, files }: Pick<Services, 'storage' | 'files'>,
  path: string,
): Promise<void> {
  const keys = await listKeys(storage, `${path}/`);
  if (keys.length > 0) await storage.multiRemove(keys);
  await files.deleteDirectory(path);
}
