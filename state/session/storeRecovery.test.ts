import phone from '@/test/samples/v1/phone.json';
import {
  createSampleServices,
  getSampleState,
  SAMPLE_USER_ID as USER_ID,
  SAMPLE_USER_PATH as USER_PATH,
} from '@/test/support/phoneSample';

import { loadDeviceStore } from './deviceStore';
import { loadSession } from './Session';

let services;

/** Stores `state` with the envelope of version 1 under `path`, relative to the user's path. */
function putState(path, state) {
  services.storage.entries.set(`${USER_PATH}/${path}`, JSON.stringify({ version: 1, state }));
}

async function loadOutboxEntries() {
  return (await loadSession(services, USER_ID)).outbox.store.getState().entries;
}

async function loadDraft(id) {
  return (await loadSession(services, USER_ID)).drafts.store.findDraft(id);
}

beforeEach(() => {
  services = createSampleServices();
});

describe('stores that do not match the current schema', () => {
  it('reads a draft that lacks fields', async () => {
    const { forkReason: _forkReason, ...draft } = getSampleState('drafts/recipe/draft');
    const { bylineName: _bylineName, ...fields } = draft.fields;
    putState('drafts/recipe/draft', { ...draft, fields });

    expect(await loadDraft('recipe')).toMatchObject(getSampleState('drafts/recipe/draft'));
  });

  it('reads the drafts beside an unreadable one', async () => {
    putState('drafts/recipe/draft', { id: 7 });

    expect((await loadDraft('unsent')).fields.headline).toBe('Ice in the Harbour');
  });

  it('restores a draft that exists only as a backup', async () => {
    services.storage.entries.delete(`${USER_PATH}/drafts/recipe/draft`);
    putState('drafts/recipe/draft.unreadable', getSampleState('drafts/recipe/draft'));

    expect(await loadDraft('recipe')).toMatchObject(getSampleState('drafts/recipe/draft'));
  });

  it('reads an outbox entry that lacks a field', async () => {
    const [, letter] = getSampleState('outbox');
    putState('outbox', [{ ...letter, refusal: undefined }]);

    expect(await loadOutboxEntries()).toMatchObject([letter]);
  });

  it('reads the outbox entries beside an unreadable one', async () => {
    const [answer, letter] = getSampleState('outbox');
    putState('outbox', [answer, { ...letter, path: 'stickers/1', kind: 'sticker' }, letter]);

    expect(await loadOutboxEntries()).toMatchObject([answer, letter]);
  });

  it('restores the backup of an outbox without replacing a later write', async () => {
    const [answer, letter] = getSampleState('outbox');
    const editedLetter = { ...letter, text: 'Edited' };
    putState('outbox.unreadable', [letter, answer]);
    putState('outbox', [editedLetter]);

    expect(await loadOutboxEntries()).toMatchObject([answer, editedLetter]);
  });

  it('restores the backup of the unsent texts beside later ones', async () => {
    putState('unsentTexts.unreadable', { 'harbour/letter/a': 'Old', 'harbour/letter/b': 'Old' });
    putState('unsentTexts', { 'harbour/letter/b': 'New', 'harbour/letter/c': 7 });

    const { unsentTexts } = await loadSession(services, USER_ID);

    expect(unsentTexts.getState()).toEqual({
      'harbour/letter/a': 'Old',
      'harbour/letter/b': 'New',
    });
  });

  it('reads a device state that lacks a field', async () => {
    const { speechRate: _speechRate, ...state } = JSON.parse(phone.storage.device).state;
    await services.storage.setItem('device', JSON.stringify({ version: 1, state }));

    const store = await loadDeviceStore(services.storage);

    expect(store.getState()).toMatchObject({ ...state, speechRate: 1 });
  });
});
