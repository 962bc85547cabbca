import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';

import { listDocuments } from '../../database/documents';
import { readLatestContent } from '../../issues/issueParts';
import { createReaderCopy, storeIssuePdf } from '../../pdf/issuePdf';
import type { FunctionServices } from '../../services/FunctionServices';
import type { PlanRequest } from '../ExportPlan';

export interface StoredIssue {
  issue: Issue;
  /** Without the user's hidden items. */
  content: IssueContent;
  pdfKey: string;
  /** The fraction of the issues up to this one. */
  progress: number;
}

/**
 * Yields each published issue, the oldest first, once the PDF that `getIssuePdf` gives the same
 * user is stored. It renders only the missing PDFs, one at a time.
 */
export async function* storeIssuePdfs(
  services: FunctionServices,
  { userId, hiddenItems, paperSize }: PlanRequest,
  circle: Circle,
): AsyncGenerator<StoredIssue> {
  const { db } = services;
  const options = { paperSize, isLargePrint: false };
  const issues = await listDocuments(
    db.issues
      .where('circleId', '==', circle.id)
      .where('status', '==', 'published')
      .orderBy('number', 'desc'),
  );
  for (const [index, issue] of issues.reverse().entries()) {
    const content = await readLatestContent(db, issue);
    const copy = createReaderCopy(content, userId, hiddenItems);
    const pdfKey = await storeIssuePdf(services, { circle, issue, copy }, options);
    if (pdfKey === null) throw new Error(`issueId ${issue.id} was revised during the export`);
    yield {
      issue,
      content: copy?.content ?? content,
      pdfKey,
      progress: (index + 1) / issues.length,
    };
  }
}
