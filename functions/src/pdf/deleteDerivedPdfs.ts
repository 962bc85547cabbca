import { getIssuePdfPrefix, getPersonalPdfPrefix, getYearbookPrefix } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import { mapConcurrently } from '../shared/mapConcurrently';

const DELETE_CONCURRENCY = 10;

/**
 * Deletes the PDFs of `issueIds`, and the yearbooks and My Paper PDFs built from the circle. Call
 * it after raising the revisions: a build that finishes later then deletes its own output.
 */
export async function deleteDerivedPdfs(
  services: FunctionServices,
  circleId: string,
  issueIds: readonly string[],
): Promise<void> {
  const { firestore, mediaStore } = services;
  const prefixes = [
    ...issueIds.map((issueId) => getIssuePdfPrefix(circleId, issueId)),
    getYearbookPrefix(circleId),
  ];
  await mapConcurrently(prefixes, DELETE_CONCURRENCY, (prefix) =>
    mediaStore.deleteByPrefix(prefix),
  );

  const [yearbooks, personalPdfs] = await Promise.all([
    firestore.collection('yearbooks').where('circleId', '==', circleId).get(),
    firestore.collection('personalPdfs').where('circleIds', 'array-contains', circleId).get(),
  ]);
  await mapConcurrently(yearbooks.docs, DELETE_CONCURRENCY, ({ ref }) => ref.delete());
  await mapConcurrently(personalPdfs.docs, DELETE_CONCURRENCY, ({ id }) =>
    deletePersonalPdfs(services, id),
  );
}

/** Deletes a user's My Paper PDFs and the record of their source circles. */
export async function deletePersonalPdfs(
  { firestore, mediaStore }: FunctionServices,
  userId: string,
): Promise<void> {
  const prefix = getPersonalPdfPrefix(userId);
  await mediaStore.deleteByPrefix(prefix);
  await firestore.doc(`personalPdfs/${userId}`).delete();
  // A build that finished between the two deletions still saw the record, and kept its output.
  await mediaStore.deleteByPrefix(prefix);
}
