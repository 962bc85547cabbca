import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import { circleSchema, getOpenIssueNumber } from '@inkfold/core/documents/circle';
import { questionSchema, type Question } from '@inkfold/core/documents/question';

import { listDocuments, parseSnapshot } from '../database/documents';
import { addWeeklyQuestion } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';

function withdrawQuestion(services: FunctionServices, question: Question): Promise<void> {
  const { firestore } = services;
  const { circleId, issueId } = question;
  return firestore.runTransaction(async (transaction) => {
    const [circleSnapshot, issue] = await transaction.getAll(
      firestore.doc(`circles/${circleId}`),
      firestore.doc(`issues/${issueId}`),
    );
    if (!circleSnapshot?.exists || issue?.get('status') !== 'open') return;
    if (issue.get('questionId') !== question.id) return;

    const reference = firestore.doc(`questions/${question.id}`);
    const answersQuery = firestore.collection('answers').where('questionId', '==', question.id);
    if (!(await transaction.get(answersQuery.limit(1))).empty) {
      transaction.update(reference, { text: '', authorId: null });
      return;
    }
    const circle = parseSnapshot(circleSchema, circleSnapshot);
    const text = getBankQuestion(circle, getOpenIssueNumber(circle));
    const fields = { circleId, issueId, text, authorId: null };
    transaction.delete(reference);
    transaction.update(issue.ref, { questionId: addWeeklyQuestion(services, transaction, fields) });
  });
}

/**
 * Replaces each open question of the week by `authorId` with one from the bank. An answered
 * question only loses its text, so that the other members' answers still print.
 */
export async function withdrawOpenQuestions(
  services: FunctionServices,
  authorId: string,
): Promise<void> {
  const query = services.firestore
    .collection('questions')
    .where('authorId', '==', authorId)
    .where('audience', '==', 'all')
    .where('isPrinted', '==', false);
  for (const question of await listDocuments(questionSchema, query)) {
    if (question.issueId !== null) await withdrawQuestion(services, question);
  }
}
