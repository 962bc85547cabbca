import type { getMyPaperPdfContract, PdfFile } from '@inkfold/core/contracts/pdf';
import { createFileName } from '@inkfold/core/createFileName';
import type { Circle } from '@inkfold/core/documents/circle';
import { composePersonalIssue } from '@inkfold/core/editions/composePersonalIssue';
import {
  canReadPersonalIssue,
  listPersonalIssueIds,
} from '@inkfold/core/editions/personalIssueAccess';
import { AppError } from '@inkfold/core/errors';
import { listStories } from '@inkfold/core/issue/IssueContent';
import { arePhotosExpired } from '@inkfold/core/plans/entitlements';
import type { Language } from '@inkfold/core/primitives';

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
import { retryWhileStale, storePdf } from './storePdf';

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
async function composeContent(db: Database, sources: Source[], language: Language) {
  const circleIdsByPhotoKey = new Map<string, string>();
  const issues = await Promise.all(
    sources.map(async (source) => {
      const issue = await readIssueContent(db, source);
      const photos = source.hasExpiredPhotos
        ? []
        : listStories(issue).flatMap(({ photos }) => photos);
      for (const { key } of photos) circleIdsByPhotoKey.set(key, source.circleId);
      return issue;
    }),
  );
  const content = composePersonalIssue(issues, language);
  if (content === null) throw new AppError('notFound', 'No circle of the user has an issue');
  return { content, circleIdsByPhotoKey };
}

/** Records the source circles for `deleteDerivedPdfs`, and drops the PDFs of earlier sources. */
async function recordSources(services: FunctionServices, userId: string, sources: Source[]) {
  const reference = services.db.personalPdfs.doc(userId);
  const digest = getDigest(sources);
  if ((await findDocument(reference))?.digest === digest) return;
  await services.mediaStore.deleteByPrefix(getPersonalPdfPrefix(userId));
  await reference.set({ digest, circleIds: sources.map((source) => source.circleId) });
}

export function getMyPaperPdf(
  services: FunctionServices,
  { userId, request: { paperSize, isLargePrint } }: Call<typeof getMyPaperPdfContract>,
): Promise<PdfFile> {
  const { db, mediaStore } = services;
  return retryWhileStale(async () => {
    const user = await requireDocument(db.users.doc(userId));
    const circles = await listCircles(db, userId);
    if (!canReadPersonalIssue(user, circles)) {
      throw new AppError('planRequired', `userId ${userId} has no plan and no paid circle`);
    }
    const sources = await listSources(services, circles);
    const { content, circleIdsByPhotoKey } = await composeContent(db, sources, user.language);
    await recordSources(services, userId, sources);

    const digest = getDigest(sources);
    const style = isLargePrint ? 'largePrint' : content.style;
    const key = `${getPersonalPdfPrefix(userId)}${digest}-${user.language}-${style}-${paperSize}.pdf`;
    const isStored = await storePdf(mediaStore, {
      key,
      prepare: async () => ({
        content: { ...content, style },
        paperSize,
        async loadPhoto(photoKey, size) {
          const circleId = circleIdsByPhotoKey.get(photoKey);
          return circleId ? mediaStore.getBytes(getRenditionKey(circleId, photoKey, size)) : null;
        },
      }),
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
