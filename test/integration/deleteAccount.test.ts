import { requestSignInCodeContract, verifySignInCodeContract } from '@inkfold/core/contracts/auth';
import { registerDeviceContract } from '@inkfold/core/contracts/devices';
import { getInviteContract, joinCircleContract } from '@inkfold/core/contracts/invites';
import { deleteAccountContract } from '@inkfold/core/contracts/removal';
import { setWeeklyQuestionContract } from '@inkfold/core/contracts/weekly';

import { TOKEN_LIFETIME_MS } from '../../functions/src/removal/accountDeletions';
import { deleteCircleData } from '../../functions/src/removal/deleteCircleData';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { readData, writeMessage } from '../support/publication';
import { publishWithoutPdf, readIssue } from '../support/removalScenario';
import { findStoredText, readStoredState } from '../support/storedState';

const token = { platform: 'ios', value: 'device-token' };

let backend;
let circleId;
let issueId;
let editorId;
let memberId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, issueId, editorId } = await createTestCircle(backend));
  memberId = await createTestMember(backend, circleId);
});

async function deleteAccount(userId) {
  await backend.call(deleteAccountContract, userId, {});
  await backend.runTasks();
}

async function signIn(email) {
  const { firestore, mailer } = backend.services;
  await backend.call(requestSignInCodeContract, null, { email, language: 'en' });
  const [code] = mailer.sentMails.at(-1).text.match(/\d{3} ?\d{3}/);
  const request = { email, code, language: 'en', timeZone: 'UTC' };
  await backend.call(verifySignInCodeContract, null, request);
  return (await firestore.collection('emails').get()).docs[0].get('userId');
}

describe('deleteAccount', () => {
  it('ends the memberships before it responds', async () => {
    await backend.call(deleteAccountContract, memberId, {});
    expect(await readData(backend, `memberships/${circleId}_${memberId}`)).toBeUndefined();
  });

  it('deletes the email index and the sign-in code', async () => {
    await deleteAccount(await signIn('anna@example.com'));
    const paths = Object.keys((await readStoredState(backend)).documents);
    expect(paths.filter((path) => /^(emails|signInCodes)\//.test(path))).toEqual([]);
  });

  it('deletes the Firebase Authentication record', async () => {
    await backend.services.auth.createUser({ uid: memberId });
    await deleteAccount(memberId);
    await expect(backend.services.auth.getUser(memberId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('unregisters the devices', async () => {
    await backend.call(registerDeviceContract, memberId, { token });
    await deleteAccount(memberId);
    expect(backend.services.pushService.userIdsByToken.size).toBe(0);
  });

  it('passes the editor role to a member', async () => {
    await deleteAccount(editorId);
    expect(await readData(backend, `memberships/${circleId}_${memberId}`)).toMatchObject({
      role: 'editor',
    });
  });

  it('deletes the circle with its last member', async () => {
    await deleteAccount(memberId);
    await deleteAccount(editorId);
    expect(await readData(backend, `circles/${circleId}`)).toBeUndefined();
  });

  it('keeps a logo that the user uploaded, without their id', async () => {
    const record = { circleId, ownerId: editorId, postId: null, width: 8, height: 8 };
    await backend.services.firestore
      .doc('photos/logo')
      .set({ ...record, createdAt: new Date(backend.now) });
    await deleteAccount(editorId);
    expect(await readData(backend, 'photos/logo')).toMatchObject({ ownerId: 'deleted' });
  });

  it('replaces the user’s unanswered question of the week', async () => {
    await backend.call(setWeeklyQuestionContract, editorId, { circleId, text: 'Zanzibar?' });
    await deleteAccount(editorId);
    const { questionId } = await readData(backend, `issues/${issueId}`);
    expect(await readData(backend, `questions/${questionId}`)).toMatchObject({ authorId: null });
    expect(await findStoredText(backend, 'Zanzibar')).toEqual([]);
  });

  it('prints the other members’ answers to the user’s question of the week', async () => {
    await backend.call(setWeeklyQuestionContract, editorId, { circleId, text: 'Zanzibar?' });
    const { questionId } = await readData(backend, `issues/${issueId}`);
    const answer = { circleId, questionId, userId: memberId, text: 'Gladly' };
    await writeMessage(backend, 'answers', { ...answer, id: `${questionId}_${memberId}` });
    await deleteAccount(editorId);
    const { content } = await readIssue(backend, await publishWithoutPdf(backend, circleId));
    expect(content.weeklyQuestion).toMatchObject({ text: '', answers: [{ text: 'Gladly' }] });
  });

  describe('after the user’s question of the week was answered', () => {
    async function answerOpenQuestion(userId, text) {
      const { questionId } = await readData(backend, `issues/${issueId}`);
      await writeMessage(backend, 'answers', {
        id: `${questionId}_${userId}`,
        circleId,
        questionId,
        userId,
        text,
      });
    }

    beforeEach(() =>
      backend.call(setWeeklyQuestionContract, editorId, { circleId, text: 'Zanzibar?' }),
    );

    it.each([
      ['the user', () => editorId],
      ['another member', () => memberId],
    ])('by %s, gives the week a question from the bank', async (_title, getUserId) => {
      await answerOpenQuestion(getUserId(), 'Gladly');
      await deleteAccount(editorId);
      const { questionId } = await readData(backend, `issues/${issueId}`);
      expect(await readData(backend, `questions/${questionId}`)).toMatchObject({
        authorId: null,
        text: expect.stringMatching(/\w/),
      });
    });

    it('prints the answers to both questions', async () => {
      await answerOpenQuestion(memberId, 'Gladly');
      backend.now += 1;
      await deleteAccount(editorId);
      await answerOpenQuestion(memberId, 'Plums');
      const { content } = await readIssue(backend, await publishWithoutPdf(backend, circleId));
      expect(content).toMatchObject({
        weeklyQuestion: { answers: [{ text: 'Plums' }] },
        extraQuestions: [{ text: '', answers: [{ text: 'Gladly' }] }],
      });
    });
  });

  it('succeeds when the call is repeated', async () => {
    await deleteAccount(memberId);
    await expect(backend.call(deleteAccountContract, memberId, {})).resolves.toEqual({});
  });
});

describe('a token that outlives its account', () => {
  it('cannot join a circle', async () => {
    const { code } = await backend.call(getInviteContract, editorId, { circleId });
    await deleteAccount(memberId);
    await expect(backend.call(joinCircleContract, memberId, { code })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('cannot register a device', async () => {
    await deleteAccount(memberId);
    await expect(backend.call(registerDeviceContract, memberId, { token })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('leaves nothing behind once the final run has deleted a late write', async () => {
    await deleteAccount(memberId);
    await createTestPost(backend, circleId, memberId);
    backend.now += TOKEN_LIFETIME_MS;
    await backend.runScheduler();
    expect(await findStoredText(backend, memberId)).toEqual([]);
  });
});

describe('the scheduler', () => {
  it('finishes a deletion whose task was lost', async () => {
    await createTestPost(backend, circleId, memberId);
    await backend.call(deleteAccountContract, memberId, {});
    backend.services.taskQueue.pendingTasks.length = 0;
    backend.now += TOKEN_LIFETIME_MS;
    await backend.runScheduler();
    expect(await findStoredText(backend, memberId)).toEqual([]);
  });
});

describe('deleteCircleData', () => {
  it('deletes nothing of a circle that has no tombstone', async () => {
    const expectedState = await readStoredState(backend);
    await expect(deleteCircleData(backend.services, circleId)).rejects.toThrow(
      'does not exist yet',
    );
    expect(await readStoredState(backend)).toEqual(expectedState);
  });
});
