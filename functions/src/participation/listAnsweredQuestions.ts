import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { listAnsweredQuestionsContract } from '@inkfold/core/contracts/weekly';
import { chunk, uniq } from 'es-toolkit';

import { getDocumentsById, listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';

type Contract = typeof listAnsweredQuestionsContract;

/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

export async function listAnsweredQuestions(
  { db }: FunctionServices,
  { userId, request: { circleId, questionIds } }: Call<Contract>,
): Promise<ResponseOf<Contract>> {
  await requireEditor(db, circleId, userId);
  const answerLists = await Promise.all(
    chunk(questionIds, MAX_FILTER_VALUE_COUNT).map((ids) =>
      listDocuments(db.answers.where('circleId', '==', circleId).where('questionId', 'in', ids)),
    ),
  );
  const answers = answerLists.flat().filter(({ text }) => text !== '');
  const issues = await getDocumentsById(
    db.issues,
    answers.flatMap(({ issueId }) => issueId ?? []),
  );
  // An issue has no source authors until it is published, and omits a former member's answer.
  const printedAnswers = answers.filter((answer) =>
    issues.get(answer.issueId ?? '')?.sourceAuthorIds.includes(answer.userId),
  );
  return { questionIds: uniq(printedAnswers.map(({ questionId }) => questionId)) };
}
