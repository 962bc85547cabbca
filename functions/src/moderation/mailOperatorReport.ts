import { OPERATOR_REVIEW_DAYS } from '@inkfold/core/documents/report';

import { findDocument } from '../database/documents';
import { renderMail } from '../mail/renderMail';
import type { FunctionServices, Mail } from '../services/FunctionServices';
import { getMailErrorFields } from '../shared/getMailErrorFields';
import { getReviewPath } from './operatorReports';

/** It holds no name and no text of a member, because it passes through the SMTP provider. */
function renderReportMail(services: FunctionServices, reportId: string): Mail {
  const url = services.getLinkSettings().origin + getReviewPath(services, reportId);
  return renderMail(services.getReportsEmail(), {
    language: 'en',
    subject: `Inkfold report ${reportId.slice(0, 8)}`,
    masthead: 'Inkfold',
    dateline: 'For the operator',
    headline: 'A member has reported something',
    paragraphs: ['Please review it within 24 hours, as the terms of use say we aim to.'],
    button: { label: 'Review the report', url },
    footnote: `Don’t forward this email. For ${OPERATOR_REVIEW_DAYS} days, anyone with its link can read and remove the item.`,
  });
}

export async function mailOperatorReport(
  services: FunctionServices,
  reportId: string,
): Promise<void> {
  const { db } = services;
  const reference = db.reports.doc(reportId);
  if ((await findDocument(reference))?.operatorStatus !== 'queued') return;
  try {
    await services.mailer.send(renderReportMail(services, reportId));
  } catch (error) {
    throw new Error(`Mailer.send failed with ${JSON.stringify(getMailErrorFields(error))}`);
  }
  await db.runTransaction(async (transaction) => {
    const report = await findDocument(reference, transaction);
    if (report?.operatorStatus === 'queued')
      transaction.update(reference, { operatorStatus: 'sent' });
  });
}
