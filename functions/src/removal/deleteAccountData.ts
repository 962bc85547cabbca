import { photoRecordSchema } from '@inkfold/core/documents/photoRecord';
import { idSchema } from '@inkfold/core/primitives';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { releaseUserPurchases } from '../billing/releasePurchases';
import { findDocument, listDocuments, requireDocument } from '../database/documents';
import { deletePhotos } from '../media/deletePhotos';
import { getUserPrefix } from '../media/mediaKeys';
import { deletePersonalPdfs } from '../pdf/deleteDerivedPdfs';
import type { FunctionServices } from '../services/FunctionServices';
import {
  accountDeletionSchema,
  getAccountDeletionReference,
  recordCircleIds,
  TOKEN_LIFETIME_MS,
} from './accountDeletions';
import { deleteDocuments } from './deleteDocuments';
import { endAccountAccess } from './endAccountAccess';
import { incrementContentRevision, redactIssues } from './redactIssues';
import { withdrawOpenQuestions } from './withdrawOpenQuestions';

/** The collections whose documents end with the user, each with the field that names them. */
const USER_FIELDS = [
  ['posts', 'authorId'],
  ['reactions', 'userId'],
  ['questions', 'authorId'],
  ['answers', 'userId'],
  ['votes', 'userId'],
  ['events', 'createdBy'],
  ['reports', 'reporterId'],
  ['reports', 'targetAuthorId'],
  ['blockedMembers', 'userId'],
] as const;

const DELETED_OWNER_ID = 'deleted';

const circleScopedSchema = z.object({ circleId: idSchema });

async function listCircleIds(queries: Query[]): Promise<string[]> {
  const results = await Promise.all(
    queries.map((query) => listDocuments(circleScopedSchema, query.select('circleId'))),
  );
  return results.flat().map(({ circleId }) => circleId);
}

/** A logo or a cover photo belongs to its circle, so it only loses its link to the uploader. */
async function deleteUserPhotos(services: FunctionServices, userId: string): Promise<void> {
  const { firestore } = services;
  const query = firestore.collection('photos').where('ownerId', '==', userId);
  const records = await listDocuments(photoRecordSchema, query);
  const postPhotos = records.filter(({ postId }) => postId !== null);
  await deletePhotos(services, postPhotos);
  for (const { id } of records.filter(({ postId }) => postId === null)) {
    await firestore.doc(`photos/${id}`).update({ ownerId: DELETED_OWNER_ID });
  }
}

async function clearCircleCreator(firestore: Firestore, userId: string): Promise<void> {
  const { docs } = await firestore.collection('circles').where('createdBy', '==', userId).get();
  for (const { ref } of docs) await ref.update({ createdBy: null });
}

async function redactAuthor(
  services: FunctionServices,
  circleId: string,
  authorId: string,
): Promise<void> {
  const { firestore } = services;
  await firestore.runTransaction((transaction) =>
    incrementContentRevision(firestore, circleId, transaction),
  );
  const target = { type: 'author', id: authorId } as const;
  await redactIssues(services, { circleId, target, authorId, firstPublishAt: 0 });
}

/** Deletes everything by the user, also in circles they have left. Each step is idempotent. */
export async function deleteAccountData(services: FunctionServices, userId: string): Promise<void> {
  const { firestore, mediaStore } = services;
  const startedAt = services.getNow();
  const recordReference = getAccountDeletionReference(firestore, userId);
  if ((await findDocument(accountDeletionSchema, recordReference)) === null) return;
  await endAccountAccess(services, userId);

  const ownedQueries = USER_FIELDS.map(([name, field]) =>
    firestore.collection(name).where(field, '==', userId),
  );
  const issuesQuery = firestore
    .collection('issues')
    .where('sourceAuthorIds', 'array-contains', userId);
  await recordCircleIds(firestore, userId, await listCircleIds([...ownedQueries, issuesQuery]));
  await withdrawOpenQuestions(services, userId);
  for (const query of ownedQueries) await deleteDocuments(query);

  const { circleIds, requestedAt } = await requireDocument(accountDeletionSchema, recordReference);
  for (const circleId of circleIds) await redactAuthor(services, circleId, userId);

  await deleteUserPhotos(services, userId);
  await deletePersonalPdfs(services, userId);
  await mediaStore.deleteByPrefix(getUserPrefix(userId));
  await releaseUserPurchases(services, userId);
  await clearCircleCreator(firestore, userId);
  if (startedAt >= requestedAt + TOKEN_LIFETIME_MS) await recordReference.delete();
}
