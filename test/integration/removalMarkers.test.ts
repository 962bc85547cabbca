import { deleteCircleContract } from '@inkfold/core/contracts/circles';
import { getInviteContract } from '@inkfold/core/contracts/invites';
import { removeMemberContract } from '@inkfold/core/contracts/members';
import { getMyPaperPdfContract } from '@inkfold/core/contracts/pdf';
import {
  deleteAccountContract,
  removeItemContract,
  reportItemContract,
} from '@inkfold/core/contracts/removal';
import { WEEK_MS } from '@inkfold/core/time/durations';

import { deleteDocuments } from '../../functions/src/removal/deleteDocuments';
import { buildPdfs } from '../support/buildPdfs';
import { createTestBackend } from '../support/createTestBackend';
import { buildExport } from '../support/dataExports';
import { createTestPost } from '../support/documents';
import {
  AUTHOR_BIRTHDAY,
  AUTHOR_MARKER,
  createRemovalScenario,
  POST_MARKER,
  publishWithoutPdf,
  readIssue,
  restoreBackend,
} from '../support/removalScenario';
import { findStoredText, readStoredState } from '../support/storedState';

let backend;
let scenario;
let issueIds;
let initialState;
let now;

/** The editor's own data quotes the marked post above her letter. */
async function buildExports() {
  const { circleId, editorId } = scenario;
  await buildExport(backend, editorId);
  await buildExport(backend, editorId, { circleId });
}

/** Publishes the first issue, the one that quotes it a week later, and the one that recalls it. */
beforeAll(async () => {
  backend = await createTestBackend();
  scenario = await createRemovalScenario(backend);
  const { circleId, issueId, authorId, editorId, readerId } = scenario;
  await backend.call(getMyPaperPdfContract, editorId, { paperSize: 'a4' });
  issueIds = [issueId, await publishWithoutPdf(backend, circleId)];
  await publishWithoutPdf(backend, circleId, 49 * WEEK_MS);
  await createTestPost(backend, circleId, authorId, { headline: `${AUTHOR_MARKER} Returns` });
  issueIds.push(await publishWithoutPdf(backend, circleId));

  const report = { circleId, targetType: 'post', targetId: 'post0', reason: AUTHOR_MARKER };
  await backend.call(reportItemContract, authorId, report);
  await backend.call(reportItemContract, readerId, {
    ...report,
    targetId: 'markedPost',
    reason: '',
  });
  await backend.call(getInviteContract, editorId, { circleId });
  await backend.services.firestore.doc('teams/team').set({ circleId, name: 'Juniors' });
  // `readerId` has reported the marked post, and so gets copies of their own.
  await buildPdfs(backend, scenario, issueIds);
  await buildExports();
  await buildExport(backend, authorId);
  // The exports' counters hold only a keyed hash. Their TTL policy does not run in the emulator.
  await deleteDocuments(backend.services.db.rateLimits);
  initialState = await readStoredState(backend);
  now = backend.now;
});

beforeEach(async () => {
  backend = await restoreBackend(initialState, now);
});

function removeMarkedPost() {
  const request = { circleId: scenario.circleId, targetType: 'post', targetId: 'markedPost' };
  return backend.call(removeItemContract, scenario.editorId, request);
}

async function deleteAuthorAccount() {
  await backend.call(deleteAccountContract, scenario.authorId, {});
  await backend.runTasks();
}

async function findAuthorMarkers() {
  const markers = [POST_MARKER, AUTHOR_MARKER, AUTHOR_BIRTHDAY];
  return (await Promise.all(markers.map((marker) => findStoredText(backend, marker)))).flat();
}

describe('before any removal', () => {
  it('quotes the marked post in every derived part of an issue', async () => {
    const [first, second, last] = await Promise.all(issueIds.map((id) => readIssue(backend, id)));
    const parts = [
      first.issue.cover,
      first.content.crossword,
      first.content.quiz,
      second.content.letterGroups,
      second.content.previousCrossword,
      last.content.recall,
    ];
    for (const part of parts) expect(JSON.stringify(part)).toMatch(new RegExp(POST_MARKER, 'i'));
  });

  it.each([
    /\/issues\/.*\.pdf$/,
    /\/yearbooks\/.*\.pdf$/,
    /\/my-paper\/.*\.pdf$/,
    /\.jpg$/,
    /\/account_.*\.zip$/,
    /\/paper_.*\.zip$/,
  ])('finds the marker in a stored object that matches %s', async (keyPattern) => {
    expect(await findStoredText(backend, POST_MARKER)).toContainEqual(
      expect.stringMatching(keyPattern),
    );
  });
});

describe('removing a post', () => {
  it('leaves its marker in no document, stored object or PDF', async () => {
    await removeMarkedPost();
    expect(await findStoredText(backend, POST_MARKER)).toEqual([]);
  });

  it('leaves its marker out of rebuilt PDFs', async () => {
    await removeMarkedPost();
    await buildPdfs(backend, scenario, issueIds);
    expect(await findStoredText(backend, POST_MARKER)).toEqual([]);
  });

  it('leaves its marker out of rebuilt exports', async () => {
    await removeMarkedPost();
    await buildExports();
    await buildExport(backend, scenario.authorId);
    expect(await findStoredText(backend, POST_MARKER)).toEqual([]);
  });
});

describe('deleting an account', () => {
  it('leaves no marker in any document, stored object or PDF', async () => {
    await deleteAuthorAccount();
    expect(await findAuthorMarkers()).toEqual([]);
  });

  it('leaves no marker in rebuilt PDFs', async () => {
    await deleteAuthorAccount();
    await buildPdfs(backend, scenario, issueIds);
    expect(await findAuthorMarkers()).toEqual([]);
  });

  it('leaves no marker in rebuilt exports', async () => {
    await deleteAuthorAccount();
    await buildExports();
    expect(await findAuthorMarkers()).toEqual([]);
  });

  it('leaves no marker in a circle from which the user was removed', async () => {
    const { circleId, editorId, authorId } = scenario;
    await backend.call(removeMemberContract, editorId, { circleId, memberId: authorId });
    await deleteAuthorAccount();
    expect(await findAuthorMarkers()).toEqual([]);
  });

  it('leaves the user id nowhere after the next publication', async () => {
    await deleteAuthorAccount();
    backend.now += WEEK_MS;
    await backend.runScheduler();
    expect(await findStoredText(backend, scenario.authorId)).toEqual([]);
  });
});

describe('deleting a circle', () => {
  it('leaves only the users and the tombstone', async () => {
    const { circleId, editorId, authorId, readerId } = scenario;
    await backend.call(deleteCircleContract, editorId, { circleId });
    await backend.runTasks();
    const { documents, objects } = await readStoredState(backend);
    const userPaths = [editorId, authorId, readerId].map((userId) => `users/${userId}`);
    expect(Object.keys({ ...documents, ...objects }).sort()).toEqual(
      [`deletedCircles/${circleId}`, ...userPaths].sort(),
    );
  });
});
