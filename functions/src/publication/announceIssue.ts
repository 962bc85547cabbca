import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import type { Language } from '@inkfold/core/primitives';
import { mapValues } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { getMembershipsQuery } from '../circles/memberships';
import { findDocument, listDocuments } from '../database/documents';
import { buildIssuePdfTask } from '../pdf/issuePdf';
import { queueIssueMails } from '../readers/queueIssueMails';
import type { FunctionServices } from '../services/FunctionServices';
import { notifyUsers } from '../shared/notifyUsers';

const ANNOUNCEMENTS = {
  weekly: {
    getStatement: (number: number | null) => ({
      en: `Issue No. ${number} is out.`,
      de: `Ausgabe Nr. ${number} ist da.`,
    }),
    greeting: { en: 'Enjoy your paper!', de: 'Viel Freude beim Lesen!' },
  },
  special: {
    getStatement: () => ({ en: 'The special edition is out.', de: 'Die Sonderausgabe ist da.' }),
    greeting: { en: 'Come and have a look!', de: 'Schau gleich hinein!' },
  },
};

/** With sensitive news the greeting is omitted. No hint replaces it, because Apple and Google see the push. */
function getPushBody(circle: Circle, { number, cover }: Issue): Record<Language, string> {
  const { getStatement, greeting } = ANNOUNCEMENTS[circle.isSpecialEdition ? 'special' : 'weekly'];
  if (cover?.tone !== 'regular') return getStatement(number);
  return mapValues(getStatement(number), (text, language) => `${text} ${greeting[language]}`);
}

/**
 * Sends the push, and queues the PDF and the mails of a published issue, at least once. A failure
 * of the push or of the task queue is only logged.
 */
export async function announceIssue(services: FunctionServices, issueId: string): Promise<void> {
  const { db, taskQueue } = services;
  const issue = await findDocument(db.issues.doc(issueId));
  if (!issue?.isAnnouncementPending) return;
  const { circleId } = issue;
  const [circle, memberships] = await Promise.all([
    findDocument(db.circles.doc(circleId)),
    listDocuments(getMembershipsQuery(db, circleId)),
  ]);
  if (!circle) return;

  await notifyUsers(
    services,
    memberships.map(({ userId }) => userId),
    {
      title: circle.name,
      body: getPushBody(circle, issue),
      data: { kind: 'issuePublished', circleId, issueId },
      collapseId: issueId,
    },
  );
  try {
    await taskQueue.enqueue(buildIssuePdfTask, { issueId });
  } catch (error) {
    logger.error(`Enqueueing ${buildIssuePdfTask.name} failed`, { issueId }, error);
  }
  await queueIssueMails(services, circle, issue);
  await db.issues.doc(issueId).update({ isAnnouncementPending: FieldValue.delete() });
}
