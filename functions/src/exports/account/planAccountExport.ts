import type { User } from '@inkfold/core/documents/user';
import { getLocalTime } from '@inkfold/core/time/zonedTime';
import { omit, sortBy } from 'es-toolkit';
import pMap from 'p-map';

import { getDocumentsById } from '../../database/documents';
import type { FunctionServices } from '../../services/FunctionServices';
import {
  createPhotoEntry,
  createTextEntry,
  type ExportPlan,
  type PlanRequest,
} from '../ExportPlan';
import { EXPORT_TEXTS } from '../exportTexts';
import { PathRegistry } from '../PathRegistry';
import { addPhotoPaths, listPhotos } from './addPhotoPaths';
import { readCircleData, readPersonalData } from './readAccountData';
import { renderAccountPage } from './renderAccountPage';

const CIRCLE_CONCURRENCY = 4;
/** Raise it when a field of data.json is renamed, removed or changes its meaning. */
const FORMAT_VERSION = 1;

/** Writes each instant, which is a number in a field such as `createdAt`, in ISO 8601. */
function formatJson(data: object): string {
  return JSON.stringify(
    data,
    (field, value: unknown) =>
      field.endsWith('At') && typeof value === 'number' ? new Date(value).toJSON() : value,
    2,
  );
}

/** Plans the user's own data in `circleIds`, with all their photos, whatever a circle's plan shows. */
export async function planAccountExport(
  { db, mediaStore, getNow }: FunctionServices,
  { userId, language, hiddenItems }: PlanRequest,
  user: User,
  circleIds: string[],
): Promise<ExportPlan> {
  const text = EXPORT_TEXTS[language];
  const exportedAt = getNow();
  const [circlesById, personalData] = await Promise.all([
    getDocumentsById(db.circles, circleIds),
    readPersonalData(db, userId),
  ]);
  const circleData = await pMap(
    sortBy([...circlesById.values()], ['createdAt', 'id']),
    (circle) => readCircleData(db, userId, circle, hiddenItems),
    { concurrency: CIRCLE_CONCURRENCY },
  );
  const paths = new PathRegistry();
  const circles = circleData.map((circle) => addPhotoPaths(circle, paths, text));

  const { date } = getLocalTime(exportedAt, user.timeZone);
  const page = renderAccountPage({ language, date }, user, circles);
  const profile = omit(user, ['reportRevision']);
  const json = formatJson({
    version: FORMAT_VERSION,
    exportedAt,
    profile,
    ...personalData,
    circles,
  });
  return {
    title: text.accountTitle,
    entries: [
      createTextEntry(text.files.start, page, exportedAt),
      createTextEntry(text.files.data, json, exportedAt),
      ...circles.flatMap((circle) =>
        listPhotos(circle).map((photo) => createPhotoEntry(mediaStore, circle.id, photo)),
      ),
    ],
  };
}
