import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import {
  getQueuedQuestionId,
  type setWeeklyQuestionContract,
} from '@inkfold/core/contracts/weekly';
import { getOpenIssueNumber } from '@inkfold/core/documents/circle';

import { addWeeklyQuestion, requireEditableIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';

type Contract = typeof setWeeklyQuestionContract;

/**
 * An answered question is never replaced. A replacement gets a new id, so the rules refuse an
 * answer to the old one that arrives late, and the app keeps its text.
 */
export async function setWeeklyQuestion(
  services: FunctionServices,
  { userId, request: { circleId, text } }: Call<Contract>,
): Promise<ResponseOf<Contract>> {
  const { db } = services;
  const { circle } = await requireEditor(db, circleId, userId);

  const queuedReference = db.questions.doc(getQueuedQuestionId(circleId));

  const appliesTo = await db.runTransaction(async (transaction) => {
    const { id: issueId, questionId } = await requireEditableIssue(services, transaction, circle);
    const [question, queuedQuestion, answers] = await Promise.all([
      questionId === null ? null : transaction.get(db.questions.doc(questionId)),
      transaction.get(queuedReference),
      transaction.get(db.answers.where('questionId', '==', questionId ?? '').limit(1)),
    ]);
    const newText = text ?? getBankQuestion(circle, getOpenIssueNumber(circle));
    const fields = { circleId, text: newText, authorId: text === null ? null : userId };

    if (text === null && queuedQuestion.exists) {
      transaction.delete(queuedReference);
      return 'nextIssue';
    }
    if (question?.data()?.text === newText) return 'openIssue';
    if (question?.exists && !answers.empty) {
      if (text !== null) {
        addWeeklyQuestion(services, transaction, {
          ...fields,
          id: queuedReference.id,
          issueId: null,
        });
      }
      return 'nextIssue';
    }
    if (question) transaction.delete(question.ref);
    if (queuedQuestion.data()?.text === newText) transaction.delete(queuedReference);
    transaction.update(db.issues.doc(issueId), {
      questionId: addWeeklyQuestion(services, transaction, { ...fields, issueId }),
    });
    return 'openIssue';
  });
  return { appliesTo };
}
