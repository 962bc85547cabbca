import type { removeEventContract } from '@inkfold/core/contracts/removal';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import { HOUR_MS } from '@inkfold/core/time/durations';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { eraseItemsDurably } from './eraseItem';
import { findPrintedEvent } from './findPrintedEvent';

const EVENT_SEARCH_RATE_LIMIT: RateLimit = { name: 'eventSearch', limit: 30, windowMs: HOUR_MS };

/** A search without a result reads every issue of the circle, so only those count towards the limit. */
async function findPrintedAuthorId(
  services: FunctionServices,
  { userId, request: { circleId, eventId } }: Call<typeof removeEventContract>,
): Promise<string | undefined> {
  const undoRateLimit = await consumeRateLimit(services, EVENT_SEARCH_RATE_LIMIT, userId);
  const printedEvent = await findPrintedEvent(services.db, circleId, eventId);
  if (printedEvent) await undoRateLimit();
  return printedEvent?.authorId;
}

/**
 * Succeeds if there is nothing to remove, so that a retry is harmless. Release 1.0 of the app deletes
 * only the document of a member's own event, so for an editor a missing one is sought in the issues.
 */
export async function removeEvent(
  services: FunctionServices,
  call: Call<typeof removeEventContract>,
): Promise<void> {
  const {
    userId,
    request: { circleId, eventId },
  } = call;
  const { db } = services;
  const { role } = (await requireMember(db, circleId, userId)).membership;
  const event = await findDocument(db.events.doc(eventId));
  let authorId = event?.circleId === circleId ? event.createdBy : undefined;
  if (isEditorRole(role)) {
    authorId ??= await findPrintedAuthorId(services, call);
  } else if (authorId && authorId !== userId) {
    throw new AppError(
      'editorRequired',
      `role must be editor or coEditor to remove another member's event, got ${role}`,
    );
  }
  if (!authorId) return;
  await eraseItemsDurably(services, [
    {
      circleId,
      targetType: 'event',
      targetId: eventId,
      authorId,
      firstPublishAt: 0,
    },
  ]);
}
