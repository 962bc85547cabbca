import { uploadPhotoContract } from '@inkfold/core/contracts/media';
import type { Photo } from '@inkfold/core/primitives';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/Services';

import { getCirclePath } from '../storage/storagePaths';

/** Uploads a picked photo that belongs to no post: a logo or a cover. */
export async function uploadCirclePhoto(
  { backend, files }: Pick<Services, 'backend' | 'files'>,
  { userId, circleId, uri }: { userId: string; circleId: string; uri: string },
): Promise<Photo> {
  const key = randomUUID();
  const path = `${getCirclePath(userId, circleId)}/uploads/${key}.jpg`;
  await files.copyFrom(uri, path);
  try {
    const base64 = await files.readBase64(path);
    return await backend.call(uploadPhotoContract, { circleId, postId: null, key, base64 });
  } finally {
    await files.deleteFile(path);
  }
}
