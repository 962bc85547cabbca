import { correctPostContract } from '@inkfold/core/contracts/corrections';
import { deleteAccountContract, removeItemContract } from '@inkfold/core/contracts/removal';
import { WEEK_MS } from '@inkfold/core/time/durations';

import { applyRemovals } from '../../state/issues/syncIssueCache';
import { createTestBackend } from '../support/createTestBackend';
import { loadIssueSession } from '../support/issueData';
import { readCircle } from '../support/publication';
import {
  AUTHOR_MARKER,
  createRemovalScenario,
  POST_MARKER,
  publishWithoutPdf,
} from '../support/removalScenario';
import { createSearchServices, findItemIds, findPhoneText } from '../support/searchPhone';

let backend;
let scenario;
let services;
let session;

/** Gives the phone the server's current issues, and does what it does at a connection. */
async function syncPhone() {
  const { db, firestore } = backend.services;
  const issues = await db.issues.get();
  const parts = await firestore.collectionGroup('parts').get();
  services.database.documents = new Map(
    [...issues.docs, ...parts.docs].map((snapshot) => [snapshot.ref.path, snapshot.data()]),
  );
  const circle = await readCircle(backend, scenario.circleId);
  await applyRemovals(services, session, circle);
  return circle;
}

function findMarker(marker) {
  return [...findItemIds(session, marker), ...findPhoneText(services, marker)];
}

async function indexIssues() {
  services = createSearchServices();
  session = await loadIssueSession(services);
  await session.search.updateIndex({ circle: await syncPhone(), hiddenItems: [] });
}

beforeEach(async () => {
  backend = await createTestBackend();
  scenario = await createRemovalScenario(backend);
});

it('finds a corrected post by its new text only', async () => {
  await indexIssues();
  const { circleId, authorId } = scenario;
  const fields = { headline: 'Pemba Adventure', body: 'We sailed to Pemba in 3 days.' };
  const changes = [{ postId: 'markedPost', fields, captions: {} }];
  await backend.call(correctPostContract, authorId, { circleId, postId: 'markedPost', changes });

  await syncPhone();

  expect(findMarker(POST_MARKER)).toEqual([]);
  expect(findItemIds(session, 'Pemba')).toEqual(['markedPost']);
});

describe('the search on a phone', () => {
  /** Indexes the marked issue, the one that quotes it a week later, and the one that recalls it. */
  beforeEach(async () => {
    await publishWithoutPdf(backend, scenario.circleId);
    await publishWithoutPdf(backend, scenario.circleId, 49 * WEEK_MS);
    await publishWithoutPdf(backend, scenario.circleId);
    await indexIssues();
  });

  it('finds the marked post and the letter that quotes it before any removal', () => {
    expect(findItemIds(session, POST_MARKER)).toEqual(['markedPost', 'editorLetter']);
    expect(findPhoneText(services, POST_MARKER)).toHaveLength(3);
  });

  it('keeps the marker of a removed post in no file and no result', async () => {
    const request = { circleId: scenario.circleId, targetType: 'post', targetId: 'markedPost' };
    await backend.call(removeItemContract, scenario.editorId, request);

    await syncPhone();

    expect(findMarker(POST_MARKER)).toEqual([]);
    expect(findItemIds(session, 'journey')).toEqual(['editorLetter']);
  });

  it('finds nothing by a blocked author, and no quotation of them', async () => {
    const hiddenItems = [{ type: 'author', id: scenario.authorId }];

    await session.search.updateIndex({ circle: await syncPhone(), hiddenItems });

    expect([POST_MARKER, AUTHOR_MARKER].flatMap((text) => findItemIds(session, text))).toEqual([]);
  });

  it('keeps the markers of a deleted account in no file and no result', async () => {
    await backend.call(deleteAccountContract, scenario.authorId, {});
    await backend.runTasks();

    await syncPhone();

    expect([POST_MARKER, AUTHOR_MARKER, scenario.authorId].flatMap(findMarker)).toEqual([]);
  });
});
