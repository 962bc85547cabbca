import type { RenditionSize } from '@inkfold/core/contracts/media';
import type { getMyPaperPdfContract, PdfFile } from '@inkfold/core/contracts/pdf';
import { createFileName } from '@inkfold/core/createFileName';
import type { Circle } from '@inkfold/core/documents/circle';
import { composePersonalIssue } from '@inkfold/core/editions/composePersonalIssue';
import {
  canReadPersonalIssue,
  listPersonalIssueIds,
} from '@inkfold/core/editions/personalIssueAccess';
import { AppError } from '@inkfold/core/errors';
import { listIssuePhotos } from '@inkfold/core/issue/listIssuePhotos';
import { arePhotosExpired } from '@inkfold/core/plans/entitlements';
import type { Language } from '@inkfold/core/primitives';
import { hideItems } from '@inkfold/core/removal/hideItems';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';

import type { Database } from '../database/Database';
import {
  findDocument,
  getDocumentsById,
  listDocuments,
  requireDocument,
} from '../database/documents';
import { readIssueContent } from '../issues/issueParts';
import { getPersonalPdfPrefix, getRenditionKey } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';
import { getDigest } from './getDigest';
import { readHiddenItems } from './readHiddenItems';
import { renderIssueContent, retryWhileStale, storePdf } from './storePdf';

/** One circle's latest issue, with everything about it that changes the PDF. */
interface Source {
  id: string;
  circleId: string;
  partIds: string[];
  revision: number;
  hasExpiredPhotos: boolean;
}

async function listCircles(db: Database, userId: string): Promise<Circle[]> {
  const query = db.memberships.where('userId', '==', userId);
  const circleIds = (await listDocuments(query)).map(({ circleId }) => circleId);
  const circles = await getDocumentsById(db.circles, circleIds);
  return [...circles.values()];
}

async function listSources(services: FunctionServices, circles: Circle[]): Promise<Source[]> {
  const issues = await getDocumentsById(services.db.issues, listPersonalIssueIds(circles));
  return circles.flatMap((circle) => {
    const issue = issues.get(circle.latestIssue?.id ?? '');
    if (!issue) return [];
    const { id, circleId, partIds, revision, publishAt } = issue;
    const hasExpiredPhotos = arePhotosExpired(circle, publishAt, services.getNow());
    return { id, circleId, partIds, revision, hasExpiredPhotos };
  });
}

/** Returns My Paper, and the circle of each photo that has not expired. */
async function composeContent(
  db: Database,
  sources: Source[],
  hiddenItems: RedactionTarget[],
  language: Language,
) {
  const circleIdsByPhotoKey = new Map<string, string>();
  const issues = await Promise.all(
    sources.map(async (source) => {
      const issue = hideItems(await readIssueContent(db, source), hiddenItems);
      const photos = source.hasExpiredPhotos ? [] : listIssuePhotos(issue);
      for (const { key } of photos) circleIdsByPhotoKey.set(key, source.circleId);
      return issue;
    }),
  );
  const content = composePersonalIssue(issues, language);
  if (content === null) throw new AppError('notFound', 'No circle of the user has an issue');
  return { content, circleIdsByPhotoKey };
}

export function getMyPaperPdf(
  services: FunctionServices,
  { userId, request }: Call<typeof getMyPaperPdfContract>,
): Promise<PdfFile> {
  const { paperSize, isLargePrint } = request;
  const { db, mediaStore } = services;
  return retryWhileStale(async () => {
    const user = await requireDocument(db.users.doc(userId));
    const circles = await listCircles(db, userId);
    if (!canReadPersonalIssue(user, circles)) {
      throw new AppError('planRequired', `userId ${userId} has no plan and no paid circle`);
    }
    const sources = await listSources(services, circles);
    const circleIds = sources.map(({ circleId }) => circleId);
    const hiddenItems = await readHiddenItems(db, userId, circleIds, request.hiddenItems);
    const { content, circleIdsByPhotoKey } = await composeContent(
      db,
      sources,
      hiddenItems,
      user.language,
    );
    const digest = getDigest(sources);
    const prefix = getPersonalPdfPrefix(userId);
    const versionPrefix = `${prefix}${digest}-${getDigest(hiddenItems)}`;
    const style = isLargePrint ? 'largePrint' : content.style;
    const key = `${versionPrefix}-${user.language}-${style}-${paperSize}.pdf`;
    async function loadPhoto(photoKey: string, size: RenditionSize) {
      const circleId = circleIdsByPhotoKey.get(photoKey);
      return circleId ? mediaStore.getBytes(getRenditionKey(circleId, photoKey, size)) : null;
    }

    const isStored = await storePdf(services, {
      key,
      prefix,
      isStaleKey: (storedKey) => !storedKey.startsWith(versionPrefix),
      async render(openOutput) {
        // `deleteDerivedPdfs` finds the PDF by this record.
        await db.personalPdfs.doc(userId).set({ digest, circleIds });
        await renderIssueContent({ ...content, style }, { paperSize, loadPhoto }, openOutput);
      },
      async isCurrent() {
        const record = await findDocument(db.personalPdfs.doc(userId));
        const currentSources = await listSources(services, circles);
        return record?.digest === digest && getDigest(currentSources) === digest;
      },
    });
    if (!isStored) return null;
    const fileName = createFileName(content.title, content.date);
    return { url: await mediaStore.getUrl(key), fileName };
  });
}
