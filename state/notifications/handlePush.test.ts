import { DAY_MS } from '@inkfold/core/time/durations';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle } from '@/test/support/appData';
import { putBlock } from '@/test/support/blocks';
import { createLatestIssue } from '@/test/support/latestIssue';
import { putReport } from '@/test/support/putReport';

import { loadDeviceStore } from '../session/deviceStore';
import { endSession } from '../session/Session';
import { SessionCache } from '../session/SessionCache';
import { handlePush } from './handlePush';

const PUSH = { kind: 'issuePublished', circleId: 'home', issueId: 'twelve' };
const PHOTO = { key: 'cat', width: 1600, height: 1200 };

function createServices(issueFields = {}) {
  const services = createTestServices();
  putCircle(services, {
    openIssue: { id: 'open', publishAt: Date.parse('2027-01-10T08:00Z') },
    latestIssue: createLatestIssue({ cover: { photo: PHOTO }, ...issueFields }),
  });
  services.backend.handlers.getMediaUrls = () => ({
    photos: [{ key: 'cat', status: 'available', url: 'photo' }],
  });
  return services;
}

async function getContentAfterPush(services) {
  await handlePush(services, new SessionCache(services), PUSH);
  return services.homeWidget.setContent.mock.lastCall?.[0];
}

it('puts the published issue into the widget', async () => {
  expect(await getContentAfterPush(createServices())).toEqual({
    masthead: 'Home Times',
    styleId: 'classic',
    issueNumber: 'No. 12',
    dueIssue: {
      publishAt: Date.parse('2027-01-10T08:00Z'),
      issueNumber: 'No. 13',
      headline: 'A new issue is due. Tap to look.',
      url: 'inkfold://',
    },
    headline: 'Cat Found',
    nextPublication: 'Next: Sunday, 09:00',
    photoBase64: 'cGhvdG8=',
    url: 'inkfold://issue/home/twelve',
  });
});

it("uses the app's chosen language", async () => {
  const services = createServices({ cover: { headline: null } });
  (await loadDeviceStore(services.storage)).setState({ language: 'de' });
  expect(await getContentAfterPush(services)).toMatchObject({
    issueNumber: 'Nr. 12',
    headline: 'Eine ruhige Woche',
  });
});

it('updates the text when the photo download fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const services = createServices();
  delete services.backend.handlers.getMediaUrls;
  expect(await getContentAfterPush(services)).toMatchObject({
    headline: 'Cat Found',
    photoBase64: '',
  });
});

it('omits the headline and photo of a lead that the user has reported', async () => {
  const services = createServices({ cover: { postId: 'lead', photo: PHOTO } });
  putReport(services, 'lead');
  expect(await getContentAfterPush(services)).toMatchObject({
    headline: 'News from the Week',
    photoBase64: '',
  });
});

it('omits the headline and photo of a lead by a blocked member', async () => {
  const services = createServices({ cover: { postId: 'lead', authorId: 'ben', photo: PHOTO } });
  putBlock(services, 'ben');
  expect(await getContentAfterPush(services)).toMatchObject({
    headline: 'News from the Week',
    photoBase64: '',
  });
});

it.each([
  ['serious', 'This issue has serious news.'],
  ['quiet', 'News from the week'],
])('replaces the headline and photo of a cover with the tone %s', async (tone, headline) => {
  const services = createServices({ cover: { tone, photo: PHOTO } });
  expect(await getContentAfterPush(services)).toMatchObject({ headline, photoBase64: '' });
});

it('omits an expired photo', async () => {
  const services = createServices({ publishAt: Date.now() - 91 * DAY_MS });
  expect((await getContentAfterPush(services)).photoBase64).toBe('');
});

it('does not update the widget if the user signs out during the download', async () => {
  const services = createServices();
  services.backend.handlers.getMediaUrls = async () => {
    await services.auth.signOut();
    return { photos: [] };
  };
  expect(await getContentAfterPush(services)).toBeUndefined();
});

it('revokes the token when a push reaches a signed-out phone', async () => {
  const services = createTestServices(null);
  await handlePush(services, new SessionCache(services), PUSH);
  expect(services.notifications.revokeToken).toHaveBeenCalled();
});

it('leaves no photo on the phone after a sign-out during its download', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = createServices();
  const sessions = new SessionCache(services);
  const session = await sessions.getSession('anna');
  const download = services.files.download.bind(services.files);
  services.files.download = async (url, path) => {
    await endSession(services, session);
    await download(url, path);
  };

  await handlePush(services, sessions, PUSH);

  expect([...services.files.contents.keys()]).toEqual([]);
});
