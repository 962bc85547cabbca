import { readHiddenItems } from '../../pdf/readHiddenItems';
import type { FunctionServices } from '../../services/FunctionServices';
import { requireEditor } from '../../shared/access';
import { createProgressReporter, runAttempt, updateAttempt } from '../exportAttempts';
import { buildDataExportTask, PDF_PROGRESS_SHARE, type ExportRequest } from '../exportRecords';
import { storeIssuePdfs } from './storeIssuePdfs';

/**
 * Stores the PDFs that a paper's ZIP needs, and then enqueues its build. As a task of its own, it
 * keeps the renderer's memory and duration from adding to those of the ZIP.
 */
export function renderExportPdfs(
  services: FunctionServices,
  request: ExportRequest & { circleId: string },
): Promise<void> {
  const { db, taskQueue } = services;
  const { userId, circleId } = request;
  return runAttempt(services, request, async (attempt) => {
    const { circle } = await requireEditor(db, circleId, userId);
    const hiddenItems = await readHiddenItems(db, userId, [circleId], request.hiddenItems);
    const storedIssues = storeIssuePdfs(services, { ...request, hiddenItems }, circle);
    const reportProgress = createProgressReporter(services, attempt);
    for await (const { progress } of storedIssues) {
      await reportProgress(PDF_PROGRESS_SHARE * progress);
    }
    await updateAttempt(services, attempt, { progress: PDF_PROGRESS_SHARE, attemptCount: 0 });
    await taskQueue.enqueue(buildDataExportTask, request);
  });
}
