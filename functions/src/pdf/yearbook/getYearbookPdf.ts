import type {
  getYearbookPdfContract,
  YearbookRequest,
  YearbookStatus,
} from '@inkfold/core/contracts/pdf';
import { createFileName } from '@inkfold/core/createFileName';
import { AppError } from '@inkfold/core/errors';
import { getEntitlements } from '@inkfold/core/plans/entitlements';
import { MINUTE_MS } from '@inkfold/core/time/durations';

import { parseSnapshot } from '../../database/documents';
import type { FunctionServices } from '../../services/FunctionServices';
import { requireMember } from '../../shared/access';
import type { Call } from '../../shared/createCallable';
import {
  buildYearbookTask,
  getBuildReference,
  getYearbookKey,
  yearbookBuildSchema,
  type YearbookBuild,
} from './yearbookBuilds';

/** A build that reports no progress for this long has died, and starts again. */
export const STALLED_BUILD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns the build of `pdfKey`, or null after recording a new one that the caller must enqueue. */
function findOrRecordBuild(
  { firestore, getNow }: FunctionServices,
  request: YearbookRequest,
  pdfKey: string,
): Promise<YearbookBuild | null> {
  const reference = getBuildReference(firestore, request);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const build = snapshot.exists ? parseSnapshot(yearbookBuildSchema, snapshot) : null;
    const isStalled =
      build?.status === 'building' && getNow() - build.updatedAt > STALLED_BUILD_TIMEOUT_MS;
    if (build?.pdfKey === pdfKey && !isStalled) return build;
    transaction.set(reference, {
      circleId: request.circleId,
      pdfKey,
      status: 'building',
      progress: 0,
      updatedAt: new Date(getNow()),
    });
    return null;
  });
}

async function enqueueBuild(services: FunctionServices, request: YearbookRequest): Promise<void> {
  try {
    await services.taskQueue.enqueue(buildYearbookTask, request);
  } catch (error) {
    await getBuildReference(services.firestore, request).delete();
    throw error;
  }
}

export async function getYearbookPdf(
  services: FunctionServices,
  { userId, request }: Call<typeof getYearbookPdfContract>,
): Promise<YearbookStatus> {
  const { firestore, mediaStore } = services;
  const { circle } = await requireMember(firestore, request.circleId, userId);
  if (!getEntitlements(circle).hasExtras) {
    throw new AppError('planRequired', `planTier ${circle.planTier} excludes the yearbook`);
  }
  const pdfKey = getYearbookKey(circle, request);
  const build = await findOrRecordBuild(services, request, pdfKey);
  switch (build?.status) {
    case undefined:
      await enqueueBuild(services, request);
      return { status: 'building', progress: 0 };
    case 'building':
      return { status: 'building', progress: build.progress };
    case 'empty':
      throw new AppError('notFound', `year ${request.year} has no story`);
    case 'failed':
      await getBuildReference(firestore, request).delete();
      return { status: 'failed' };
    case 'ready': {
      const fileName = createFileName(circle.name, request.year);
      return { status: 'ready', url: await mediaStore.getUrl(pdfKey), fileName };
    }
  }
}
