import { deleteCircleContract } from '@inkfold/core/contracts/circles';
import { leaveCircleContract, removeMemberContract } from '@inkfold/core/contracts/members';
import { removePortraitContract } from '@inkfold/core/contracts/portraits';
import { deleteAccountContract, removeItemContract } from '@inkfold/core/contracts/removal';
import { logger } from 'firebase-functions/logger';

import { DELETION_LOG_MESSAGE } from '../../functions/src/shared/logDeletion';
import { createTestBackend } from '../support/createTestBackend';
import {
  AUTHOR_MARKER,
  createRemovalScenario,
  POST_MARKER,
  restoreBackend,
} from '../support/removalScenario';
import { findStoredText, readStoredState } from '../support/storedState';

let scenario, backup, now, membershipPath;

beforeAll(async () => {
  const backend = await createTestBackend();
  scenario = await createRemovalScenario(backend);
  membershipPath = `memberships/${scenario.circleId}_${scenario.authorId}`;
  const portrait = { key: 'portrait', width: 320, height: 320 };
  await backend.services.firestore.doc(membershipPath).update({ portrait });
  backup = await readStoredState(backend);
  now = backend.now;
});

afterEach(() => jest.restoreAllMocks());

/** Returns the backend after the call, and the deletions that it has logged. */
async function logDeletions(contract, userId, request) {
  const logInfo = jest.spyOn(logger, 'info').mockImplementation();
  const backend = await restoreBackend(backup, now);
  await backend.call(contract, userId, request);
  await backend.runTasks();
  const entries = logInfo.mock.calls.filter(([message]) => message === DELETION_LOG_MESSAGE);
  return { backend, deletions: entries.map(([, { deletion }]) => deletion) };
}

async function repeatDeletions(backend, deletions) {
  for (const deletion of deletions) {
    await backend.functions.repeatDeletion.run({ data: { message: { json: deletion } } });
  }
  await backend.runTasks();
}

/** Makes a call, restores the backup from before it, and repeats the logged deletions. */
async function restoreAfterCall(contract, userId, request) {
  const { deletions } = await logDeletions(contract, userId, request);
  const backend = await restoreBackend(backup, now);
  await repeatDeletions(backend, deletions);
  return backend;
}

async function readMembership({ services }) {
  return (await services.firestore.doc(membershipPath).get()).data();
}

it('removes a removed post again', async () => {
  const { circleId, editorId } = scenario;
  const item = { circleId, targetType: 'post', targetId: 'markedPost' };

  const backend = await restoreAfterCall(removeItemContract, editorId, item);

  expect(await findStoredText(backend, POST_MARKER)).toEqual([]);
});

it('deletes a deleted account again', async () => {
  const backend = await restoreAfterCall(deleteAccountContract, scenario.authorId, {});

  expect(await findStoredText(backend, AUTHOR_MARKER)).toEqual([]);
});

it('deletes a deleted circle again', async () => {
  const { circleId, editorId } = scenario;

  const backend = await restoreAfterCall(deleteCircleContract, editorId, { circleId });

  expect(await findStoredText(backend, POST_MARKER)).toEqual([]);
});

it('ends the membership of a member who left again', async () => {
  const { circleId, authorId } = scenario;

  const backend = await restoreAfterCall(leaveCircleContract, authorId, { circleId });

  expect(await readMembership(backend)).toBeUndefined();
});

it('ends the membership of a removed member again', async () => {
  const { circleId, authorId: memberId, editorId } = scenario;

  const backend = await restoreAfterCall(removeMemberContract, editorId, { circleId, memberId });

  expect(await readMembership(backend)).toBeUndefined();
});

it('removes a removed portrait again', async () => {
  const { circleId, authorId: memberId } = scenario;

  const backend = await restoreAfterCall(removePortraitContract, memberId, { circleId, memberId });

  expect(await readMembership(backend)).not.toHaveProperty('portrait');
});

describe('after an import of some collections', () => {
  it('deletes the posts of a circle that was not restored', async () => {
    const { circleId, editorId } = scenario;
    const { backend, deletions } = await logDeletions(deleteCircleContract, editorId, { circleId });
    await backend.services.firestore.doc('posts/restored').set({ circleId, body: POST_MARKER });

    await repeatDeletions(backend, deletions);

    expect(await findStoredText(backend, POST_MARKER)).toEqual([]);
  });

  it('deletes a portrait whose membership was not restored', async () => {
    const { circleId, authorId: memberId } = scenario;
    const request = { circleId, memberId };
    const { backend, deletions } = await logDeletions(removePortraitContract, memberId, request);
    const photoRecord = backend.services.firestore.doc('photos/portrait');
    await photoRecord.set({ circleId, ownerId: memberId });

    await repeatDeletions(backend, deletions);

    expect((await photoRecord.get()).exists).toBe(false);
  });
});
