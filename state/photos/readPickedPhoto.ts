import { randomUUID } from 'expo-crypto';

import type { FileStore } from '@/services/FileStore';

import { getUserPath } from '../storage/storagePaths';

/** Returns the picked photo at `uri` in base64, and keeps no copy. */
export async function readPickedPhoto(
  files: FileStore,
  userId: string,
  uri: string,
): Promise<string> {
  const path = `${getUserPath(userId)}/uploads/${randomUUID()}.jpg`;
  await files.copyFrom(uri, path);
  try {
    return await files.readBase64(path);
  } finally {
    await files.deleteFile(path);
  }
}
