import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import { getOpenIssueNumber } from '@inkfold/core/documents/circle';
import type { Question } from '@inkfold/core/documents/question';

import { findDocument, listDocuments } from '../database/documents';
import { addWeeklyQuestion } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';

function withdrawQuestion(
  services: FunctionServices,
  question: Question,
  issueId: string,
): Promise<void> {
  const { db } = services;
  const { circleId } = question;
  return db.runTransaction(async (transaction) => {
    const circle = await findDocument(db.circles.doc(circleId), transaction);
    const issue = await findDocument(db.issues.doc(issueId), transaction);
    if (!circle || issue?.status !== 'open' || issue.questionId !== question.id) return;

    const reference = db.questions.doc(question.id);
    const answers = await listDocuments(
      db.answers.where('questionId', '==', question.id),
      transaction,
    );
    if (answers.some(({ userId }) => userId !== question.authorId)) {
      transaction.update(reference, { text: '', authorId: null });
    } else {
      transaction.delete(reference);
    }

    const text = getBankQuestion(circle, getOpenIssueNumber(circle));
    const fields = { circleId, issueId, text, authorId: null };
    transaction.update(db.issues.doc(issueId), {
      questionId: addWeeklyQuestion(services, transaction, fields),
    });
  });
}

/**
 * Replaces each open question of the week by `authorId` with one from the bank. A question that
 * other members have answered stays beside it without its text, so that their answers still print.
 */
export async function withdrawOpenQuestions(
  services: FunctionServices,
  authorId: string,
): Promise<void> {
  const query = services.db.questions
    .where('authorId', '==', authorId)
    .where('audience', '==', 'all')
    .where('isPrinted', '==', false);
  for (const question of await listDocuments(query)) {
    if (question.issueId !== null) await withdrawQuestion(services, question, question.issueId);
  }
}
