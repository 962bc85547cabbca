import type { Circle } from '@inkfold/core/documents/circle';
import type { Membership } from '@inkfold/core/documents/membership';
import { photoRecordSchema } from '@inkfold/core/documents/photoRecord';
import { AppError } from '@inkfold/core/errors';
import { isStyleAllowed } from '@inkfold/core/plans/entitlements';
import type { PaperStyleId, Photo } from '@inkfold/core/primitives';
import type { Firestore } from 'firebase-admin/firestore';

import { findDocument } from '../database/documents';

/** Rejects co-editors too, unlike `requireEditor`. */
export function assertRoleIsEditor({ role }: Membership): void {
  if (role !== 'editor') throw new AppError('permissionDenied', `role must be editor, got ${role}`);
}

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

/** A special edition closes at its publication time, even if the publication task is late. */
export function isEditionClosed({ isSpecialEdition, openIssue }: Circle, now: number): boolean {
  return isSpecialEdition && (openIssue === null || now >= openIssue.publishAt);
}

export function assertEditionNotClosed(circle: Circle, now: number): void {
  if (isEditionClosed(circle, now)) {
    throw new AppError('issueClosed', `Special edition ${circle.id} is past publishAt`);
  }
}

/** Resolves the key of a logo or cover photo. Null, which clears the photo, and undefined pass through. */
export async function resolveCirclePhoto(
  firestore: Firestore,
  circleId: string,
  key: string | null | undefined,
): Promise<Photo | null | undefined> {
  if (key === null || key === undefined) return key;
  const record = await findDocument(photoRecordSchema, firestore.doc(`photos/${key}`));
  if (record === null || record.circleId !== circleId || record.postId !== null) {
    throw new AppError('notFound', `key ${key} is not a logo or cover of circleId ${circleId}`);
  }
  return { key, width: record.width, height: record.height };
}
