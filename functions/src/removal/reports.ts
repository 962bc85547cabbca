import { createHash } from 'node:crypto';

import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { reportItemContract, resolveReportContract } from '@inkfold/core/contracts/removal';
import type { Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';

import { listEditorIds } from '../circles/memberships';
import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { notifyUsers } from '../shared/notifyUsers';
import { getReportsQuery, requirePrintedItem } from './printedItems';
import { removeItem } from './removeItem';

type ReportCall = Call<typeof reportItemContract>;

const PUSH_BODY = {
  en: 'A member has reported something in the paper. Please take a look.',
  de: 'Ein Mitglied hat etwas in der Zeitung gemeldet. Bitte sieh es dir an.',
};

/** The id follows from the reporter and the item, so a retried call finds its own report. */
function getReportId({ userId, request: { targetType, targetId } }: ReportCall): string {
  const hash = createHash('sha256').update(`${userId}/${targetType}/${targetId}`);
  return hash.digest('hex').slice(0, 32);
}

/** Returns whether it added an open report to the queue. */
function createReport({ db, getNow }: FunctionServices, call: ReportCall): Promise<boolean> {
  const reference = db.reports.doc(getReportId(call));
  return db.runTransaction(async (transaction) => {
    const item = await requirePrintedItem(db, call.request, transaction);
    if ((await transaction.get(reference)).exists) return false;
    transaction.create(reference, {
      ...call.request,
      id: reference.id,
      issueId: item.issue.id,
      reporterId: call.userId,

      targetAuthorId: item.authorId,
      status: item.isErased ? 'removed' : 'open',
      createdAt: getNow(),
    });
    return !item.isErased;
  });
}

async function notifyEditors(
  services: FunctionServices,
  circle: Circle,
  call: ReportCall,
): Promise<void> {
  const editorIds = await listEditorIds(services.db, circle.id);
  const recipientIds = editorIds.filter((id) => id !== call.userId);
  await notifyUsers(services, recipientIds, {
    title: circle.name,
    body: PUSH_BODY,
    data: { kind: 'report', circleId: circle.id },
    collapseId: getReportId(call),
  });
}

export async function reportItem(
  services: FunctionServices,
  call: ReportCall,
): Promise<ResponseOf<typeof reportItemContract>> {
  const { circle } = await requireMember(services.db, call.request.circleId, call.userId);
  if (await createReport(services, call)) await notifyEditors(services, circle, call);
  return { reportId: getReportId(call) };
}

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
