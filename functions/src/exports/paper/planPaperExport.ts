import type { Circle } from '@inkfold/core/documents/circle';
import { getCover } from '@inkfold/core/issue/getCover';
import { listStories, type IssueContent } from '@inkfold/core/issue/IssueContent';
import { getPaperText } from '@inkfold/core/paperText/getPaperText';
import { arePhotosExpired } from '@inkfold/core/plans/entitlements';
import { getPostTitle } from '@inkfold/core/text/getPostTitle';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

import type { FunctionServices } from '../../services/FunctionServices';
import type { MediaStore } from '../../services/MediaStore';
import { requireEditor } from '../../shared/access';
import {
  createPhotoEntry,
  createTextEntry,
  type ExportEntry,
  type ExportPlan,
  type PlanRequest,
} from '../ExportPlan';
import { EXPORT_TEXTS } from '../exportTexts';
import { PathRegistry } from '../PathRegistry';
import { renderPaperPage, type ExportedIssue } from './renderPaperPage';
import { storeIssuePdfs, type StoredIssue } from './storeIssuePdfs';

interface PaperContext {
  services: FunctionServices;
  request: PlanRequest;
  circle: Circle;
  paths: PathRegistry;
}

interface NamedPhoto {
  key: string;
  name: string;
  isNumbered: boolean;
}

/** Rejects if the PDF has been deleted, so that no ZIP lacks an issue. */
async function loadPdf(mediaStore: MediaStore, pdfKey: string): Promise<Buffer> {
  const bytes = await mediaStore.getBytes(pdfKey);
  if (bytes === null) throw new Error(`pdfKey ${pdfKey} was deleted during the export`);
  return bytes;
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
  { issue: { publishAt: modifiedAt }, content, pdfKey }: StoredIssue,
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
      { path: pdfPath, modifiedAt, loadBytes: () => loadPdf(services.mediaStore, pdfKey) },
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

/** Plans each published issue's PDF and the photos that the plan shows. */
export async function planPaperExport(
  services: FunctionServices,
  request: PlanRequest,
  circleId: string,
): Promise<ExportPlan> {
  const { db, getNow } = services;
  const { userId, language } = request;
  const { circle } = await requireEditor(db, circleId, userId);
  const context = { services, request, circle, paths: new PathRegistry() };
  const plans = [];
  for await (const storedIssue of storeIssuePdfs(services, request, circle)) {
    plans.push(planIssue(context, storedIssue));
  }

  const page = renderPaperPage(
    { language, title: circle.name, date: getLocalTime(getNow(), circle.timeZone).date },
    plans.map(({ summary }) => summary),
    circle.isSpecialEdition,
  );
  return {
    title: circle.name,
    entries: [
      createTextEntry(EXPORT_TEXTS[language].files.start, page, getNow()),
      ...plans.flatMap(({ entries }) => entries),
    ],
  };
}
