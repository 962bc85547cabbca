import { yearbookRequestSchema, type YearbookRequest } from '@inkfold/core/contracts/pdf';
import type { Circle } from '@inkfold/core/documents/circle';
import { getInstant } from '@inkfold/core/time/zonedTime';

import type { Database } from '../../database/Database';
import { getYearbookPrefix } from '../../media/mediaKeys';
import type { TaskContract } from '../../services/TaskQueue';
import { getDigest } from '../getDigest';

export const buildYearbookTask = {
  name: 'buildYearbook',
  payload: yearbookRequestSchema,
} satisfies TaskContract;

function getVariant({ year, paperSize, isLargePrint }: YearbookRequest): string {
  return `${year}-${paperSize}-${isLargePrint ? 'largePrint' : 'regular'}`;
}

export function getBuildReference(db: Database, request: YearbookRequest) {
  return db.yearbooks.doc(`${request.circleId}_${getVariant(request)}`);
}

/** Covers every version of the variant that `request` names. */
export function getVariantPrefix(request: YearbookRequest): string {
  return `${getYearbookPrefix(request.circleId)}${getVariant(request)}/`;
}

/** `contentRevision` changes with each publication and removal, so polling reads no issues. */
export function getYearbookKey(circle: Circle, request: YearbookRequest): string {
  const { contentRevision, name, language, style, logo } = circle;
  const digest = getDigest([contentRevision, name, language, style, logo?.key]);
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
