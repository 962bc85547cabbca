import * as circles from '@inkfold/core/contracts/circles';
import * as invites from '@inkfold/core/contracts/invites';
import * as members from '@inkfold/core/contracts/members';
import * as specialEditions from '@inkfold/core/contracts/specialEditions';

import { getErrorCodes } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';

const CLUB = { kind: 'club', canMembersInvite: false };
const EDITION = { isSpecialEdition: true, occasion: 'birthday', editionDate: '2027-01-10' };

const ANY_MEMBER = { member: 'allowed', coEditor: 'allowed' };
const EDITORS = { member: 'editorRequired', coEditor: 'allowed' };
const EDITOR_ONLY = { member: 'editorRequired', coEditor: 'permissionDenied' };

const CASES = [
  { contract: circles.updateCircleContract, ...EDITORS },
  { contract: circles.deleteCircleContract, ...EDITOR_ONLY },
  { contract: circles.createTeamContract, ...EDITORS },
  { contract: circles.renameTeamContract, ...EDITORS },
  { contract: circles.deleteTeamContract, ...EDITORS },
  { contract: invites.getInviteContract, ...EDITORS, member: 'inviteNotAllowed' },
  { contract: invites.regenerateInviteContract, ...EDITORS },
  { contract: members.setMemberRoleContract, ...EDITOR_ONLY },
  { contract: members.transferEditorRoleContract, ...EDITOR_ONLY },
  { contract: members.setMemberNameContract, ...ANY_MEMBER },
  { contract: members.setMemberTeamContract, ...EDITORS },
  { contract: members.removeMemberContract, ...EDITORS },
  { contract: members.listRemovedMembersContract, ...EDITORS },
  { contract: members.unblockMemberContract, ...EDITORS },
  { contract: members.leaveCircleContract, ...ANY_MEMBER },
  { contract: specialEditions.updateSpecialEditionContract, ...EDITORS, fields: EDITION },
  { contract: specialEditions.listContributorsContract, ...EDITORS, fields: EDITION },
  { contract: specialEditions.getGiftInviteContract, ...EDITORS, fields: EDITION },
  { contract: specialEditions.regenerateGiftInviteContract, ...EDITORS, fields: EDITION },
];

it.each(CASES)(
  '$contract.name: member $member, co-editor $coEditor, editor allowed, others rejected',
  async ({ contract, member, coEditor, fields = CLUB }) => {
    const backend = await createTestBackend();
    const { circleId, editorId } = await createTestCircle(backend, fields);
    const removedId = await createTestMember(backend, circleId, { role: 'coEditor' });
    await backend.call(members.removeMemberContract, editorId, { circleId, memberId: removedId });
    const callerIds = {
      signedOut: null,
      otherEditor: (await createTestCircle(backend)).editorId,
      removed: removedId,
      member: await createTestMember(backend, circleId),
      coEditor: await createTestMember(backend, circleId, { role: 'coEditor' }),
      editor: editorId,
    };
    const memberId = await createTestMember(backend, circleId);
    const request = { circleId, memberId, name: 'U12', displayName: 'Ben', role: 'coEditor' };

    const results = {};
    for (const [caller, userId] of Object.entries(callerIds)) {
      await backend.services.firestore.doc('teams/team-1').set({ circleId, name: 'U10' });
      const call = backend.call(contract, userId, { ...request, teamId: 'team-1' });
      results[caller] = (await getErrorCodes([call]))[0] ?? 'allowed';
    }

    expect(results).toEqual({
      signedOut: 'unauthenticated',
      otherEditor: 'notMember',
      removed: 'notMember',
      member,
      coEditor,
      editor: 'allowed',
    });
  },
);
