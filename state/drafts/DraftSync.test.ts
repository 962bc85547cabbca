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

describe('sending', () => {
  it('creates one post when a submit is retried after a timeout', async () => {
    await phone.writeDraft('Sheep');
    await phone.drafts.submitDraft('draft');
    await jest.advanceTimersByTimeAsync(0);

    phone.finishRequest('responseLost');
    await phone.settle();

    expect(server.listStatusesAndBodies()).toEqual([['submitted', 'Sheep']]);
  });

  it('keeps a post submitted when a queued draft save arrives late', async () => {
    await phone.writeDraft('Sheep');
    await jest.advanceTimersByTimeAsync(2000);
    phone.finishRequest('delayed');
    await phone.submitPost('Sheep and goats');

    phone.deliverLateRequest();

    expect(server.listStatusesAndBodies()).toEqual([['submitted', 'Sheep and goats']]);
  });

  it('resends only the photo that is missing', async () => {
    await phone.writeDraft('Sheep');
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

  it('does not submit a post whose photo upload was rejected', async () => {
    server.uploadErrorCode = 'photoUnreadable';
    await phone.writeDraft('Sheep');
    await phone.addPhoto('draft', 'a');

    await phone.submitPost('Sheep');

    expect(server.listStatusesAndBodies()).toEqual([]);
    expect(getDraft()).toMatchObject({
      refusal: { code: 'photoUnreadable' },
      photos: [{ status: 'refused' }],
    });
  });

  it('does not send the edit of a submitted post while the composer is open', async () => {
    await phone.submitPost('Sheep');

    await phone.writeDraft('Sheep and go');
    await phone.settle();

    expect(server.listStatusesAndBodies()).toEqual([['submitted', 'Sheep']]);
  });

  it('keeps holding the edit of a submitted post when the composer closes', async () => {
    await phone.submitPost('Sheep');

    await phone.writeDraft('x');
    await phone.drafts.closeDraft('draft');
    await phone.settle();

    expect(server.listStatusesAndBodies()).toEqual([['submitted', 'Sheep']]);
  });

  it('sends the edit of a submitted post on submitDraft', async () => {
    await phone.submitPost('Sheep');

    await phone.submitPost('Sheep and goats');

    expect(server.listStatusesAndBodies()).toEqual([['submitted', 'Sheep and goats']]);
  });

  it('restores the submitted text and photos on discardChanges after a restart', async () => {
    await phone.writeDraft('Sheep');
    await phone.addPhoto('draft', 'a');
    await phone.submitPost('Sheep');
    const { fields, photos } = getDraft();
    await phone.writeDraft('x');
    await phone.drafts.removePhoto('draft', photos[0].id);
    await phone.restart();

    await phone.drafts.discardChanges('draft');

    expect(getDraft()).toMatchObject({ fields, photos, intent: 'submit', isDirty: false });
  });

  it('sends a post that was submitted offline after a later edit is discarded', async () => {
    phone.setOnline(false);
    await phone.submitPost('Sheep');
    await phone.writeDraft('x');

    await phone.drafts.discardChanges('draft');
    phone.setOnline(true);
    await phone.settle();

    expect(server.listStatusesAndBodies()).toEqual([['submitted', 'Sheep']]);
  });

  it('submits a post while the photo upload of another hangs', async () => {
    await phone.writeDraft('Goats', 'second');
    await phone.addPhoto('second', 'a');
    await jest.advanceTimersByTimeAsync(0);
    const [hangingUpload] = phone.requests.splice(0);

    await phone.submitPost('Sheep');

    expect(hangingUpload).toBeDefined();
    expect(server.listStatusesAndBodies()).toEqual([['submitted', 'Sheep']]);
  });

  it('sets writtenAt to the time at which the draft was begun', async () => {
    const startTime = Date.now();

    await phone.submitPost('Sheep');

    expect(server.listPosts()[0].writtenAt).toBe(startTime);
  });

  it.each([
    ['withdrawDraft', ['draft', 'Sheep']],
    ['deleteDraft', ['deleted', '']],
  ])('takes a submitted post out of the issue with %s', async (action, expectedPost) => {
    await phone.submitPost('Sheep');

    await phone.drafts[action]('draft');
    await phone.settle();

    expect(server.listStatusesAndBodies()).toEqual([expectedPost]);
  });

  it('submits without a team that has been deleted', async () => {
    phone.drafts.openDraft('draft', 'home', { teamId: 'juniors' });

    await phone.submitPost('Sheep');

    expect(server.listPosts()).toMatchObject([{ status: 'submitted', teamId: null }]);
  });

  it('removes a lone surrogate, which Firestore rejects', async () => {
    await phone.submitPost('Sheep \ud83d');

    expect(server.listStatusesAndBodies()).toEqual([['submitted', 'Sheep ']]);
  });
});

it('reads no tombstone with the listener on own posts', async () => {
  await phone.submitPost('Sheep');
  await phone.drafts.deleteDraft('draft');
  await phone.settle();

  expect(server.listStatusesAndBodies()).toEqual([['deleted', '']]);
  expect(server.queryPosts(phone.querySpec)).toEqual([]);
});
