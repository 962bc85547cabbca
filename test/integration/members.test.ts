import { joinCircleContract } from '@inkfold/core/contracts/invites';
import {
  leaveCircleContract,
  listRemovedMembersContract,
  removeMemberContract,
  setMemberNameContract,
  setMemberRoleContract,
  transferEditorRoleContract,
  unblockMemberContract,
} from '@inkfold/core/contracts/members';
import { DAY_MS } from '@inkfold/core/time/durations';

import { removeMembership } from '../../functions/src/circles/removeMembership';
import { getInviteCode, readFields, readMemberCount, readRole } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';

const DENIED = { code: 'permissionDenied' };

let backend, circleId, editorId, memberId;
beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend));
  memberId = await createTestMember(backend, circleId);
});

function callAs(userId, contract, fields = {}) {
  return backend.call(contract, userId, { circleId, ...fields });
}

function addLaterMember(role) {
  backend.now += DAY_MS;
  return createTestMember(backend, circleId, { role });
}

function readRoles(...userIds) {
  return Promise.all(userIds.map((userId) => readRole(backend, circleId, userId)));
}

async function rejoinCircle() {
  const code = await getInviteCode(backend, { circleId, editorId });
  return backend.call(joinCircleContract, memberId, { code });
}

describe('setMemberRole', () => {
  it('appoints a co-editor', async () => {
    await callAs(editorId, setMemberRoleContract, { memberId, role: 'coEditor' });

    expect(await readRoles(memberId)).toEqual(['coEditor']);
  });

  it('rejects a co-editor as the caller', async () => {
    const coEditorId = await addLaterMember('coEditor');

    await expect(
      callAs(coEditorId, setMemberRoleContract, { memberId, role: 'coEditor' }),
    ).rejects.toMatchObject(DENIED);
  });

  it('rejects the demotion of the editor', async () => {
    await expect(
      callAs(editorId, setMemberRoleContract, { memberId: editorId, role: 'member' }),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('transferEditorRole', () => {
  it('makes the member the editor and the caller a co-editor', async () => {
    await callAs(editorId, transferEditorRoleContract, { memberId });

    expect(await readRoles(memberId, editorId)).toEqual(['editor', 'coEditor']);
  });

  it('rejects a user who is not a member', async () => {
    await expect(
      callAs(editorId, transferEditorRoleContract, { memberId: 'outsider' }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });
});

it('sets the caller’s name in this circle', async () => {
  await callAs(memberId, setMemberNameContract, { displayName: 'Grandpa <b>' });

  const { displayName } = await readFields(backend, `memberships/${circleId}_${memberId}`);
  expect(displayName).toBe('Grandpa <b>');
});

describe('removeMember', () => {
  it('deletes the membership', async () => {
    await callAs(editorId, removeMemberContract, { memberId });

    expect(await readRoles(memberId)).toEqual([undefined]);
  });

  it('pushes once to a removed member when removeMember is repeated', async () => {
    await callAs(editorId, removeMemberContract, { memberId });
    await callAs(editorId, removeMemberContract, { memberId });

    expect(backend.services.pushService.sentPushes).toMatchObject([
      { userIds: [memberId], data: { kind: 'membershipEnded', circleId } },
    ]);
  });

  it('decrements memberCount once when it is repeated', async () => {
    await callAs(editorId, removeMemberContract, { memberId });
    await callAs(editorId, removeMemberContract, { memberId });

    expect(await readMemberCount(backend, circleId)).toBe(1);
  });

  it('blocks rejoining', async () => {
    await callAs(editorId, removeMemberContract, { memberId });

    await expect(rejoinCircle()).rejects.toMatchObject({ code: 'memberBlocked' });
  });

  it('allows rejoining after unblockMember', async () => {
    await callAs(editorId, removeMemberContract, { memberId });
    await callAs(editorId, unblockMemberContract, { memberId });

    expect(await rejoinCircle()).toEqual({ circleId, role: 'member' });
  });

  it('adds the member to listRemovedMembers', async () => {
    await callAs(editorId, removeMemberContract, { memberId });

    expect(await callAs(editorId, listRemovedMembersContract)).toEqual({
      members: [{ userId: memberId, displayName: 'Ben', removedAt: backend.now }],
    });
  });

  it('rejects a co-editor who removes the editor', async () => {
    const coEditorId = await addLaterMember('coEditor');

    await expect(
      callAs(coEditorId, removeMemberContract, { memberId: editorId }),
    ).rejects.toMatchObject(DENIED);
  });

  it('rejects the editor’s removal of themselves', async () => {
    await expect(
      callAs(editorId, removeMemberContract, { memberId: editorId }),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('leaveCircle', () => {
  it('allows rejoining', async () => {
    await callAs(memberId, leaveCircleContract);

    expect(await rejoinCircle()).toEqual({ circleId, role: 'member' });
  });

  it('passes the editor’s role to successorId', async () => {
    const coEditorId = await addLaterMember('coEditor');

    await callAs(editorId, leaveCircleContract, { successorId: memberId });

    expect(await readRoles(memberId, coEditorId)).toEqual(['editor', 'coEditor']);
  });

  it('keeps an editor when successorId is the leaving editor', async () => {
    await callAs(editorId, leaveCircleContract, { successorId: editorId });

    const editors = backend.services.firestore
      .collection('memberships')
      .where('circleId', '==', circleId)
      .where('role', '==', 'editor');
    expect((await editors.get()).size).toBe(1);
  });

  it('passes the editor’s role to the longest-serving co-editor', async () => {
    const firstId = await addLaterMember('coEditor');
    const secondId = await addLaterMember('coEditor');

    await callAs(editorId, leaveCircleContract);

    expect(await readRoles(memberId, firstId, secondId)).toEqual(['member', 'editor', 'coEditor']);
  });

  it('passes the editor’s role to the longest-serving member if there is no co-editor', async () => {
    const laterId = await addLaterMember('member');

    await callAs(editorId, leaveCircleContract);

    expect(await readRoles(memberId, laterId)).toEqual(['editor', 'member']);
  });

  it('keeps an editor when the editor and their successor leave concurrently', async () => {
    const laterId = await addLaterMember('member');

    await Promise.all([editorId, memberId].map((userId) => callAs(userId, leaveCircleContract)));

    expect(await readRoles(laterId)).toEqual(['editor']);
  });

  it('deletes the circle when the last member leaves', async () => {
    await callAs(memberId, leaveCircleContract);
    await callAs(editorId, leaveCircleContract);

    expect(await readFields(backend, `circles/${circleId}`)).toBeUndefined();
  });
});

it('decrements memberCount once when removeMembership is repeated', async () => {
  await removeMembership(backend.services, circleId, memberId);
  await removeMembership(backend.services, circleId, memberId);

  expect(await readMemberCount(backend, circleId)).toBe(1);
});

describe.each([
  ['hands the role over', () => callAs(editorId, transferEditorRoleContract, { memberId })],
  ['leaves', () => callAs(editorId, leaveCircleContract)],
  ['deletes the account', () => removeMembership(backend.services, circleId, editorId)],
])('when the editor %s', (_description, passRole) => {
  beforeEach(passRole);

  it('pushes to the new editor', () => {
    expect(backend.services.pushService.sentPushes).toMatchObject([
      { userIds: [memberId], data: { kind: 'newEditor', circleId } },
    ]);
  });

  it('sets becameEditorAt', async () => {
    const { becameEditorAt } = await readFields(backend, `memberships/${circleId}_${memberId}`);

    expect(becameEditorAt.toMillis()).toBe(backend.now);
  });
});
