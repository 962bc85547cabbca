import { releaseCirclePurchases } from '../billing/releasePurchases';
import { getCirclePrefix } from '../media/mediaKeys';
import { deleteDerivedPdfs } from '../pdf/deleteDerivedPdfs';
import type { FunctionServices } from '../services/FunctionServices';
import { deleteDocuments } from './deleteDocuments';

/** The collections whose documents carry `circleId` and end with their circle. */
const CIRCLE_COLLECTIONS = [
  'memberships',
  'blockedMembers',
  'invites',
  'issues',
  'crosswords',
  'publicationHistories',
  'posts',
  'photos',
  'reactions',
  'questions',
  'answers',
  'polls',
  'votes',
  'events',
  'reports',
  'teams',
];

export async function deleteCircleData(
  services: FunctionServices,
  circleId: string,
): Promise<void> {
  const { firestore, mediaStore } = services;
  // The task is enqueued before the transaction that deletes the circle, which can still fail.
  const tombstone = await firestore.doc(`deletedCircles/${circleId}`).get();
  if (!tombstone.exists) throw new Error(`${tombstone.ref.path} does not exist yet`);

  await releaseCirclePurchases(services, circleId);
  for (const name of CIRCLE_COLLECTIONS) {
    await deleteDocuments(firestore.collection(name).where('circleId', '==', circleId));
  }
  await deleteDocuments(firestore.collectionGroup('parts').where('circleId', '==', circleId));
  // Stored objects go last: a PDF build that finishes later finds no issue and deletes its output.
  await deleteDerivedPdfs(services, circleId, []);
  await mediaStore.deleteByPrefix(getCirclePrefix(circleId));
}
