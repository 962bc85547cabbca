import {
  createTeamContract,
  deleteTeamContract,
  renameTeamContract,
} from '@inkfold/core/contracts/circles';
import { setMemberTeamContract } from '@inkfold/core/contracts/members';

import { readFields } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';

let backend, club;
beforeEach(async () => {
  backend = await createTestBackend();
  club = await createTestCircle(backend, { kind: 'club' });
  await callAsEditor(club, createTeamContract);
});

function callAsEditor({ circleId, editorId }, contract, fields = {}) {
  return backend.call(contract, editorId, { circleId, teamId: 'team-1', name: 'U12', ...fields });
}

function assignTeam(userId, memberId) {
  const request = { circleId: club.circleId, memberId, teamId: 'team-1' };
  return backend.call(setMemberTeamContract, userId, request);
}

async function readTeamId(memberId) {
  return (await readFields(backend, `memberships/${club.circleId}_${memberId}`)).teamId;
}

it('creates one team when createTeam is repeated', async () => {
  await callAsEditor(club, createTeamContract);

  const { docs } = await backend.services.firestore.collection('teams').get();
  expect(docs.map((team) => team.data())).toEqual([{ circleId: club.circleId, name: 'U12' }]);
});

it.each(['U12', 'u 12'])('rejects a second team named "%s"', async (name) => {
  await expect(
    callAsEditor(club, createTeamContract, { teamId: 'team-2', name }),
  ).rejects.toMatchObject({ code: 'teamNameTaken' });
});

it("rejects renaming a team to another team's name", async () => {
  await callAsEditor(club, createTeamContract, { teamId: 'team-2', name: 'U14' });

  await expect(callAsEditor(club, renameTeamContract, { teamId: 'team-2' })).rejects.toMatchObject({
    code: 'teamNameTaken',
  });
});

it("changes the case of a team's own name", async () => {
  await callAsEditor(club, renameTeamContract, { name: 'u12' });

  expect((await readFields(backend, 'teams/team-1')).name).toBe('u12');
});

it('rejects a team in a family circle', async () => {
  const family = await createTestCircle(backend);

  await expect(
    callAsEditor(family, createTeamContract, { teamId: 'team-2' }),
  ).rejects.toMatchObject({ code: 'permissionDenied' });
});

it('rejects a 31st team', async () => {
  const teams = backend.services.firestore.collection('teams');
  await Promise.all(
    Array.from({ length: 29 }, (_, index) =>
      teams.add({ circleId: club.circleId, name: `Team ${index}` }),
    ),
  );

  await expect(callAsEditor(club, createTeamContract, { teamId: 'team-2' })).rejects.toMatchObject({
    code: 'teamLimit',
    params: { limit: 30 },
  });
});

it('renames a team', async () => {
  await callAsEditor(club, renameTeamContract, { name: 'U13' });

  expect((await readFields(backend, 'teams/team-1')).name).toBe('U13');
});

it.each([
  { contract: createTeamContract, code: 'permissionDenied' },
  { contract: renameTeamContract, code: 'notFound' },
  { contract: deleteTeamContract, code: 'notFound' },
  { contract: setMemberTeamContract, code: 'notFound' },
])('rejects $contract.name for another circle’s team', async ({ contract, code }) => {
  const otherClub = await createTestCircle(backend, { kind: 'club' });

  await expect(
    callAsEditor(otherClub, contract, { memberId: otherClub.editorId }),
  ).rejects.toMatchObject({ code });
});

it('lets an editor assign a member', async () => {
  const memberId = await createTestMember(backend, club.circleId);

  await assignTeam(club.editorId, memberId);

  expect(await readTeamId(memberId)).toBe('team-1');
});

it('lets a member choose their own team', async () => {
  const memberId = await createTestMember(backend, club.circleId);

  await assignTeam(memberId, memberId);

  expect(await readTeamId(memberId)).toBe('team-1');
});

it('rejects a member who assigns someone else', async () => {
  const memberId = await createTestMember(backend, club.circleId);

  await expect(assignTeam(memberId, club.editorId)).rejects.toMatchObject({
    code: 'editorRequired',
  });
});

it('clears teamId of the members of a deleted team', async () => {
  const memberId = await createTestMember(backend, club.circleId, { teamId: 'team-1' });

  await callAsEditor(club, deleteTeamContract);

  expect(await readTeamId(memberId)).toBeNull();
});
