import { listStories } from '@inkfold/core/issue/IssueContent';
import { SECOND_MS } from '@inkfold/core/time/durations';
import { FieldValue, Firestore, WriteBatch } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { publishIssue } from '../../functions/src/publication/publishIssue';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import {
  listLetterTexts,
  listStoryIds,
  publishOpenIssue,
  readCircle,
  readContent,
  readData,
  runScheduledTasks,
  writeLetter,
} from '../support/publication';

/** The commits of a publication, in order. */
const STEPS = ['claimedAt', 'claims', 'parts', 'publication', 'mails', 'announcement'];

let backend;
let circle;

beforeEach(async () => {
  backend = await createTestBackend();
  jest.spyOn(logger, 'error').mockImplementation();
  circle = await createTestCircle(backend);
  const { circleId, editorId } = circle;
  await createTestPost(backend, circleId, editorId, {
    id: 'old',
    status: 'published',
    issueId: 'old',
  });
  await createTestPost(backend, circleId, editorId, { id: 'post', body: 'Original' });
  await writeLetter(backend, { circleId, postId: 'old', userId: editorId });
  backend.now = circle.publishAt;
});
afterEach(() => jest.restoreAllMocks());

/** Runs `intercept(commit, commitIndex)` instead of each transaction and each other SDK write. */
function interceptCommits(intercept) {
  let commitCount = 0;
  for (const [owner, methodName] of [
    [WriteBatch.prototype, 'commit'],
    [Firestore.prototype, 'runTransaction'],
  ]) {
    const method = owner[methodName];
    jest.spyOn(owner, methodName).mockImplementation(function (...parameters) {
      return intercept(() => method.apply(this, parameters), commitCount++);
    });
  }
}

function interceptStep(step, intercept) {
  interceptCommits((commit, index) => (STEPS[index] === step ? intercept(commit) : commit()));
}

function runBeforeStep(step, action) {
  interceptStep(step, async (commit) => {
    await action();
    return commit();
  });
}

async function readState() {
  const { firestore, pushService } = backend.services;
  const countDocuments = async (path) => (await firestore.collection(path).get()).size;
  const content = await readContent(backend, circle.issueId);
  const { latestIssue, contentRevision } = await readCircle(backend, circle.circleId);
  return {
    number: latestIssue.number,
    contentRevision,
    storyIds: listStoryIds(content),
    letterTexts: listLetterTexts(content),
    postStatus: (await readData(backend, 'posts/post')).status,
    issueCount: await countDocuments('issues'),
    questionCount: await countDocuments('questions'),
    partCount: await countDocuments(`issues/${circle.issueId}/parts`),
    pushCollapseIdCount: new Set(pushService.sentPushes.map(({ collapseId }) => collapseId)).size,
  };
}

const CLEAN_STATE = {
  number: 1,
  contentRevision: 1,
  storyIds: ['post'],
  letterTexts: ['Lovely!'],
  postStatus: 'published',
  issueCount: 2,
  questionCount: 1,
  partCount: 1,
  pushCollapseIdCount: 1,
};

it('reaches the clean state with one commit for each step', async () => {
  const commitSpy = jest.fn((commit) => commit());
  interceptCommits(commitSpy);

  await publishIssue(backend.services, circle.issueId);

  expect(commitSpy).toHaveBeenCalledTimes(STEPS.length);
  expect(await readState()).toEqual(CLEAN_STATE);
});

describe.each(STEPS)('at the step %s', (step) => {
  it.each(['before', 'after'])('recovers from a failure %s the commit', async (timing) => {
    interceptStep(step, async (commit) => {
      if (timing === 'after') await commit();
      throw new Error('Injected failure');
    });
    await expect(publishIssue(backend.services, circle.issueId)).rejects.toThrow('Injected');

    await publishIssue(backend.services, circle.issueId);

    expect(await readState()).toEqual(CLEAN_STATE);
  });

  it('publishes once when another run overtakes', async () => {
    runBeforeStep(step, () => publishIssue(backend.services, circle.issueId));

    await publishIssue(backend.services, circle.issueId);

    expect(await readState()).toEqual(CLEAN_STATE);
  });

  it('prints a racing post and letter in exactly one issue', async () => {
    const { circleId, editorId } = circle;
    runBeforeStep(step, async () => {
      await createTestPost(backend, circleId, editorId, { id: 'racing' });
      await writeLetter(backend, { circleId, postId: 'old', userId: editorId, text: 'Racing' });
    });

    const contents = [
      await publishOpenIssue(backend, circleId),
      await publishOpenIssue(backend, circleId),
    ];

    expect(contents.flatMap(listStoryIds).sort()).toEqual(['post', 'racing']);
    expect(contents.flatMap(listLetterTexts).sort()).toEqual(['Lovely!', 'Racing']);
  });
});

