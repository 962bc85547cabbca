import { circleSchema } from '@inkfold/core/documents/circle';
import { photoRecordSchema, type PhotoRecord } from '@inkfold/core/documents/photoRecord';
import { postSchema } from '@inkfold/core/documents/post';
import { DAY_MS } from '@inkfold/core/time/durations';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { findDocument, listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { mapConcurrently } from '../shared/mapConcurrently';
import { deletePhotos } from './deletePhotos';

/** Long, because the draft that references an upload may stay on an offline phone for weeks. */
export const PHOTO_GRACE_PERIOD_MS = 90 * DAY_MS;

const PAGE_SIZE = 200;
const CHECK_CONCURRENCY = 20;

type Usage = 'printed' | 'pending' | 'unused';

/** A replaced logo stays in the issues that printed it. */
async function getCirclePhotoUsage(firestore: Firestore, record: PhotoRecord): Promise<Usage> {
  const circle = await findDocument(circleSchema, firestore.doc(`circles/${record.circleId}`));
  if (circle === null) return 'unused';
  if (circle.latestIssue && circle.latestIssue.publishAt >= record.createdAt) return 'printed';
  return [circle.logo?.key, circle.coverPhoto?.key].includes(record.id) ? 'pending' : 'unused';
}

async function getUsage(firestore: Firestore, record: PhotoRecord): Promise<Usage> {
  if (record.postId === null) return getCirclePhotoUsage(firestore, record);
  const post = await findDocument(postSchema, firestore.doc(`posts/${record.postId}`));
  if (post?.authorId !== record.ownerId || !post.photoKeys.includes(record.id)) return 'unused';
  if (post.status === 'published') return 'printed';
  return post.status === 'draft' || post.status === 'submitted' ? 'pending' : 'unused';
}

async function checkPhoto(services: FunctionServices, record: PhotoRecord): Promise<void> {
  const usage = await getUsage(services.firestore, record);
  if (usage === 'unused') return deletePhotos(services, [record]);
  const nextCheckAt =
    usage === 'printed' ? FieldValue.delete() : new Date(services.getNow() + PHOTO_GRACE_PERIOD_MS);
  await services.firestore.doc(`photos/${record.id}`).update({ nextCheckAt });
}

/**
 * Deletes the photos that nothing references. A record is read only when its `nextCheckAt` is due,
 * and a printed photo is never checked again, so the cost does not grow with the archive.
 */
export async function cleanUpPhotos(services: FunctionServices): Promise<void> {
  const dueQuery = services.firestore
    .collection('photos')
    .where('nextCheckAt', '<=', new Date(services.getNow()))
    .limit(PAGE_SIZE);
  let records: PhotoRecord[];
  do {
    records = await listDocuments(photoRecordSchema, dueQuery);
    await mapConcurrently(records, CHECK_CONCURRENCY, (record) => checkPhoto(services, record));
  } while (records.length === PAGE_SIZE);
}
