import { yearbookRequestSchema } from '@inkfold/core/contracts/pdf';
import type { Circle } from '@inkfold/core/documents/circle';
import { idSchema } from '@inkfold/core/primitives';
import { getInstant } from '@inkfold/core/time/zonedTime';
import type { z } from 'zod';

import type { Database } from '../../database/Database';
import { getReaderDirectory, getYearbookPrefix } from '../../media/mediaKeys';
import type { TaskContract } from '../../services/TaskQueue';
import { getDigest } from '../getDigest';

/** With a `readerId`, the build is that reader's own copy, without all of their `hiddenItems`. */
const buildRequestSchema = yearbookRequestSchema.extend({ readerId: idSchema.optional() });
export type BuildRequest = z.output<typeof buildRequestSchema>;

export const buildYearbookTask = {
  name: 'buildYearbook',
  payload: buildRequestSchema,
} satisfies TaskContract;

function getVariant({ year, paperSize, isLargePrint }: BuildRequest): string {
  return `${year}-${paperSize}-${isLargePrint ? 'largePrint' : 'regular'}`;
}

export function getBuildReference(db: Database, request: BuildRequest) {
  const segments = [request.circleId, getVariant(request), request.readerId];
  return db.yearbooks.doc(segments.filter(Boolean).join('_'));
}

/** Covers every version of the variant that `request` names. */
export function getVariantPrefix(request: BuildRequest): string {
  const directory = request.readerId ? getReaderDirectory(request.readerId) : '';
  return `${getYearbookPrefix(request.circleId)}${directory}${getVariant(request)}/`;
}

/** `contentRevision` changes with each publication and removal, so polling reads no issues. */
export function getYearbookKey(circle: Circle, request: BuildRequest): string {
  const { contentRevision, name, language, style, logo, accentColor } = circle;
  const { hiddenItems = [] } = request;
  const digest = getDigest([
    contentRevision,
    name,
    language,
    style,
    logo?.key,
    accentColor,
    ...hiddenItems,
  ]);
  return `${getVariantPrefix(request)}${digest}.pdf`;
}

export function createYearQuery(db: Database, circle: Circle, year: number) {
  const getYearStart = (startYear: number) =>
    new Date(getInstant(`${startYear}-01-01`, 0, circle.timeZone));
  return db.issues
    .where('circleId', '==', circle.id)
    .where('status', '==', 'published')
    .where('publishAt', '>=', getYearStart(year))
    .where('publishAt', '<', getYearStart(year + 1));
}
