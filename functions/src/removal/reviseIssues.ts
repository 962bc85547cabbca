import { chunk } from 'es-toolkit';
import { FieldValue, type QueryDocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Database } from '../database/Database';
import { findDocument, getDocumentsById, listDocuments } from '../database/documents';
import { invalidateExports } from '../exports/deleteExports';
import { deleteStaleParts } from '../issues/issueParts';
import { assertNoPublicationLease } from '../issues/publicationLease';
import { deleteDerivedPdfs } from '../pdf/deleteDerivedPdfs';
import type { FunctionServices } from '../services/FunctionServices';
import { reviseIssueGroup, type ContentReviser } from './reviseIssueGroup';

const MAX_PASS_COUNT = 10;
const ISSUES_PER_GROUP = 25;
const CLEANUP_CONCURRENCY = 10;

/**
 * Makes a publication in progress recompose, because it commits only if the circle is unchanged.
 * Reads the circle, so `transaction` must not have written yet. Does nothing for a deleted circle.
 */
export async function incrementContentRevision(
  { db, getNow }: FunctionServices,
  circleId: string,
  transaction: Transaction,
): Promise<void> {
  const reference = db.circles.doc(circleId);
  const circle = await findDocument(reference, transaction);
  if (circle === null) return;
  assertNoPublicationLease(circle, getNow());
  transaction.update(reference, { contentRevision: FieldValue.increment(1) });
}

function clearCleanupFlags(db: Database, issues: QueryDocumentSnapshot[]): Promise<void> {
  const issueIds = issues.map(({ id }) => id);
  return db.runTransaction(async (transaction) => {
    const storedIssues = await getDocumentsById(db.issues, issueIds, transaction);
    for (const issue of issues) {
      // A later revision has stale copies of its own, which its own run deletes.
      if (storedIssues.get(issue.id)?.revision !== issue.get('revision')) continue;
      transaction.update(issue.ref, { isCleanupPending: FieldValue.delete() });
    }
  });
}

/**
 * Deletes the superseded parts and the PDFs of each issue that has `isCleanupPending`. The flag is
 * cleared last, so a retry finds the issue although its content no longer names the author.
 */
async function deleteStaleCopies(services: FunctionServices, circleId: string): Promise<void> {
  const { db } = services;
  // An export also has unprinted items, so it does not depend on a changed issue.
  await invalidateExports(services, circleId);
  const { docs } = await db.issues
    .where('circleId', '==', circleId)
    .where('isCleanupPending', '==', true)
    .select('revision')
    .get();
  if (docs.length === 0) return;

  const issueIds = docs.map(({ id }) => id);
  await deleteDerivedPdfs(services, circleId, issueIds);
  await pMap(issueIds, (id) => deleteStaleParts(db, id), { concurrency: CLEANUP_CONCURRENCY });
  for (const group of chunk(docs, ISSUES_PER_GROUP)) await clearCleanupFlags(db, group);
}

/** Selects the issues that can print or quote an item. */
export interface RevisionScope {
  circleId: string;
  /** The item's author. Only issues that list them in `sourceAuthorIds` are read. */
  authorId: string;
  /** No issue with an earlier `publishAt` contains the item. */
  firstPublishAt: number;
}

/**
 * Applies `reviseContent` to every published issue in the scope, and deletes the older copies.
 *
 * The caller must first change the source documents and increment `contentRevision`. A publication
 * can still quote an issue that is not yet revised, so the query repeats until it finds nothing
 * new; each commit increments `contentRevision`, which makes a later commit recompose.
 */
export async function reviseIssues(
  services: FunctionServices,
  { circleId, authorId, firstPublishAt }: RevisionScope,
  reviseContent: ContentReviser,
): Promise<void> {
  const { db } = services;
  const query = db.issues
    .where('circleId', '==', circleId)
    .where('sourceAuthorIds', 'array-contains', authorId)
    .where('publishAt', '>=', new Date(firstPublishAt));
  const revisedIssueIds = new Set<string>();
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const issues = await listDocuments(query);
    const pendingIssues = issues.filter(({ id }) => !revisedIssueIds.has(id));
    if (pendingIssues.length === 0) return deleteStaleCopies(services, circleId);
    for (const group of chunk(pendingIssues, ISSUES_PER_GROUP)) {
      const finishedIds = await reviseIssueGroup(services, circleId, group, reviseContent);
      for (const id of finishedIds) revisedIssueIds.add(id);
    }
  }
  throw new Error(`circleId ${circleId} has unrevised issues after ${MAX_PASS_COUNT} passes`);
}
