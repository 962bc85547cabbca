import { exportRequestSchema } from '@inkfold/core/contracts/dataExports';
import type { Circle } from '@inkfold/core/documents/circle';
import { getDataExportId, type DataExport } from '@inkfold/core/documents/dataExport';
import { idSchema } from '@inkfold/core/primitives';
import { DAY_MS, MINUTE_MS } from '@inkfold/core/time/durations';
import type { z } from 'zod';

import type { Database } from '../database/Database';
import { findDocument } from '../database/documents';
import { getUserPrefix } from '../media/mediaKeys';
import type { TaskContract, TaskQueue } from '../services/TaskQueue';
import { requireEditor, requireUser } from '../shared/access';

export const EXPORT_LIFETIME_MS = DAY_MS;
/** A build that reports no progress for this long has failed. It covers the wait in the queue. */
export const STALLED_BUILD_TIMEOUT_MS = 15 * MINUTE_MS;

export const buildDataExportTask = {
  name: 'buildDataExport',
  payload: exportRequestSchema.extend({ userId: idSchema }),
} satisfies TaskContract;
export type ExportRequest = z.output<typeof buildDataExportTask.payload>;

/** Precedes `buildDataExportTask` in the export of a paper. */
export const renderExportPdfsTask = {
  name: 'renderExportPdfs',
  payload: buildDataExportTask.payload.extend({ circleId: idSchema }),
} satisfies TaskContract;
/** The part of a paper's progress that `renderExportPdfsTask` covers. */
export const PDF_PROGRESS_SHARE = 0.5;

/** Enqueues the first task of a build. */
export function enqueueExportBuild(taskQueue: TaskQueue, request: ExportRequest): Promise<void> {
  const { circleId } = request;
  return circleId === null
    ? taskQueue.enqueue(buildDataExportTask, request)
    : taskQueue.enqueue(renderExportPdfsTask, { ...request, circleId });
}

export type ExportKey = Pick<DataExport, 'userId' | 'circleId'>;

export function getExportReference(db: Database, { userId, circleId }: ExportKey) {
  return db.dataExports.doc(getDataExportId(userId, circleId));
}

/** Accepts any user for their own data, and an editor for a paper. Returns the paper's circle. */
export async function requireExportAccess(
  db: Database,
  { userId, circleId }: ExportKey,
): Promise<Circle | null> {
  await requireUser(db, userId);
  return circleId === null ? null : (await requireEditor(db, circleId, userId)).circle;
}

/** Covers the output of every attempt. */
export function getExportPrefix({ userId, circleId }: ExportKey): string {
  return `${getUserPrefix(userId)}exports/${getDataExportId(userId, circleId)}/`;
}

/** Returns the changes that end a build without a file. The record stays for a day, to show the cause. */
export function getEndedFields(status: 'failed' | 'outdated', now: number): Partial<DataExport> {
  return { status, file: null, attemptId: null, expiresAt: now + EXPORT_LIFETIME_MS };
}

/**
 * Applies the result of `getChanges` in a transaction, and returns the new record. Returns null if
 * there is no record, or if `getChanges` returns null.
 */
export function updateExport(
  db: Database,
  key: ExportKey,
  getChanges: (record: DataExport) => Partial<DataExport> | null,
): Promise<DataExport | null> {
  const reference = getExportReference(db, key);
  return db.runTransaction(async (transaction) => {
    const record = await findDocument(reference, transaction);
    const changes = record && getChanges(record);
    if (!record || !changes) return null;
    const changedRecord = { ...record, ...changes };
    transaction.set(reference, changedRecord);
    return changedRecord;
  });
}
