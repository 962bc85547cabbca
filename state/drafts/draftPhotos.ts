import { getMediaUrlsContract, uploadPhotoContract } from '@inkfold/core/contracts/media';
import { AppError } from '@inkfold/core/errors';
import { getSeriesIndex } from '@inkfold/core/posts/postSeries';

import type { Draft, DraftPhoto } from './Draft';
import type { DraftContext } from './DraftContext';

/** Returns the URI of the photo's file. A photo that another phone added is downloaded first. */
export async function loadDraftPhoto(
  { services: { backend, files }, store }: DraftContext,
  draftId: string,
  photoId: string,
): Promise<string> {
  const path = store.getPhotoPath(draftId, photoId);
  const storedUri = await files.getUri(path);
  if (storedUri) return storedUri;

  const { photos } = await backend.call(getMediaUrlsContract, { keys: [photoId], size: 1600 });
  if (photos[0]?.status === 'available') await files.download(photos[0].url, path);
  const uri = await files.getUri(path);
  if (!uri) throw new AppError('photoUnreadable', `photoId ${photoId} is not available`);
  return uri;
}

export function setPhotoStatus(
  { store }: DraftContext,
  draftId: string,
  key: string,
  status: DraftPhoto['status'],
): Promise<void> {
  return store.updateDraft(draftId, ({ photos }) => ({
    photos: photos.map((photo) => (photo.key === key ? { ...photo, status } : photo)),
  }));
}

export async function uploadDraftPhoto(
  context: DraftContext,
  draft: Draft,
  photo: DraftPhoto,
): Promise<void> {
  const { services, store, uploadSemaphore } = context;
  const { id, circleId, photos, continuationIds } = draft;
  const postId = continuationIds[getSeriesIndex(photos.indexOf(photo)) - 1] ?? draft.postId;
  await uploadSemaphore.acquire();
  try {
    // The author may have deleted the draft during the wait.
    if (!store.findDraft(id)) return;
    store.setActivity(id, 'uploadingPhotoId', photo.id);
    await loadDraftPhoto(context, id, photo.id);
    const base64 = await services.files.readBase64(store.getPhotoPath(id, photo.id));
    await services.backend.call(uploadPhotoContract, { circleId, postId, key: photo.key, base64 });
    await setPhotoStatus(context, id, photo.key, 'uploaded');
  } finally {
    uploadSemaphore.release();
    store.setActivity(id, 'uploadingPhotoId', undefined);
  }
}
