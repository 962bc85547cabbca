import { logger } from 'firebase-functions/logger';
import pMap from 'p-map';
import { z } from 'zod';

import type { FunctionServices } from '../services/FunctionServices';
import type { MediaStore } from '../services/MediaStore';
import type { TaskContract } from '../services/TaskQueue';

export const DELETE_CONCURRENCY = 10;

/** Deletes the stored objects under `prefix`. A PDF that is still current is built again on request. */
export const deletePdfsTask = {
  name: 'deletePdfs',
  payload: z.object({ prefix: z.string().min(1) }),
} satisfies TaskContract;

export async function deleteKeys(mediaStore: MediaStore, keys: readonly string[]): Promise<void> {
  await pMap(keys, (key) => mediaStore.delete(key), { concurrency: DELETE_CONCURRENCY });
}

/** Deletes the PDFs under `prefix`. After a failure, a task retries until they are gone. */
export async function deletePdfsDurably(
  { mediaStore, taskQueue }: FunctionServices,
  prefix: string,
): Promise<void> {
  try {
    await mediaStore.deleteByPrefix(prefix);
  } catch (error) {
    logger.warn('Deleting stale PDFs failed', { prefix }, error);
    await taskQueue.enqueue(deletePdfsTask, { prefix });
  }
}
