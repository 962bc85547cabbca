import { createHash } from 'node:crypto';

import { EMPTY_POST_CONTENT, type Post } from '@inkfold/core/documents/post';
import { AppError } from '@inkfold/core/errors';
import { DAY_MS } from '@inkfold/core/time/durations';
import { difference, isEqual, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { isInviteExpired } from '../circles/inviteRecords';
import { findDocument, requireDocument } from '../database/documents';
import { deletePhotos } from '../media/deletePhotos';
import { storeRenditions } from '../media/storeRenditions';
import type { FunctionServices } from '../services/FunctionServices';
import { getBrowserGuestId } from '../shared/browserGuestId';
import { assertPhotoLimits, guestNameSchema, type ContributionForm } from './contributionForm';
import {
  addToMemberCount,
  assertBeforeCutoff,
  assertSeatAvailable,
  findContribution,
} from './contributionRecords';

export interface ContributionTarget {
  circleId: string;
  guestId: string;
  /** The guest code that admits a new guest. With null, the contribution must exist. */
  code: string | null;
}

/** Throws unless the target can be written now. Returns its stored post, or null for a new guest. */
async function requireWritable(
  services: FunctionServices,
  { circleId, guestId, code }: ContributionTarget,
  transaction: Transaction,
): Promise<Post | null> {
  const { db } = services;
  const circle = await requireDocument(db.circles.doc(circleId), transaction);
  await assertBeforeCutoff(services, circle, transaction);
  const contribution = await findContribution(db, guestId, transaction);
  if (contribution?.circle.id === circleId) return contribution.post;
  if (contribution || code === null) {
    throw new AppError('notFound', `circleId ${circleId} has no guestId ${guestId}`);
  }
  const invite = await findDocument(db.invites.doc(code), transaction);
  if (!invite || isInviteExpired(invite, services.getNow())) {
    throw new AppError('inviteExpired', `The invite to circleId ${circleId} has expired`);
  }
  assertSeatAvailable(circle);
  return null;
}

/** The key follows from the bytes, so a retry adds no photo. */
function getPhotoKey(guestId: string, bytes: Buffer): string {
  return createHash('sha256').update(guestId).update(bytes).digest('hex');
}

/** Stores no photo unless all pass the checks. */
async function storePhotos(
  { db, mediaStore, getNow }: FunctionServices,
  { circleId, guestId }: ContributionTarget,
  photos: Buffer[],
): Promise<string[]> {
  if (photos.length === 0) return [];
  const { createRenditions } = await import('../media/createRenditions');
  const uploads = await pMap(
    photos,
    async (bytes) => ({
      key: getPhotoKey(guestId, bytes),
      renditions: await createRenditions(bytes),
    }),
    { concurrency: 1 },
  );
  return pMap(uploads, async ({ key, renditions }) => {
    await db.photos.doc(key).set({
      id: key,
      circleId,
      ownerId: guestId,
      postId: guestId,
      width: renditions.width,
      height: renditions.height,
      createdAt: getNow(),
      nextCheckAt: getNow() + DAY_MS,
    });
    await storeRenditions(mediaStore, circleId, key, renditions);
    return key;
  });
}

function createEmptyPost({ circleId, guestId }: ContributionTarget, now: number): Post {
  return {
    ...EMPTY_POST_CONTENT,
    id: guestId,
    circleId,
    authorId: guestId,
    kind: 'wish',
    issueId: null,
    status: 'submitted',
    revision: 0,
    lastWriteId: guestId,
    submittedAt: now,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns whether the contribution of `form.token` already has the content of `form`. */
export async function isFormSaved(
  services: FunctionServices,
  form: ContributionForm,
): Promise<boolean> {
  const guestId = getBrowserGuestId(services, form.token);
  const contribution = await findContribution(services.db, guestId);
  if (!contribution) return false;
  const { guest, post } = contribution;
  const newPhotoKeys = form.newPhotos.map((bytes) => getPhotoKey(guestId, bytes));
  return (
    guest.displayName === guestNameSchema.parse(form.displayName) &&
    post.kind === form.kind &&
    post.body === form.body &&
    isEqual(post.photoKeys, uniq([...form.keptPhotoKeys, ...newPhotoKeys]))
  );
}

/** Creates or replaces a browser guest's contribution. An excluded one stays excluded. */
export async function saveContribution(
  services: FunctionServices,
  target: ContributionTarget,
  form: ContributionForm,
): Promise<void> {
  const { db } = services;
  const { circleId, guestId } = target;
  const displayName = guestNameSchema.parse(form.displayName);
  assertPhotoLimits(form);
  // Checked before the photos too, so that a refused request decodes and stores none.
  await db.runTransaction((transaction) => requireWritable(services, target, transaction));
  const newPhotoKeys = await storePhotos(services, target, form.newPhotos);

  const removedPhotoKeys = await db.runTransaction(async (transaction) => {
    const now = services.getNow();
    const storedPost = await requireWritable(services, target, transaction);
    const post = storedPost ?? createEmptyPost(target, now);
    const keptPhotoKeys = post.photoKeys.filter((key) => form.keptPhotoKeys.includes(key));
    const photoKeys = uniq([...keptPhotoKeys, ...newPhotoKeys]);
    transaction.set(db.browserGuests.doc(guestId), { id: guestId, circleId, displayName });
    transaction.set(db.posts.doc(guestId), {
      ...post,
      kind: form.kind,
      body: form.body,
      photoKeys,
      revision: post.revision + 1,
      updatedAt: now,
    });
    if (!storedPost) addToMemberCount(db, circleId, 1, transaction);
    return difference(post.photoKeys, photoKeys);
  });
  await deletePhotos(
    services,
    removedPhotoKeys.map((id) => ({ id, circleId })),
  );
}
