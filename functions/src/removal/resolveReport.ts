import type { resolveReportContract } from '@inkfold/core/contracts/removal';
import { reportSchema } from '@inkfold/core/documents/report';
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
  const { firestore } = services;
  await requireEditor(firestore, circleId, userId);
  const report = await findDocument(reportSchema, firestore.doc(`reports/${reportId}`));
  if (report?.circleId !== circleId) {
    throw new AppError('notFound', `circleId ${circleId} has no reportId ${reportId}`);
  }
  const itemKey = { circleId, targetType: report.targetType, targetId: report.targetId };
  if (status === 'removed') return removeItem(services, { userId, request: itemKey });

  const openReportsQuery = getReportsQuery(firestore, itemKey).where('status', '==', 'open');
  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(openReportsQuery);
    for (const { ref } of docs) transaction.update(ref, { status });
  });
}
