import { deleteCircleContract } from '@inkfold/core/contracts/circles';
import { deleteAccountContract, removeItemContract } from '@inkfold/core/contracts/removal';
import { listStories } from '@inkfold/core/issue/IssueContent';

import { publishIssue } from '../../functions/src/publication/publishIssue';
import { createTestBackend } from '../support/createTestBackend';
import { interceptWrites } from '../support/interceptWrites';
import { readCircle } from '../support/publication';
import {
  AUTHOR_MARKER,
  createRemovalScenario,
  POST_MARKER,
  readIssue,
  restoreBackend,
} from '../support/removalScenario';
import { findStoredText, readStoredState } from '../support/storedState';

let scenario;
let initialState;
let now;
let openIssueId;

beforeAll(async () => {
  const backend = await createTestBackend();
  scenario = await createRemovalScenario(backend);
  const { openIssue } = await readCircle(backend, scenario.circleId);
  openIssueId = openIssue.id;
  const { mediaStore } = backend.services;
  const pdfKey = `circles/${scenario.circleId}/issues/${scenario.issueId}/stale`;
  await mediaStore.put(pdfKey, Buffer.from(`${POST_MARKER} ${AUTHOR_MARKER}`));
  initialState = await readStoredState(backend);
  now = openIssue.publishAt;
});

function removePost(backend, targetId = 'markedPost') {
  const request = { circleId: scenario.circleId, targetType: 'post', targetId };
  return backend.call(removeItemContract, scenario.editorId, request);
}

function deleteAccount(backend) {
  return backend.call(deleteAccountContract, scenario.authorId, {});
}

async function deleteAccountFully(backend) {
  await deleteAccount(backend);
  await backend.runTasks();
}

function deleteCircle(backend) {
  return backend.call(deleteCircleContract, scenario.editorId, { circleId: scenario.circleId });
}

/** `contentRevision` counts attempts, so it is the one field that a retry may change. */
async function readComparableState(backend) {
  const state = await readStoredState(backend);
  delete state.documents[`circles/${scenario.circleId}`]?.contentRevision;
  return state;
}

/** Retries as production does: the queue resumes an enqueued task, else the user calls again. */
async function runWithFailure(startOperation, failedWriteIndex) {
  const backend = await restoreBackend(initialState, now);
  const injectedError = new Error(`Injected failure at write ${failedWriteIndex}`);
  const failWrite = (writeIndex) => {
    if (writeIndex === failedWriteIndex) throw injectedError;
  };
  const ignoreInjectedError = (error) => expect(error).toBe(injectedError);
  const writeCount = await interceptWrites(backend, failWrite, async () => {
    await startOperation(backend).catch(ignoreInjectedError);
    if (backend.services.taskQueue.pendingTasks.length === 0) await startOperation(backend);
    await backend.runTasks().catch(ignoreInjectedError);
    await backend.runTasks();
  });
  return { writeCount, state: await readComparableState(backend) };
}

describe('a failure at any write', () => {
  it.each([
    ['removeItem', (backend) => removePost(backend)],
    ['deleteAccount', deleteAccount],
    ['deleteCircle', deleteCircle],
  ])(
    'leaves %s in the same state as a clean run',
    async (_name, startOperation) => {
      const cleanRun = await runWithFailure(startOperation, null);
      expect(cleanRun.writeCount).toBeGreaterThan(10);
      for (let writeIndex = 0; writeIndex < cleanRun.writeCount; writeIndex++) {
        const { state } = await runWithFailure(startOperation, writeIndex);
        expect({ writeIndex, state }).toEqual({ writeIndex, state: cleanRun.state });
      }
    },
    180_000,
  );
});

/** Runs all of `innerAction` before each write of `outerAction` in turn, and checks each result. */
async function checkInterleavings(outerAction, innerAction, checkResult) {
  for (let pausedWriteIndex = 0; ; pausedWriteIndex++) {
    const backend = await restoreBackend(initialState, now);
    const writeCount = await interceptWrites(
      backend,
      (writeIndex) => writeIndex === pausedWriteIndex && innerAction(backend),
      () => outerAction(backend),
    );
    if (writeCount <= pausedWriteIndex) return expect(pausedWriteIndex).toBeGreaterThan(2);
    await checkResult(backend);
  }
}

describe('concurrent operations', () => {
  const publishSecondIssue = (backend) => publishIssue(backend.services, openIssueId);

  async function expectPublishedWithout(backend, marker) {
    expect((await readIssue(backend, openIssueId)).issue.number).toBe(2);
    expect(await findStoredText(backend, marker)).toEqual([]);
  }

  it('prints no removed text when a removal interrupts a publication', async () => {
    await checkInterleavings(publishSecondIssue, removePost, (backend) =>
      expectPublishedWithout(backend, POST_MARKER),
    );
  });

  it('prints no removed text when a publication interrupts a removal', async () => {
    await checkInterleavings(removePost, publishSecondIssue, (backend) =>
      expectPublishedWithout(backend, POST_MARKER),
    );
  });

  it('prints nothing by the user when an account deletion interrupts a publication', async () => {
    await checkInterleavings(publishSecondIssue, deleteAccountFully, (backend) =>
      expectPublishedWithout(backend, AUTHOR_MARKER),
    );
  });

  it('applies both of two removals from one issue', async () => {
    await checkInterleavings(
      removePost,
      (backend) => removePost(backend, 'post0'),
      async (backend) => {
        const { content } = await readIssue(backend, scenario.issueId);
        expect(listStories(content).filter(({ isRemoved }) => isRemoved)).toHaveLength(2);
        expect(await findStoredText(backend, POST_MARKER)).toEqual([]);
        expect(await findStoredText(backend, 'Garden Party')).toEqual([]);
      },
    );
  });
});
