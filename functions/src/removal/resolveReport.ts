import type { resolveReportContract } from '@inkfold/core/contracts/removal';
import { AppError } from '@inkfold/core/errors';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { getReportsQuery } from './printedItems';
import { removeItem } from './removeItem';

export async function resolveReport(
  services: FunctionServices,
  { userId, request: { circleId, reportId, status } }: Call<typeof resolveReportContract>,
): Promise<void> {
  const { db } = services;
  await requireEditor(db, circleId, userId);
  const report = await findDocument(db.reports.doc(reportId));
  if (report?.circleId !== circleId) {
    throw new AppError('notFound', `circleId ${circleId} has no reportId ${reportId}`);
  }
  const itemKey = { circleId, targetType: report.targetType, targetId: report.targetId };
  if (status === 'removed') return removeItem(services, { userId, request: itemKey });

  const openReportsQuery = getReportsQuery(db, itemKey).where('status', '==', 'open');
  await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(openReportsQuery);
    for (const { ref } of docs) transaction.update(ref, { status });
  });
}
