import pMap from 'p-map';

import { getIssuePdfPrefix, getPersonalPdfPrefix, getYearbookPrefix } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';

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
  const { db, mediaStore } = services;
  const prefixes = [
    ...issueIds.map((issueId) => getIssuePdfPrefix(circleId, issueId)),
    getYearbookPrefix(circleId),
  ];
  await pMap(prefixes, (prefix) => mediaStore.deleteByPrefix(prefix), {
    concurrency: DELETE_CONCURRENCY,
  });

  const [yearbooks, personalPdfs] = await Promise.all([
    db.yearbooks.where('circleId', '==', circleId).get(),
    db.personalPdfs.where('circleIds', 'array-contains', circleId).get(),
  ]);
  await pMap(yearbooks.docs, ({ ref }) => ref.delete(), { concurrency: DELETE_CONCURRENCY });
  await pMap(personalPdfs.docs, ({ id }) => deletePersonalPdfs(services, id), {
    concurrency: DELETE_CONCURRENCY,
  });
}

/** Deletes a user's My Paper PDFs and the record of their source circles. */
export async function deletePersonalPdfs(
  { db, mediaStore }: FunctionServices,
  userId: string,
): Promise<void> {
  const prefix = getPersonalPdfPrefix(userId);
  await mediaStore.deleteByPrefix(prefix);
  await db.personalPdfs.doc(userId).delete();
  // A build that finished between the two deletions still saw the record, and kept its output.
  await mediaStore.deleteByPrefix(prefix);
}
