import { leaveCircleContract } from '@inkfold/core/contracts/members';
import { removeItemContract } from '@inkfold/core/contracts/removal';
import { listAnsweredQuestionsContract } from '@inkfold/core/contracts/weekly';
import { getAnswerId } from '@inkfold/core/documents/question';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';
import { publishOpenIssue, writeMessage } from '../support/publication';

let backend, circleId, editorId, coEditorId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend, { kind: 'club' }));
  coEditorId = await createTestMember(backend, circleId, { role: 'coEditor' });
  const question = { audience: 'board', text: 'When?', authorId: editorId, isPrinted: false };
  await writeMessage(backend, 'questions', { ...question, id: 'question', circleId });
  await publishOpenIssue(backend, circleId);
  await writeAnswer('In May', 0);
});

function writeAnswer(text, removedCount) {
  const id = getAnswerId('question', coEditorId, removedCount);
  return writeMessage(backend, 'answers', {
    id,
    circleId,
    questionId: 'question',
    userId: coEditorId,
    text,
  });
}

function removeFirstAnswer() {
  const targetId = getAnswerId('question', coEditorId);
  return backend.call(removeItemContract, coEditorId, { circleId, targetType: 'answer', targetId });
}

async function listAnsweredIds() {
  const request = { circleId, questionIds: ['question'] };
  return (await backend.call(listAnsweredQuestionsContract, editorId, request)).questionIds;
}

it('keeps an answer secret until it is printed', async () => {
  expect(await listAnsweredIds()).toEqual([]);
});

it("lists a question with another editor's printed answer", async () => {
  await publishOpenIssue(backend, circleId);

  expect(await listAnsweredIds()).toEqual(['question']);
});

it('omits a question whose answer did not print because its author left', async () => {
  await backend.call(leaveCircleContract, coEditorId, { circleId });
  await publishOpenIssue(backend, circleId);

  expect(await listAnsweredIds()).toEqual([]);
});

it('omits a question whose answer was removed', async () => {
  await publishOpenIssue(backend, circleId);

  await removeFirstAnswer();

  expect(await listAnsweredIds()).toEqual([]);
});

it('prints a new answer after the first was removed', async () => {
  await publishOpenIssue(backend, circleId);
  await removeFirstAnswer();

  await writeAnswer('In June', 1);

  const { leadershipQuestions } = await publishOpenIssue(backend, circleId);
  expect(leadershipQuestions).toMatchObject([{ text: 'When?', answers: [{ text: 'In June' }] }]);
});
