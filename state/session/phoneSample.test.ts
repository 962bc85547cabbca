import { eventSchema } from '@inkfold/core/documents/event';
import { voteSchema } from '@inkfold/core/documents/poll';
import { questionSchema } from '@inkfold/core/documents/question';
import { reactionSchema } from '@inkfold/core/documents/reaction';

import * as circleSources from '@/services/queries/circleSources';
import { getArchiveSource } from '@/services/queries/issueSources';
import * as participationSources from '@/services/queries/participationSources';
import { getOwnPurchasesSource } from '@/services/queries/purchaseSources';
import phone from '@/test/samples/v1/phone.json';
import weeklyIssue from '@/test/samples/v1/weeklyIssue.json';
import {
  createSampleServices,
  getSampleState,
  SAMPLE_TIME,
  SAMPLE_USER_ID as USER_ID,
  SAMPLE_USER_PATH as USER_PATH,
} from '@/test/support/phoneSample';

import { CartoonDraft } from '../cartoon/CartoonDraft';
import { unregisterDevice } from '../notifications/deviceRegistration';
import { applyPendingWrites } from '../outbox/applyPendingWrites';
import { PurchaseTargets } from '../plans/PurchaseTargets';
import { loadDeviceStore } from './deviceStore';
import { loadSession } from './Session';

const ISSUE_ID = 'rzHwehtKyRHtVRJlk0Jn';

let services;

async function loadOutboxEntries() {
  return (await loadSession(services, USER_ID)).outbox.store.getState().entries;
}

async function loadDraft(id) {
  return (await loadSession(services, USER_ID)).drafts.store.findDraft(id);
}

beforeEach(() => {
  jest.useFakeTimers({ now: SAMPLE_TIME });
  services = createSampleServices();
});

afterEach(() => jest.useRealTimers());

describe('the stores of version 1', () => {
  it.each(['unsent', 'recipe', 'timed-out', '8ad9c424-aed6-42c0-9b1f-9d7cbda6c0ab'])(
    'reads every value of the draft %s',
    async (id) => {
      expect(await loadDraft(id)).toMatchObject(getSampleState(`drafts/${id}/draft`));
    },
  );

  it('reads every value of the outbox', async () => {
    expect(await loadOutboxEntries()).toMatchObject(getSampleState('outbox'));
  });

  it.each([
    ['reactions', reactionSchema, 2],
    ['questions', questionSchema, 1],
    ['votes', voteSchema, 1],
    ['events', eventSchema, 1],
  ])('derives pending %s from the outbox', async (collection, schema, expectedCount) => {
    const entries = await loadOutboxEntries();

    expect(applyPendingWrites([], entries, collection, schema)).toHaveLength(expectedCount);
  });

  it.each(['unsentTexts', 'pendingPick', 'readingPositions', 'selection'])(
    'reads every value of %s',
    async (name) => {
      const session = await loadSession(services, USER_ID);

      expect(session[name].getState()).toMatchObject(getSampleState(name));
    },
  );

  it('reads every value of the device state', async () => {
    const store = await loadDeviceStore(services.storage);

    expect(store.getState()).toMatchObject(JSON.parse(phone.storage.device).state);
  });

  it('reads every value of the cartoon', async () => {
    const { store } = await CartoonDraft.load(services, USER_ID, 'harbour');

    expect(store.getState()).toMatchObject(getSampleState('circles/harbour/cartoon'));
  });

  it('reads every value of the puzzle progress', async () => {
    const { puzzles } = await loadSession(services, USER_ID);

    const store = await puzzles.loadStore('harbour', ISSUE_ID);

    expect(store.getState()).toMatchObject(getSampleState(`circles/harbour/puzzles/${ISSUE_ID}`));
  });

  it('reads the circle of an interrupted purchase', async () => {
    const targets = new PurchaseTargets(services.storage, USER_ID);

    expect(await targets.getCircleId('clubYearly')).toBe('harbour');
  });

  it('reads the push token', async () => {
    services.connectivity.setOnline(true);
    services.backend.handlers.unregisterDevice = jest.fn(() => ({}));

    await unregisterDevice(services, USER_ID);

    expect(services.backend.handlers.unregisterDevice).toHaveBeenCalledWith({
      token: { platform: 'ios', value: 'device-token' },
    });
  });

  it('reads every value of every snapshot', async () => {
    const { snapshots } = await loadSession(services, USER_ID);
    const sources = [
      circleSources.getUserSource(USER_ID),
      circleSources.getOwnMembershipsSource(USER_ID),
      circleSources.getCircleSource('harbour'),
      circleSources.getMembersSource('harbour', 2),
      circleSources.getTeamsSource('harbour'),
      participationSources.getOpenIssueSource('harbour', 'dc0zKStqoguZ1EKSKm5W'),
      participationSources.getQuestionSource('harbour', '3TZ75J0WXaZamAu7DLKO'),
      participationSources.getPollSource('harbour', 'MFn4sYuEgDTVCM6UYNqc'),
      participationSources.getAnswerSource('harbour', `roof_${USER_ID}`),
      participationSources.getVoteSource(
        'harbour',
        'MFn4sYuEgDTVCM6UYNqc_47ffd8fc-7ce8-4e85-9ac4-1bb274cfbf4c',
      ),
      participationSources.getOwnHeartsSource('harbour', USER_ID),
      participationSources.getPrintedQuestionsSource('harbour', 'boss'),
      participationSources.getEventsSource('harbour'),
      getArchiveSource('harbour'),
      getOwnPurchasesSource(USER_ID),
    ];
    const expectedEntries = Object.entries(phone.storage)
      .filter(([key]) => key.includes('/snapshots/'))
      // The editors' queue of reports comes from `listReports`, so its stored copy is never read.
      .filter(([key]) => !key.includes('["reports",{"circleId":"harbour","status":"open"}'))
      .map(([key, json]) => [key, JSON.parse(json)]);

    const entries = sources.map((source) => [snapshots.getKey(source), snapshots.getValue(source)]);

    expect(Object.fromEntries(entries)).toMatchObject(Object.fromEntries(expectedEntries));
  });

  it('reads every value of the stored issue record', async () => {
    const key = `${USER_PATH}/circles/harbour/storedIssues/${ISSUE_ID}/issueRecord.v1`;

    const { issues } = await loadSession(services, USER_ID);

    expect(issues.storage.getRecord(ISSUE_ID)).toMatchObject(JSON.parse(phone.storage[key]));
  });

  it('opens the stored issue offline', async () => {
    const { issues } = await loadSession(services, USER_ID);
    const { schemaVersion: _schemaVersion, ...expectedContent } = weeklyIssue;

    const { content } = await new Promise((onValue, onError) =>
      issues.watchIssue(ISSUE_ID, { onValue, onError }),
    );

    expect(content).toMatchObject(expectedContent);
  });

  it('finds the stored photos offline', async () => {
    const { photos } = await loadSession(services, USER_ID);

    expect(await photos.getUri('harbour', 'regatta-photo', 1040)).toBe(
      `file:///${USER_PATH}/circles/harbour/photos/regatta-photo.1040.jpg`,
    );
  });
});

