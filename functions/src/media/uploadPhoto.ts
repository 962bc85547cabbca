import type { uploadPhotoContract } from '@inkfold/core/contracts/media';
import { photoRecordSchema, type PhotoRecord } from '@inkfold/core/documents/photoRecord';
import { postSchema } from '@inkfold/core/documents/post';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import type { Photo } from '@inkfold/core/primitives';
import { DAY_MS } from '@inkfold/core/time/durations';
import type { Firestore } from 'firebase-admin/firestore';

import { findDocument, parseSnapshot } from '../database/documents';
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

function decodeBase64(base64: string): Buffer {
  const byteLength = Buffer.byteLength(base64, 'base64');
  if (byteLength > LIMITS.uploadBytes) {
    throw new AppError('photoTooLarge', `${byteLength} bytes exceed ${LIMITS.uploadBytes}`, {
      limit: LIMITS.uploadBytes,
    });
  }
  return Buffer.from(base64, 'base64');
}

function checkKeyOwner(record: PhotoRecord, { id, circleId, ownerId, postId }: Upload): void {
  if (record.ownerId !== ownerId || record.circleId !== circleId || record.postId !== postId) {
    throw new AppError('permissionDenied', `key ${id} belongs to another upload`);
  }
}

async function checkPostEditable(firestore: Firestore, upload: Upload): Promise<void> {
  if (upload.postId === null) return;
  const post = await findDocument(postSchema, firestore.doc(`posts/${upload.postId}`));
  if (post === null) return;
  if (post.authorId !== upload.ownerId || post.circleId !== upload.circleId) {
    throw new AppError('permissionDenied', `postId ${post.id} has another author or circle`);
  }
  if (post.issueId !== null) {
    throw new AppError('issueClosed', `postId ${post.id} is claimed by issueId ${post.issueId}`);
  }
}

async function checkUploadCount(firestore: Firestore, { ownerId, postId }: Upload): Promise<void> {
  if (postId === null) return;
  const uploads = firestore
    .collection('photos')
    .where('ownerId', '==', ownerId)
    .where('postId', '==', postId);
  const uploadCount = (await uploads.count().get()).data().count;
  if (uploadCount >= MAX_UPLOADS_PER_POST) {
    throw new AppError('photoLimit', `postId ${postId} has ${uploadCount} uploads`, {
      limit: MAX_UPLOADS_PER_POST,
    });
  }
}

/** The record is written before the bytes, so that only the owner of a key writes its objects. */
async function writeRecord(services: FunctionServices, upload: Upload, photo: Photo) {
  const { id, ...fields } = upload;
  const reference = services.firestore.doc(`photos/${id}`);
  const now = services.getNow();
  await services.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) checkKeyOwner(parseSnapshot(photoRecordSchema, snapshot), upload);
    transaction.set(reference, {
      ...fields,
      width: photo.width,
      height: photo.height,
      createdAt: new Date(now),
      nextCheckAt: new Date(now + PHOTO_GRACE_PERIOD_MS),
    });
  });
}

export async function uploadPhoto(
  services: FunctionServices,
  { userId, request }: Call<typeof uploadPhotoContract>,
): Promise<Photo> {
  const { firestore, mediaStore } = services;
  const { circleId, postId, key } = request;
  const upload = { id: key, circleId, ownerId: userId, postId };
  const bytes = decodeBase64(request.base64);
  const requireRole = postId === null ? requireEditor : requireContributor;
  await requireRole(firestore, circleId, userId);

  const record = await findDocument(photoRecordSchema, firestore.doc(`photos/${key}`));
  if (record === null) {
    await checkUploadCount(firestore, upload);
  } else {
    checkKeyOwner(record, upload);
    const isComplete = await mediaStore.hasKey(getRenditionKey(circleId, key, 1600));
    if (isComplete) return { key, width: record.width, height: record.height };
  }
  await checkPostEditable(firestore, upload);

  const { createRenditions } = await import('./createRenditions');
  const renditions = await createRenditions(bytes);
  const photo = { key, width: renditions.width, height: renditions.height };
  await consumeRateLimit(services, UPLOAD_RATE_LIMIT, userId);
  await writeRecord(services, upload, photo);
  await storeRenditions(mediaStore, circleId, key, renditions);
  return photo;
}
