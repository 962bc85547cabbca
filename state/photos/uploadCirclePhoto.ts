import { uploadPhotoContract } from '@inkfold/core/contracts/media';
import type { Photo } from '@inkfold/core/primitives';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/Services';

import { readPickedPhoto } from './readPickedPhoto';

/** Uploads a picked photo that belongs to no post: a logo or a cover. */
export async function uploadCirclePhoto(
  { backend, files }: Pick<Services, 'backend' | 'files'>,
  { userId, circleId, uri }: { userId: string; circleId: string; uri: string },
): Promise<Photo> {
  const base64 = await readPickedPhoto(files, userId, uri);
  return backend.call(uploadPhotoContract, { circleId, postId: null, key: randomUUID(), base64 });
}
