import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import type { Circle, OpenIssue } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import type { Question } from '@inkfold/core/documents/question';
import { AppError } from '@inkfold/core/errors';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { requireDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';

/** A `WriteBatch` or a `Transaction`. */
export interface DocumentWriter {
  set<Model>(reference: DocumentReference<Model>, document: Model): unknown;
}

/** Adds a question with audience `all` to `writer` and returns its id, which is random unless given. */
export function addWeeklyQuestion(
  { db, getNow }: FunctionServices,
  writer: DocumentWriter,
  { id, ...fields }: Pick<Question, 'circleId' | 'issueId' | 'text' | 'authorId'> & { id?: string },
): string {
  const reference = id ? db.questions.doc(id) : db.questions.doc();
  const now = getNow();
  writer.set(reference, {
    ...fields,
    id: reference.id,
    audience: 'all',
    isPrinted: false,
    createdAt: now,
    updatedAt: now,
  });
  return reference.id;
}

interface OpenIssueOptions {
  circle: Pick<Circle, 'id' | 'kind' | 'language' | 'isSpecialEdition'>;
  publishAt: number;
  /** The number that the issue will get at publication. Selects the question from the bank. */
  issueNumber?: number;
  /** An editor's question, which replaces the bank's. */
  question?: Pick<Question, 'text' | 'authorId'> | null;
}

/**
 * Adds an open issue to `writer`, with its question of the week unless the circle is a special
 * edition. Returns its id; the caller writes the circle's `openIssue`.
 */
export function addOpenIssue(
  services: FunctionServices,
  writer: DocumentWriter,
  { circle, publishAt, issueNumber = 1, question }: OpenIssueOptions,
): string {
  const reference = services.db.issues.doc();
  const questionId = circle.isSpecialEdition
    ? null
    : addWeeklyQuestion(services, writer, {
        circleId: circle.id,
        issueId: reference.id,
        text: question?.text ?? getBankQuestion(circle, issueNumber),
        authorId: question?.authorId ?? null,
      });
  writer.set(reference, {
    id: reference.id,
    circleId: circle.id,
    status: 'open',
    number: null,
    publishAt,
    claimedAt: null,
    questionId,
    pollId: null,
    partIds: [],
    revision: 0,
    cover: null,
    sourceAuthorIds: [],
    isAnnouncementPending: false,
    isCleanupPending: false,
    batchCount: 0,
    createdAt: services.getNow(),
  });
  return reference.id;
}

/** Returns the open issue, or null if it is due or a publication has claimed it. */
export async function findEditableIssue(
  db: Database,
  { openIssue }: Circle,
  now: number,
  transaction: Transaction,
): Promise<Issue | null> {
  if (openIssue === null) return null;
  const issue = await requireDocument(db.issues.doc(openIssue.id), transaction);
  return issue.claimedAt === null && issue.publishAt > now ? issue : null;
}

export function requireOpenWeeklyIssue({ id, isSpecialEdition, openIssue }: Circle): OpenIssue {
  if (isSpecialEdition || openIssue === null) {
    throw new AppError('invalidInput', `circleId ${id} has no weekly issue`);
  }
  return openIssue;
}

/** Returns the open issue of a weekly circle, read in `transaction`, if its cutoff has not passed. */
export async function requireEditableIssue(
  { db, getNow }: FunctionServices,
  transaction: Transaction,
  circle: Circle,
): Promise<Issue> {
  const { id } = requireOpenWeeklyIssue(circle);
  const issue = await findEditableIssue(db, circle, getNow(), transaction);
  if (issue === null) {
    throw new AppError('publicationInProgress', `issueId ${id} is past its cutoff`);
  }
  return issue;
}

export function moveOpenIssue(
  db: Database,
  issue: Issue,
  publishAt: number,
  transaction: Transaction,
): void {
  const time = new Date(publishAt);
  transaction.update(db.issues.doc(issue.id), { publishAt: time });
  transaction.update(db.circles.doc(issue.circleId), { 'openIssue.publishAt': time });
}
