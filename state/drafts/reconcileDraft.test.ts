import { ModelPostServer } from '@/test/fakes/ModelPostServer';
import { startPhone } from '@/test/support/ModelPhone';

import { SYNC_DELAY_MS } from './DraftSync';

let server;
let phone;

async function loseNextResponse() {
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  phone.finishRequest('responseLost');
}

/** Calls the `Drafts` method `actionName` for the only post, on a second phone. */
async function runOnSecondPhone(actionName) {
  const tablet = await startPhone(server);
  await tablet.settle();
  await tablet.drafts[actionName](tablet.drafts.listDrafts()[0].id);
  await tablet.settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new ModelPostServer();
  phone = await startPhone(server);
});

afterEach(() => jest.useRealTimers());

it('keeps the submission of another phone when a draft save is resent', async () => {
  await phone.writeDraft('Sheep');
  await loseNextResponse();
  await runOnSecondPhone('submitDraft');

  await phone.settle();

  expect(server.listStatusesAndBodies()).toEqual([['submitted', 'Sheep']]);
  expect(phone.getStatus().name).toBe('inIssue');
});

it.each(['withdrawDraft', 'deleteDraft'])(
  'does not undo %s of another phone when a submission is resent',
  async (actionName) => {
    await phone.writeDraft('Sheep');
    await phone.drafts.submitDraft('draft');
    await loseNextResponse();
    await runOnSecondPhone(actionName);

    await phone.settle();

    expect(server.listStatusesAndBodies()).toEqual([['draft', 'Sheep']]);
    expect(phone.getStatus()).toMatchObject({ name: 'forked', forkReason: 'withdrawn' });
  },
);

it('keeps the submission of another phone when a withdrawal is resent', async () => {
  await phone.submitPost('Sheep');
  await phone.drafts.withdrawDraft('draft');
  await loseNextResponse();
  await runOnSecondPhone('submitDraft');

  await phone.settle();

  expect(server.listStatusesAndBodies()).toEqual([['submitted', 'Sheep']]);
});
