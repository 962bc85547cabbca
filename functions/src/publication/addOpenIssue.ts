import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Question } from '@inkfold/core/documents/question';

import type { FunctionServices } from '../services/FunctionServices';
import { addWeeklyQuestion, type DocumentWriter } from './addWeeklyQuestion';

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
