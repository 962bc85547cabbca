import type { Circle } from '@inkfold/core/documents/circle';
import { isAwaitingOperator, type Report } from '@inkfold/core/documents/report';
import { getItemPreview } from '@inkfold/core/removal/getItemPreview';

import { notifyNewEditor } from '../circles/editorRole';
import { expelMember, notifyExpelledMember } from '../circles/removedMembers';
import { findDocument, requireDocument } from '../database/documents';
import { readLatestContent } from '../issues/issueParts';
import { createToken, parseToken } from '../links/signedTokens';
import { requirePrintedItem } from '../removal/printedItems';
import { removePrintedItem } from '../removal/removeItem';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference } from '../shared/access';
import { logDeletion } from '../shared/logDeletion';

export const DECISIONS = ['dismiss', 'remove', 'expel'] as const;
export type Decision = (typeof DECISIONS)[number];

export interface Review {
  report: Report;
  circle: Circle;
  /** Null if the item has been removed. */
  preview: ReturnType<typeof getItemPreview>;
}

export function getReviewPath(services: FunctionServices, reportId: string): string {
  return `/report/${createToken(services, 'reportLink', [reportId])}`;
}

/** Returns null for a forged token, and for a report that is closed, expired or deleted. */
export async function findReview(
  services: FunctionServices,
  token: string,
): Promise<Review | null> {
  const { db } = services;
  const [reportId] = parseToken(services, 'reportLink', token);
  const report = reportId ? await findDocument(db.reports.doc(reportId)) : null;
  if (!report || !isAwaitingOperator(report, services.getNow())) return null;
  const circle = await findDocument(db.circles.doc(report.circleId));
  if (!circle) return null;

  const content = await readLatestContent(db, await requireDocument(db.issues.doc(report.issueId)));
  const preview = getItemPreview(content, { type: report.targetType, id: report.targetId });
  return { report, circle, preview };
}

/** Does nothing if `authorId` is not a member. */
async function expelAuthor(services: FunctionServices, circleId: string, authorId: string) {
  const { db } = services;
  const expulsion = await db.runTransaction(async (transaction) => {
    const circle = await findDocument(db.circles.doc(circleId), transaction);
    const member = await findDocument(getMembershipReference(db, circleId, authorId), transaction);
    if (!circle || !member) return null;
    return { circle, editorChange: await expelMember(services, circle, member, transaction) };
  });
  logDeletion('membership', { circleId, userId: authorId });
  if (!expulsion) return;
  await notifyExpelledMember(services, expulsion.circle, authorId);
  await notifyNewEditor(services, expulsion.editorChange);
}

/** The report is closed last, so that the operator can repeat a decision that has failed. */
export async function applyDecision(
  services: FunctionServices,
  { id, circleId, targetType, targetId }: Report,
  decision: Decision,
): Promise<void> {
  if (decision !== 'dismiss') {
    const key = { circleId, targetType, targetId };
    const item = await requirePrintedItem(services.db, key);
    await removePrintedItem(services, key, item);
    if (decision === 'expel') await expelAuthor(services, circleId, item.authorId);
  }
  await services.db.reports.doc(id).update({ operatorStatus: 'closed' });
}
