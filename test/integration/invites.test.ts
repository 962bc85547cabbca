import { deleteCircleContract, updateCircleContract } from '@inkfold/core/contracts/circles';
import {
  getInviteContract,
  joinCircleContract,
  previewInviteContract,
  regenerateInviteContract,
} from '@inkfold/core/contracts/invites';
import { formatInviteCode } from '@inkfold/core/invites/inviteCode';
import { DAY_MS, MINUTE_MS } from '@inkfold/core/time/durations';

import { getDevServerOrigin } from '../../dev/environment';
import {
  getErrorCodes,
  getInviteCode,
  joinAsNewUser,
  readFields,
  readMemberCount,
} from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestUser } from '../support/documents';

/** Has vowels, so it is never generated. */
const UNKNOWN_CODE = 'AAAA-EEEE';

let backend, circle, circleId, editorId, code, userId;
beforeEach(async () => {
  backend = await createTestBackend();
  circle = await createTestCircle(backend);
  ({ circleId, editorId } = circle);
  code = await getInviteCode(backend, circle);
  userId = await createTestUser(backend, { displayName: 'Ben' });
});

function joinCircle(input = code) {
  return backend.call(joinCircleContract, userId, { code: input });
}

function setCircleFields(fields) {
  return backend.services.firestore.doc(`circles/${circleId}`).update(fields);
}

describe('getInvite', () => {
  it('returns the same code with its link, valid for 30 days', async () => {
    expect(await backend.call(getInviteContract, editorId, { circleId })).toEqual({
      code,
      link: `${getDevServerOrigin()}/join/${code}`,
      expiresAt: Date.parse('2027-02-03T12:00:00Z'),
    });
  });

  it('creates one code for concurrent first calls', async () => {
    const newCircle = await createTestCircle(backend);

    const codes = await Promise.all([1, 2].map(() => getInviteCode(backend, newCircle)));

    expect(codes[1]).toBe(codes[0]);
  });

  it('replaces an expired code', async () => {
    backend.now += 30 * DAY_MS;

    expect(await getInviteCode(backend, circle)).not.toBe(code);
  });

  it('extends the current code when inviteValidityDays changes', async () => {
    await backend.call(updateCircleContract, editorId, { circleId, inviteValidityDays: 365 });

    expect(await backend.call(getInviteContract, editorId, { circleId })).toMatchObject({
      code,
      expiresAt: Date.parse('2028-01-04T12:00:00Z'),
    });
  });

  it('gives a member the code when canMembersInvite is true', async () => {
    await joinCircle();

    expect(await backend.call(getInviteContract, userId, { circleId })).toMatchObject({ code });
  });

  it('rejects a member when canMembersInvite is false', async () => {
    await joinCircle();
    await setCircleFields({ canMembersInvite: false });

    await expect(backend.call(getInviteContract, userId, { circleId })).rejects.toMatchObject({
      code: 'inviteNotAllowed',
    });
  });
});

describe('regenerateInvite', () => {
  it('returns a code that admits a user', async () => {
    const invite = await backend.call(regenerateInviteContract, editorId, { circleId });

    expect(await joinCircle(invite.code)).toEqual({ circleId, role: 'member' });
  });

  it('expires the previous code', async () => {
    await backend.call(regenerateInviteContract, editorId, { circleId });

    await expect(joinCircle()).rejects.toMatchObject({ code: 'inviteExpired' });
  });
});

describe('previewInvite', () => {
  it('describes the circle to a non-member', async () => {
    expect(await backend.call(previewInviteContract, userId, { code })).toMatchObject({
      name: 'Home Times',
      kind: 'family',
      style: 'classic',
      isMember: false,
    });
  });

  it('recognizes a member, even with an expired code', async () => {
    backend.now += 31 * DAY_MS;

    expect(await backend.call(previewInviteContract, editorId, { code })).toMatchObject({
      circleId,
      isMember: true,
    });
  });
});

