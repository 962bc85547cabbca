import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import { circleSchema } from '@inkfold/core/documents/circle';
import { questionSchema, type Question } from '@inkfold/core/documents/question';

import { addWeeklyQuestion } from '../publication/addWeeklyQuestion';
import type { FunctionServices } from '../services/FunctionServices';
import { listDocuments, parseSnapshot } from '../shared/documents';

function replaceQuestion(services: FunctionServices, question: Question): Promise<void> {
  const { firestore } = services;
  const { circleId, issueId } = question;
  return firestore.runTransaction(async (transaction) => {
    const [circleSnapshot, issue] = await transaction.getAll(
      firestore.doc(`circles/${circleId}`),
      firestore.doc(`issues/${issueId}`),
    );
    if (!circleSnapshot?.exists || issue?.get('status') !== 'open') return;
    if (issue.get('questionId') !== question.id) return;
    const circle = parseSnapshot(circleSchema, circleSnapshot);
    const text = getBankQuestion(circle, (circle.latestIssue?.number ?? 0) + 1);
    const fields = { circleId, issueId, text, authorId: null };
    transaction.update(issue.ref, { questionId: addWeeklyQuestion(services, transaction, fields) });
  });
}

/** Gives each open issue whose question of the week `authorId` wrote a question from the bank. */
export async function replaceOpenQuestions(
  services: FunctionServices,
  authorId: string,
): Promise<void> {
  const query = services.firestore
    .collection('questions')
    .where('authorId', '==', authorId)
    .where('audience', '==', 'all')
    .where('isPrinted', '==', false);
  for (const question of await listDocuments(questionSchema, query)) {
    if (question.issueId !== null) await replaceQuestion(services, question);
  }
}