describe('the unsent work of version 1', () => {
  async function syncSession() {
    const { handlers } = services.backend;
    handlers.uploadPhoto = jest.fn(({ key }) => ({ key, width: 80, height: 60 }));
    handlers.reportItem = jest.fn(() => ({ reportId: 'report' }));
    handlers.removeItem = jest.fn(() => ({}));
    const { drafts, outbox } = await loadSession(services, USER_ID);
    const stopFunctions = [drafts.start(() => true), outbox.start()];
    services.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(60_000);
    stopFunctions.forEach((stop) => stop());
    return outbox;
  }

  it('uploads the photos of a draft', async () => {
    await syncSession();

    const { calls } = services.backend.handlers.uploadPhoto.mock;
    expect(calls.map(([{ base64 }]) => atob(base64))).toEqual(['ducks', 'jetty']);
  });

  it('submits a draft', async () => {
    const { postId, photos } = getSampleState('drafts/unsent/draft');

    await syncSession();

    expect(services.database.documents.get(`posts/${postId}`)).toMatchObject({
      status: 'submitted',
      headline: 'Ice in the Harbour',
      body: 'The ducks walked to the jetty.\nGyőző followed them. 🦆',
      photoKeys: photos.map(({ key }) => key),
    });
  });

  it('resends a pending write with its id', async () => {
    const { postId, pendingWrite } = getSampleState('drafts/timed-out/draft');

    await syncSession();

    expect(services.database.documents.get(`posts/${postId}`)).toMatchObject({
      ...pendingWrite.content,
      lastWriteId: pendingWrite.id,
    });
  });

  it('sends a letter', async () => {
    await syncSession();

    expect(services.database.documents.get('reactions/unsent-letter')).toMatchObject({
      postId: 'training',
      text: 'Well tied, everyone!',
    });
  });

  it('leaves only the rejected entry in the outbox', async () => {
    const outbox = await syncSession();

    expect(outbox.store.getState().entries.map(({ text }) => text)).toEqual([
      'A rowing boat called Ida.',
    ]);
  });
});