describe('joinCircle', () => {
  it('creates a membership with the user’s name', async () => {
    await joinCircle();

    expect(await readFields(backend, `memberships/${circleId}_${userId}`)).toMatchObject({
      role: 'member',
      displayName: 'Ben',
    });
  });

  it.each([
    ['lower case', () => formatInviteCode(code).toLowerCase()],
    ['spaces', () => ` ${formatInviteCode(code).replace('-', ' ')} `],
    ['a whole invitation', () => `Join Home Times!\nhttps://inkfold.example/join/${code}`],
  ])('accepts the code with %s', async (_description, getInput) => {
    expect(await joinCircle(getInput())).toMatchObject({ circleId });
  });

  it('counts a user once when the call is repeated concurrently', async () => {
    await Promise.all([joinCircle(), joinCircle(), joinCircle()]);

    expect(await readMemberCount(backend, circleId)).toBe(2);
  });

  it('rejects an unknown code', async () => {
    await expect(joinCircle(UNKNOWN_CODE)).rejects.toMatchObject({ code: 'inviteUnknown' });
  });

  it('rejects a code after 30 days', async () => {
    backend.now += 30 * DAY_MS;

    await expect(joinCircle()).rejects.toMatchObject({ code: 'inviteExpired' });
  });

  it('rejects the code of a deleted circle', async () => {
    await backend.call(deleteCircleContract, editorId, { circleId });

    await expect(joinCircle()).rejects.toMatchObject({ code: 'inviteUnknown' });
  });

  it.each([15, 40])('rejects a join when memberCount is %i of 15', async (memberCount) => {
    await setCircleFields({ memberCount });

    await expect(joinCircle()).rejects.toMatchObject({ code: 'circleFull', params: { limit: 15 } });
  });

  it('admits exactly 14 of 20 concurrent users to a free circle', async () => {
    const calls = Array.from({ length: 20 }, () => joinAsNewUser(backend, code));

    expect(await getErrorCodes(calls)).toEqual(Array(6).fill('circleFull'));
    expect((await backend.services.firestore.collection('memberships').get()).size).toBe(15);
  });
});

describe('a join refused by a full circle', () => {
  beforeEach(() => setCircleFields({ memberLimit: 1 }));

  it('pushes to the editors only', async () => {
    const coEditorId = await createTestMember(backend, circleId, { role: 'coEditor' });
    await createTestMember(backend, circleId);

    await getErrorCodes([joinCircle()]);

    const [{ userIds, data }] = backend.services.pushService.sentPushes;
    expect(data).toEqual({ kind: 'joinRefused', circleId });
    expect(new Set(userIds)).toEqual(new Set([editorId, coEditorId]));
  });

  it('is announced by the preview', async () => {
    const preview = await backend.call(previewInviteContract, userId, { code });

    expect(preview.isFull).toBe(true);
  });

  it('pushes already for the preview', async () => {
    await backend.call(previewInviteContract, userId, { code });

    expect(backend.services.pushService.sentPushes).toMatchObject([{ userIds: [editorId] }]);
  });

  it('pushes once a day', async () => {
    await getErrorCodes([joinCircle(), joinCircle()]);
    backend.now += DAY_MS;
    await getErrorCodes([joinCircle(), joinCircle()]);

    expect(backend.services.pushService.sentPushes).toHaveLength(2);
  });
});

it('raises inviteRevision when the code is replaced', async () => {
  await backend.call(regenerateInviteContract, editorId, { circleId });

  expect((await readFields(backend, `circles/${circleId}`)).inviteRevision).toBe(1);
});

describe('guesses', () => {
  async function submitUnknownCodes(codeCount) {
    for (let count = 0; count < codeCount; count++) {
      await getErrorCodes([backend.call(previewInviteContract, userId, { code: UNKNOWN_CODE })]);
    }
  }

  it('rejects even a valid code after ten unknown ones', async () => {
    await submitUnknownCodes(10);

    await expect(joinCircle()).rejects.toMatchObject({
      code: 'rateLimited',
      params: { retryAfterSeconds: 900 },
    });
  });

  it('accepts a code again after 15 minutes', async () => {
    await submitUnknownCodes(10);
    backend.now += 15 * MINUTE_MS;

    expect(await joinCircle()).toMatchObject({ circleId });
  });

  it('does not count valid codes', async () => {
    await submitUnknownCodes(9);
    await backend.call(previewInviteContract, userId, { code });

    expect(await joinCircle()).toMatchObject({ circleId });
  });

  it('looks up at most ten of 15 concurrent guesses', async () => {
    const calls = Array.from({ length: 15 }, () => joinCircle(UNKNOWN_CODE));

    const errorCodes = await getErrorCodes(calls);

    const refusalCount = errorCodes.filter((errorCode) => errorCode === 'rateLimited').length;
    expect(refusalCount).toBeGreaterThanOrEqual(5);
  });
});
