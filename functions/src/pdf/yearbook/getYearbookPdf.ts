import type { getYearbookPdfContract, YearbookStatus } from '@inkfold/core/contracts/pdf';
import { createFileName } from '@inkfold/core/createFileName';
import { AppError } from '@inkfold/core/errors';
import { getEntitlements } from '@inkfold/core/plans/entitlements';
import { MINUTE_MS } from '@inkfold/core/time/durations';

import type { Database } from '../../database/Database';
import { findDocument } from '../../database/documents';
import type { YearbookBuild } from '../../database/serverDocuments';
import type { FunctionServices } from '../../services/FunctionServices';
import { requireMember } from '../../shared/access';
import type { Call } from '../../shared/createCallable';
import { readHiddenItems } from '../readHiddenItems';
import {
  buildYearbookTask,
  getBuildReference,
  getYearbookKey,
  type BuildRequest,
} from './yearbookBuilds';

/** A build that reports no progress for this long counts as failed, and is restarted. */
export const STALLED_BUILD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns the build of `pdfKey`, or null after recording a new one that the caller must enqueue. */
function findOrRecordBuild(
  { db, getNow }: FunctionServices,
  request: BuildRequest,
  pdfKey: string,
): Promise<YearbookBuild | null> {
  const reference = getBuildReference(db, request);
  return db.runTransaction(async (transaction) => {
    const build = await findDocument(reference, transaction);
    const isStalled =
      build?.status === 'building' && getNow() - build.updatedAt > STALLED_BUILD_TIMEOUT_MS;
    if (build?.pdfKey === pdfKey && !isStalled) return build;
    transaction.set(reference, {
      circleId: request.circleId,
      pdfKey,
      status: 'building',
      progress: 0,
      updatedAt: getNow(),
    });
    return null;
  });
}

async function enqueueYearbookBuild(
  services: FunctionServices,
  request: BuildRequest,
): Promise<void> {
  try {
    await services.taskQueue.enqueue(buildYearbookTask, request);
  } catch (error) {
    await getBuildReference(services.db, request).delete();
    throw error;
  }
}

async function createBuildRequest(
  db: Database,
  {
    userId,
    request: { hiddenItems: unsentItems, ...request },
  }: Call<typeof getYearbookPdfContract>,
): Promise<BuildRequest> {
  const hiddenItems = await readHiddenItems(db, userId, [request.circleId], unsentItems);
  return hiddenItems.length === 0 ? request : { ...request, readerId: userId, hiddenItems };
}

export async function getYearbookPdf(
  services: FunctionServices,
  call: Call<typeof getYearbookPdfContract>,
): Promise<YearbookStatus> {
  const { db, mediaStore } = services;
  const { circle } = await requireMember(db, call.request.circleId, call.userId);
  if (!getEntitlements(circle).hasExtras) {
    throw new AppError('planRequired', `planTier ${circle.planTier} excludes the yearbook`);
  }
  const request = await createBuildRequest(db, call);
  const pdfKey = getYearbookKey(circle, request);
  const build = await findOrRecordBuild(services, request, pdfKey);
  switch (build?.status) {
    case undefined:
      await enqueueYearbookBuild(services, request);
      return { status: 'building', progress: 0 };
    case 'building':
      return { status: 'building', progress: build.progress };
    case 'empty':
      throw new AppError('notFound', `year ${request.year} has no story`);
    case 'failed':
      await getBuildReference(db, request).delete();
      return { status: 'failed' };
    case 'ready': {
      // `deletePdfsTask` can delete the file of a source that has become current again.
      if (!(await mediaStore.hasKey(pdfKey))) {
        await getBuildReference(db, request).delete();
        return getYearbookPdf(services, call);
      }
      const fileName = createFileName(circle.name, request.year);
      return { status: 'ready', url: await mediaStore.getUrl(pdfKey), fileName };
    }
  }
}
