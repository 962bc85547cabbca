import type { PhotoRecord } from '@inkfold/core/documents/photoRecord';
import { DAY_MS } from '@inkfold/core/time/durations';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Database } from '../database/Database';
import { findDocument, listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference } from '../shared/access';
import { deletePhotos } from './deletePhotos';

/** Long, because the draft that references an upload may stay on an offline phone for weeks. */
export const PHOTO_GRACE_PERIOD_MS = 90 * DAY_MS;

const PAGE_SIZE = 200;
const CHECK_CONCURRENCY = 20;

type Usage = 'printed' | 'pending' | 'unused';

/** A replaced logo stays in the issues that printed it. */
async function getCirclePhotoUsage(db: Database, record: PhotoRecord): Promise<Usage> {
  const circle = await findDocument(db.circles.doc(record.circleId));
  if (circle === null) return 'unused';
  if (circle.latestIssue && circle.latestIssue.publishAt >= record.createdAt) return 'printed';
  return [circle.logo?.key, circle.coverPhoto?.key].includes(record.id) ? 'pending' : 'unused';
}

/** A portrait in use needs no further check: `erasePortrait` deletes it when that ends. */
async function getPortraitUsage(db: Database, record: PhotoRecord): Promise<Usage> {
  const membership = await findDocument(
    getMembershipReference(db, record.circleId, record.ownerId),
  );
  return membership?.portrait?.key === record.id ? 'printed' : 'unused';
}

async function getUsage(db: Database, record: PhotoRecord): Promise<Usage> {
  if (record.isPortrait) return getPortraitUsage(db, record);
  if (record.postId === null) return getCirclePhotoUsage(db, record);
  const post = await findDocument(db.posts.doc(record.postId));
  if (post?.authorId !== record.ownerId || !post.photoKeys.includes(record.id)) return 'unused';
  if (post.status === 'published') return 'printed';
  return post.status === 'draft' || post.status === 'submitted' ? 'pending' : 'unused';
}

async function checkPhoto(services: FunctionServices, record: PhotoRecord): Promise<void> {
  const usage = await getUsage(services.db, record);
  if (usage === 'unused') return deletePhotos(services, [record]);
  const nextCheckAt =
    usage === 'printed' ? FieldValue.delete() : new Date(services.getNow() + PHOTO_GRACE_PERIOD_MS);
  await services.db.photos.doc(record.id).update({ nextCheckAt });
}

/**
 * Deletes the photos that nothing references. A record is read only when its `nextCheckAt` is due,
 * and a printed photo is never checked again, so the cost does not grow with the archive.
 */
export async function cleanUpPhotos(services: FunctionServices): Promise<void> {
  const dueQuery = services.db.photos
    .where('nextCheckAt', '<=', new Date(services.getNow()))
    .limit(PAGE_SIZE);
  let records: PhotoRecord[];
  do {
    records = await listDocuments(dueQuery);
    await pMap(records, (record) => checkPhoto(services, record), {
      concurrency: CHECK_CONCURRENCY,
    });
  } while (records.length === PAGE_SIZE);
}
