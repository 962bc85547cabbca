import { ModelPostServer } from '@/test/fakes/ModelPostServer';
import { startPhone } from '@/test/support/ModelPhone';

let server;
let phone;

async function startSecondPhone() {
  const tablet = await startPhone(server);
  await tablet.settle();
  return { tablet, id: tablet.drafts.listDrafts()[0].id };
}

const getDraft = () => phone.drafts.store.findDraft('draft');

beforeEach(async () => {
  jest.useFakeTimers();
  server = new ModelPostServer();
  phone = await startPhone(server);
});

afterEach(() => jest.useRealTimers());

it('keeps both versions when two phones edit a draft', async () => {
  await phone.writeDraft('Sheep');
  await phone.settle();
  const { tablet, id } = await startSecondPhone();
  await phone.writeDraft('Sheep and goats');
  await tablet.writeDraft('Sheep and geese', id);

  await tablet.settle();
  await phone.settle();

  expect(server.listStatusesAndBodies()).toEqual([
    ['draft', 'Sheep and geese'],
    ['draft', 'Sheep and goats'],
  ]);
  expect(getDraft().forkReason).toBe('conflict');
});

it('keeps as a draft the edit of a post that another phone has deleted', async () => {
  await phone.submitPost('Sheep');
  const { tablet, id } = await startSecondPhone();
  await phone.writeDraft('Sheep and goats');
  await tablet.drafts.deleteDraft(id);
  await tablet.settle();

  await phone.drafts.submitDraft('draft');
  await phone.settle();

  expect(server.listStatusesAndBodies()).toEqual([['draft', 'Sheep and goats']]);
});

it('keeps an edit that lost the race with publication as a new draft', async () => {
  await phone.submitPost('Sheep');
  await phone.writeDraft('Sheep and goats');
  server.publishIssue();

  await phone.drafts.submitDraft('draft');
  await phone.settle();

  expect(server.listStatusesAndBodies()).toEqual([
    ['published', 'Sheep'],
    ['draft', 'Sheep and goats'],
  ]);
  expect(getDraft().forkReason).toBe('published');
});

it('withdraws a post whose held edit is too long to send', async () => {
  await phone.submitPost('Sheep');
  await phone.writeDraft('a'.repeat(3001));

  await phone.drafts.withdrawDraft('draft');
  await phone.settle();

  expect(server.listStatusesAndBodies()).toEqual([['draft', 'Sheep']]);
  expect(getDraft().fields.body).toHaveLength(3001);
});

it('withdraws a post whose new photo is refused', async () => {
  await phone.submitPost('Sheep');
  server.uploadErrorCode = 'photoUnreadable';
  await phone.addPhoto('draft', 'a');

  await phone.drafts.withdrawDraft('draft');
  await phone.settle();

  expect(server.listStatusesAndBodies()).toEqual([['draft', 'Sheep']]);
});

it('keeps the change of a wish pending between the cutoff and the publication', async () => {
  await phone.submitPost('Happy birthday');
  server.isClosed = true;
  await phone.writeDraft('Happy 80th birthday');
  await phone.drafts.submitDraft('draft');

  await phone.finishRequests(6);

  expect(phone.getStatus()).toMatchObject({ name: 'changesNotSent', issue: { isPrinted: false } });
});

it('removes a published post and its files from the phone', async () => {
  await phone.writeDraft('Sheep');
  await phone.addPhoto('draft', 'a');
  await phone.submitPost('Sheep');

  server.publishIssue();
  await phone.settle();

  expect([phone.storage.entries.size, phone.files.contents.size]).toEqual([0, 0]);
});

it.each([
  ['issueClosed', { isClosed: true }],
  ['notMember', { isMember: false }],
])('keeps the text of a post that is refused with %s', async (code, serverState) => {
  Object.assign(server, serverState);

  await phone.submitPost('Happy birthday');
  await phone.restart();

  expect(getDraft()).toMatchObject({ fields: { body: 'Happy birthday' }, refusal: { code } });
});

it('keeps a synced draft when its circle is deleted', async () => {
  await phone.writeDraft('Sheep');
  await phone.settle();
  server.isMember = false;
  server.posts.clear();

  await phone.restart();
  await phone.settle();

  expect(getDraft().fields.body).toBe('Sheep');
});
