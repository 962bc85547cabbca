import { createStory } from '@inkfold/core/issue/createIssueContent';

import { createTestServices } from '@/test/fakes/createTestServices';
import { loadIssueSession, putIssue, servePhotos } from '@/test/support/issueData';

import { endSession } from '../session/Session';
import { SessionCache } from '../session/SessionCache';
import { prefetchPushedIssue } from './prefetchPushedIssue';

const PUSH = { kind: 'issuePublished', circleId: 'home', issueId: 'first' };

function createServicesWithIssue() {
  const services = createTestServices();
  const photos = ['front', 'second'].map((key) => ({ key, width: 1600, height: 1200 }));
  putIssue(services, {}, { lead: createStory({ id: 'lead', headline: 'Cat Found', photos }) });
  servePhotos(services);
  return services;
}

/** Returns what the phone has stored when the app starts after `push`. */
async function restartAfterPush(push) {
  const services = createServicesWithIssue();
  await prefetchPushedIssue(services, new SessionCache(services), push);
  return loadIssueSession(services);
}

it('stores the published issue', async () => {
  const { issues } = await restartAfterPush(PUSH);

  expect(issues.storage.getRecord('first')).toBeDefined();
});

it("stores only the front page's main photo", async () => {
  const { photos } = await restartAfterPush(PUSH);

  expect(await photos.listPhotos()).toMatchObject([{ key: 'front' }]);
});

it('stores nothing for a reminder', async () => {
  const { issues } = await restartAfterPush({ ...PUSH, kind: 'reminder' });

  expect(issues.storage.listRecords()).toEqual([]);
});

describe('a sign-out', () => {
  let services, sessions, signOut;

  beforeEach(async () => {
    services = createServicesWithIssue();
    sessions = new SessionCache(services);
    const session = await sessions.getSession('anna');
    signOut = () => endSession(services, session);
  });

  it('during the download of the text leaves no issue on the phone', async () => {
    const getDocument = services.database.getDocument.bind(services.database);
    services.database.getDocument = async (spec) => {
      if (spec.path.includes('/parts/')) await signOut();
      return getDocument(spec);
    };

    await prefetchPushedIssue(services, sessions, PUSH);

    expect([...services.storage.entries.values()].join()).not.toContain('Cat Found');
  });

  it('during the download of the photo leaves no file on the phone', async () => {
    const download = services.files.download.bind(services.files);
    services.files.download = async (url, path) => {
      await signOut();
      await download(url, path);
    };

    await prefetchPushedIssue(services, sessions, PUSH);

    expect([...services.files.contents.keys()]).toEqual([]);
  });
});
