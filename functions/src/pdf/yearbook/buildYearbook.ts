import type { Circle } from '@inkfold/core/documents/circle';
import { hideItems } from '@inkfold/core/removal/hideItems';
import { composeYearbook } from '@inkfold/core/yearbook/composeYearbook';
import type { Yearbook } from '@inkfold/core/yearbook/Yearbook';
import pMap from 'p-map';

import { findDocument, listDocuments } from '../../database/documents';
import type { YearbookBuild } from '../../database/serverDocuments';
import { readIssueContent } from '../../issues/issueParts';
import { getRenditionKey } from '../../media/mediaKeys';
import type { FunctionServices } from '../../services/FunctionServices';
import { storePdf } from '../storePdf';
import {
  createYearQuery,
  getBuildReference,
  getVariantPrefix,
  getYearbookKey,
  type BuildRequest,
} from './yearbookBuilds';

const READ_CONCURRENCY = 8;
/** The letters to December's stories are in the first issues of the next year. */
const LATER_ISSUE_COUNT = 4;
/** The smallest change of progress that is worth a write. */
const PROGRESS_STEP = 0.05;

type UpdateBuild = (fields: Partial<Pick<YearbookBuild, 'status' | 'progress'>>) => Promise<void>;

/** The returned function does nothing once a removal or a newer build has replaced the record. */
function createBuildUpdater(
  { db, getNow }: FunctionServices,
  request: BuildRequest,
  pdfKey: string,
): UpdateBuild {
  const reference = getBuildReference(db, request);
  return (fields) =>
    db.runTransaction(async (transaction) => {
      if ((await findDocument(reference, transaction))?.pdfKey !== pdfKey) return;
      transaction.update(reference, { ...fields, updatedAt: new Date(getNow()) });
    });
}

async function readYearbook(
  { db }: FunctionServices,
  circle: Circle,
  { year, isLargePrint, hiddenItems = [] }: BuildRequest,
): Promise<Yearbook | null> {
  async function readIssues(query: ReturnType<typeof createYearQuery>) {
    return pMap(
      await listDocuments(query),
      async (issue) => hideItems(await readIssueContent(db, issue), hiddenItems),
      { concurrency: READ_CONCURRENCY },
    );
  }
  const [issues, laterIssues] = await Promise.all([
    readIssues(createYearQuery(db, circle, year)),
    readIssues(createYearQuery(db, circle, year + 1).limit(LATER_ISSUE_COUNT)),
  ]);
  const design = isLargePrint ? { ...circle, style: 'largePrint' as const } : circle;
  return composeYearbook(design, issues, laterIssues);
}

async function storeYearbook(
  services: FunctionServices,
  circle: Circle,
  request: BuildRequest,
  updateBuild: UpdateBuild,
): Promise<void> {
  const { db, mediaStore } = services;
  const yearbook = await readYearbook(services, circle, request);
  if (yearbook === null) {
    await mediaStore.deleteByPrefix(getVariantPrefix(request));
    return updateBuild({ status: 'empty' });
  }

  let reportedProgress = 0;
  async function reportProgress(progress: number): Promise<void> {
    if (progress - reportedProgress < PROGRESS_STEP) return;
    reportedProgress = progress;
    await updateBuild({ progress });
  }

  const key = getYearbookKey(circle, request);
  const isStored = await storePdf(services, {
    key,
    prefix: getVariantPrefix(request),
    isStaleKey: (storedKey) => storedKey !== key,
    async render(openOutput) {
      // Loaded on first use, so that the other functions start quickly.
      const { renderYearbook } = await import('../render/renderYearbook');
      await renderYearbook(
        yearbook,
        {
          paperSize: request.paperSize,
          loadPhoto: (photoKey, size) =>
            mediaStore.getBytes(getRenditionKey(circle.id, photoKey, size)),
          onProgress: reportProgress,
        },
        openOutput(),
      );
    },
    async isCurrent() {
      const currentCircle = await findDocument(db.circles.doc(circle.id));
      return currentCircle !== null && getYearbookKey(currentCircle, request) === key;
    },
  });
  if (isStored) await updateBuild({ status: 'ready', progress: 1 });
}

/** A stale task does nothing: the next `getYearbookPdf` call derives a new key and enqueues again. */
export async function buildYearbook(
  services: FunctionServices,
  request: BuildRequest,
): Promise<void> {
  const { db } = services;
  const [circle, build] = await Promise.all([
    findDocument(db.circles.doc(request.circleId)),
    findDocument(getBuildReference(db, request)),
  ]);
  if (circle === null || build?.status !== 'building') return;
  if (build.pdfKey !== getYearbookKey(circle, request)) return;

  const updateBuild = createBuildUpdater(services, request, build.pdfKey);
  try {
    await storeYearbook(services, circle, request, updateBuild);
  } catch (error) {
    await updateBuild({ status: 'failed' });
    throw error;
  }
}
