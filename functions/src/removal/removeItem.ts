import { isDeepStrictEqual } from 'node:util';

import type { removeItemContract } from '@inkfold/core/contracts/removal';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import { redactIssueContent } from '@inkfold/core/removal/redactIssueContent';

import type { Database } from '../database/Database';
import { readLatestContent } from '../issues/issueParts';
import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { eraseItemsDurably } from './eraseItem';
import {
  listCompanionIds,
  requirePrintedItem,
  type ItemKey,
  type PrintedItem,
} from './printedItems';

/** The source is erased only after its task was enqueued, so that task finishes any remaining step. */
async function isAlreadyRemoved(db: Database, key: ItemKey, item: PrintedItem): Promise<boolean> {
  if (!item.isErased || item.issue.isCleanupPending) return false;
  const content = await readLatestContent(db, item.issue);
  const target = { type: key.targetType, id: key.targetId };
  return isDeepStrictEqual(redactIssueContent(content, [target]), content);
}

/** Checks no permission. */
export async function removePrintedItem(
  services: FunctionServices,
  key: ItemKey,
  { authorId, issue }: PrintedItem,
): Promise<void> {
  // The named item goes last, so that a retry still finds the rest of its picture story.
  const targetIds = [...(await listCompanionIds(services.db, issue, key)), key.targetId];
  const firstPublishAt = key.targetType === 'event' ? 0 : issue.publishAt;
  await eraseItemsDurably(
    services,
    targetIds.map((targetId) => ({ ...key, targetId, authorId, firstPublishAt })),
  );
}

export async function removeItem(
  services: FunctionServices,
  { userId, request }: Call<typeof removeItemContract>,
): Promise<void> {
  const { membership } = await requireMember(services.db, request.circleId, userId);
  const item = await requirePrintedItem(services.db, request);
  if (item.authorId !== userId && !isEditorRole(membership.role)) {
    throw new AppError(
      'editorRequired',
      `role must be editor or coEditor to remove another author's item, got ${membership.role}`,
    );
  }
  if (await isAlreadyRemoved(services.db, request, item)) return;
  await removePrintedItem(services, request, item);
}
