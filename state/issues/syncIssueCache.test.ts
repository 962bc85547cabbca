import { waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { LEAD_STORY } from '@/test/support/createFullIssue';
import { loadIssueSession, openIssue, putIssue, servePhotos } from '@/test/support/issueData';

import { syncIssueCache } from './syncIssueCache';

function createCircle(contentRevision, number = 1) {
  return { id: 'home', contentRevision, latestIssue: { number } };
}

describe('syncIssueCache', () => {
  let services;
  let session;
  beforeEach(async () => {
    services = createTestServices();
    servePhotos(services);
    putIssue(services, {}, { lead: LEAD_STORY });
    session = await loadIssueSession(services);
    await openIssue(session, 'first');
    await waitFor(() => expect(session.issues.storage.getRecord('first').hasAllPhotos).toBe(true));
    await syncIssueCache(services, session, createCircle(1));
  });

  it('erases the text and photo of a removed post from an issue that is not reopened', async () => {
    putIssue(services, { revision: 2 }, { lead: null });

    await syncIssueCache(services, session, createCircle(2));

    expect([...services.storage.entries.values()].join()).not.toContain('Airing Cupboard');
    expect(services.files.contents.size).toBe(0);
  });

  it('erases a stored issue whose next revision has a later schemaVersion', async () => {
    putIssue(services, { revision: 2, schemaVersion: 99 }, { lead: null });

    await syncIssueCache(services, session, createCircle(2));

    expect([...services.storage.entries.values()].join()).not.toContain('Airing Cupboard');
  });

  it('replaces the stored text of a corrected post in an issue that is not reopened', async () => {
    const lead = { ...LEAD_STORY, headline: 'Cat Found in Attic', correctedAt: 1 };
    putIssue(services, { revision: 2 }, { lead });
    await syncIssueCache(services, session, createCircle(2));
    services.connectivity.setOnline(false);

    const { content } = await openIssue(await loadIssueSession(services), 'first');

    expect(content.lead).toMatchObject({ headline: 'Cat Found in Attic', correctedAt: 1 });
    expect([...services.storage.entries.values()].join()).not.toContain(LEAD_STORY.headline);
  });

  it('keeps the revised issue readable offline', async () => {
    putIssue(services, { revision: 2 }, { lead: null });
    await syncIssueCache(services, session, createCircle(2));
    services.connectivity.setOnline(false);

    const { issue } = await openIssue(await loadIssueSession(services), 'first');

    expect(issue.revision).toBe(2);
  });

  it('deletes the thumbnail of a removed cover whose issue is not stored', async () => {
    await session.photos.getPhoto('home', 'removed-cover', 520);

    await syncIssueCache(services, session, createCircle(2));

    expect([...services.files.contents.keys()].join()).not.toContain('removed-cover');
  });

  it('applies a removal at the next run after a failed one', async () => {
    putIssue(services, { revision: 2 }, { lead: null });
    services.connectivity.setOnline(false);
    await expect(syncIssueCache(services, session, createCircle(2))).rejects.toMatchObject({
      code: 'offline',
    });
    services.connectivity.setOnline(true);

    await syncIssueCache(services, session, createCircle(2));

    expect(session.issues.storage.getRecord('first').issue.revision).toBe(2);
  });

  it('reads no document after a publication', async () => {
    const readDocument = jest.spyOn(services.database, 'readDocument');

    await syncIssueCache(services, session, createCircle(2, 2));

    expect(readDocument).not.toHaveBeenCalled();
  });

  it('resumes an interrupted photo download', async () => {
    const { issue } = session.issues.storage.getRecord('first');
    await session.issues.storage.updateRecord(issue, { hasAllPhotos: false });
    services.files.contents.clear();

    await syncIssueCache(services, session, createCircle(1));

    expect(services.files.contents.size).toBe(1);
  });
});

describe('a removal during a prefetch', () => {
  let services;
  let session;
  beforeEach(async () => {
    services = createTestServices();
    servePhotos(services);
    putIssue(services, {}, { lead: LEAD_STORY });
    session = await loadIssueSession(services);
    await syncIssueCache(services, session, createCircle(1));
  });

  function removeLead() {
    putIssue(services, { revision: 2 }, { lead: null });
    return syncIssueCache(services, session, createCircle(2));
  }

  it('of the text leaves no removed text on the phone', async () => {
    const getDocument = services.database.getDocument.bind(services.database);
    let removal;
    services.database.getDocument = async (spec) => {
      const document = await getDocument(spec);
      if (spec.path.includes('/parts/')) removal ??= removeLead();
      return document;
    };

    await session.issues.prefetchIssue('first');
    await removal;

    expect([...services.storage.entries.values()].join()).not.toContain('Airing Cupboard');
  });

  it('of the photo leaves no file on the phone', async () => {
    const download = services.files.download.bind(services.files);
    services.files.download = async (url, path) => {
      await removeLead();
      await download(url, path);
    };

    await session.issues.prefetchIssue('first');

    expect([...services.files.contents.keys()]).toEqual([]);
  });
});
