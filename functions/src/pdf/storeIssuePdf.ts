import type { PrintOptions } from '@inkfold/core/contracts/pdf';
import type { Circle } from '@inkfold/core/documents/circle';
import { issueSchema, type Issue } from '@inkfold/core/documents/issue';
import { omitRecalledPhoto } from '@inkfold/core/issue/omitRecalledPhoto';
import { arePhotosExpired, getEntitlements } from '@inkfold/core/plans/entitlements';

import { findDocument } from '../database/documents';
import { readIssueContent } from '../issues/issueParts';
import { getIssuePdfPrefix, getRenditionKey } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import { storePdf } from './storePdf';

/** With `recent`, the issue's own photos print, but not the one that it recalls from a year ago. */
type PhotoScope = 'all' | 'recent' | 'none';

function getPhotoScope(circle: Circle, issue: Issue, now: number): PhotoScope {
  if (getEntitlements(circle).photoRetentionDays === null) return 'all';
  return arePhotosExpired(circle, issue.publishAt, now) ? 'none' : 'recent';
}

/** Returns the media key of a published issue's PDF, or null if a removal made the build stale. */
export async function storeIssuePdf(
  { firestore, mediaStore, getNow }: FunctionServices,
  circle: Circle,
  issue: Issue,
  { paperSize, isLargePrint }: PrintOptions,
): Promise<string | null> {
  // An issue keeps the style it was published in, except that Large Print applies at once.
  const publishedStyle = issue.cover?.style ?? circle.style;
  const style = isLargePrint || circle.style === 'largePrint' ? 'largePrint' : publishedStyle;
  const photoScope = getPhotoScope(circle, issue, getNow());
  const variant = `${issue.revision}-${style}-${paperSize}-${photoScope}`;
  const key = `${getIssuePdfPrefix(circle.id, issue.id)}${variant}.pdf`;
  const isStored = await storePdf(mediaStore, {
    key,
    async prepare() {
      const content = await readIssueContent(firestore, issue);
      return {
        content: { ...(photoScope === 'all' ? content : omitRecalledPhoto(content)), style },
        paperSize,
        hasExpiredPhotos: photoScope === 'none',
        loadPhoto: (photoKey, size) =>
          mediaStore.getBytes(getRenditionKey(circle.id, photoKey, size)),
      };
    },
    async isCurrent() {
      const currentIssue = await findDocument(issueSchema, firestore.doc(`issues/${issue.id}`));
      return currentIssue?.revision === issue.revision;
    },
  });
  return isStored ? key : null;
}
