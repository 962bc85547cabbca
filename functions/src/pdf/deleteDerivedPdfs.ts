import pMap from 'p-map';

import { getMembershipsQuery } from '../circles/memberships';
import { getDocumentsById, listDocuments } from '../database/documents';
import {
  getIssuePdfPrefix,
  getIssuesPrefix,
  getPersonalPdfPrefix,
  getYearbookPrefix,
  parseIssuePdfKey,
} from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import { DELETE_CONCURRENCY, deleteKeys } from '../media/deletePdfs';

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

/**
 * For account deletion: deletes the user's own copies, and every PDF of the circle that a build
 * may have left behind by terminating between its upload and its check of the source.
 */
export async function deleteLeftoverPdfs(
  services: FunctionServices,
  circleId: string,
  userId: string,
): Promise<void> {
  const { db, mediaStore } = services;
  const keys = await mediaStore.listKeys(getIssuesPrefix(circleId));
  const pdfs = keys.map((key) => ({ key, ...parseIssuePdfKey(key) }));
  const issues = await getDocumentsById(
    db.issues,
    pdfs.map(({ issueId }) => issueId),
  );
  const leftovers = pdfs.filter(
    ({ issueId, readerId, revision }) =>
      readerId === userId || revision !== issues.get(issueId)?.revision,
  );
  await deleteKeys(
    mediaStore,
    leftovers.map(({ key }) => key),
  );

  await deleteDerivedPdfs(services, circleId, []);
  // A My Paper PDF that was left behind has no record that names its circles.
  const members = await listDocuments(getMembershipsQuery(db, circleId));
  await pMap(members, (member) => mediaStore.deleteByPrefix(getPersonalPdfPrefix(member.userId)), {
    concurrency: DELETE_CONCURRENCY,
  });
}
