import { reportTargetTypeSchema } from '@inkfold/core/documents/report';
import { idSchema } from '@inkfold/core/primitives';
import { z } from 'zod';

import { listDocuments } from '../database/documents';
import { deletePhotos } from '../media/deletePhotos';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { logDeletion } from '../shared/logDeletion';
import { findItemSource, getReportsQuery, type ItemKey } from './printedItems';
import { redactIssues } from './redactIssues';
import { incrementContentRevision } from './reviseIssues';
import { incrementReportRevisions, listReviewerIds } from './reviewers';

export const eraseItemTask = {
  name: 'eraseItem',
  payload: z.object({
    circleId: idSchema,
    targetType: reportTargetTypeSchema,
    targetId: idSchema,
    authorId: idSchema,
    firstPublishAt: z.number(),
  }),
} satisfies TaskContract;

type Erasure = z.infer<typeof eraseItemTask.payload>;

/** Also resolves the item's reports. A repeat writes nothing. */
function eraseSource(services: FunctionServices, key: ItemKey, authorId: string): Promise<void> {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const source = await findItemSource(db, key, transaction);
    const { docs } = await transaction.get(getReportsQuery(db, key));
    const reports = docs.filter((report) => report.data().status !== 'removed');
    const reviewerIds =
      reports.length > 0 ? await listReviewerIds(db, key.circleId, authorId, transaction) : [];
    if (source?.circleId === key.circleId && source.authorId === authorId && !source.isErased) {
      await incrementContentRevision(services, key.circleId, transaction);
      source.erase(transaction);
    }
    for (const { ref } of reports) transaction.update(ref, { status: 'removed' });
    incrementReportRevisions(db, reviewerIds, transaction);
  });
}

async function deletePostPhotos(services: FunctionServices, erasure: Erasure): Promise<void> {
  const query = services.db.photos
    .where('ownerId', '==', erasure.authorId)
    .where('postId', '==', erasure.targetId);
  await deletePhotos(services, await listDocuments(query));
}

/** Erases an item and every copy of it. Each step is idempotent and safe beside a second run. */
export async function eraseItem(services: FunctionServices, erasure: Erasure): Promise<void> {
  const { circleId, targetType, targetId, authorId, firstPublishAt } = erasure;
  await eraseSource(services, { circleId, targetType, targetId }, authorId);
  const target = { type: targetType, id: targetId };
  await redactIssues(services, { circleId, target, authorId, firstPublishAt });
  if (targetType === 'post') await deletePostPhotos(services, erasure);
}

/**
 * Erases the items before the caller responds. Every task is enqueued first, so the tasks finish all
 * of `erasures` if this process terminates or a publication has a lease.
 */
export async function eraseItemsDurably(
  services: FunctionServices,
  erasures: Erasure[],
): Promise<void> {
  for (const erasure of erasures) {
    await services.taskQueue.enqueue(eraseItemTask, erasure);
    const { circleId, targetType, targetId, authorId, firstPublishAt } = erasure;
    logDeletion('item', { circleId, targetType, targetId, authorId, firstPublishAt });
  }
  for (const erasure of erasures) await eraseItem(services, erasure);
}
