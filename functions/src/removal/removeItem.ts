import type { removeItemContract } from '@inkfold/core/contracts/removal';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';

import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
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
