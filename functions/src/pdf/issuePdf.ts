import type { getIssuePdfContract, PdfFile, PrintOptions } from '@inkfold/core/contracts/pdf';
import { createFileName } from '@inkfold/core/createFileName';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { AppError } from '@inkfold/core/errors';
import { getPaperSize } from '@inkfold/core/getPaperSize';
import { applyAppearance, getIssueAppearance } from '@inkfold/core/plans/issueAppearance';
import { idSchema } from '@inkfold/core/primitives';
import { z } from 'zod';

import { findDocument, requireDocument } from '../database/documents';
import { readIssueContent } from '../issues/issueParts';
import { getIssuePdfPrefix, getRenditionKey } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { retryWhileStale, storePdf } from './storePdf';

/** Returns the media key of a published issue's PDF, or null if a removal made the build stale. */
async function storeIssuePdf(
  { db, mediaStore, getNow }: FunctionServices,
  circle: Circle,
  issue: Issue,
  { paperSize, isLargePrint }: PrintOptions,
): Promise<string | null> {
  const appearance = getIssueAppearance(
    circle,
    { publishAt: issue.publishAt, style: issue.cover?.style ?? circle.style },
    getNow(),
  );
  const style = isLargePrint ? 'largePrint' : appearance.style;
  const { photoScope } = appearance;
  const variant = `${issue.revision}-${style}-${paperSize}-${photoScope}`;
  const key = `${getIssuePdfPrefix(circle.id, issue.id)}${variant}.pdf`;
  const isStored = await storePdf(mediaStore, {
    key,
    async prepare() {
      const content = await readIssueContent(db, issue);
      return {
        content: applyAppearance(content, { style, photoScope }),
        paperSize,
        hasExpiredPhotos: photoScope === 'none',
        loadPhoto: (photoKey, size) =>
          mediaStore.getBytes(getRenditionKey(circle.id, photoKey, size)),
      };
    },
    async isCurrent() {
      const currentIssue = await findDocument(db.issues.doc(issue.id));
      return currentIssue?.revision === issue.revision;
    },
  });
  return isStored ? key : null;
}

/** Builds the default PDF of a published issue ahead of the first export. */
export const buildIssuePdfTask = {
  name: 'buildIssuePdf',
  payload: z.object({ issueId: idSchema }),
} satisfies TaskContract;

/** Builds the variant that the circle most likely exports. `getIssuePdf` builds any other. */
export async function buildIssuePdf(services: FunctionServices, issueId: string): Promise<void> {
  const { db } = services;
  const issue = await findDocument(db.issues.doc(issueId));
  if (issue?.status !== 'published') return;
  const circle = await findDocument(db.circles.doc(issue.circleId));
  if (circle === null) return;
  const paperSize = getPaperSize(circle.countries[0]);
  await storeIssuePdf(services, circle, issue, { paperSize, isLargePrint: false });
}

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
