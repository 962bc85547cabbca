import { updateCircleContract } from '@inkfold/core/contracts/circles';
import { getInviteContract } from '@inkfold/core/contracts/invites';
import { leaveCircleContract, setMemberRoleContract } from '@inkfold/core/contracts/members';
import {
  createSpecialEditionContract,
  getGiftInviteContract,
  listContributorsContract,
  regenerateGiftInviteContract,
  updateSpecialEditionContract,
} from '@inkfold/core/contracts/specialEditions';
import { DAY_MS } from '@inkfold/core/time/durations';

import {
  createCirclePhoto,
  getErrorCodes,
  getInviteCode,
  joinAsNewUser,
  readFields,
  readMemberCount,
  readRole,
} from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestPost, createTestUser } from '../support/documents';

const circleId = 'edition-1';
const PUBLISH_AT = Date.parse('2027-03-01T07:00:00Z');

let backend, editorId;
beforeEach(async () => {
  backend = await createTestBackend();
  editorId = await createTestUser(backend);
});

function callAsEditor(contract, fields = {}) {
  return backend.call(contract, editorId, { circleId, ...fields });
}

function createEdition(fields = {}) {
  return callAsEditor(createSpecialEditionContract, {
    name: 'Rosa at Eighty',
    occasion: 'birthday',
    honoree: 'Rosa',
    dedication: '',
    editionDate: '2027-03-01',
    timeZone: 'Europe/Berlin',
    style: 'celebration',
    language: 'en',
    ...fields,
  });
}

async function addGuest() {
  return joinAsNewUser(backend, await getInviteCode(backend, { circleId, editorId }));
}

function publishEdition() {
  backend.now = PUBLISH_AT;
  return backend.runScheduler();
}

describe('createSpecialEdition', () => {
  it('schedules 08:00 local time', async () => {
    expect(await createEdition()).toEqual({ circleId, publishAt: PUBLISH_AT });
  });

  it('allows 20 guests besides the organiser', async () => {
    await createEdition();

    expect(await readFields(backend, `circles/${circleId}`)).toMatchObject({
      memberCount: 0,
      memberLimit: 20,
    });
  });

  it('accepts today before 08:00', async () => {
    backend.now = PUBLISH_AT - 1;

    expect(await createEdition()).toMatchObject({ publishAt: PUBLISH_AT });
  });

  it.each([
    [{ editionDate: '2027-01-04' }, 'editionDatePassed'],
    [{ editionDate: '0001-01-01' }, 'editionDatePassed'],
    [{ editionDate: '2027-02-30' }, 'invalidInput'],
    [{ editionDate: '2037-03-01' }, 'invalidInput'],
    [{ style: 'magazine' }, 'planRequired'],
  ])('rejects %j with %s', async (fields, code) => {
    await expect(createEdition(fields)).rejects.toMatchObject({ code });
  });
});

