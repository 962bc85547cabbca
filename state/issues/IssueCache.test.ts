import { createSection, createPhoto } from '@/test/support/createFullIssue';
import { createStory } from '@inkfold/core/issue/createIssueContent';
import { waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { loadIssueSession, openIssue, putIssue, servePhotos } from '@/test/support/issueData';

function createLead(photoKey, body = 'Found at last.') {
  return createStory({ id: photoKey, headline: 'Cat', body, photos: [createPhoto(photoKey)] });
}

function listPhotoKeys(services) {
  return [...services.files.contents.keys()]
    .map((path) => /([^/.]+)\.\d+\.jpg$/.exec(path)[1])
    .sort();
}

function listStoredIds(session) {
  return session.issues.storage.listRecords().map(({ issue }) => issue.id);
}

async function openAndSave(session, issueId) {
  await openIssue(session, issueId);
  await waitFor(() => expect(session.issues.storage.getRecord(issueId).hasAllPhotos).toBe(true));
}

describe('IssueCache', () => {
  let services;
  beforeEach(() => {
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => now++);
    services = createTestServices();
    servePhotos(services);
    for (const [index, id] of ['first', 'second', 'third'].entries()) {
      putIssue(services, { id, number: index + 1 }, { lead: createLead(`${id}-photo`) });
    }
  });
  afterEach(() => jest.restoreAllMocks());

  it('opens an issue of 150 full-length posts with 2 document reads', async () => {
    const stories = Array.from({ length: 150 }, (_, index) =>
      createLead(`p${index}`, 'x'.repeat(3000)),
    );
    putIssue(services, { id: 'large' }, { sections: [createSection('stories', stories)] });
    const readDocument = jest.spyOn(services.database, 'readDocument');

    await openIssue(await loadIssueSession(services), 'large');

    expect(readDocument).toHaveBeenCalledTimes(2);
  });

  it('opens a stored issue with 1 document read', async () => {
    await openAndSave(await loadIssueSession(services), 'first');
    const readDocument = jest.spyOn(services.database, 'readDocument');

    await openAndSave(await loadIssueSession(services), 'first');

    expect(readDocument).toHaveBeenCalledTimes(1);
  });

  it('delivers the text while getMediaUrls is pending', async () => {
    services.backend.handlers.getMediaUrls = () => new Promise(() => {});

    const { content } = await openIssue(await loadIssueSession(services), 'first');

    expect(content.lead.body).toBe('Found at last.');
  });

  it('delivers text and photos after a restart without a connection', async () => {
    await openAndSave(await loadIssueSession(services), 'first');
    services.connectivity.setOnline(false);
    const session = await loadIssueSession(services);

    const { content } = await openIssue(session, 'first');

    expect(await session.photos.getUri('home', content.lead.photos[0].key, 1600)).toMatch(
      /first-photo\.1040/,
    );
  });

  it('stores an issue over 2 MB in entries under 1 MB', async () => {
    putIssue(services, { id: 'large' }, { lead: createLead('cat', 'x'.repeat(2_200_000)) });
    await openAndSave(await loadIssueSession(services), 'large');
    services.connectivity.setOnline(false);

    const { content } = await openIssue(await loadIssueSession(services), 'large');

    expect(content.lead.body).toHaveLength(2_200_000);
    expect(
      [...services.storage.entries.values()].filter((value) => value.length > 1_000_000),
    ).toEqual([]);
  });

  it('downloads an issue again if a stored part is missing', async () => {
    await openAndSave(await loadIssueSession(services), 'first');
    await services.storage.multiRemove(
      (await services.storage.getAllKeys()).filter((key) => key.includes('/parts/')),
    );

    const { content } = await openIssue(await loadIssueSession(services), 'first');

    expect(content.lead.body).toBe('Found at last.');
  });

  it.each([
    ['characterCount', { characterCount: 2_000, photoByteCount: Infinity }],
    ['photoByteCount', { characterCount: Infinity, photoByteCount: 70 }],
  ])('evicts the least recently opened issue and its photo above %s', async (_name, limits) => {
    const session = await loadIssueSession(services, limits);

    for (const issueId of ['first', 'second', 'first', 'third'])
      await openAndSave(session, issueId);

    await waitFor(() => expect(listPhotoKeys(services)).toEqual(['first-photo', 'third-photo']));
    expect(listStoredIds(session)).toEqual(['first', 'third']);
  });

  it('keeps a photo that another stored issue prints', async () => {
    putIssue(services, { id: 'second' }, { logo: createPhoto('first-photo') });
    const session = await loadIssueSession(services);
    for (const issueId of ['first', 'second']) await openAndSave(session, issueId);

    await session.issues.evictOldestIssue();

    expect(listPhotoKeys(services)).toEqual(['first-photo']);
  });

  it('leaves drafts and their photos when everything is evicted', async () => {
    await services.storage.setItem('users/anna/drafts/one', 'Dear all');
    await services.files.copyFrom('picked', 'users/anna/drafts/one/draft-photo.1600.jpg');
    const session = await loadIssueSession(services, { characterCount: 0, photoByteCount: 0 });
    await openAndSave(session, 'first');

    const results = [
      await session.issues.evictOldestIssue(),
      await session.issues.evictOldestIssue(),
    ];

    expect(results).toEqual([true, false]);
    expect(await services.storage.getAllKeys()).toEqual(['users/anna/drafts/one']);
    expect(listPhotoKeys(services)).toEqual(['draft-photo']);
  });

  it('evicts an older issue when the storage quota rejects a write', async () => {
    const session = await loadIssueSession(services);
    await openAndSave(session, 'first');
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await openAndSave(session, 'second');

    expect(listStoredIds(session)).toEqual(['second']);
  });

  it('delivers an issue that cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    const session = await loadIssueSession(services);

    const { content } = await openIssue(session, 'first');

    expect(content.lead.body).toBe('Found at last.');
    expect(listStoredIds(session)).toEqual([]);
  });

  it('delivers a raised revision to an open issue', async () => {
    const { issues } = await loadIssueSession(services);
    const onValue = jest.fn();
    issues.watchIssue('first', { onValue, onError: jest.fn() });
    await waitFor(() => expect(onValue).toHaveBeenCalled());

    putIssue(services, { id: 'first', revision: 2 }, { lead: null });

    await waitFor(() => expect(onValue.mock.lastCall[0].content.lead).toBeNull());
  });
});
