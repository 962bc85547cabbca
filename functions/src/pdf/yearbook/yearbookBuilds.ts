import { yearbookRequestSchema, type YearbookRequest } from '@inkfold/core/contracts/pdf';
import type { Circle } from '@inkfold/core/documents/circle';
import { instantSchema } from '@inkfold/core/primitives';
import { getInstant } from '@inkfold/core/time/zonedTime';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getYearbookPrefix } from '../../media/mediaKeys';
import type { TaskContract } from '../../services/TaskQueue';
import { getDigest } from '../getDigest';

export const buildYearbookTask = {
  name: 'buildYearbook',
  payload: yearbookRequestSchema,
} satisfies TaskContract;

/** `yearbooks/{id}`: the latest build of one variant. Only the server reads and writes it. */
export const yearbookBuildSchema = z.object({
  circleId: z.string(),
  pdfKey: z.string(),
  /** `empty` means that no issue of the year has a story. */
  status: z.enum(['building', 'ready', 'empty', 'failed']),
  progress: z.number(),
  updatedAt: instantSchema,
});
export type YearbookBuild = z.infer<typeof yearbookBuildSchema>;

function getVariant({ year, paperSize, isLargePrint }: YearbookRequest): string {
  return `${year}-${paperSize}-${isLargePrint ? 'largePrint' : 'regular'}`;
}

export function getBuildReference(
  firestore: Firestore,
  request: YearbookRequest,
): DocumentReference {
  return firestore.doc(`yearbooks/${request.circleId}_${getVariant(request)}`);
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

export function createYearQuery(firestore: Firestore, circle: Circle, year: number): Query {
  const getYearStart = (startYear: number) =>
    new Date(getInstant(`${startYear}-01-01`, 0, circle.timeZone));
  return firestore
    .collection('issues')
    .where('circleId', '==', circle.id)
    .where('status', '==', 'published')
    .where('publishAt', '>=', getYearStart(year))
    .where('publishAt', '<', getYearStart(year + 1));
}
