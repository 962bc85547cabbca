import fc from 'fast-check';

import { ModelPostServer } from '@/test/fakes/ModelPostServer';
import { startPhone } from '@/test/support/ModelPhone';

import { isDraftSynced } from './Draft';

const SEQUENCE_COUNT = 1000;

const ACTION_WEIGHTS = {
  create: 3,
  type: 6,
  addPhoto: 3,
  submit: 4,
  withdraw: 1,
  close: 2,
  restart: 2,
  toggleConnection: 1,
  wait: 8,
  deliverRequest: 12,
  loseResponse: 3,
  delayRequest: 2,
  deliverLateRequest: 2,
  deliverSnapshot: 4,
  settle: 3,
  publish: 2,
  toggleMembership: 1,
  toggleUploadRefusal: 1,
};

function createStepsArbitrary(phoneCount) {
  const actions = Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
    arbitrary: fc.constant(name),
    weight,
  }));
  const step = fc.record({
    action: fc.oneof(...actions),
    phoneIndex: fc.nat(phoneCount - 1),
    draftIndex: fc.nat(2),
  });
  return fc.array(step, { minLength: 10, maxLength: 70, size: 'max' });
}

/** Applies the steps. Each typed word and each photo is unique, so that its loss can be detected. */
class Scenario {
  server = new ModelPostServer();
  words = [];
  photoContents = [];
  /** How often the user submitted a post that began with this word. */
  submitCounts = new Map();

  async typeWord({ drafts }, id) {
    const word = `w${this.words.length}`;
    this.words.push(word);
    drafts.openDraft(id, 'home');
    await drafts.editFields(id, { body: `${drafts.store.findDraft(id).fields.body}${word} ` });
  }

  async applyDraftAction(phone, action, draft) {
    const { drafts } = phone;
    if (action === 'type') await this.typeWord(phone, draft.id);
    if (action === 'withdraw') await drafts.withdrawDraft(draft.id);
    if (action === 'close') await drafts.closeDraft(draft.id);
    if (action === 'addPhoto' && draft.photos.length < 6) {
      const uri = `photo${this.photoContents.length}`;
      this.photoContents.push(uri);
      drafts.openDraft(draft.id, 'home');
      await phone.addPhoto(draft.id, uri);
    }
    if (action === 'submit') {
      const [firstWord] = draft.fields.body.split(' ');
      this.submitCounts.set(firstWord, (this.submitCounts.get(firstWord) ?? 0) + 1);
      await drafts.submitDraft(draft.id);
    }
  }

  async applyStep(phone, { action, draftIndex }) {
    const { server } = this;
    const draftList = phone.drafts.listDrafts();
    const draft = draftList[draftIndex % draftList.length];
    if (draft) await this.applyDraftAction(phone, action, draft);
    if (action === 'create') await this.typeWord(phone, `draft${this.words.length}`);
    if (action === 'restart') await phone.restart();
    if (action === 'toggleConnection') phone.setOnline(!phone.connection.getState());
    if (action === 'deliverRequest') phone.finishRequest();
    if (action === 'loseResponse') phone.finishRequest('responseLost');
    if (action === 'delayRequest') phone.finishRequest('delayed');
    if (action === 'deliverLateRequest') phone.deliverLateRequest();
    if (action === 'deliverSnapshot') phone.deliverSnapshot();
    if (action === 'settle') await phone.settle();
    if (action === 'publish') server.publishIssue();
    if (action === 'toggleMembership') server.isMember = !server.isMember;
    if (action === 'toggleUploadRefusal') {
      server.uploadErrorCode = server.uploadErrorCode ? null : 'photoLimit';
    }
    await jest.advanceTimersByTimeAsync(action === 'wait' ? 60_000 : 0);
  }

  /** Ends every fault, and does what the Newsroom asks of the user: open, close and retry. */
  async recover(phones) {
    Object.assign(this.server, { isMember: true, uploadErrorCode: null });
    for (const phone of [...phones, ...phones]) {
      phone.setOnline(true);
      await phone.settle();
      for (const { id } of phone.drafts.listDrafts()) {
        await phone.drafts.closeDraft(id);
        await phone.drafts.retryDraft(id);
      }
      await phone.settle();
      while (phone.lateRequests.length > 0) phone.deliverLateRequest();
    }
  }

  /** As in a publication, a photo counts only if it was uploaded for the post that names it. */
  listStoredItems() {
    return this.server.listPosts().flatMap(({ id, body, photoKeys }) => [
      ...body.split(' '),
      ...photoKeys
        .map((key) => this.server.photos.get(key))
        .filter((photo) => photo?.postId === id)
        .map((photo) => photo.content),
    ]);
  }

  listPostsOf(word) {
    return this.server.listPosts().filter(({ body }) => body.startsWith(`${word} `));
  }
}

async function runScenario(phoneCount, steps) {
  jest.clearAllTimers();
  const scenario = new Scenario();
  const phones = [];
  while (phones.length < phoneCount) phones.push(await startPhone(scenario.server));
  for (const step of steps) await scenario.applyStep(phones[step.phoneIndex], step);
  await scenario.recover(phones);
  return { scenario, phones };
}

beforeEach(() => {
  jest.useFakeTimers();
  // A fixed backoff keeps a sequence reproducible.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('loses no text or photo, and submits no post automatically, in any sequence on two phones', async () => {
  const property = fc.asyncProperty(createStepsArbitrary(2), async (steps) => {
    const { scenario, phones } = await runScenario(2, steps);

    const storedItems = scenario.listStoredItems();
    const items = [...scenario.words, ...scenario.photoContents];
    expect(items.filter((item) => !storedItems.includes(item))).toEqual([]);
    expect(phones.every(({ drafts }) => drafts.listDrafts().every(isDraftSynced))).toBe(true);
    for (const word of scenario.words) {
      const submittedPosts = scenario.listPostsOf(word).filter(({ status }) => status !== 'draft');
      expect(submittedPosts.length).toBeLessThanOrEqual(scenario.submitCounts.get(word) ?? 0);
    }
  });

  await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: 4 });
}, 300_000);

it('stores each word in exactly one post, in any sequence on one phone between publications', async () => {
  const property = fc.asyncProperty(createStepsArbitrary(1), async (steps) => {
    const { scenario } = await runScenario(
      1,
      steps.filter(({ action }) => action !== 'publish'),
    );

    const expectedItems = [...scenario.words, ...scenario.photoContents];
    expect(scenario.listStoredItems().filter(Boolean).sort()).toEqual(expectedItems.sort());
  });

  await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: 4 });
}, 300_000);
