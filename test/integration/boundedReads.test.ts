// One member has stored thousands of documents. Their id sorts first, so that every query by author
// meets their documents before the other member's.
import { importFixturesContract } from '@inkfold/core/contracts/fixtures';
import { getIssueProgressContract } from '@inkfold/core/contracts/newsroom';
import { listReportsContract } from '@inkfold/core/contracts/removal';
import { listContributorsContract } from '@inkfold/core/contracts/specialEditions';
import { listStories } from '@inkfold/core/issue/IssueContent';
import { countBy } from 'es-toolkit';

import { copyDocument } from '../../bench/support/copyDocument';
import { countFirestoreUsage } from '../../bench/support/countFirestoreUsage';
import { remindMembers } from '../../functions/src/reminders/remindMembers';
import { createImportedFixture } from '../support/createImportedFixture';
import { createTestBackend } from '../support/createTestBackend';
import {
  createTestCircle,
  createTestMember,
  createTestPost,
  createTestUser,
} from '../support/documents';
import { publishOpenIssue, writeEvent, writeLetter, writeMessage } from '../support/publication';

jest.setTimeout(120_000);

const SATURDAY_NOON = Date.parse('2027-01-09T11:00:00Z');

let backend, circleId, editorId, issueId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId, issueId } = await createTestCircle(backend, { kind: 'club' }));
  for (const userId of ['bulk', 'other']) {
    await createTestUser(backend, { id: userId });
    await createTestMember(backend, circleId, { userId });
  }
});

async function countReads(run) {
  let result;
  const { readCount } = await countFirestoreUsage(async () => {
    result = await run();
  });
  return { result, readCount };
}

const publish = () => countReads(() => publishOpenIssue(backend, circleId));
const call = (contract, fields) =>
  countReads(() => backend.call(contract, editorId, { circleId, ...fields }));
const countByAuthor = (items) => countBy(items, ({ authorId }) => authorId);

/** Writes 2,000 documents by `bulk`, and then one by `other`. */
async function writeBulkDocuments(collectionName, writeDocument, getCopyFields) {
  const id = await writeDocument('bulk');
  await copyDocument(backend, `${collectionName}/${id}`, 1999, getCopyFields);
  backend.now += 1;
  await writeDocument('other');
}

const writePosts = () =>
  writeBulkDocuments('posts', (userId) => createTestPost(backend, circleId, userId));
const writeLetters = () =>
  writeBulkDocuments('reactions', (userId) =>
    writeLetter(backend, { circleId, userId, postId: 'old' }),
  );
const writeAnswer = (userId, questionId) =>
  writeMessage(backend, 'answers', { circleId, userId, questionId, text: 'Soon.' });

describe('a publication', () => {
  it('reads a bounded number of one member’s posts', async () => {
    await writePosts();

    const { result, readCount } = await publish();

    expect(countByAuthor(listStories(result))).toEqual({ bulk: 20, other: 1 });
    expect(readCount).toBeLessThan(400);
  });

  it('reads a bounded number of one member’s letters', async () => {
    await writeLetters();

    const { result, readCount } = await publish();

    expect(countByAuthor(result.letterGroups[0].letters)).toEqual({ bulk: 50, other: 1 });
    expect(readCount).toBeLessThan(400);
  });

  it('reads a bounded number of one member’s questions', async () => {
    const question = { circleId, audience: 'board', text: 'Why?', isPrinted: false };
    await writeBulkDocuments('questions', (authorId) =>
      writeMessage(backend, 'questions', { ...question, authorId }),
    );

    const { result, readCount } = await publish();

    expect(countByAuthor(result.leadershipQuestions)).toEqual({ bulk: 10, other: 1 });
    expect(readCount).toBeLessThan(400);
  });

  it('reads a bounded number of one member’s hearts', async () => {
    const postId = await createTestPost(backend, circleId, editorId, { status: 'published' });
    await writeBulkDocuments('reactions', (userId) =>
      writeLetter(backend, { circleId, userId, postId, kind: 'heart', text: '' }),
    );

    const { result, readCount } = await publish();

    expect(countByAuthor(result.letterGroups[0].hearts)).toEqual({ bulk: 200, other: 1 });
    expect(readCount).toBeLessThan(700);
  });

  it('reads a bounded number of one member’s answers', async () => {
    await writeBulkDocuments('answers', (userId) => writeAnswer(userId, 'earlier'));

    const { result, readCount } = await publish();

    expect(countByAuthor(result.leadershipQuestions[0].answers)).toEqual({ bulk: 100, other: 1 });
    expect(readCount).toBeLessThan(500);
  });

  it('prints the answer to the question of the week beyond the limit on answers', async () => {
    await writeBulkDocuments('answers', (userId) => writeAnswer(userId, 'earlier'));
    const question = { circleId, issueId, audience: 'all', authorId: null, isPrinted: false };
    await writeAnswer(
      'bulk',
      await writeMessage(backend, 'questions', { ...question, text: 'When?' }),
    );

    const { result } = await publish();

    expect(countByAuthor(result.weeklyQuestion.answers)).toEqual({ bulk: 1 });
  });

  it.each(['draft', 'deleted'])('reads no post with status %s', async (status) => {
    await writeBulkDocuments('posts', (userId) =>
      createTestPost(backend, circleId, userId, { status, submittedAt: null }),
    );

    expect((await publish()).readCount).toBeLessThan(100);
  });
});

