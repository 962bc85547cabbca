import type { requestDataExportContract } from '@inkfold/core/contracts/dataExports';
import { AppError } from '@inkfold/core/errors';
import { DAY_MS } from '@inkfold/core/time/durations';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { failExport } from './deleteExports';
import {
  enqueueExportBuild,
  getExportReference,
  requireExportAccess,
  STALLED_BUILD_TIMEOUT_MS,
  type ExportKey,
} from './exportRecords';

/** For each user and export. */
const BUILD_LIMIT: RateLimit = { name: 'dataExport', limit: 10, windowMs: DAY_MS };

/** Returns false if a build is already running. */
function recordBuild({ db, getNow }: FunctionServices, key: ExportKey): Promise<boolean> {
  const { userId, circleId } = key;
  const reference = getExportReference(db, key);
  return db.runTransaction(async (transaction) => {
    const record = await findDocument(reference, transaction);
    if (record?.status === 'building' && record.expiresAt > getNow()) return false;
    transaction.set(reference, {
      id: reference.id,
      userId,
      circleId,
      status: 'building',
      progress: 0,
      file: null,
      expiresAt: getNow() + STALLED_BUILD_TIMEOUT_MS,
      // The previous file exists until the task starts, so a removal must still find it.
      sourceCircleIds: circleId === null ? (record?.sourceCircleIds ?? []) : [circleId],
      hiddenItemKeys: [],
      attemptId: null,
      attemptCount: 0,
    });
    return true;
  });
}

export async function requestDataExport(
  services: FunctionServices,
  { userId, request }: Call<typeof requestDataExportContract>,
): Promise<void> {
  const key = { userId, circleId: request.circleId };
  const circle = await requireExportAccess(services.db, key);
  if (circle && !circle.latestIssue) {
    throw new AppError('notFound', `circleId ${circle.id} has no published issue`);
  }
  const { id: exportId } = getExportReference(services.db, key);
  const refundRateLimit = await consumeRateLimit(services, BUILD_LIMIT, exportId);
  if (!(await recordBuild(services, key))) return refundRateLimit();
  try {
    await enqueueExportBuild(services.taskQueue, { ...request, userId });
  } catch (error) {
    await failExport(services, key, ({ attemptId }) => attemptId === null);
    throw error;
  }
}
