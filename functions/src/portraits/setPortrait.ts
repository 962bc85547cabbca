import { randomUUID } from 'node:crypto';

import type {
  removePortraitContract,
  setPortraitContract,
} from '@inkfold/core/contracts/portraits';
import type { Photo } from '@inkfold/core/primitives';
import { uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { enqueuePortraitErasure } from '../circles/enqueuePortraitErasure';
import { requireMembership } from '../circles/memberships';
import { PHOTO_GRACE_PERIOD_MS } from '../media/cleanUpPhotos';
import type { Renditions } from '../media/createRenditions';
import { storeRenditions } from '../media/storeRenditions';
import { decodeBase64, UPLOAD_RATE_LIMIT } from '../media/uploadPhoto';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { consumeRateLimit } from '../shared/rateLimits';

const CIRCLE_CONCURRENCY = 10;

/** Each circle gets a copy of its own, so that it is visible and deleted like that circle's photos. */
async function storePortrait(
  { db, mediaStore, getNow }: FunctionServices,
  circleId: string,
  ownerId: string,
  renditions: Renditions,
): Promise<Photo> {
  const key = randomUUID();
  const { width, height } = renditions;
  const now = getNow();
  await db.photos.doc(key).create({
    id: key,
    circleId,
    ownerId,
    postId: null,
    isPortrait: true,
    width,
    height,
    createdAt: now,
    nextCheckAt: now + PHOTO_GRACE_PERIOD_MS,
  });
  await storeRenditions(mediaStore, circleId, key, renditions);
  return { key, width, height };
}

function replacePortrait(
  services: FunctionServices,
  circleId: string,
  memberId: string,
  portrait: Photo | null,
): Promise<void> {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const membership = await requireMembership(db, circleId, memberId, transaction);
    await enqueuePortraitErasure(services, membership);
    transaction.update(db.memberships.doc(membership.id), {
      portrait: portrait ?? FieldValue.delete(),
    });
  });
}

export async function setPortrait(
  services: FunctionServices,
  { userId, request }: Call<typeof setPortraitContract>,
): Promise<void> {
  const circleIds = uniq(request.circleIds);
  const bytes = decodeBase64(request.base64);
  await Promise.all(circleIds.map((circleId) => requireMember(services.db, circleId, userId)));
  await consumeRateLimit(services, UPLOAD_RATE_LIMIT, userId);
  const { createPortraitRenditions } = await import('../media/createRenditions');
  const renditions = await createPortraitRenditions(bytes);
  await pMap(
    circleIds,
    async (circleId) => {
      const portrait = await storePortrait(services, circleId, userId, renditions);
      await replacePortrait(services, circleId, userId, portrait);
    },
    { concurrency: CIRCLE_CONCURRENCY },
  );
}

export async function removePortrait(
  services: FunctionServices,
  { userId, request: { circleId, memberId } }: Call<typeof removePortraitContract>,
): Promise<void> {
  const requireRole = memberId === userId ? requireMember : requireEditor;
  await requireRole(services.db, circleId, userId);
  await replacePortrait(services, circleId, memberId, null);
}
