import { range } from 'es-toolkit';

import { createTestServices } from '@/test/fakes/createTestServices';

import { loadSession } from '../session/Session';
import { createSharedDrafts } from './createSharedDrafts';
import { ShareInbox } from './ShareInbox';

async function loadInbox(services, userId = 'anna') {
  const inbox = new ShareInbox(services);
  await inbox.loadContent(userId);
  return inbox;
}

async function receiveShare(share, userId = 'anna') {
  const services = createTestServices();
  const inbox = await loadInbox(services, userId);
  services.shares.sendShare(share);
  await inbox.receiveShare();
  return { services, inbox };
}

function getContent(inbox) {
  return inbox.store.getState().content;
}

function createUris(count) {
  return range(count).map((index) => `content://photos/${index}`);
}

describe('receiveShare', () => {
  it('keeps a share from before the sign-in across a restart', async () => {
    const { services } = await receiveShare({ text: 'Sheep', uris: createUris(2) }, null);
    const inbox = await loadInbox(services, 'anna');
    expect(inbox.store.getState()).toMatchObject({ isNew: true, content: { text: 'Sheep' } });
    expect(await services.files.listFiles('shareInbox')).toHaveLength(2);
  });

  it('stores a share once', async () => {
    const { inbox } = await receiveShare({ text: 'Sheep' });
    await inbox.receiveShare();
    expect(getContent(inbox).text).toBe('Sheep');
  });

  it('appends a share that arrives while the first is encoded', async () => {
    const services = createTestServices();
    const inbox = await loadInbox(services);
    services.shares.sendShare({ text: 'First', uris: createUris(1) });
    services.shares.encodeImage.mockImplementationOnce(async (image) => {
      services.shares.sendShare({ text: 'Second' });
      return image;
    });
    await Promise.all([inbox.receiveShare(), inbox.receiveShare()]);
    expect(getContent(inbox).text).toBe('First\n\nSecond');
  });

  it('counts unreadable and unsupported items, and keeps the others', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { inbox } = await receiveShare({ uris: ['corrupt', 'valid'], unsupportedCount: 2 });
    expect(getContent(inbox)).toMatchObject({ photoIds: [expect.any(String)], skippedCount: 3 });
  });

  it('leaves the share with the system if the phone is full', async () => {
    const services = createTestServices();
    const inbox = await loadInbox(services);
    jest.spyOn(services.files, 'copyFrom').mockRejectedValue(new Error('ENOSPC'));
    services.shares.sendShare({ uris: createUris(1) });
    await inbox.receiveShare();
    expect(inbox.store.getState().error.code).toBe('storageFull');
    expect(services.shares.share).not.toBeNull();
  });
});

describe('loadContent', () => {
  it.each(['ben', null])("deletes another user's share for userId %s", async (userId) => {
    const { services } = await receiveShare({ text: 'Sheep', uris: createUris(1) });
    expect(getContent(await loadInbox(services, userId))).toBeNull();
    expect(await services.files.listFiles('shareInbox')).toEqual([]);
  });
});

describe('createSharedDrafts', () => {
  async function listStoredDrafts(services) {
    const { drafts } = await loadSession(services, 'anna');
    return drafts.listDrafts().map(({ fields, photos }) => [fields.body, photos.length]);
  }

  it('divides 65 photos into three drafts, with the text in the first', async () => {
    const { services, inbox } = await receiveShare({ text: 'Sheep', uris: createUris(65) });
    await createSharedDrafts(inbox, (await loadSession(services, 'anna')).drafts, 'home', {});
    expect(await listStoredDrafts(services)).toEqual([
      ['Sheep', 30],
      ['', 30],
      ['', 5],
    ]);
  });

  it('keeps a text over the length limit whole', async () => {
    const text = 'a'.repeat(9000);
    const { services, inbox } = await receiveShare({ text });
    await createSharedDrafts(inbox, (await loadSession(services, 'anna')).drafts, 'home', {});
    expect(await listStoredDrafts(services)).toEqual([[text, 0]]);
  });

  it('empties the inbox', async () => {
    const { services, inbox } = await receiveShare({ uris: createUris(1) });
    await createSharedDrafts(inbox, (await loadSession(services, 'anna')).drafts, 'home', {});
    expect(getContent(await loadInbox(services))).toBeNull();
    expect(await services.files.listFiles('shareInbox')).toEqual([]);
  });

  it('keeps the text of a share that is appended after a failure', async () => {
    const { services, inbox } = await receiveShare({ text: 'Sheep', uris: createUris(1) });
    const { drafts } = await loadSession(services, 'anna');
    jest.spyOn(services.files, 'copyFrom').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(createSharedDrafts(inbox, drafts, 'home', {})).rejects.toThrow();
    services.shares.sendShare({ text: 'Goats' });
    await inbox.receiveShare();

    await createSharedDrafts(inbox, drafts, 'home', {});

    expect(await listStoredDrafts(services)).toContainEqual(['Sheep\n\nGoats', 1]);
  });

  it('adds each photo once when repeated after a failure', async () => {
    const { services, inbox } = await receiveShare({ uris: createUris(3) });
    const { drafts } = await loadSession(services, 'anna');
    jest
      .spyOn(services.files, 'copyFrom')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(createSharedDrafts(inbox, drafts, 'home', {})).rejects.toMatchObject({
      code: 'storageFull',
    });
    await createSharedDrafts(inbox, drafts, 'home', {});
    expect(await listStoredDrafts(services)).toEqual([['', 3]]);
  });
});
