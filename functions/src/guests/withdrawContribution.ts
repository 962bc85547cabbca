import { findDocument, listDocuments } from '../database/documents';
import { deletePhotos } from '../media/deletePhotos';
import { eraseItemsDurably } from '../removal/eraseItem';
import type { FunctionServices } from '../services/FunctionServices';
import {
  addToMemberCount,
  assertBeforeCutoff,
  findContribution,
  isExcluded,
} from './contributionRecords';

async function erasePrintedPost(services: FunctionServices, guestId: string): Promise<void> {
  const post = await findDocument(services.db.posts.doc(guestId));
  if (post?.status !== 'published') return;
  await eraseItemsDurably(services, [
    {
      circleId: post.circleId,
      targetType: 'post',
      targetId: guestId,
      authorId: guestId,
      firstPublishAt: post.createdAt,
    },
  ]);
}

/**
 * Deletes a browser guest with their post and photos, from a published edition too. Throws
 * `issueClosed` between the cutoff and the publication.
 */
export async function withdrawContribution(
  services: FunctionServices,
  guestId: string,
): Promise<void> {
  const { db } = services;
  await erasePrintedPost(services, guestId);
  await db.runTransaction(async (transaction) => {
    const contribution = await findContribution(db, guestId, transaction);
    if (!contribution) return;
    const { post, circle } = contribution;
    const isErased = post.status === 'hidden';
    if (!isErased && !isExcluded(post)) await assertBeforeCutoff(services, circle, transaction);
    // An erased post stays as a tombstone, which its reports refer to.
    if (!isErased) transaction.delete(db.posts.doc(guestId));
    transaction.delete(db.browserGuests.doc(guestId));
    if (!isExcluded(post)) addToMemberCount(db, circle.id, -1, transaction);
  });
  await deletePhotos(services, await listDocuments(db.photos.where('ownerId', '==', guestId)));
}
