import type { RenditionSize } from '@inkfold/core/contracts/media';
import type { getIssuePdfContract, PdfFile, PrintOptions } from '@inkfold/core/contracts/pdf';
import { createFileName } from '@inkfold/core/createFileName';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { AppError } from '@inkfold/core/errors';
import { getPaperSize } from '@inkfold/core/getPaperSize';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { applyAppearance, getIssueAppearance } from '@inkfold/core/plans/issueAppearance';
import { idSchema } from '@inkfold/core/primitives';
import { hideItems } from '@inkfold/core/removal/hideItems';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { z } from 'zod';

import type { Database } from '../database/Database';
import { findDocument, requireDocument } from '../database/documents';
import { readIssueContent, readLatestContent } from '../issues/issueParts';
import {
  getIssuePdfPrefix,
  getReaderDirectory,
  getRenditionKey,
  parseIssuePdfKey,
} from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { getDigest } from './getDigest';
import { readHiddenItems } from './readHiddenItems';
import { renderIssueContent, retryWhileStale, storePdf } from './storePdf';

/** The copy of an issue for a reader who has hidden some of its items. */
interface ReaderCopy {
  readerId: string;
  /** Identifies the hidden items. */
  digest: string;
  content: IssueContent;
}

/** Returns null if the reader gets the same PDF as everyone else. */
export function createReaderCopy(
  publishedContent: IssueContent,
  readerId: string,
  hiddenItems: readonly RedactionTarget[],
): ReaderCopy | null {
  const content = hideItems(publishedContent, hiddenItems);
  if (content === publishedContent) return null;
  return { readerId, digest: getDigest(hiddenItems), content };
}

export async function findReaderCopy(
  db: Database,
  issue: Issue,
  userId: string,
  unsentItems?: readonly RedactionTarget[],
): Promise<ReaderCopy | null> {
  const hiddenItems = await readHiddenItems(db, userId, [issue.circleId], unsentItems);
  if (hiddenItems.length === 0) return null;
  return createReaderCopy(await readLatestContent(db, issue), userId, hiddenItems);
}

/** Returns the media key of a published issue's PDF, or null if a removal made the build stale. */
export async function storeIssuePdf(
  services: FunctionServices,
  { circle, issue, copy }: { circle: Circle; issue: Issue; copy: ReaderCopy | null },
  { paperSize, isLargePrint, maxPhotoSize }: PrintOptions & { maxPhotoSize?: RenditionSize },
): Promise<string | null> {
  const { db, mediaStore, getNow } = services;
  const appearance = getIssueAppearance(
    circle,
    { publishAt: issue.publishAt, style: issue.cover?.style ?? circle.style },
    getNow(),
  );
  const style = isLargePrint ? 'largePrint' : appearance.style;
  const { photoScope } = appearance;
  const prefix = getIssuePdfPrefix(circle.id, issue.id);
  const versionPrefix = copy
    ? `${prefix}${getReaderDirectory(copy.readerId)}${issue.revision}-${copy.digest}`
    : `${prefix}${issue.revision}`;
  const photoVariant = maxPhotoSize ? `${photoScope}-${maxPhotoSize}` : photoScope;
  const key = `${versionPrefix}-${style}-${paperSize}-${photoVariant}.pdf`;
  const isStored = await storePdf(services, {
    key,
    prefix,
    isStaleKey(storedKey) {
      const { revision, readerId } = parseIssuePdfKey(storedKey);
      if (revision !== issue.revision) return revision < issue.revision;
      return readerId === copy?.readerId && !storedKey.startsWith(versionPrefix);
    },
    async render(openOutput) {
      const content = copy?.content ?? (await readIssueContent(db, issue));
      await renderIssueContent(
        applyAppearance(content, { style, photoScope }),
        {
          paperSize,
          hasExpiredPhotos: photoScope === 'none',
          loadPhoto: (photoKey, size) =>
            mediaStore.getBytes(
              getRenditionKey(
                circle.id,
                photoKey,
                maxPhotoSize && maxPhotoSize < size ? maxPhotoSize : size,
              ),
            ),
        },
        openOutput,
      );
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
  await storeIssuePdf(services, { circle, issue, copy: null }, { paperSize, isLargePrint: false });
}

export function getIssuePdf(
  services: FunctionServices,
  { userId, request }: Call<typeof getIssuePdfContract>,
): Promise<PdfFile> {
  const { issueId } = request;
  const { db, mediaStore } = services;
  return retryWhileStale(async () => {
    const issue = await requireDocument(db.issues.doc(issueId));
    const { circle } = await requireMember(db, issue.circleId, userId);
    if (issue.status !== 'published' || issue.cover === null) {
      throw new AppError('notFound', `issueId ${issueId} is not published`);
    }
    const copy = await findReaderCopy(db, issue, userId, request.hiddenItems);
    const key = await storeIssuePdf(services, { circle, issue, copy }, request);
    if (key === null) return null;
    const fileName = createFileName(issue.cover.title, issue.cover.date);
    return { url: await mediaStore.getUrl(key), fileName };
  });
}