describe('with 8,000 dates by one member', () => {
  async function writeEvents(fields) {
    const event = { circleId, kind: 'event', title: 'Fair', ...fields };
    await writeEvent(backend, { ...event, id: 'bulk', createdBy: 'bulk' });
    await copyDocument(backend, 'events/bulk', 7999);
    await writeEvent(backend, { ...event, id: 'other', createdBy: 'other', title: 'Ruth' });
  }

  it.each([
    ['yearly', { kind: 'birthday', date: '1990-01-12' }],
    ['one-time', { date: '2027-01-12' }],
    ['weekly', { date: '2026-12-01', repeatsUntil: '2027-02-01' }],
  ])('a publication reads a bounded number of %s ones', async (_title, fields) => {
    await writeEvents(fields);

    const { result, readCount } = await publish();

    expect(result.calendar.map(({ title }) => title)).toEqual(['Fair', 'Ruth']);
    expect(readCount).toBeLessThan(4400);
  });

  it('an import of fixtures reads a bounded number', async () => {
    const fixture = createImportedFixture();
    await writeEvents({ date: fixture.date });

    const { readCount } = await call(importFixturesContract, { fixtures: [fixture] });

    expect(readCount).toBeLessThan(4400);
  });
});

it.each([
  ['posts', writePosts],
  ['letters', writeLetters],
])('a reminder reads a bounded number of one member’s %s', async (_title, writeDocuments) => {
  await writeDocuments();
  backend.now = SATURDAY_NOON;

  const { readCount } = await countReads(() => remindMembers(backend.services, issueId));

  expect(backend.services.pushService.sentPushes).toMatchObject([{ userIds: [editorId] }]);
  expect(readCount).toBeLessThan(300);
});

it('getIssueProgress reads a bounded number of one member’s posts', async () => {
  await writePosts();

  const { result, readCount } = await call(getIssueProgressContract);

  expect(result.progress.storyCount).toBe(21);
  expect(readCount).toBeLessThan(300);
});

it('listContributors reads a bounded number of one guest’s posts', async () => {
  await backend.services.firestore.doc(`circles/${circleId}`).update({ isSpecialEdition: true });
  await writePosts();

  const { result, readCount } = await call(listContributorsContract);

  expect(result.contributors).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ userId: 'bulk', postCount: 20 }),
      expect.objectContaining({ userId: 'other', postCount: 1 }),
    ]),
  );
  expect(readCount).toBeLessThan(300);
});

it('listReports lists an open report behind 2,000 newer ones by another member', async () => {
  const report = { circleId, issueId: 'old', targetType: 'post', reason: '', status: 'open' };
  await writeBulkDocuments(
    'reports',
    (reporterId) =>
      writeMessage(backend, 'reports', { ...report, reporterId, targetId: reporterId }),
    (index) => ({ targetId: `post${index}`, createdAt: new Date(SATURDAY_NOON) }),
  );

  const { result, readCount } = await call(listReportsContract, { status: 'open' });

  expect(result.items).toContainEqual(expect.objectContaining({ targetId: 'other' }));
  expect(readCount).toBeLessThan(300);
});
