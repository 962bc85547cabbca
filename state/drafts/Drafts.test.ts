import { ModelPostServer } from '@/test/fakes/ModelPostServer';
import { startPhone } from '@/test/support/ModelPhone';

let server;
let phone;

async function writeDraft(body, id = 'draft', author = phone) {
  author.drafts.openDraft(id, 'home');
  await author.drafts.editFields(id, { body });
}

async function submitPost(body) {
  await writeDraft(body);
  await phone.drafts.submitDraft('draft');
  await phone.drafts.closeDraft('draft');
  await phone.settle();
}

async function startSecondPhone() {
  const tablet = await startPhone(server);
  await tablet.settle();
  return { tablet, id: tablet.drafts.listDrafts()[0].id };
}

const listStoredPosts = () => server.listPosts().map(({ status, body }) => [status, body]);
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
    await writeDraft('Sheep');
    await phone.addPhoto('draft', 'file:///cache/a.jpg');

    await phone.restart();

    expect(getDraft().fields.body).toBe('Sheep');
    await expect(phone.drafts.loadPhoto('draft', getDraft().photos[0].id)).resolves.toMatch(
      /users\/anna\/drafts\/draft\//,
    );
  });

  it('stores no absolute URI of a photo', async () => {
    await writeDraft('Sheep');

    await phone.addPhoto('draft', 'file:///cache/a.jpg');

    expect([...phone.storage.entries.values()].join()).not.toContain('file:');
  });

  it('reports a failed save', async () => {
    phone.storage.setItem = () => Promise.reject(new Error('database or disk is full'));

    await writeDraft('Sheep');

    expect(phone.drafts.store.state.getState().activities.draft.saveError.code).toBe('storageFull');
  });

  it('evicts a cached issue to save a draft', async () => {
    const setItem = jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Full'));
    phone.evictCacheEntry = async () => {
      setItem.mockRestore();
      return true;
    };

    await writeDraft('Sheep');
    await phone.restart();

    expect(getDraft().fields.body).toBe('Sheep');
  });

  it('sends a draft that the phone cannot save', async () => {
    phone.storage.setItem = () => Promise.reject(new Error('database or disk is full'));

    await writeDraft('Sheep');
    await phone.settle();

    expect(listStoredPosts()).toEqual([['draft', 'Sheep']]);
  });

  it('keeps text over the limit uncut and unsent', async () => {
    await writeDraft('a'.repeat(3001));
    await phone.settle();
    await phone.restart();

    expect(getDraft().fields.body).toHaveLength(3001);
    expect(listStoredPosts()).toEqual([]);
  });

  it('discards a blank draft when it is closed', async () => {
    await writeDraft(' \n');

    await phone.drafts.closeDraft('draft');

    expect(phone.storage.entries.size).toBe(0);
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
    await writeDraft('Sheep');
    for (const uri of ['a', 'b', 'c']) await phone.addPhoto('draft', uri);

    await phone.drafts.movePhoto('draft', getDraft().photos[2].id, 0);
    await phone.settle();

    const { photoKeys } = server.listPosts()[0];
    expect(photoKeys.map((key) => server.photos.get(key).content)).toEqual(['c', 'a', 'b']);
  });

  it('counts only drafts that the server lacks as unsent', async () => {
    await submitPost('Sheep');
    phone.setOnline(false);

    await writeDraft('Goats', 'second');

    expect(phone.drafts.countUnsentDrafts()).toBe(1);
  });

  it('rejects the 21st submission with postLimit', async () => {
    for (let index = 0; index < 20; index++) {
      await writeDraft('Sheep', `post${index}`);
      await phone.drafts.submitDraft(`post${index}`);
    }
    await writeDraft('Goats');

    await expect(phone.drafts.submitDraft('draft')).rejects.toMatchObject({
      code: 'postLimit',
      params: { limit: 20 },
    });
  });
});