it('publishes once with five concurrent runs', async () => {
  await Promise.all(
    Array.from({ length: 5 }, () => publishIssue(backend.services, circle.issueId)),
  );

  expect(await readState()).toEqual(CLEAN_STATE);
});

it('sends the push from a later scheduler run when the task died after the commit', async () => {
  interceptStep('publication', async (commit) => {
    await commit();
    throw new Error('Injected failure');
  });
  await expect(publishIssue(backend.services, circle.issueId)).rejects.toThrow('Injected');

  await runScheduledTasks(backend, 'schedulePublications');

  expect(await readState()).toEqual(CLEAN_STATE);
});

it('prints an edit that arrives just before the claim', async () => {
  runBeforeStep('claims', () =>
    backend.services.firestore.doc('posts/post').update({ body: 'Edited' }),
  );

  const content = await publishOpenIssue(backend, circle.circleId);

  expect(listStories(content)).toMatchObject([{ body: 'Edited' }]);
});

it('moves a post that is resubmitted just before the claim to the next issue', async () => {
  const submittedAt = new Date(circle.publishAt + SECOND_MS);
  runBeforeStep('claims', () =>
    backend.services.firestore.doc('posts/post').update({ submittedAt }),
  );

  const first = await publishOpenIssue(backend, circle.circleId);
  const second = await publishOpenIssue(backend, circle.circleId);

  expect([first, second].map(listStoryIds)).toEqual([[], ['post']]);
});

it('stores no headline that a removal hides just before the commit', async () => {
  const { firestore } = backend.services;
  await firestore.doc('posts/old').update({ headline: 'MARKER' });
  runBeforeStep('publication', async () => {
    await firestore.doc('posts/old').update({ status: 'hidden' });
    await firestore
      .doc(`circles/${circle.circleId}`)
      .update({ contentRevision: FieldValue.increment(1) });
  });

  await publishIssue(backend.services, circle.issueId);

  const { docs } = await firestore.collection(`issues/${circle.issueId}/parts`).get();
  expect(docs.map((part) => part.get('json'))).toEqual([expect.not.stringContaining('MARKER')]);
});

it('resumes a publication that died between two batches of 420 posts', async () => {
  for (let memberIndex = 0; memberIndex < 21; memberIndex++) {
    const memberId = await createTestMember(backend, circle.circleId);
    await Promise.all(
      Array.from({ length: 20 }, () => createTestPost(backend, circle.circleId, memberId)),
    );
  }
  // claimedAt, two batches of claims, the part and the first batch of printed posts succeed.
  interceptCommits((commit, index) =>
    index === 5 ? Promise.reject(new Error('Injected')) : commit(),
  );
  await expect(publishIssue(backend.services, circle.issueId)).rejects.toThrow('Injected');

  expect(listStoryIds(await publishOpenIssue(backend, circle.circleId))).toHaveLength(421);
});

describe('with a corrupt circle', () => {
  let corruptIssueId;

  beforeEach(async () => {
    backend.now = circle.publishAt - SECOND_MS;
    corruptIssueId = (await createTestCircle(backend, { language: 42 })).issueId;
    backend.now = circle.publishAt;
    await runScheduledTasks(backend, 'schedulePublications');
  });

  it('publishes the other circle', async () => {
    expect((await readContent(backend, circle.issueId)).number).toBe(1);
  });

  it('logs the failed issue', () => {
    expect(logger.error.mock.calls).toEqual([
      ['Publication failed', { issueId: corruptIssueId }, expect.anything()],
    ]);
  });
});
