import { randomUUID } from 'node:crypto';

import type { DataExport } from '@inkfold/core/documents/dataExport';
import { SECOND_MS } from '@inkfold/core/time/durations';

import { findDocument } from '../database/documents';
import { deletePdfsDurably } from '../media/deletePdfs';
import type { FunctionServices } from '../services/FunctionServices';
import { failExport } from './deleteExports';
import {
  enqueueExportBuild,
  getExportPrefix,
  getExportReference,
  STALLED_BUILD_TIMEOUT_MS,
  updateExport,
  type ExportRequest,
} from './exportRecords';

export const MAX_ATTEMPT_COUNT = 3;
const PROGRESS_INTERVAL_MS = 2 * SECOND_MS;

export interface Attempt {
  request: ExportRequest;
  attemptId: string;
}

export function getAttemptPrefix({ request, attemptId }: Attempt): string {
  return `${getExportPrefix(request)}${attemptId}/`;
}

/** Extends the build's timeout too. Throws if a removal or another attempt has superseded `attempt`. */
export async function updateAttempt(
  { db, getNow }: FunctionServices,
  { request, attemptId }: Attempt,
  changes: Partial<DataExport>,
): Promise<void> {
  const expiresAt = getNow() + STALLED_BUILD_TIMEOUT_MS;
  const record = await updateExport(db, request, (current) =>
    current.attemptId === attemptId ? { expiresAt, ...changes } : null,
  );
  if (record === null) throw new Error(`attemptId ${attemptId} has been superseded`);
}

export function createProgressReporter(services: FunctionServices, attempt: Attempt) {
  let reportedAt = services.getNow();
  return async (progress: number): Promise<void> => {
    if (services.getNow() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = services.getNow();
    await updateAttempt(services, attempt, { progress });
  };
}

/** Rethrows `error` if it is the attempt's own, so that the queue logs it and retries. */
async function handleFailure(
  services: FunctionServices,
  attempt: Attempt,
  error: unknown,
): Promise<void> {
  const { request, attemptId } = attempt;
  await deletePdfsDurably(services, getAttemptPrefix(attempt));
  const record = await findDocument(getExportReference(services.db, request));
  if (record?.status !== 'building') return;
  // A removal has invalidated the attempt.
  if (record.attemptId === null) return enqueueExportBuild(services.taskQueue, request);
  if (record.attemptId !== attemptId) return;
  if (record.attemptCount >= MAX_ATTEMPT_COUNT) {
    await failExport(services, request, (current) => current.attemptId === attemptId);
  }
  throw error;
}

/** Runs `performWork` as a new attempt, which supersedes any earlier one, unless the build has ended. */
export async function runAttempt(
  services: FunctionServices,
  request: ExportRequest,
  performWork: (attempt: Attempt) => Promise<void>,
): Promise<void> {
  const attempt = { request, attemptId: randomUUID() };
  const record = await updateExport(services.db, request, ({ status, attemptCount }) =>
    status === 'building' ? { attemptId: attempt.attemptId, attemptCount: attemptCount + 1 } : null,
  );
  if (record === null) return;
  try {
    await performWork(attempt);
  } catch (error) {
    await handleFailure(services, attempt, error);
  }
}
