import type { removeEventContract, removeItemContract } from '@inkfold/core/contracts/removal';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { eraseItemDurably } from './eraseItem';
import { requirePrintedItem } from './printedItems';

export async function removeItem(
  services: FunctionServices,
  { userId, request }: Call<typeof removeItemContract>,
): Promise<void> {
  const { membership } = await requireMember(services.db, request.circleId, userId);
  const { authorId, issue } = await requirePrintedItem(services.db, request);
  if (authorId !== userId && !isEditorRole(membership.role)) {
    throw new AppError(
      'editorRequired',
      `role must be editor or coEditor to remove another author's item, got ${membership.role}`,
    );
  }
  await eraseItemDurably(services, { ...request, authorId, firstPublishAt: issue.publishAt });
}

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
