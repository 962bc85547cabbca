import { randomUUID } from 'node:crypto';

import { createFileName } from '@inkfold/core/createFileName';
import type { DataExport } from '@inkfold/core/documents/dataExport';
import { SECOND_MS } from '@inkfold/core/time/durations';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

import { findDocument } from '../database/documents';
import { deletePdfsDurably } from '../media/deletePdfs';
import type { FunctionServices } from '../services/FunctionServices';
import { requireUser } from '../shared/access';
import { planAccountExport } from './account/planAccountExport';
import { listSourceCircleIds } from './account/readAccountData';
import { failExport } from './deleteExports';
import {
  buildDataExportTask,
  EXPORT_LIFETIME_MS,
  getExportPrefix,
  getExportReference,
  STALLED_BUILD_TIMEOUT_MS,
  updateExport,
  type ExportRequest,
} from './exportRecords';
import { planPaperExport } from './paper/planPaperExport';

export const MAX_ATTEMPT_COUNT = 3;
const PROGRESS_INTERVAL_MS = 2 * SECOND_MS;

interface Attempt {
  request: ExportRequest;
  attemptId: string;
}

function getAttemptPrefix({ request, attemptId }: Attempt): string {
  return `${getExportPrefix(request)}${attemptId}/`;
}

/** Extends the build's timeout too. Throws if a removal or another attempt has superseded `attempt`. */
async function updateAttempt(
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

function createProgressReporter(services: FunctionServices, attempt: Attempt) {
  let reportedAt = services.getNow();
  return async (progress: number): Promise<void> => {
    if (services.getNow() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = services.getNow();
    await updateAttempt(services, attempt, { progress });
  };
}

async function runAttempt(services: FunctionServices, attempt: Attempt): Promise<void> {
  const { db, mediaStore, getNow } = services;
  const { request } = attempt;
  const { userId, circleId } = request;
  await mediaStore.deleteByPrefix(getExportPrefix(request));

  const sourceCircleIds = circleId === null ? await listSourceCircleIds(db, userId) : [circleId];
  await updateAttempt(services, attempt, { sourceCircleIds });
  const user = await requireUser(db, userId);
  const { title, entries } =
    circleId === null
      ? await planAccountExport(services, request, user, sourceCircleIds)
      : await planPaperExport(services, request, circleId);

  // A browser names the download after the last segment of its URL.
  const fileName = createFileName(title, getLocalTime(getNow(), user.timeZone).date, 'zip');
  const key = `${getAttemptPrefix(attempt)}${fileName}`;
  const { writeZip } = await import('./writeZip');
  const output = mediaStore.createWriteStream(key, 'application/zip');
  await writeZip(entries, output, createProgressReporter(services, attempt));

  const byteCount = await mediaStore.getSize(key);
  if (byteCount === null) throw new Error(`attemptId ${attempt.attemptId} has no output`);
  await updateAttempt(services, attempt, {
    status: 'ready',
    progress: 1,
    file: { key, byteCount, createdAt: getNow() },
    expiresAt: getNow() + EXPORT_LIFETIME_MS,
    attemptId: null,
  });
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
  if (record.attemptId === null) return services.taskQueue.enqueue(buildDataExportTask, request);
  if (record.attemptId !== attemptId) return;
  if (record.attemptCount >= MAX_ATTEMPT_COUNT) {
    await failExport(services, request, (current) => current.attemptId === attemptId);
  }
  throw error;
}

/** Each run is a new attempt, which supersedes any earlier one. */
export async function buildDataExport(
  services: FunctionServices,
  request: ExportRequest,
): Promise<void> {
  const attempt = { request, attemptId: randomUUID() };
  const record = await updateExport(services.db, request, ({ status, attemptCount }) =>
    status === 'building'
      ? { attemptId: attempt.attemptId, attemptCount: attemptCount + 1, progress: 0 }
      : null,
  );
  if (record === null) return;
  try {
    await runAttempt(services, attempt);
  } catch (error) {
    await handleFailure(services, attempt, error);
  }
}
