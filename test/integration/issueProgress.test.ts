import { removeMemberContract } from '@inkfold/core/contracts/members';
import { getIssueProgressContract } from '@inkfold/core/contracts/newsroom';
import { MINUTE_MS } from '@inkfold/core/time/durations';

import { countFirestoreUsage } from '../../bench/support/countFirestoreUsage';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { publishOpenIssue } from '../support/publication';

let backend;
let circleId;
let editorId;
let memberIds;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend));
  memberIds = [];
  while (memberIds.length < 4) memberIds.push(await createTestMember(backend, circleId));
});

function submitPost(authorId, fields) {
  backend.now += MINUTE_MS;
  return createTestPost(backend, circleId, authorId, fields);
}

async function getProgress(userId = editorId) {
  return (await backend.call(getIssueProgressContract, userId, { circleId })).progress;
}

function withdrawPost(postId) {
  return backend.services.firestore
    .doc(`posts/${postId}`)
    .update({ status: 'draft', submittedAt: null });
}

it('counts submitted stories, a picture story once, and no draft', async () => {
  await submitPost(editorId);
  await submitPost(memberIds[0], { seriesId: 'trip' });
  await submitPost(memberIds[0], { seriesId: 'trip' });
  await submitPost(memberIds[1], { status: 'draft', submittedAt: null });

  expect(await getProgress()).toEqual({
    storyCount: 2,
    authorCount: 2,
    isAuthorCountCapped: false,
  });
});

it('follows a withdrawal and a submission between two calls', async () => {
  await submitPost(memberIds[0]);
  const postId = await submitPost(memberIds[1]);
  await getProgress();

  await withdrawPost(postId);
  await submitPost(memberIds[0]);

  expect(await getProgress()).toMatchObject({ storyCount: 2, authorCount: 1 });
});

it('counts a post with the same submittedAt as the last counted one', async () => {
  await submitPost(memberIds[0]);
  await getProgress();

  await createTestPost(backend, circleId, memberIds[1]);

  expect(await getProgress()).toMatchObject({ storyCount: 2 });
});

it('drops the stories of a removed member', async () => {
  await submitPost(memberIds[0]);
  await getProgress();

  await backend.call(removeMemberContract, editorId, { circleId, memberId: memberIds[0] });

  expect(await getProgress()).toMatchObject({ storyCount: 0, authorCount: 0 });
});

it('starts from zero after a publication', async () => {
  await submitPost(memberIds[0]);
  await getProgress();

  await publishOpenIssue(backend, circleId);

  expect(await getProgress()).toMatchObject({ storyCount: 0 });
});

it('reads no counted post again for another viewer', async () => {
  for (const authorId of [...memberIds, ...memberIds, ...memberIds]) await submitPost(authorId);
  await getProgress();

  const usage = await countFirestoreUsage(() => getProgress(memberIds[0]));

  expect(usage).toMatchObject({ readCount: 4, writeCount: 0 });
});

it('returns no counts in a circle of two', async () => {
  ({ circleId, editorId } = await createTestCircle(backend));
  await submitPost(await createTestMember(backend, circleId));

  expect(await getProgress()).toBeNull();
});

it('rejects a special edition', async () => {
  await backend.services.firestore.doc(`circles/${circleId}`).update({ isSpecialEdition: true });

  await expect(getProgress()).rejects.toMatchObject({ code: 'invalidInput' });
});
