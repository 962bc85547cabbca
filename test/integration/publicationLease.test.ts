import { deleteAccountContract, removeItemContract } from '@inkfold/core/contracts/removal';
import { listStories } from '@inkfold/core/issue/IssueContent';
import { MINUTE_MS } from '@inkfold/core/time/durations';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { publishOpenIssue, readContent } from '../support/publication';

const POST_IDS = ['first', 'second', 'third'];

let backend;
let circleId;
let issueId;
let memberId;

/** Publishes a picture story of three posts, and gives the next issue a lease. */
beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, issueId } = await createTestCircle(backend));
  memberId = await createTestMember(backend, circleId);
  for (const [writtenAt, id] of POST_IDS.entries()) {
    await createTestPost(backend, circleId, memberId, { id, seriesId: 'first', writtenAt });
  }
  await publishOpenIssue(backend, circleId);
  await backend.runTasks();
  await backend.services.firestore
    .doc(`circles/${circleId}`)
    .update({ 'openIssue.leaseEndsAt': new Date(backend.now + MINUTE_MS) });
});

async function listRemainingPostIds() {
  const stories = listStories(await readContent(backend, issueId));
  return stories.filter(({ isRemoved }) => !isRemoved).map(({ id }) => id);
}

it('removes every post of a picture story after the lease, without a second call', async () => {
  const request = { circleId, targetType: 'post', targetId: 'first' };
  await expect(backend.call(removeItemContract, memberId, request)).rejects.toMatchObject({
    code: 'publicationInProgress',
  });

  backend.now += MINUTE_MS;
  await backend.runTasks();

  expect(await listRemainingPostIds()).toEqual([]);
});

it('accepts an account deletion during the lease, and removes its posts afterwards', async () => {
  await backend.call(deleteAccountContract, memberId, {});

  backend.now += MINUTE_MS;
  await backend.runTasks();

  expect(await listRemainingPostIds()).toEqual([]);
});