describe('updateSpecialEdition', () => {
  beforeEach(() => createEdition());

  it.each([
    [{ editionDate: '2027-04-01' }, '2027-04-01T06:00:00Z'],
    [{ timeZone: 'America/New_York' }, '2027-03-01T13:00:00Z'],
  ])('with %j moves the issue to %s', async (fields, expectedTime) => {
    await callAsEditor(updateSpecialEditionContract, fields);

    const { docs } = await backend.services.firestore.collection('issues').get();
    expect(docs[0].get('publishAt').toMillis()).toBe(Date.parse(expectedTime));
  });

  it('sets the cover photo and the dedication', async () => {
    const coverPhotoKey = await createCirclePhoto(backend, { circleId, editorId });

    await callAsEditor(updateSpecialEditionContract, { coverPhotoKey, dedication: 'For you\n' });

    expect(await readFields(backend, `circles/${circleId}`)).toMatchObject({
      coverPhoto: { key: coverPhotoKey, width: 800, height: 600 },
      dedication: 'For you',
    });
  });

  it('rejects a paid style', async () => {
    await expect(
      callAsEditor(updateSpecialEditionContract, { style: 'magazine' }),
    ).rejects.toMatchObject({ code: 'planRequired' });
  });

  it('rejects a change from the publication time on', async () => {
    backend.now = PUBLISH_AT;

    await expect(
      callAsEditor(updateSpecialEditionContract, { editionDate: '2027-04-01' }),
    ).rejects.toMatchObject({ code: 'issueClosed' });
  });

  it('cannot be bypassed with updateCircle', async () => {
    await expect(callAsEditor(updateCircleContract, { publishHour: 9 })).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('guests', () => {
  beforeEach(() => createEdition());

  it('reports the publication time as the expiry of the guest code', async () => {
    expect(await callAsEditor(getInviteContract)).toMatchObject({ expiresAt: PUBLISH_AT });
  });

  it('admits a guest with a code older than 30 days', async () => {
    const code = await getInviteCode(backend, { circleId, editorId });
    backend.now += 40 * DAY_MS;

    expect(await readRole(backend, circleId, await joinAsNewUser(backend, code))).toBe('guest');
  });

  it('rejects the guest code from the publication time on', async () => {
    const code = await getInviteCode(backend, { circleId, editorId });
    backend.now = PUBLISH_AT;

    await expect(joinAsNewUser(backend, code)).rejects.toMatchObject({ code: 'editionClosed' });
  });

  it('still counts a guest who becomes a co-editor', async () => {
    await callAsEditor(setMemberRoleContract, { memberId: await addGuest(), role: 'coEditor' });

    expect(await readMemberCount(backend, circleId)).toBe(1);
  });

  it('stops counting the guest who succeeds the organiser', async () => {
    await addGuest();

    await callAsEditor(leaveCircleContract);

    expect(await readMemberCount(backend, circleId)).toBe(0);
  });

  it('lists who has contributed, without drafts or content', async () => {
    backend.now += DAY_MS;
    const guestId = await addGuest();
    await createTestPost(backend, circleId, guestId, { kind: 'wish' });
    await createTestPost(backend, circleId, guestId, { status: 'draft' });

    const response = await backend.functions.listContributors.run({
      auth: { uid: editorId },
      data: { circleId },
    });

    expect(response.contributors).toEqual([
      { userId: editorId, displayName: 'Anna', postCount: 0 },
      { userId: guestId, displayName: 'Ben', postCount: 1 },
    ]);
  });
});

describe('the gift code', () => {
  let code;
  beforeEach(async () => {
    await createEdition();
    ({ code } = await callAsEditor(getGiftInviteContract));
  });

  it('is rejected before publication', async () => {
    await expect(joinAsNewUser(backend, code)).rejects.toMatchObject({
      code: 'editionNotPublished',
      params: { publishAt: PUBLISH_AT },
    });
  });

  it('admits an honoree after publication although the edition is full', async () => {
    await backend.services.firestore.doc(`circles/${circleId}`).update({ memberCount: 20 });
    await publishEdition();

    expect(await readRole(backend, circleId, await joinAsNewUser(backend, code))).toBe('honoree');
  });

  it('admits five of seven concurrent users', async () => {
    await publishEdition();

    const calls = Array.from({ length: 7 }, () => joinAsNewUser(backend, code));

    expect(await getErrorCodes(calls)).toEqual(['giftLimit', 'giftLimit']);
  });

  it('keeps the edition for the honoree when the organiser leaves', async () => {
    await publishEdition();
    const honoreeId = await joinAsNewUser(backend, code);

    await callAsEditor(leaveCircleContract);

    expect(await readRole(backend, circleId, honoreeId)).toBe('editor');
  });

  it('expires when it is regenerated', async () => {
    await callAsEditor(regenerateGiftInviteContract);

    await expect(joinAsNewUser(backend, code)).rejects.toMatchObject({ code: 'inviteExpired' });
  });
});

it.each([getGiftInviteContract, listContributorsContract, updateSpecialEditionContract])(
  'rejects $name for a weekly circle',
  async (contract) => {
    const circle = await createTestCircle(backend);

    await expect(
      backend.call(contract, circle.editorId, { circleId: circle.circleId }),
    ).rejects.toMatchObject({ code: 'permissionDenied' });
  },
);
