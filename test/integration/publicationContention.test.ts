import { correctPostContract } from '@inkfold/core/contracts/corrections';
import { removeEventContract, removeItemContract } from '@inkfold/core/contracts/removal';
import { listStories } from '@inkfold/core/issue/IssueContent';
import { MINUTE_MS } from '@inkfold/core/time/durations';
import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { interceptWrites } from '../support/interceptWrites';
import {
  listStoryIds,
  publishOpenIssue,
  readCircle,
  readContent,
  readData,
  writeEvent,
  writeLetter,
} from '../support/publication';
import { readStoredState } from '../support/storedState';

let backend;
let circleId;
let firstIssueId;
let memberId;

beforeEach(async () => {
  backend = await createTestBackend();
  jest.spyOn(logger, 'error').mockImplementation();
  const circle = await createTestCircle(backend);
  ({ circleId, issueId: firstIssueId } = circle);
  memberId = await createTestMember(backend, circleId);
  await createTestPost(backend, circleId, memberId, { id: 'printed' });
  await publishOpenIssue(backend, circleId);
  await backend.runTasks();
  await createTestPost(backend, circleId, circle.editorId, { id: 'other' });
});
afterEach(() => jest.restoreAllMocks());

/** Publishes the open issue, and runs `action(runIndex)` before each write of the publication. */
async function publishWithInterference(action) {
  let runCount = 0;
  let isRunning = false;
  let content;
  async function runAction() {
    if (isRunning) return;
    isRunning = true;
    await action(runCount++).catch((error) => expect(error.code).toBe('publicationInProgress'));
    isRunning = false;
  }
  await interceptWrites(backend, runAction, async () => {
    content = await publishOpenIssue(backend, circleId);
  });
  return content;
}

function updateDocument(path, fields) {
  return backend.services.firestore.doc(path).update(fields);
}

function removePost() {
  const request = { circleId, targetType: 'post', targetId: 'printed' };
  return backend.call(removeItemContract, memberId, request);
}

async function addAndRemoveEvent(runIndex) {
  const eventId = `event${runIndex}`;
  const fields = { circleId, createdBy: memberId, kind: 'event', title: 'Fair' };
  await writeEvent(backend, { ...fields, id: eventId, date: '2040-01-01' });
  await backend.call(removeEventContract, memberId, { circleId, eventId });
}

function correctPost(body) {
  const changes = [{ postId: 'printed', fields: { body }, captions: {} }];
  return backend.call(correctPostContract, memberId, { circleId, postId: 'printed', changes });
}

describe('a repeated correction', () => {
  it('enqueues no task if the issue already prints its text', async () => {
    await correctPost('Corrected');
    await backend.runTasks();

    await correctPost('Corrected');

    expect(backend.services.taskQueue.pendingTasks).toEqual([]);
  });

  it('is rejected with rateLimited after 30 calls in an hour', async () => {
    for (let callCount = 0; callCount < 30; callCount++) await correctPost('Corrected');

    await expect(correctPost('Another text')).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

describe('a repeated removal', () => {
  it('changes no document and enqueues no task', async () => {
    await removePost();
    await backend.runTasks();
    const state = await readStoredState(backend);

    await removePost();

    expect(backend.services.taskQueue.pendingTasks).toEqual([]);
    expect(await readStoredState(backend)).toEqual(state);
  });

  it('keeps contentRevision when it comes from the task', async () => {
    await removePost();
    const { contentRevision } = await readCircle(backend, circleId);

    await backend.runTasks();

    expect(await readCircle(backend, circleId)).toMatchObject({ contentRevision });
  });
});

describe('a publication', () => {
  it('prints a post that is edited before each write, and the other posts', async () => {
    await createTestPost(backend, circleId, memberId, { id: 'edited' });

    const content = await publishWithInterference(async (runIndex) => {
      // The rules allow an edit only until the claim.
      const { issueId } = await readData(backend, 'posts/edited');
      if (issueId === null) await updateDocument('posts/edited', { body: `Version ${runIndex}` });
    });

    expect(listStoryIds(content).sort()).toEqual(['edited', 'other']);
  });

  it('commits although a letter is withdrawn before each write', async () => {
    const letter = { circleId, postId: 'printed', userId: memberId };
    await Promise.all(
      Array.from({ length: 40 }, (_, index) =>
        writeLetter(backend, { ...letter, id: `l${index}` }),
      ),
    );

    const content = await publishWithInterference((runIndex) =>
      backend.services.firestore.doc(`reactions/l${runIndex}`).delete(),
    );

    expect(listStoryIds(content)).toEqual(['other']);
  });

  it('commits although memberCount changes before each write', async () => {
    const content = await publishWithInterference(() =>
      updateDocument(`circles/${circleId}`, { memberCount: FieldValue.increment(1) }),
    );

    expect(listStoryIds(content)).toEqual(['other']);
  });

  it('commits although a date is added and removed before each write', async () => {
    expect(listStoryIds(await publishWithInterference(addAndRemoveEvent))).toEqual(['other']);
  });

  it('commits although a post is corrected before each write', async () => {
    // The deadline for corrections must be after the cutoff.
    await updateDocument(`issues/${firstIssueId}`, {
      publishAt: new Date(backend.now + MINUTE_MS),
    });

    const content = await publishWithInterference((runIndex) => correctPost(`Version ${runIndex}`));

    expect(listStoryIds(content)).toEqual(['other']);
  });
});

describe('a removal during a publication lease', () => {
  beforeEach(async () => {
    await updateDocument(`circles/${circleId}`, {
      'openIssue.leaseEndsAt': new Date(backend.now + MINUTE_MS),
    });
    await expect(removePost()).rejects.toMatchObject({ code: 'publicationInProgress' });
  });

  async function readPrintedStories() {
    return listStories(await readContent(backend, firstIssueId));
  }

  it('is finished by its task after the publication', async () => {
    await publishOpenIssue(backend, circleId);
    await backend.runTasks();

    expect(await readPrintedStories()).toMatchObject([{ isRemoved: true }]);
  });

  it('is finished by its task when the lease expires', async () => {
    backend.now += MINUTE_MS;
    await backend.runTasks();

    expect(await readPrintedStories()).toMatchObject([{ isRemoved: true }]);
  });
});
