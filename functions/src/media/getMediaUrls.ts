import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { getMediaUrlsContract, MediaUrl } from '@inkfold/core/contracts/media';
import { getMembershipId, isEditorRole } from '@inkfold/core/documents/membership';
import type { PhotoRecord } from '@inkfold/core/documents/photoRecord';
import { isBrowserGuestId } from '@inkfold/core/documents/user';
import { arePhotosExpired } from '@inkfold/core/plans/entitlements';

import type { Database } from '../database/Database';
import { getDocumentsById } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';
import { getRenditionKey } from './mediaKeys';

/** Reads the documents that decide whether `userId` may see each of `records`. */
async function readAccessDocuments(db: Database, userId: string, records: PhotoRecord[]) {
  const circleIds = records.map((record) => record.circleId);
  const membershipIds = circleIds.map((circleId) => getMembershipId(circleId, userId));
  const postIds = records.flatMap((record) => record.postId ?? []);
  const [circles, memberships, posts] = await Promise.all([
    getDocumentsById(db.circles, circleIds),
    getDocumentsById(db.memberships, membershipIds),
    getDocumentsById(db.posts, postIds),
  ]);
  const issueIds = [...posts.values()].flatMap((post) => post.issueId ?? []);
  const issues = await getDocumentsById(db.issues, issueIds);
  return { circles, memberships, posts, issues };
}

type AccessDocuments = Awaited<ReturnType<typeof readAccessDocuments>>;

function getPhotoStatus(
  record: PhotoRecord,
  userId: string,
  { circles, memberships, posts, issues }: AccessDocuments,
  now: number,
): MediaUrl['status'] {
  const circle = circles.get(record.circleId);
  const membership = memberships.get(getMembershipId(record.circleId, userId));
  if (!circle || !membership) return 'unavailable';
  if (record.postId === null) return 'available';

  const post = posts.get(record.postId);
  if (post?.status === 'hidden' || post?.status === 'deleted') return 'unavailable';
  const isAttached =
    post?.authorId === record.ownerId &&
    post.circleId === record.circleId &&
    post.photoKeys.includes(record.id);
  const issue = isAttached && post.status === 'published' ? issues.get(post.issueId ?? '') : null;
  if (issue?.status !== 'published') {
    const isReviewer = isBrowserGuestId(record.ownerId) && isEditorRole(membership.role);
    return record.ownerId === userId || isReviewer ? 'available' : 'unavailable';
  }
  return arePhotosExpired(circle, issue.publishAt, now) ? 'expired' : 'available';
}

export async function getMediaUrls(
  { db, mediaStore, getNow }: FunctionServices,
  { userId, request: { keys, size } }: Call<typeof getMediaUrlsContract>,
): Promise<ResponseOf<typeof getMediaUrlsContract>> {
  const records = await getDocumentsById(db.photos, keys);
  const documents = await readAccessDocuments(db, userId, [...records.values()]);

  async function getMediaUrl(key: string): Promise<MediaUrl> {
    const record = records.get(key);
    if (!record) return { key, status: 'unavailable' };
    const status = getPhotoStatus(record, userId, documents, getNow());
    if (status !== 'available') return { key, status };
    const url = await mediaStore.getUrl(getRenditionKey(record.circleId, key, size));
    return { key, status, url };
  }

  return { photos: await Promise.all(keys.map(getMediaUrl)) };
}
