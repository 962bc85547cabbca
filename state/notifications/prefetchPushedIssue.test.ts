import { createStory } from '@inkfold/core/issue/createIssueContent';

import { createTestServices } from '@/test/fakes/createTestServices';
import { loadIssueSession, putIssue, servePhotos } from '@/test/support/issueData';

import { SessionCache } from '../session/SessionCache';
import { prefetchPushedIssue } from './prefetchPushedIssue';

const PUSH = { kind: 'issuePublished', circleId: 'home', issueId: 'first' };

/** Returns what the phone has stored when the app starts after `push`. */
async function restartAfterPush(push) {
  const services = createTestServices();
  const photos = ['front', 'second'].map((key) => ({ key, width: 1600, height: 1200 }));
  putIssue(services, {}, { lead: createStory({ id: 'lead', headline: 'Cat Found', photos }) });
  servePhotos(services);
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
