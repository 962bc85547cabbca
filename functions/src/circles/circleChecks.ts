import type { Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import { isStyleAllowed } from '@inkfold/core/plans/entitlements';
import type { PaperStyleId, Photo } from '@inkfold/core/primitives';

import type { Database } from '../database/Database';
import { findDocument } from '../database/documents';

export function assertSpecialEdition({ id, isSpecialEdition }: Circle): void {
  if (!isSpecialEdition) {
    throw new AppError('permissionDenied', `circleId ${id} is not a special edition`);
  }
}

export function assertStyleAllowed(
  circle: Pick<Circle, 'kind' | 'planTier' | 'isSpecialEdition'>,
  style: PaperStyleId,
): void {
  if (!isStyleAllowed(circle, style)) {
    throw new AppError('planRequired', `planTier ${circle.planTier} excludes style ${style}`);
  }
}

/** Resolves the key of a logo or cover photo. Null, which clears the photo, and undefined pass through. */
export async function resolveCirclePhoto(
  db: Database,
  circleId: string,
  key: string | null | undefined,
): Promise<Photo | null | undefined> {
  if (key === null || key === undefined) return key;
  const record = await findDocument(db.photos.doc(key));
  if (record?.circleId !== circleId || record.postId !== null || record.isPortrait) {
    throw new AppError('notFound', `key ${key} is not a logo or cover of circleId ${circleId}`);
  }
  return { key, width: record.width, height: record.height };
}