describe('sending', () => {
  it('creates one post when a submit is retried after a timeout', async () => {
    await writeDraft('Sheep');
    await phone.drafts.submitDraft('draft');
    await jest.advanceTimersByTimeAsync(0);

    phone.finishRequest('responseLost');
    await phone.settle();

    expect(listStoredPosts()).toEqual([['submitted', 'Sheep']]);
  });

  it('keeps a post submitted when a queued draft save arrives late', async () => {
    await writeDraft('Sheep');
    await jest.advanceTimersByTimeAsync(2000);
    phone.finishRequest('delayed');
    await submitPost('Sheep and goats');

    phone.deliverLateRequest();

    expect(listStoredPosts()).toEqual([['submitted', 'Sheep and goats']]);
  });

  it('resends only the photo that is missing', async () => {
    await writeDraft('Sheep');
    await phone.addPhoto('draft', 'a');
    await phone.addPhoto('draft', 'b');
    await jest.advanceTimersByTimeAsync(0);
    phone.finishRequest();
    await jest.advanceTimersByTimeAsync(0);
    phone.finishRequest('delayed');

    await phone.restart();
    await phone.settle();

    expect(server.uploadedKeys).toEqual(getDraft().photos.map(({ key }) => key));
  });

  it('does not submit a post whose photo was refused', async () => {
    server.uploadRefusal = 'photoUnreadable';
    await writeDraft('Sheep');
    await phone.addPhoto('draft', 'a');

    await submitPost('Sheep');

    expect(listStoredPosts()).toEqual([]);
    expect(getDraft()).toMatchObject({
      refusal: { code: 'photoUnreadable' },
      photos: [{ status: 'refused' }],
    });
  });

  it('holds back the edit of a submitted post while the composer is open', async () => {
    await submitPost('Sheep');

    await writeDraft('Sheep and go');
    await phone.settle();

    expect(listStoredPosts()).toEqual([['submitted', 'Sheep']]);
  });

  it('sends the edit of a submitted post when the composer closes', async () => {
    await submitPost('Sheep');

    await writeDraft('Sheep and goats');
    await phone.drafts.closeDraft('draft');
    await phone.settle();

    expect(listStoredPosts()).toEqual([['submitted', 'Sheep and goats']]);
  });

  it.each([
    ['withdrawDraft', ['draft', 'Sheep']],
    ['deleteDraft', ['deleted', '']],
  ])('takes a submitted post out of the issue with %s', async (action, expectedPost) => {
    await submitPost('Sheep');

    await phone.drafts[action]('draft');
    await phone.settle();

    expect(listStoredPosts()).toEqual([expectedPost]);
  });

  it('submits without a team that has been deleted', async () => {
    phone.drafts.openDraft('draft', 'home', { teamId: 'juniors' });

    await submitPost('Sheep');

    expect(server.listPosts()).toMatchObject([{ status: 'submitted', teamId: null }]);
  });

  it('removes a lone surrogate, which Firestore rejects', async () => {
    await submitPost('Sheep \ud83d');

    expect(listStoredPosts()).toEqual([['submitted', 'Sheep ']]);
  });
});

describe('races', () => {
  it('keeps both versions when two phones edit a draft', async () => {
    await writeDraft('Sheep');
    await phone.settle();
    const { tablet, id } = await startSecondPhone();
    await writeDraft('Sheep and goats');
    await writeDraft('Sheep and geese', id, tablet);

    await tablet.settle();
    await phone.settle();

    expect(listStoredPosts()).toEqual([
      ['draft', 'Sheep and geese'],
      ['draft', 'Sheep and goats'],
    ]);
    expect(getDraft().forkReason).toBe('conflict');
  });

  it('keeps as a draft the edit of a post that another phone has deleted', async () => {
    await submitPost('Sheep');
    const { tablet, id } = await startSecondPhone();
    await writeDraft('Sheep and goats');
    await tablet.drafts.deleteDraft(id);
    await tablet.settle();

    await phone.drafts.closeDraft('draft');
    await phone.settle();

    expect(listStoredPosts()).toEqual([['draft', 'Sheep and goats']]);
  });

  it('keeps an edit that lost the race with publication as a new draft', async () => {
    await submitPost('Sheep');
    await writeDraft('Sheep and goats');
    server.publishIssue();

    await phone.drafts.closeDraft('draft');
    await phone.settle();

    expect(listStoredPosts()).toEqual([
      ['published', 'Sheep'],
      ['draft', 'Sheep and goats'],
    ]);
    expect(getDraft().forkReason).toBe('published');
  });

  it('removes a published post and its files from the phone', async () => {
    await writeDraft('Sheep');
    await phone.addPhoto('draft', 'a');
    await submitPost('Sheep');

    server.publishIssue();
    await phone.settle();

    expect([phone.storage.entries.size, phone.files.contents.size]).toEqual([0, 0]);
  });

  it.each([
    ['issueClosed', { isClosed: true }],
    ['notMember', { isMember: false }],
  ])('keeps the text of a post that is refused with %s', async (code, serverState) => {
    Object.assign(server, serverState);

    await submitPost('Happy birthday');
    await phone.restart();

    expect(getDraft()).toMatchObject({ fields: { body: 'Happy birthday' }, refusal: { code } });
  });

  it('keeps a synced draft when its circle is deleted', async () => {
    await writeDraft('Sheep');
    await phone.settle();
    server.isMember = false;
    server.posts.clear();

    await phone.restart();
    await phone.settle();

    expect(getDraft().fields.body).toBe('Sheep');
  });
});
