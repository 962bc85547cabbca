import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { getCover } from '@inkfold/core/issue/getCover';
import { listStories, type IssueContent } from '@inkfold/core/issue/IssueContent';
import { getPaperText } from '@inkfold/core/paperText/getPaperText';
import { arePhotosExpired } from '@inkfold/core/plans/entitlements';
import { hideItems } from '@inkfold/core/removal/hideItems';
import { getPostTitle } from '@inkfold/core/text/getPostTitle';
import { getLocalTime } from '@inkfold/core/time/zonedTime';
import { pMapIterable } from 'p-map';

import { listDocuments, requireDocument } from '../../database/documents';
import { readLatestContent } from '../../issues/issueParts';
import { findReaderCopy, storeIssuePdf } from '../../pdf/issuePdf';
import { readHiddenItems } from '../../pdf/readHiddenItems';
import { retryWhileStale } from '../../pdf/storePdf';
import type { FunctionServices } from '../../services/FunctionServices';
import { requireEditor } from '../../shared/access';
import {
  createPhotoEntry,
  createTextEntry,
  type ExportEntry,
  type ExportPlan,
} from '../ExportPlan';
import type { ExportRequest } from '../exportRecords';
import { EXPORT_TEXTS } from '../exportTexts';
import { PathRegistry } from '../PathRegistry';
import { renderPaperPage, type ExportedIssue } from './renderPaperPage';

const READ_CONCURRENCY = 8;

interface PaperContext {
  services: FunctionServices;
  request: ExportRequest;
  circle: Circle;
  paths: PathRegistry;
}

interface NamedPhoto {
  key: string;
  name: string;
  isNumbered: boolean;
}

/** Returns the PDF that `getIssuePdf` gives the same user. */
function loadIssuePdf({ services, request, circle }: PaperContext, issueId: string) {
  const { db, mediaStore } = services;
  const options = { paperSize: request.paperSize, isLargePrint: false };
  return retryWhileStale(async () => {
    const issue = await requireDocument(db.issues.doc(issueId));
    const copy = await findReaderCopy(db, issue, request.userId, request.hiddenItems);
    const key = await storeIssuePdf(services, { circle, issue, copy }, options);
    return key === null ? null : mediaStore.getBytes(key);
  });
}

/** Lists the photos that `content` prints for the first time. A picture story's photos share one name. */
function listNamedPhotos(content: IssueContent): NamedPhoto[] {
  const stories = listStories(content);
  const storiesById = new Map(stories.map((story) => [story.id, story]));
  const storyPhotos = stories.flatMap((story) => {
    const { seriesId, photos } = story;
    const firstStory = storiesById.get(seriesId) ?? story;
    const title = getPostTitle(firstStory, content.language);
    const name = [firstStory.bylineName || story.authorName, title].filter(Boolean).join(' - ');
    return photos.map(({ key }) => ({
      key,
      name,
      isNumbered: photos.length > 1 || seriesId !== '',
    }));
  });
  const coverKey = content.keepsake?.coverPhoto?.key;
  return coverKey
    ? [{ key: coverKey, name: content.title, isNumbered: false }, ...storyPhotos]
    : storyPhotos;
}

function planIssue(
  context: PaperContext,
  { id, publishAt: modifiedAt }: Issue,
  content: IssueContent,
): { entries: ExportEntry[]; summary: ExportedIssue } {
  const { services, request, circle, paths } = context;
  const { files } = EXPORT_TEXTS[request.language];
  const text = getPaperText(request.language);
  const { date, number } = content;
  const year = date.slice(0, 4);
  const label =
    number === null || circle.isSpecialEdition
      ? text.editions.special
      : text.formatIssueNumber(number);
  const pdfPath = paths.addPath(`${files.issues}/${year}`, `${date} ${label}`, '.pdf');

  const printedPhotos = listNamedPhotos(content);
  const isExpired = arePhotosExpired(circle, modifiedAt, services.getNow());
  const photos = (isExpired ? [] : printedPhotos).map(({ key, name, isNumbered }) => ({
    key,
    modifiedAt,
    path: paths.addPath(`${files.photos}/${year}`, `${date} ${name}`, '.jpg', { isNumbered }),
  }));
  const cover = getCover(content);
  return {
    entries: [
      { path: pdfPath, modifiedAt, loadBytes: () => loadIssuePdf(context, id) },
      ...photos.map((photo) => createPhotoEntry(services.mediaStore, circle.id, photo)),
    ],
    summary: {
      date,
      label,
      headline: cover.headline,
      pdfPath,
      photoPath: photos.find(({ key }) => key === cover.photo?.key)?.path,
      photoCount: photos.length,
      hasExpiredPhotos: photos.length < printedPhotos.length,
    },
  };
}

/** Plans each published issue's PDF and the photos that the plan shows, without the user's hidden items. */
export async function planPaperExport(
  services: FunctionServices,
  request: ExportRequest,
  circleId: string,
): Promise<ExportPlan> {
  const { db, getNow } = services;
  const { userId, language } = request;
  const { circle } = await requireEditor(db, circleId, userId);
  const hiddenItems = await readHiddenItems(db, userId, [circleId], request.hiddenItems);
  const issues = await listDocuments(
    db.issues
      .where('circleId', '==', circleId)
      .where('status', '==', 'published')
      .orderBy('number', 'desc'),
  );
  const contents = pMapIterable(
    issues.reverse(),
    async (issue) => ({ issue, content: await readLatestContent(db, issue) }),
    { concurrency: READ_CONCURRENCY },
  );
  const context = { services, request, circle, paths: new PathRegistry() };
  const plans = [];
  for await (const { issue, content } of contents) {
    plans.push(planIssue(context, issue, hideItems(content, hiddenItems)));
  }

  const page = renderPaperPage(
    { language, title: circle.name, date: getLocalTime(getNow(), circle.timeZone).date },
    plans.map(({ summary }) => summary),
  );
  return {
    title: circle.name,
    entries: [
      createTextEntry(EXPORT_TEXTS[language].files.start, page, getNow()),
      ...plans.flatMap(({ entries }) => entries),
    ],
  };
}
