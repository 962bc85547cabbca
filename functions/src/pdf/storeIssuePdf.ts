import type { PrintOptions } from '@inkfold/core/contracts/pdf';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { applyAppearance, getIssueAppearance } from '@inkfold/core/plans/issueAppearance';

import { findDocument } from '../database/documents';
import { readIssueContent } from '../issues/issueParts';
import { getIssuePdfPrefix, getRenditionKey } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import { storePdf } from './storePdf';

/** Returns the media key of a published issue's PDF, or null if a removal made the build stale. */
export async function storeIssuePdf(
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
