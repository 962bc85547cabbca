import type { uploadPhotoContract } from '@inkfold/core/contracts/media';
import type { PhotoRecord } from '@inkfold/core/documents/photoRecord';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import type { Photo } from '@inkfold/core/primitives';
import { DAY_MS } from '@inkfold/core/time/durations';

import type { Database } from '../database/Database';
import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireContributor, requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { PHOTO_GRACE_PERIOD_MS } from './cleanUpPhotos';
import { getRenditionKey } from './mediaKeys';
import { storeRenditions } from './storeRenditions';

type Upload = Pick<PhotoRecord, 'id' | 'circleId' | 'ownerId' | 'postId'>;

/** Well above `LIMITS.photosPerPost`, because an author may replace photos while drafting. */
export const MAX_UPLOADS_PER_POST = 40;
export const UPLOAD_RATE_LIMIT: RateLimit = { name: 'photoUploads', limit: 300, windowMs: DAY_MS };
/** An upload at `LIMITS.uploadPixels` can decode to 200 MB. */
export const UPLOAD_OPTIONS = { memory: '1GiB', concurrency: 4, timeoutSeconds: 120 } as const;

export function decodeBase64(base64: string): Buffer {
  const byteLength = Buffer.byteLength(base64, 'base64');
  if (byteLength > LIMITS.uploadBytes) {
    throw new AppError('photoTooLarge', `${byteLength} bytes exceed ${LIMITS.uploadBytes}`, {
      limit: LIMITS.uploadBytes,
    });
  }
  return Buffer.from(base64, 'base64');
}

function assertKeyOwner(record: PhotoRecord, { id, circleId, ownerId, postId }: Upload): void {
  if (record.ownerId !== ownerId || record.circleId !== circleId || record.postId !== postId) {
    throw new AppError('permissionDenied', `key ${id} belongs to another upload`);
  }
}

async function assertPostEditable(db: Database, upload: Upload): Promise<void> {
  if (upload.postId === null) return;
  const post = await findDocument(db.posts.doc(upload.postId));
  if (post === null) return;
  if (post.authorId !== upload.ownerId || post.circleId !== upload.circleId) {
    throw new AppError('permissionDenied', `postId ${post.id} has another author or circle`);
  }
  if (post.issueId !== null) {
    throw new AppError('issueClosed', `postId ${post.id} is claimed by issueId ${post.issueId}`);
  }
}

async function assertBelowUploadLimit(db: Database, { ownerId, postId }: Upload): Promise<void> {
  if (postId === null) return;
  const uploads = db.photos.where('ownerId', '==', ownerId).where('postId', '==', postId);
  const uploadCount = (await uploads.count().get()).data().count;
  if (uploadCount >= MAX_UPLOADS_PER_POST) {
    throw new AppError('photoLimit', `postId ${postId} has ${uploadCount} uploads`, {
      limit: MAX_UPLOADS_PER_POST,
    });
  }
}

/** The record is written before the bytes, so that only the owner of a key writes its objects. */
async function writeRecord(services: FunctionServices, upload: Upload, photo: Photo) {
  const reference = services.db.photos.doc(upload.id);
  const now = services.getNow();
  await services.db.runTransaction(async (transaction) => {
    const record = await findDocument(reference, transaction);
    if (record) assertKeyOwner(record, upload);
    transaction.set(reference, {
      ...upload,
      width: photo.width,
      height: photo.height,
      createdAt: now,
      nextCheckAt: now + PHOTO_GRACE_PERIOD_MS,
    });
  });
}

export async function uploadPhoto(
  services: FunctionServices,
  { userId, request }: Call<typeof uploadPhotoContract>,
): Promise<Photo> {
  const { db, mediaStore } = services;
  const { circleId, postId, key } = request;
  const upload = { id: key, circleId, ownerId: userId, postId };
  const bytes = decodeBase64(request.base64);
  const requireRole = postId === null ? requireEditor : requireContributor;
  await requireRole(db, circleId, userId);

  const record = await findDocument(db.photos.doc(key));
  if (record === null) {
    await assertBelowUploadLimit(db, upload);
  } else {
    assertKeyOwner(record, upload);
    const isComplete = await mediaStore.hasKey(getRenditionKey(circleId, key, 1600));
    if (isComplete) return { key, width: record.width, height: record.height };
  }
  await assertPostEditable(db, upload);

  // Decoding is the expensive step, so an unreadable file counts too.
  await consumeRateLimit(services, UPLOAD_RATE_LIMIT, userId);
  const { createRenditions } = await import('./createRenditions');
  const renditions = await createRenditions(bytes);
  const photo = { key, width: renditions.width, height: renditions.height };
  await writeRecord(services, upload, photo);
  await storeRenditions(mediaStore, circleId, key, renditions);
  return photo;
}
