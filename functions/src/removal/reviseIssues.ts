import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { findDocument, listDocuments } from '../database/documents';
import { invalidateExports } from '../exports/deleteExports';
import { deleteStaleParts } from '../issues/issueParts';
import { assertNoPublicationLease } from '../issues/publicationLease';
import { deleteDerivedPdfs } from '../pdf/deleteDerivedPdfs';
import type { FunctionServices } from '../services/FunctionServices';
import { reviseIssue, type ContentReviser } from './reviseIssue';

const MAX_PASS_COUNT = 10;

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
  for (const issue of docs) {
    await deleteStaleParts(db, issue.id);
    await db.runTransaction(async (transaction) => {
      const storedIssue = await transaction.get(issue.ref);
      // A later revision has stale copies of its own, which its own run deletes.
      if (storedIssue.get('revision') !== issue.get('revision')) return;
      transaction.update(issue.ref, { isCleanupPending: FieldValue.delete() });
    });
  }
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
 * new; each revision increments `contentRevision`, which makes a later commit recompose.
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
    for (const issue of pendingIssues) {
      if (await reviseIssue(services, issue, reviseContent)) revisedIssueIds.add(issue.id);
    }
  }
  throw new Error(`circleId ${circleId} has unrevised issues after ${MAX_PASS_COUNT} passes`);
}
