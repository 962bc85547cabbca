import { photoRecordSchema } from '@inkfold/core/documents/photoRecord';
import { reportTargetTypeSchema } from '@inkfold/core/documents/report';
import { idSchema } from '@inkfold/core/primitives';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { listDocuments } from '../database/documents';
import { deletePhotos } from '../media/deletePhotos';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { getReportsQuery, ITEM_SOURCES, type ItemKey } from './printedItems';
import { incrementContentRevision, redactIssues } from './redactIssues';

export const eraseItemTask = {
  name: 'eraseItem',
  payload: z.object({
    circleId: idSchema,
    targetType: z.enum([...reportTargetTypeSchema.options, 'event']),
    targetId: idSchema,
    authorId: idSchema,
    firstPublishAt: z.number(),
  }),
} satisfies TaskContract;

type Erasure = z.infer<typeof eraseItemTask.payload>;

/** Also resolves the item's reports. */
function eraseSource(firestore: Firestore, key: ItemKey, authorId: string): Promise<void> {
  const { collection, authorField, erasedFields } = ITEM_SOURCES[key.targetType];
  return firestore.runTransaction(async (transaction) => {
    const source = await transaction.get(firestore.doc(`${collection}/${key.targetId}`));
    const reports = await transaction.get(getReportsQuery(firestore, key));
    await incrementContentRevision(firestore, key.circleId, transaction);
    if (source.get(authorField) === authorId) transaction.update(source.ref, erasedFields);
    for (const { ref } of reports.docs) transaction.update(ref, { status: 'removed' });
  });
}

function deleteEvent(firestore: Firestore, { circleId, targetId }: Erasure): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const event = await transaction.get(firestore.doc(`events/${targetId}`));
    await incrementContentRevision(firestore, circleId, transaction);
    if (event.get('circleId') === circleId) transaction.delete(event.ref);
  });
}

async function deletePostPhotos(services: FunctionServices, erasure: Erasure): Promise<void> {
  const query = services.firestore
    .collection('photos')
    .where('ownerId', '==', erasure.authorId)
    .where('postId', '==', erasure.targetId);
  await deletePhotos(services, await listDocuments(photoRecordSchema, query));
}

/** Erases an item and every copy of it. Each step is idempotent and safe beside a second run. */
export async function eraseItem(services: FunctionServices, erasure: Erasure): Promise<void> {
  const { circleId, targetType, targetId, authorId, firstPublishAt } = erasure;
  if (targetType === 'event') {
    await deleteEvent(services.firestore, erasure);
  } else {
    await eraseSource(services.firestore, { circleId, targetType, targetId }, authorId);
  }
  const target = { type: targetType, id: targetId };
  await redactIssues(services, { circleId, target, authorId, firstPublishAt });
  if (targetType === 'post') await deletePostPhotos(services, erasure);
}

/** Erases the item before the caller responds. The task finishes the work if this process dies. */
export async function eraseItemDurably(
  services: FunctionServices,
  erasure: Erasure,
): Promise<void> {
  await services.taskQueue.enqueue(eraseItemTask, erasure);
  await eraseItem(services, erasure);
}
