import { leaveCircleContract } from '@inkfold/core/contracts/members';
import { setPollContract, setWeeklyQuestionContract } from '@inkfold/core/contracts/weekly';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';
import { publishOpenIssue, readCircle, readData, writeMessage } from '../support/publication';

const POLL = { question: 'Where to?', options: ['Sea', 'Hills'] };

let backend;
let circleId;
let editorId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend));
});

const setQuestion = (text) => backend.call(setWeeklyQuestionContract, editorId, { circleId, text });
const setPoll = (poll) => backend.call(setPollContract, editorId, { circleId, poll });

async function readOpenQuestion() {
  const { openIssue } = await readCircle(backend, circleId);
  const { questionId } = await readData(backend, `issues/${openIssue.id}`);
  return { id: questionId, ...(await readData(backend, `questions/${questionId}`)) };
}

async function setAnsweredQuestion(text) {
  await setQuestion(text);
  const { id: questionId } = await readOpenQuestion();
  await writeMessage(backend, 'answers', { circleId, questionId, userId: editorId, text: 'Plums' });
}

async function setVotedPoll() {
  const { pollId } = await setPoll(POLL);
  const vote = {
    circleId,
    pollId,
    userId: editorId,
    optionIndex: 1,
    updatedAt: new Date(backend.now),
  };
  await backend.services.firestore.doc(`votes/${pollId}_${editorId}`).set(vote);
  return pollId;
}

describe('setWeeklyQuestion', () => {
  it('replaces an unanswered question', async () => {
    await setQuestion('First?');

    expect(await setQuestion(' Second? ')).toEqual({ appliesTo: 'openIssue' });
    expect(await readOpenQuestion()).toMatchObject({ text: 'Second?', authorId: editorId });
  });

  it('drops a lone surrogate, which Firestore cannot store', async () => {
    await setQuestion('Why?\ud83d');

    expect((await readOpenQuestion()).text).toBe('Why?');
  });

  it('deletes the replaced question, so that it cannot be answered', async () => {
    await setQuestion('First?');
    const { id } = await readOpenQuestion();

    await setQuestion('Second?');

    expect(await readData(backend, `questions/${id}`)).toBeUndefined();
  });

  it('restores a question from the bank with null', async () => {
    await setQuestion('First?');

    await setQuestion(null);

    expect((await readOpenQuestion()).authorId).toBeNull();
  });

  it('keeps an answered question in the open issue', async () => {
    await setAnsweredQuestion('First?');

    expect(await setQuestion('Second?')).toEqual({ appliesTo: 'nextIssue' });
    expect((await publishOpenIssue(backend, circleId)).weeklyQuestion).toMatchObject({
      text: 'First?',
      answers: [{ text: 'Plums' }],
    });
  });

  it('asks the queued question in the next issue only', async () => {
    await setAnsweredQuestion('First?');
    await setQuestion('Second?');

    await publishOpenIssue(backend, circleId);
    const nextQuestion = await readOpenQuestion();
    await publishOpenIssue(backend, circleId);

    expect([nextQuestion.text, (await readOpenQuestion()).authorId]).toEqual(['Second?', null]);
  });

  it('asks the queued question after its author has left', async () => {
    await createTestMember(backend, circleId);
    await setAnsweredQuestion('First?');
    await setQuestion('Second?');
    await backend.call(leaveCircleContract, editorId, { circleId });

    await publishOpenIssue(backend, circleId);

    expect((await readOpenQuestion()).text).toBe('Second?');
  });

  it('discards the queued question with null', async () => {
    await setAnsweredQuestion('First?');
    await setQuestion('Second?');

    await setQuestion(null);
    await publishOpenIssue(backend, circleId);

    expect((await readOpenQuestion()).authorId).toBeNull();
  });
});

describe('setPoll', () => {
  it('keeps the votes when the same poll is set again', async () => {
    await setVotedPoll();

    await setPoll(POLL);

    expect((await publishOpenIssue(backend, circleId)).poll.options).toEqual([
      { text: 'Sea', voteCount: 0 },
      { text: 'Hills', voteCount: 1 },
    ]);
  });

  it.each([[{ ...POLL, options: ['Hills', 'Sea'] }], [null]])(
    'deletes the previous poll and its votes for %j',
    async (poll) => {
      const pollId = await setVotedPoll();

      await setPoll(poll);

      expect(await readData(backend, `polls/${pollId}`)).toBeUndefined();
      expect(await readData(backend, `votes/${pollId}_${editorId}`)).toBeUndefined();
    },
  );

  it.each([[['Sea']], [['Sea', ' sea']], [['Sea', ' ']], [[...'1234567']]])(
    'rejects the options %j',
    async (options) => {
      await expect(setPoll({ ...POLL, options })).rejects.toMatchObject({ code: 'invalidInput' });
    },
  );
});

describe.each([
  [setWeeklyQuestionContract, { text: 'Why?' }],
  [setPollContract, { poll: POLL }],
])('$name', (contract, fields) => {
  it('rejects a member', async () => {
    const memberId = await createTestMember(backend, circleId);

    await expect(backend.call(contract, memberId, { circleId, ...fields })).rejects.toMatchObject({
      code: 'editorRequired',
    });
  });

  it('rejects a call at the cutoff', async () => {
    backend.now = (await readCircle(backend, circleId)).openIssue.publishAt;

    await expect(backend.call(contract, editorId, { circleId, ...fields })).rejects.toMatchObject({
      code: 'publicationInProgress',
    });
  });

  it('rejects a special edition', async () => {
    await backend.services.firestore.doc(`circles/${circleId}`).update({ isSpecialEdition: true });

    await expect(backend.call(contract, editorId, { circleId, ...fields })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});
