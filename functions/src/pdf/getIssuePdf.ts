import type { getIssuePdfContract, PdfFile } from '@inkfold/core/contracts/pdf';
import { createFileName } from '@inkfold/core/createFileName';
import { AppError } from '@inkfold/core/errors';

import { requireDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { storeIssuePdf } from './storeIssuePdf';
import { retryWhileStale } from './storePdf';

export function getIssuePdf(
  services: FunctionServices,
  { userId, request: { issueId, ...printOptions } }: Call<typeof getIssuePdfContract>,
): Promise<PdfFile> {
  const { db, mediaStore } = services;
  return retryWhileStale(async () => {
    const issue = await requireDocument(db.issues.doc(issueId));
    const { circle } = await requireMember(db, issue.circleId, userId);
    if (issue.status !== 'published' || issue.cover === null) {
      throw new AppError('notFound', `issueId ${issueId} is not published`);
    }
    const key = await storeIssuePdf(services, circle, issue, printOptions);
    if (key === null) return null;
    const fileName = createFileName(issue.cover.title, issue.cover.date);
    return { url: await mediaStore.getUrl(key), fileName };
  });
}
