import { joinSeries } from '@inkfold/core/posts/postSeries';
import { isEqual, range } from 'es-toolkit';
import fc from 'fast-check';

import { ModelPostServer } from '@/test/fakes/ModelPostServer';
import { startPhone } from '@/test/support/ModelPhone';

import { getDraftContent, isDraftSynced } from './Draft';

const SEQUENCE_COUNT = 1000;

const ACTION_WEIGHTS = {
  create: 3,
  type: 6,
  addPhoto: 3,
  addManyPhotos: 1,
  moveLastPhoto: 1,
  submit: 4,
  discard: 1,
  remove: 1,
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
  /** The words and photos that the user has discarded, deleted or replaced. */
  droppedItems = new Set();
  /** Each status that a settled phone showed although the server disagreed. */
  falseStatuses = [];

  dropItems(phone, { id, fields, photos }) {
    fields.body.split(' ').forEach((word) => this.droppedItems.add(word));
    for (const photo of photos) this.droppedItems.add(this.readPhoto(phone, id, photo));
  }

  readPhoto({ drafts, files }, id, photo) {
    const path = drafts.store.getPhotoPath(id, photo.id);
    return files.contents.get(path) ?? this.server.photos.get(photo.id).content;
  }

  async addPhotos(phone, draft, photoCount) {
    if (draft.photos.length + photoCount > 30) return;
    const uris = range(photoCount).map((index) => `photo${this.photoContents.length + index}`);
    this.photoContents.push(...uris);
    phone.drafts.openDraft(draft.id, 'home');
    await phone.addPhoto(draft.id, ...uris);
  }

  /** Returns whether the server's posts bear out `status`. */
  isStatusTrue({ name, issue }, draft) {
    const posts = joinSeries(this.server.listPosts());
    const post = posts.find(({ id }) => id === draft.postId);
    const issuePost = posts.find(({ id }) => id === (draft.origin ?? draft).postId);
    const isInPaper = (candidate) => ['submitted', 'published'].includes(candidate?.status);
    const { body, photoKeys } = getDraftContent(draft);
    const hasSameContent = post?.body === body && isEqual(post.photoKeys, photoKeys);
    if (name === 'checking' || isInPaper(issuePost) !== (issue !== null)) return false;
    if (issue && issue.isPrinted !== (issuePost.status === 'published')) return false;
    if (issue?.isPrinted && issue.number && issuePost.issueId !== `issue${issue.number}`)
      return false;
    if (name === 'inIssue' || name === 'printed') return hasSameContent;
    return !['draft', 'forked', 'notSent'].includes(name) || !isInPaper(post);
  }

  checkStatuses(phone) {
    if (!phone.connection.getState()) return;
    for (const draft of phone.drafts.store.listDrafts()) {
      const status = phone.getStatus(draft.id);
      if (!this.isStatusTrue(status, draft)) this.falseStatuses.push({ status, draft });
    }
  }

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
    if (action === 'addPhoto') await this.addPhotos(phone, draft, 1);
    if (action === 'addManyPhotos') await this.addPhotos(phone, draft, 7);
    if (action === 'moveLastPhoto' && draft.photos.length > 0) {
      await drafts.movePhoto(draft.id, draft.photos.at(-1).id, 0);
    }
    if (action === 'discard' && draft.intent === 'hold') {
      this.dropItems(phone, draft);
      await drafts.discardChanges(draft.id);
    }
    if (action === 'remove') {
      this.dropItems(phone, draft);
      await drafts.deleteDraft(draft.id);
    }
    if (action === 'submit') {
      const [firstWord] = draft.fields.body.split(' ');
      this.submitCounts.set(firstWord, (this.submitCounts.get(firstWord) ?? 0) + 1);
      await drafts.submitDraft(draft.id);
    }
  }

  async applyStep(phone, { action, draftIndex }) {
    const { server } = this;
    // No screen edits a post whose deletion is pending.
    const draftList = phone.drafts.listDrafts().filter(({ intent }) => intent !== 'delete');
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
    if (action === 'settle') {
      await phone.settle();
      this.checkStatuses(phone);
    }
    if (action === 'publish') server.publishIssue();
    if (action === 'toggleMembership') server.isMember = !server.isMember;
    if (action === 'toggleUploadRefusal') {
      server.uploadErrorCode = server.uploadErrorCode ? null : 'photoLimit';
    }
    await jest.advanceTimersByTimeAsync(action === 'wait' ? 60_000 : 0);
  }

  /** Ends every fault, and does what the Newsroom asks of the user: update, close and retry. */
  async recover(phones) {
    Object.assign(this.server, { isMember: true, uploadErrorCode: null });
    for (const phone of [...phones, ...phones]) {
      phone.setOnline(true);
      await phone.settle();
      this.checkStatuses(phone);
      for (const { id, intent } of phone.drafts.listDrafts()) {
        if (intent === 'hold') await phone.drafts.submitDraft(id);
        await phone.drafts.closeDraft(id);
        await phone.drafts.retryDraft(id);
      }
      await phone.settle();
      while (phone.lateRequests.length > 0) phone.deliverLateRequest();
    }
  }

  listKeptItems() {
    return [...this.words, ...this.photoContents].filter((item) => !this.droppedItems.has(item));
  }

  listStoredItems() {
    const { server } = this;
    return server
      .listPosts()
      .flatMap((post) => [...post.body.split(' '), ...server.listPhotoContents(post)]);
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

it('loses no text or photo, shows no false status and submits no post automatically, in any sequence on two phones', async () => {
  const property = fc.asyncProperty(createStepsArbitrary(2), async (steps) => {
    const { scenario, phones } = await runScenario(2, steps);

    const storedItems = scenario.listStoredItems();
    const items = scenario.listKeptItems();
    expect(items.filter((item) => !storedItems.includes(item))).toEqual([]);
    expect(scenario.falseStatuses).toEqual([]);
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

    const expectedItems = scenario.listKeptItems();
    const storedItems = scenario
      .listStoredItems()
      .filter((item) => item && !scenario.droppedItems.has(item));
    expect(storedItems.sort()).toEqual(expectedItems.sort());
  });

  await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: 4 });
}, 300_000);
