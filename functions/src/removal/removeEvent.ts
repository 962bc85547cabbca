import type { removeEventContract } from '@inkfold/core/contracts/removal';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { eraseItemDurably } from './eraseItem';

/** Succeeds if the circle has no such event, so that a retry is harmless. */
export async function removeEvent(
  services: FunctionServices,
  { userId, request: { circleId, eventId } }: Call<typeof removeEventContract>,
): Promise<void> {
  const { db } = services;
  await requireEditor(db, circleId, userId);
  const event = await findDocument(db.events.doc(eventId));
  if (event?.circleId !== circleId) return;
  await eraseItemDurably(services, {
    circleId,
    targetType: 'event',
    targetId: eventId,
    authorId: event.createdBy,
    firstPublishAt: 0,
  });
}
