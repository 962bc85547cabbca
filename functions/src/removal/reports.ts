import { createHash } from 'node:crypto';

import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { reportItemContract, resolveReportContract } from '@inkfold/core/contracts/removal';
import { AppError } from '@inkfold/core/errors';
import { idSchema } from '@inkfold/core/primitives';
import { z } from 'zod';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { requireEditor, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { notifyUsers } from '../shared/notifyUsers';
import { getReportsQuery, listCompanionIds, requirePrintedItem } from './printedItems';
import { removeItem } from './removeItem';
import { incrementReportRevisions, listReviewerIds } from './reviewers';

type ReportCall = Call<typeof reportItemContract>;

export const mailOperatorReportTask = {
  name: 'mailOperatorReport',
  payload: z.object({ reportId: idSchema }),
} satisfies TaskContract;

const PUSH_BODY = {
  en: 'A member has reported something in the paper. Please take a look.',
  de: 'Ein Mitglied hat etwas in der Zeitung gemeldet. Bitte sieh es dir an.',
};

/** The id follows from the reporter and the item, so a retried call finds its own report. */
function getReportId({ userId, request: { targetType, targetId } }: ReportCall): string {
  const hash = createHash('sha256').update(`${userId}/${targetType}/${targetId}`);
  return hash.digest('hex').slice(0, 32);
}

/** Returns the editors who have a new report to decide, and whether the operator's mail is unsent. */
function createReport({ db, getNow }: FunctionServices, call: ReportCall) {
  const { isForOperator, ...fields } = call.request;
  const reference = db.reports.doc(getReportId(call));
  return db.runTransaction(async (transaction) => {
    const item = await requirePrintedItem(db, fields, transaction);
    const existingReport = await findDocument(reference, transaction);
    if (existingReport) {
      return { reviewerIds: [], isQueued: existingReport.operatorStatus === 'queued' };
    }
    const reviewerIds = item.isErased
      ? []
      : await listReviewerIds(db, fields.circleId, item.authorId, transaction);
    // An author reviews their own item only as the circle's sole editor.
    const isQueued = isForOperator === true || reviewerIds.includes(item.authorId);
    const companionIds = await listCompanionIds(db, item.issue, fields);
    transaction.create(reference, {
      ...fields,
      id: reference.id,
      issueId: item.issue.id,
      reporterId: call.userId,
      targetAuthorId: item.authorId,
      ...(companionIds.length > 0 && { companionIds }),
      status: item.isErased ? 'removed' : 'open',
      ...(isQueued && { operatorStatus: 'queued' }),
      createdAt: getNow(),
    });
    incrementReportRevisions(db, reviewerIds, transaction);
    return { reviewerIds, isQueued };
  });
}

export async function reportItem(
  services: FunctionServices,
  call: ReportCall,
): Promise<ResponseOf<typeof reportItemContract>> {
  const { circle } = await requireMember(services.db, call.request.circleId, call.userId);
  const reportId = getReportId(call);
  const { reviewerIds, isQueued } = await createReport(services, call);
  const recipientIds = reviewerIds.filter((id) => id !== call.userId);
  await notifyUsers(services, recipientIds, {
    title: circle.name,
    body: PUSH_BODY,
    data: { kind: 'report', circleId: circle.id },
    collapseId: reportId,
  });
  if (isQueued) await services.taskQueue.enqueue(mailOperatorReportTask, { reportId });
  return { reportId };
}

export async function resolveReport(
  services: FunctionServices,
  { userId, request: { circleId, reportId, status } }: Call<typeof resolveReportContract>,
): Promise<void> {
  const { db } = services;
  await requireEditor(db, circleId, userId);
  const report = await findDocument(db.reports.doc(reportId));
  const reviewerIds = await listReviewerIds(db, circleId, report?.targetAuthorId);
  if (report?.circleId !== circleId || !reviewerIds.includes(userId)) {
    throw new AppError('notFound', `circleId ${circleId} has no reportId ${reportId}`);
  }
  const itemKey = { circleId, targetType: report.targetType, targetId: report.targetId };
  if (status === 'removed') return removeItem(services, { userId, request: itemKey });

  const openReportsQuery = getReportsQuery(db, itemKey).where('status', '==', 'open');
  await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(openReportsQuery);
    for (const { ref } of docs) transaction.update(ref, { status });
    incrementReportRevisions(db, reviewerIds, transaction);
  });
}
