import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import type { Circle } from '@inkfold/core/documents/circle';
import { issueSchema, type Issue } from '@inkfold/core/documents/issue';
import type { Question } from '@inkfold/core/documents/question';
import { AppError } from '@inkfold/core/errors';
import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { parseSnapshot } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';

/** A `WriteBatch` or a `Transaction`. */
export interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData): unknown;
}

/** Adds a question with audience `all` to `writer` and returns its id, which is random unless given. */
export function addWeeklyQuestion(
  { firestore, getNow }: FunctionServices,
  writer: DocumentWriter,
  { id, ...fields }: Pick<Question, 'circleId' | 'issueId' | 'text' | 'authorId'> & { id?: string },
): string {
  const questions = firestore.collection('questions');
  const reference = id ? questions.doc(id) : questions.doc();
  const now = new Date(getNow());
  writer.set(reference, {
    ...fields,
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
 * edition. Returns the value for the circle's `openIssue` field, which the caller writes.
 */
export function addOpenIssue(
  services: FunctionServices,
  writer: DocumentWriter,
  { circle, publishAt, issueNumber = 1, question }: OpenIssueOptions,
): { id: string; publishAt: Date } {
  const reference = services.firestore.collection('issues').doc();
  const questionId = circle.isSpecialEdition
    ? null
    : addWeeklyQuestion(services, writer, {
        circleId: circle.id,
        issueId: reference.id,
        text: question?.text ?? getBankQuestion(circle, issueNumber),
        authorId: question?.authorId ?? null,
      });
  writer.set(reference, {
    circleId: circle.id,
    status: 'open',
    number: null,
    publishAt: new Date(publishAt),
    claimedAt: null,
    questionId,
    pollId: null,
    partIds: [],
    revision: 0,
    cover: null,
    sourceAuthorIds: [],
    createdAt: new Date(services.getNow()),
  });
  return { id: reference.id, publishAt: new Date(publishAt) };
}

/** Returns the open issue, or null if it is due or a publication has claimed it. */
export async function findEditableIssue(
  firestore: Firestore,
  { openIssue }: Circle,
  now: number,
  transaction: Transaction,
): Promise<Issue | null> {
  if (openIssue === null) return null;
  const snapshot = await transaction.get(firestore.doc(`issues/${openIssue.id}`));
  const issue = parseSnapshot(issueSchema, snapshot);
  return issue.claimedAt === null && issue.publishAt > now ? issue : null;
}

/** Returns the open issue of a weekly circle, read in `transaction`, if its cutoff has not passed. */
export async function requireEditableIssue(
  { firestore, getNow }: FunctionServices,
  transaction: Transaction,
  circle: Circle,
): Promise<Issue> {
  if (circle.isSpecialEdition || circle.openIssue === null) {
    throw new AppError('invalidInput', `circleId ${circle.id} has no weekly issue`);
  }
  const issue = await findEditableIssue(firestore, circle, getNow(), transaction);
  if (issue === null) {
    throw new AppError(
      'publicationInProgress',
      `issueId ${circle.openIssue.id} is past its cutoff`,
    );
  }
  return issue;
}

export function moveOpenIssue(
  firestore: Firestore,
  issue: Issue,
  publishAt: number,
  transaction: Transaction,
): void {
  const time = new Date(publishAt);
  transaction.update(firestore.doc(`issues/${issue.id}`), { publishAt: time });
  transaction.update(firestore.doc(`circles/${issue.circleId}`), { 'openIssue.publishAt': time });
}
