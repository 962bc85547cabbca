import { DELETED_USER_ID } from '@inkfold/core/documents/user';
import { idSchema } from '@inkfold/core/primitives';
import { partition } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import { releaseUserPurchases } from '../billing/releasePurchases';
import type { Database } from '../database/Database';
import { findDocument, listDocuments, requireDocument } from '../database/documents';
import { deleteUserExports } from '../exports/deleteExports';
import { deletePhotos } from '../media/deletePhotos';
import { getUserPrefix } from '../media/mediaKeys';
import { deleteLeftoverPdfs, deletePersonalPdfs } from '../pdf/deleteDerivedPdfs';
import type { FunctionServices } from '../services/FunctionServices';
import { recordCircleIds, TOKEN_LIFETIME_MS } from './accountDeletions';
import { endAccountAccess } from './deleteAccount';
import { deleteDocuments } from './deleteDocuments';
import { redactIssues } from './redactIssues';
import { incrementContentRevision } from './reviseIssues';
import { withdrawOpenQuestions } from './withdrawOpenQuestions';

/** Returns the queries for the documents that are deleted with the user. */
function listUserQueries(db: Database, userId: string): Query[] {
  return [
    db.posts.where('authorId', '==', userId),
    db.reactions.where('userId', '==', userId),
    db.questions.where('authorId', '==', userId),
    db.answers.where('userId', '==', userId),
    db.votes.where('userId', '==', userId),
    db.events.where('createdBy', '==', userId),
    db.reports.where('reporterId', '==', userId),
    db.reports.where('targetAuthorId', '==', userId),
    db.blockedMembers.where('userId', '==', userId),
    db.blocks.where('userId', '==', userId),
    db.blocks.where('blockedId', '==', userId),
  ];
}

async function listCircleIds(queries: Query[]): Promise<string[]> {
  const results = await Promise.all(queries.map((query) => query.select('circleId').get()));
  return results.flatMap(({ docs }) =>
    docs.map((document) => idSchema.parse(document.get('circleId'))),
  );
}

/** A logo or a cover photo belongs to its circle, so it only loses its link to the uploader. */
async function deleteUserPhotos(services: FunctionServices, userId: string): Promise<void> {
  const { db } = services;
  const query = db.photos.where('ownerId', '==', userId);
  const records = await listDocuments(query);
  const [circlePhotos, ownPhotos] = partition(
    records,
    ({ postId, isPortrait }) => postId === null && !isPortrait,
  );
  await deletePhotos(services, ownPhotos);
  for (const { id } of circlePhotos) {
    await db.photos.doc(id).update({ ownerId: DELETED_USER_ID });
  }
}

async function clearCircleCreator(db: Database, userId: string): Promise<void> {
  const { docs } = await db.circles.where('createdBy', '==', userId).get();
  for (const { ref } of docs) await ref.update({ createdBy: null });
}

async function clearEventCreator(db: Database, userId: string): Promise<void> {
  const { docs } = await db.events.where('createdBy', '==', userId).get();
  for (const { ref } of docs) await ref.update({ createdBy: DELETED_USER_ID });
}

/** The readers whom an editor added belong to the circle. Their own copies ended with their memberships. */
async function clearReaderCreator(db: Database, userId: string): Promise<void> {
  const { docs } = await db.emailReaders.where('addedBy', '==', userId).get();
  for (const { ref } of docs) await ref.update({ addedBy: DELETED_USER_ID });
}

async function redactAuthor(
  services: FunctionServices,
  circleId: string,
  authorId: string,
  keepsEvents: boolean,
): Promise<void> {
  const { db } = services;
  await db.runTransaction((transaction) =>
    incrementContentRevision(services, circleId, transaction),
  );
  const target = { type: 'author', id: authorId, keepsEvents } as const;
  await redactIssues(services, { circleId, target, authorId, firstPublishAt: 0 });
}

/** Deletes everything by the user, also in circles they have left. Each step is idempotent. */
export async function deleteAccountData(services: FunctionServices, userId: string): Promise<void> {
  const { db, mediaStore } = services;
  const startedAt = services.getNow();
  const recordReference = db.accountDeletions.doc(userId);
  if ((await findDocument(recordReference)) === null) return;
  await endAccountAccess(services, userId);
  await deleteUserExports(services, userId);

  const ownedQueries = listUserQueries(db, userId);
  const issuesQuery = db.issues.where('sourceAuthorIds', 'array-contains', userId);
  await recordCircleIds(db, userId, await listCircleIds([...ownedQueries, issuesQuery]));
  const { circleIds, requestedAt, keepsEvents } = await requireDocument(recordReference);
  await withdrawOpenQuestions(services, userId);
  if (keepsEvents) await clearEventCreator(db, userId);
  for (const query of ownedQueries) await deleteDocuments(query);

  for (const circleId of circleIds) {
    await redactAuthor(services, circleId, userId, keepsEvents);
    await deleteLeftoverPdfs(services, circleId, userId);
  }

  await deleteUserPhotos(services, userId);
  await deletePersonalPdfs(services, userId);
  await mediaStore.deleteByPrefix(getUserPrefix(userId));
  await releaseUserPurchases(services, userId);
  await clearCircleCreator(db, userId);
  await clearReaderCreator(db, userId);
  if (startedAt >= requestedAt + TOKEN_LIFETIME_MS) await recordReference.delete();
}
