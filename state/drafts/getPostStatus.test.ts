import { ModelPostServer } from '@/test/fakes/ModelPostServer';
import { startPhone } from '@/test/support/ModelPhone';

const OPEN_ISSUE = { isPrinted: false, number: 1 };
const PRINTED_ISSUE = { isPrinted: true, number: 1 };

let server;
let phone;

async function publishIssue() {
  server.publishIssue();
  await phone.settle();
}

async function startTablet() {
  const tablet = await startPhone(server);
  await tablet.settle();
  return { tablet, id: tablet.drafts.listDrafts()[0].id };
}

/** Leaves the tablet's version in the open issue, and the phone's as a fork. */
async function createConflict() {
  const { tablet, id } = await startTablet();
  await phone.writeDraft('Sheep and goats');
  await tablet.writeDraft('Sheep and geese', id);
  await tablet.drafts.submitDraft(id);
  await tablet.settle();
  await phone.settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new ModelPostServer();
  phone = await startPhone(server);
  await phone.submitPost('Sheep');
  phone.drafts.openDraft('draft', 'home');
});

afterEach(() => jest.useRealTimers());

it('is inIssue for a confirmed submission', () => {
  expect(phone.getStatus()).toMatchObject({ name: 'inIssue', issue: OPEN_ISSUE });
});

it('is notSent for a submission without a connection', async () => {
  phone.setOnline(false);
  await phone.writeDraft('Goats', 'second');

  await phone.drafts.submitDraft('second');

  expect(phone.getStatus('second')).toMatchObject({
    name: 'notSent',
    delivery: 'waiting',
    issue: null,
  });
});

it('is changesNotSent for a held edit, also after a restart', async () => {
  await phone.writeDraft('Goats');

  await phone.restart();
  await phone.settle();

  expect(phone.getStatus()).toMatchObject({ name: 'changesNotSent', issue: OPEN_ISSUE });
});

it('is inIssue again when an edit is typed back', async () => {
  await phone.writeDraft('Sheeps');

  await phone.writeDraft('Sheep');

  expect(phone.getStatus().name).toBe('inIssue');
});

it('is printed for an open draft after the publication', async () => {
  await publishIssue();

  expect(phone.getStatus()).toMatchObject({ name: 'printed', issue: PRINTED_ISSUE });
});

it('is draft for an open post that a publication has claimed and then returned', async () => {
  await publishIssue();

  server.returnPostsToDraft();
  await phone.settle();

  expect(phone.getStatus()).toMatchObject({ name: 'draft', issue: null });
});

it('names no issue between a publication and the reading of the post', () => {
  server.publishIssue();

  phone.deliverSnapshot();

  expect(phone.getStatus()).toMatchObject({ name: 'checking', issue: null });
});

it('has no issue number for a post in an issue before the latest', async () => {
  await publishIssue();

  await publishIssue();

  expect(phone.getStatus().issue).toEqual({ isPrinted: true, number: null });
});

it('removes a printed draft when its composer closes', async () => {
  await publishIssue();

  await phone.drafts.closeDraft('draft');

  expect(phone.drafts.store.listDrafts()).toEqual([]);
});

it('is forked for a held edit after the publication', async () => {
  await phone.writeDraft('Goats');

  await publishIssue();

  expect(phone.getStatus()).toMatchObject({
    name: 'forked',
    forkReason: 'published',
    issue: PRINTED_ISSUE,
  });
});

it('is forked for text that is added to a printed post', async () => {
  await publishIssue();

  await phone.writeDraft('Sheep and goats');
  await phone.settle();

  expect(phone.getStatus()).toMatchObject({ name: 'forked', issue: PRINTED_ISSUE });
});

it.each([
  ['deleteDraft', 'deletionNotSent'],
  ['withdrawDraft', 'withdrawalNotSent'],
])('after %s without a connection is %s', async (action, expectedName) => {
  phone.setOnline(false);

  await phone.drafts[action]('draft');

  expect(phone.getStatus()).toMatchObject({ name: expectedName, issue: OPEN_ISSUE });
});

it.each(['deleteDraft', 'withdrawDraft'])(
  'is removalTooLate if the publication precedes %s, also after a restart',
  async (action) => {
    phone.setOnline(false);
    await phone.drafts[action]('draft');
    server.publishIssue();
    phone.setOnline(true);
    await phone.settle();

    await phone.restart();
    await phone.settle();

    expect(phone.getStatus()).toMatchObject({ name: 'removalTooLate', issue: PRINTED_ISSUE });
  },
);

it('names no issue for an open draft that another phone has deleted', async () => {
  const { tablet, id } = await startTablet();
  await tablet.drafts.deleteDraft(id);
  await tablet.settle();

  await phone.settle();

  expect(phone.getStatus()).toMatchObject({ forkReason: 'withdrawn', issue: null });
});

describe('a conflict between two phones', () => {
  it('names the issue of the other version', async () => {
    await createConflict();

    expect(phone.getStatus()).toMatchObject({
      name: 'forked',
      forkReason: 'conflict',
      issue: OPEN_ISSUE,
    });
  });

  it('follows the other version into print', async () => {
    await createConflict();

    await publishIssue();

    expect(phone.getStatus().issue).toEqual(PRINTED_ISSUE);
  });

  it('leaves one submitted post after replaceOrigin', async () => {
    await createConflict();
    await phone.addPhoto('draft', 'a');

    await phone.drafts.replaceOrigin('draft');
    await phone.settle();

    expect(server.listStatusesAndBodies()).toEqual([
      ['submitted', 'Sheep and goats'],
      ['deleted', ''],
    ]);
    expect(server.listPhotoContents(server.listPosts()[0])).toHaveLength(1);
  });
});
