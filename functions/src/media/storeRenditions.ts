import type { MediaStore } from '../services/MediaStore';
import type { Renditions } from './createRenditions';
import { getRenditionKey } from './mediaKeys';

/** Stores the files in ascending order of size, so the largest one marks a complete upload. */
export async function storeRenditions(
  mediaStore: MediaStore,
  circleId: string,
  photoKey: string,
  { files }: Renditions,
): Promise<void> {
  for (const { size, bytes } of files) {
    await mediaStore.put(getRenditionKey(circleId, photoKey, size), bytes, 'image/jpeg');
  }
}
