import { createStory } from '@inkfold/core/issue/createIssueContent';
import { range } from 'es-toolkit';

import { createTestServices } from '@/test/fakes/createTestServices';
import { loadIssueSession, openIssue, putIssue } from '@/test/support/issueData';
import { findItemIds, findPhoneText } from '@/test/support/searchPhone';

import { applyRemovals } from '../issues/syncIssueCache';
import { clearFormerCircles, endSession, loadSession } from '../session/Session';

const ISSUE_COUNT = 30;
const MARKER = 'Zanzibar';

let services;
let session;

function putStory(number, body, issueFields = {}) {
  const lead = createStory({ id: `post${number}`, authorId: `author${number}`, body });
  putIssue(services, { id: `issue${number}`, number, publishAt: number, ...issueFields }, { lead });
}

function createCircle({ number = ISSUE_COUNT, removalCount = 0 } = {}) {
  return { id: 'home', contentRevision: number + removalCount, latestIssue: { number } };
}

function updateIndex({ hiddenItems = [], ...circleFields } = {}) {
  return session.search.updateIndex({ circle: createCircle(circleFields), hiddenItems });
}

async function restartApp() {
  session = await loadIssueSession(services);
}

/** Resolves once a download is pending, to the update's promise and a function that resumes it. */
async function pauseDownload() {
  const { getDocument } = services.database;
  const resumers = [];
  const isPaused = new Promise((resolve) => {
    services.database.getDocument = async (spec) => {
      const part = await getDocument.call(services.database, spec);
      await new Promise((resume) => resolve(resumers.push(resume)));
      return part;
    };
  });
  const update = updateIndex({ number: 1 });
  await isPaused;
  services.database.getDocument = getDocument;
  return { update, resumeDownload: () => resumers.forEach((resume) => resume()) };
}

beforeEach(async () => {
  services = createTestServices();
  putStory(1, `Cake from ${MARKER}`);
  for (const number of range(2, ISSUE_COUNT + 1)) putStory(number, 'Sheep');
  session = await loadSession(services, 'anna');
  await applyRemovals(services, session, createCircle());
});

describe('updateIndex', () => {
  it('indexes issues that were never opened', async () => {
    await updateIndex();

    expect(findItemIds(session, MARKER)).toEqual(['post1']);
  });

  it('reads no document when repeated after a restart', async () => {
    await updateIndex();
    await restartApp();
    const readDocument = jest.spyOn(services.database, 'readDocument');

    await updateIndex();

    expect([findItemIds(session, MARKER), readDocument.mock.calls]).toEqual([['post1'], []]);
  });

  it('reads only the new issue after a publication', async () => {
    await updateIndex();
    putStory(31, 'Goats');
    const getDocument = jest.spyOn(services.database, 'getDocument');
    const listDocuments = jest.spyOn(services.database, 'listDocuments');

    await updateIndex({ number: 31 });

    expect(listDocuments.mock.calls).toMatchObject([[{ limit: 1 }]]);
    expect(getDocument.mock.calls).toMatchObject([[{ path: 'issues/issue31/parts/1-0' }]]);
  });

  it('indexes only the opened issues if the first search is offline', async () => {
    await openIssue(session, 'issue1');
    services.connectivity.setOnline(false);

    await updateIndex();

    expect(findItemIds(session, MARKER)).toEqual(['post1']);
    expect(session.search.store.getState()).toMatchObject({ issueCount: 1, isUpdating: false });
  });

  it('indexes the other issues if one is from a later release', async () => {
    putStory(20, 'Sheep', { schemaVersion: 99 });

    await updateIndex();

    expect(session.search.store.getState()).toMatchObject({
      issueCount: 29,
      error: { code: 'updateRequired' },
    });
  });

  it('downloads an issue again if its file is damaged', async () => {
    await updateIndex();
    services.files.contents.set(findPhoneText(services, MARKER)[0], '{');
    await restartApp();

    await updateIndex();

    expect(findItemIds(session, MARKER)).toEqual(['post1']);
  });

  it('indexes online on a phone without free space', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    services.files.writeText = () => Promise.reject(new Error('No space left'));

    await updateIndex();

    expect(findItemIds(session, MARKER)).toEqual(['post1']);
  });

  it.each([
    { type: 'post', id: 'post1' },
    { type: 'author', id: 'author1' },
  ])('omits the hidden item %j', async (hiddenItem) => {
    await updateIndex();

    await updateIndex({ hiddenItems: [hiddenItem] });

    expect(findItemIds(session, MARKER)).toEqual([]);
  });
});

describe('storeForReader', () => {
  it('lets the reader open a found issue offline', async () => {
    await updateIndex();
    services.connectivity.setOnline(false);

    await session.search.storeForReader('home', { id: 'issue1', number: 1 });

    expect((await openIssue(session, 'issue1')).content.lead.id).toBe('post1');
  });
});

describe('a new revision', () => {
  it('replaces the old text in an index that is in use', async () => {
    await updateIndex();
    putStory(1, 'Cake from Madagascar', { revision: 2 });

    await applyRemovals(services, session, createCircle({ removalCount: 1 }));

    expect([MARKER, 'Madagascar'].map((text) => findItemIds(session, text))).toEqual([
      [],
      ['post1'],
    ]);
  });

  it('deletes the old text from the phone although the search is not reopened', async () => {
    await openIssue(session, 'issue1');
    await updateIndex();
    await restartApp();
    putStory(1, 'Cake', { revision: 2 });

    await applyRemovals(services, session, createCircle({ removalCount: 1 }));

    expect(findPhoneText(services, MARKER)).toEqual([]);
  });

  it('reads each issue once for removals that arrive together', async () => {
    await updateIndex();
    const listDocuments = jest.spyOn(services.database, 'listDocuments');

    await Promise.all(range(10).map(() => session.search.deleteOutdatedIssues('home')));

    expect(listDocuments.mock.calls).toMatchObject([[{ limit: 24 }], [{ limit: 6 }]]);
  });

  it('deletes the old text that a concurrent download writes', async () => {
    const { update, resumeDownload } = await pauseDownload();
    putStory(1, 'Cake', { revision: 2 });

    const removal = applyRemovals(services, session, createCircle({ removalCount: 1 }));
    resumeDownload();
    await Promise.all([update, removal]);

    expect(findPhoneText(services, MARKER)).toEqual([]);
  });
});

describe.each([
  ['leaving the circle', () => clearFormerCircles(services, session, [])],
  ['signing out', () => endSession(services, session)],
])('%s', (_description, endAccess) => {
  it('deletes the files and the index', async () => {
    await updateIndex();

    await endAccess();

    expect([findPhoneText(services, MARKER), findItemIds(session, MARKER)]).toEqual([[], []]);
  });

  it('discards a pending download', async () => {
    const { update, resumeDownload } = await pauseDownload();

    await endAccess();
    resumeDownload();
    await update;

    expect([findPhoneText(services, MARKER), findItemIds(session, MARKER)]).toEqual([[], []]);
  });
});

it('deletes the files of a user who has lost the sign-in when another signs in', async () => {
  await updateIndex();

  await loadSession(services, 'ben');

  expect(findPhoneText(services, MARKER)).toEqual([]);
});
