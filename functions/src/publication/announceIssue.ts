import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { getMembershipsQuery } from '../circles/memberships';
import { findDocument, listDocuments } from '../database/documents';
import { buildIssuePdfTask } from '../pdf/issuePdf';
import type { FunctionServices } from '../services/FunctionServices';
import { notifyUsers } from '../shared/notifyUsers';

const SPECIAL_EDITION_BODY = {
  en: 'The special edition is out. Come and have a look!',
  de: 'Die Sonderausgabe ist da. Schau gleich hinein!',
};

/** Sends the push and enqueues the PDF of a published issue, at least once. Failures of both are only logged. */
export async function announceIssue(services: FunctionServices, issueId: string): Promise<void> {
  const { db, taskQueue } = services;
  const issue = await findDocument(db.issues.doc(issueId));
  if (!issue?.isAnnouncementPending) return;
  const { circleId, number } = issue;
  const [circle, memberships] = await Promise.all([
    findDocument(db.circles.doc(circleId)),
    listDocuments(getMembershipsQuery(db, circleId)),
  ]);
  if (!circle) return;

  const weeklyBody = {
    en: `Issue No. ${number} is out. Enjoy your paper!`,
    de: `Ausgabe Nr. ${number} ist da. Viel Freude beim Lesen!`,
  };
  await notifyUsers(
    services,
    memberships.map(({ userId }) => userId),
    {
      title: circle.name,
      body: circle.isSpecialEdition ? SPECIAL_EDITION_BODY : weeklyBody,
      data: { kind: 'issuePublished', circleId, issueId },
      collapseId: issueId,
    },
  );
  try {
    await taskQueue.enqueue(buildIssuePdfTask, { issueId });
  } catch (error) {
    logger.error(`Enqueueing ${buildIssuePdfTask.name} failed`, { issueId }, error);
  }
  await db.issues.doc(issueId).update({ isAnnouncementPending: FieldValue.delete() });
}
