import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { idSchema } from '@inkfold/core/primitives';
import { uniq } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import pMap from 'p-map';
import { z } from 'zod';

import { listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { listReaders, selectActiveReaders } from './readerRecords';

const ENQUEUE_CONCURRENCY = 50;

/** Mails the issue to each reader whose delivery of it is due. */
export const mailIssueTask = {
  name: 'mailIssue',
  payload: z.object({ issueId: idSchema }),
} satisfies TaskContract;

/** A failure is only logged, because `scheduleIssueMails` finds the deliveries again. */
export async function enqueueMailTask(services: FunctionServices, issueId: string): Promise<void> {
  try {
    await services.taskQueue.enqueue(mailIssueTask, { issueId });
  } catch (error) {
    logger.error(`Enqueueing ${mailIssueTask.name} failed`, { issueId }, error);
  }
}

/** Makes a published issue due for each active reader. A repeated call queues nobody twice. */
export async function queueIssueMails(
  services: FunctionServices,
  circle: Circle,
  issue: Issue,
): Promise<void> {
  const { db } = services;
  const issueNumber = issue.number ?? 0;
  const queuedCount = await db.runTransaction(async (transaction) => {
    const readers = selectActiveReaders(
      circle,
      await listReaders(services, circle.id, transaction),
    ).filter(({ delivery }) => (delivery?.issueNumber ?? 0) < issueNumber);
    for (const { id } of readers) {
      transaction.update(db.emailReaders.doc(id), {
        delivery: { issueId: issue.id, issueNumber, status: 'sending', attemptCount: 0 },
        deliveryDueAt: new Date(services.getNow()),
      });
    }
    return readers.length;
  });
  if (queuedCount > 0) await enqueueMailTask(services, issue.id);
}

/** Enqueues the deliveries that are due: retries, and those whose task was lost or has terminated. */
export async function scheduleIssueMails(services: FunctionServices): Promise<void> {
  const readers = await listDocuments(
    services.db.emailReaders.where('deliveryDueAt', '<=', new Date(services.getNow())),
  );
  const issueIds = uniq(readers.flatMap(({ delivery }) => delivery?.issueId ?? []));
  await pMap(issueIds, (issueId) => enqueueMailTask(services, issueId), {
    concurrency: ENQUEUE_CONCURRENCY,
  });
}
