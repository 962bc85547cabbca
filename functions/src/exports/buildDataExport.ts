import { createFileName } from '@inkfold/core/createFileName';
import { getItemKey } from '@inkfold/core/removal/hideItems';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

import { readHiddenItems } from '../pdf/readHiddenItems';
import type { FunctionServices } from '../services/FunctionServices';
import { requireUser } from '../shared/access';
import { planAccountExport } from './account/planAccountExport';
import { listSourceCircleIds } from './account/readAccountData';
import {
  createProgressReporter,
  getAttemptPrefix,
  runAttempt,
  updateAttempt,
  type Attempt,
} from './exportAttempts';
import {
  EXPORT_LIFETIME_MS,
  getExportPrefix,
  PDF_PROGRESS_SHARE,
  type ExportRequest,
} from './exportRecords';
import { planPaperExport } from './paper/planPaperExport';

async function storeZip(services: FunctionServices, attempt: Attempt): Promise<void> {
  const { db, mediaStore, getNow } = services;
  const { request } = attempt;
  const { userId, circleId } = request;
  await mediaStore.deleteByPrefix(getExportPrefix(request));

  const sourceCircleIds = circleId === null ? await listSourceCircleIds(db, userId) : [circleId];
  const hiddenItems = await readHiddenItems(db, userId, sourceCircleIds, request.hiddenItems);
  const hiddenItemKeys = hiddenItems.map(getItemKey);
  await updateAttempt(services, attempt, { sourceCircleIds, hiddenItemKeys });
  const user = await requireUser(db, userId);
  const planRequest = { ...request, hiddenItems };
  const { title, entries } =
    circleId === null
      ? await planAccountExport(services, planRequest, user, sourceCircleIds)
      : await planPaperExport(services, planRequest, circleId);

  // A browser names the download after the last segment of its URL.
  const fileName = createFileName(title, getLocalTime(getNow(), user.timeZone).date, 'zip');
  const key = `${getAttemptPrefix(attempt)}${fileName}`;
  const { writeZip } = await import('./writeZip');
  const output = mediaStore.createWriteStream(key, 'application/zip');
  const reportProgress = createProgressReporter(services, attempt);
  const startProgress = circleId === null ? 0 : PDF_PROGRESS_SHARE;
  await writeZip(entries, output, (progress) =>
    reportProgress(startProgress + (1 - startProgress) * progress),
  );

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

export function buildDataExport(services: FunctionServices, request: ExportRequest): Promise<void> {
  return runAttempt(services, request, (attempt) => storeZip(services, attempt));
}
