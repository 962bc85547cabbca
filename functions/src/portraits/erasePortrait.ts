import type { z } from 'zod';

import type { erasePortraitTask } from '../circles/enqueuePortraitErasure';
import { findDocument } from '../database/documents';
import { deletePhotos } from '../media/deletePhotos';
import { redactIssues } from '../removal/redactIssues';
import { incrementContentRevision } from '../removal/reviseIssues';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference } from '../shared/access';
import { logDeletion } from '../shared/logDeletion';

/** Takes a former portrait out of the circle's issues and PDFs, and deletes it. Idempotent. */
export async function erasePortrait(
  services: FunctionServices,
  { circleId, userId, key }: z.infer<typeof erasePortraitTask.payload>,
): Promise<void> {
  const { db } = services;
  await db.runTransaction(async (transaction) => {
    const reference = getMembershipReference(db, circleId, userId);
    const membership = await findDocument(reference, transaction);
    // The task is enqueued before the transaction that changes the membership, which can still fail.
    if (membership?.portrait?.key === key)
      throw new Error(`${reference.path} still has key ${key}`);
    await incrementContentRevision(services, circleId, transaction);
  });
  logDeletion('portrait', { circleId, userId, key });
  const target = { type: 'portrait', id: key } as const;
  await redactIssues(services, { circleId, target, authorId: userId, firstPublishAt: 0 });
  await deletePhotos(services, [{ id: key, circleId }]);
}
