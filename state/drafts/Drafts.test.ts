import { ModelPostServer } from '@/test/fakes/ModelPostServer';
import { startPhone } from '@/test/support/ModelPhone';

let server;
let phone;

const getDraft = () => phone.drafts.store.findDraft('draft');

beforeEach(async () => {
  jest.useFakeTimers();
  server = new ModelPostServer();
  phone = await startPhone(server);
});

afterEach(() => jest.useRealTimers());

describe('on the phone', () => {
  it('restores text and photos after a process death', async () => {
    phone.setOnline(false);
    await phone.writeDraft('Sheep');
    await phone.addPhoto('draft', 'file:///cache/a.jpg');

    await phone.restart();

    expect(getDraft().fields.body).toBe('Sheep');
    await expect(phone.drafts.loadPhoto('draft', getDraft().photos[0].id)).resolves.toMatch(
      /users\/anna\/drafts\/draft\//,
    );
  });

  it('stores no absolute URI of a photo', async () => {
    await phone.writeDraft('Sheep');

    await phone.addPhoto('draft', 'file:///cache/a.jpg');

    expect([...phone.storage.entries.values()].join()).not.toContain('file:');
  });

  it('reports a failed save', async () => {
    phone.storage.setItem = () => Promise.reject(new Error('database or disk is full'));

    await phone.writeDraft('Sheep');

    expect(phone.drafts.store.state.getState().activities.draft.saveError.code).toBe('storageFull');
  });

  it('evicts a cached issue to save a draft', async () => {
    const setItem = jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Full'));
    phone.evictCacheEntry = async () => {
      setItem.mockRestore();
      return true;
    };

    await phone.writeDraft('Sheep');
    await phone.restart();

    expect(getDraft().fields.body).toBe('Sheep');
  });

  it('sends a draft that the phone cannot save', async () => {
    phone.storage.setItem = () => Promise.reject(new Error('database or disk is full'));

    await phone.writeDraft('Sheep');
    await phone.settle();

    expect(server.listStatusesAndBodies()).toEqual([['draft', 'Sheep']]);
  });

  it('keeps text over the limit uncut and unsent', async () => {
    await phone.writeDraft('a'.repeat(3001));
    await phone.settle();
    await phone.restart();

    expect(getDraft().fields.body).toHaveLength(3001);
    expect(server.listStatusesAndBodies()).toEqual([]);
  });

  it('discards a blank draft when it is closed', async () => {
    await phone.writeDraft(' \n');

    await phone.drafts.closeDraft('draft');

    expect(phone.storage.entries.size).toBe(0);
  });

  it('keeps text that arrives after a synced blank draft was closed', async () => {
    await phone.writeDraft('Sheep');
    await phone.settle();
    await phone.writeDraft('');
    await phone.drafts.closeDraft('draft');

    await phone.drafts.editFields('draft', { body: 'Dictated' });
    await phone.settle();

    expect(server.listStatusesAndBodies()).toEqual([['draft', 'Dictated']]);
  });

  it('keeps photos that are still being encoded when the composer closes', async () => {
    await phone.settle();
    phone.drafts.openDraft('draft', 'home');

    await phone.drafts.pickPhotos('draft', async () => {
      await phone.drafts.closeDraft('draft');
      return { status: 'picked', photos: [{ uri: 'a' }], unreadableCount: 0 };
    });

    expect(getDraft().photos).toHaveLength(1);
  });

  it('reorders photos', async () => {
    await phone.writeDraft('Sheep');
    for (const uri of ['a', 'b', 'c']) await phone.addPhoto('draft', uri);

    await phone.drafts.movePhoto('draft', getDraft().photos[2].id, 0);
    await phone.settle();

    const { photoKeys } = server.listPosts()[0];
    expect(photoKeys.map((key) => server.photos.get(key).content)).toEqual(['c', 'a', 'b']);
  });

  it('counts only drafts that the server lacks as unsent', async () => {
    await phone.submitPost('Sheep');
    phone.setOnline(false);

    await phone.writeDraft('Goats', 'second');

    expect(phone.drafts.countUnsentDrafts()).toBe(1);
  });

  it('rejects the 21st submission with postLimit', async () => {
    for (let index = 0; index < 20; index++) {
      await phone.writeDraft('Sheep', `post${index}`);
      await phone.drafts.submitDraft(`post${index}`);
    }
    await phone.writeDraft('Goats');

    await expect(phone.drafts.submitDraft('draft')).rejects.toMatchObject({
      code: 'postLimit',
      params: { limit: 20 },
    });
  });
});
