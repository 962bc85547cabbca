import { removeEventContract } from '@inkfold/core/contracts/removal';
import { range } from 'es-toolkit';
import { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { getDocumentsById } from '../../functions/src/database/documents';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import {
  listLetterTexts,
  listStoryIds,
  publishOpenIssue,
  readCircle,
  writeEvent,
  writeLetter,
  writeMessage,
} from '../support/publication';

let backend;
let circleId;
let editorId;
let memberId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend, { kind: 'club' }));
  memberId = await createTestMember(backend, circleId);
});
afterEach(() => jest.restoreAllMocks());

function writeDocuments(count, writeDocument) {
  return pMap(range(count), writeDocument, { concurrency: 50 });
}

async function publishTwoIssues() {
  return [await publishOpenIssue(backend, circleId), await publishOpenIssue(backend, circleId)];
}

it('prints 50 letters by one member, and the 51st in the next issue', async () => {
  const letter = { circleId, postId: 'old', userId: memberId };
  await writeDocuments(50, () => writeLetter(backend, letter));
  backend.now += 1;
  await writeLetter(backend, { ...letter, text: 'Surplus' });
  await writeLetter(backend, { ...letter, userId: editorId, text: 'Other' });

  const [firstTexts, secondTexts] = (await publishTwoIssues()).map(listLetterTexts);

  expect(firstTexts).toEqual([...Array(50).fill('Lovely!'), 'Other']);
  expect(secondTexts).toEqual(['Surplus']);
});

it('prints 10 questions by one member, and the 11th in the next issue', async () => {
  const question = { circleId, audience: 'board', authorId: memberId, isPrinted: false };
  await writeDocuments(11, () => writeMessage(backend, 'questions', { ...question, text: 'Why?' }));

  const contents = await publishTwoIssues();

  expect(contents.map(({ leadershipQuestions }) => leadershipQuestions.length)).toEqual([10, 1]);
});

it('prints a birthday beside 2,000 birthdays by another member', async () => {
  const { openIssue } = await readCircle(backend, circleId);
  const date = `1990${new Date(openIssue.publishAt).toISOString().slice(4, 10)}`;
  const birthday = { circleId, kind: 'birthday', date };
  await writeDocuments(2000, (index) =>
    writeEvent(backend, { ...birthday, id: `a${index}`, createdBy: memberId, title: `N${index}` }),
  );
  await writeEvent(backend, { ...birthday, id: 'z', createdBy: editorId, title: 'Ruth' });

  const { calendar } = await publishOpenIssue(backend, circleId);

  expect(calendar).toHaveLength(1001);
  expect(calendar).toContainEqual(expect.objectContaining({ title: 'Ruth' }));
}, 120_000);

it('prints 1,000 posts with the last author’s, and the surplus in the next issue', async () => {
  for (let memberIndex = 0; memberIndex < 50; memberIndex++) {
    const authorId = await createTestMember(backend, circleId);
    await writeDocuments(20, () => createTestPost(backend, circleId, authorId));
  }
  backend.now += 1;
  await createTestPost(backend, circleId, memberId, { id: 'last' });

  const firstIds = listStoryIds(await publishOpenIssue(backend, circleId));
  const { latestIssue } = await readCircle(backend, circleId);
  const secondIds = listStoryIds(await publishOpenIssue(backend, circleId));

  expect(firstIds).toContain('last');
  expect([firstIds.length, secondIds.length]).toEqual([1000, 1]);
  expect(latestIssue.isFull).toBe(true);
}, 120_000);

it('reads 1,001 documents in requests of at most 500', async () => {
  const getAllSpy = jest.spyOn(Firestore.prototype, 'getAll');
  const ids = [...range(1000).map((index) => `missing${index}`), memberId];

  const users = await getDocumentsById(backend.services.db.users, ids);

  expect([...users.keys()]).toEqual([memberId]);
  expect(getAllSpy.mock.calls.map((references) => references.length)).toEqual([500, 500, 1]);
});

it('searches the issues for at most 30 unknown events an hour', async () => {
  const removeEvent = () =>
    backend.call(removeEventContract, editorId, { circleId, eventId: 'unknown' });
  for (let callCount = 0; callCount < 30; callCount++) await removeEvent();

  await expect(removeEvent()).rejects.toMatchObject({ code: 'rateLimited' });
});
