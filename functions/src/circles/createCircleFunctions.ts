import {
  createCircleContract,
  createTeamContract,
  deleteCircleContract,
  deleteTeamContract,
  renameTeamContract,
  updateCircleContract,
} from '@inkfold/core/contracts/circles';
import {
  getInviteContract,
  joinCircleContract,
  previewInviteContract,
  regenerateInviteContract,
} from '@inkfold/core/contracts/invites';
import {
  leaveCircleContract,
  listRemovedMembersContract,
  removeMemberContract,
  setMemberNameContract,
  setMemberRoleContract,
  setMemberTeamContract,
  transferEditorRoleContract,
  unblockMemberContract,
} from '@inkfold/core/contracts/members';
import {
  createSpecialEditionContract,
  getGiftInviteContract,
  listContributorsContract,
  regenerateGiftInviteContract,
  updateSpecialEditionContract,
} from '@inkfold/core/contracts/specialEditions';

import type { FunctionServices } from '../services/FunctionServices';
import { createCallable, createCommand } from '../shared/createCallable';
import { getClientNetwork } from '../shared/getClientNetwork';
import { previewInvite } from './admission';
import { createCircle } from './createCircle';
import { deleteCircle } from './deleteCircle';
import { getGiftInvite, regenerateGiftInvite } from './giftInvites';
import { joinCircle } from './joinCircle';
import { listContributors } from './listContributors';
import { getInvite, regenerateInvite } from './memberInvites';
import { setMemberRole, transferEditorRole } from './memberRoles';
import { setMemberName } from './memberships';
import { listRemovedMembers, removeMember, unblockMember } from './removedMembers';
import { leaveCircle } from './removeMembership';
import { createSpecialEdition, updateSpecialEdition } from './specialEditions';
import { createTeam, deleteTeam, renameTeam, setMemberTeam } from './teams';
import { updateCircle } from './updateCircle';

export function createCircleFunctions(services: FunctionServices) {
  return {
    createCircle: createCallable(createCircleContract, (call) => createCircle(services, call)),
    updateCircle: createCallable(updateCircleContract, (call) => updateCircle(services, call)),
    deleteCircle: createCommand(deleteCircleContract, (call) => deleteCircle(services, call)),
    createTeam: createCommand(createTeamContract, (call) => createTeam(services, call)),
    renameTeam: createCommand(renameTeamContract, (call) => renameTeam(services, call)),
    deleteTeam: createCommand(deleteTeamContract, (call) => deleteTeam(services, call)),

    getInvite: createCallable(getInviteContract, (call) => getInvite(services, call)),
    regenerateInvite: createCallable(regenerateInviteContract, (call) =>
      regenerateInvite(services, call),
    ),
    previewInvite: createCallable(previewInviteContract, (call, rawRequest) =>
      previewInvite(services, call, getClientNetwork(rawRequest)),
    ),
    joinCircle: createCallable(joinCircleContract, (call, rawRequest) =>
      joinCircle(services, call, getClientNetwork(rawRequest)),
    ),

    setMemberRole: createCommand(setMemberRoleContract, (call) => setMemberRole(services, call)),
    transferEditorRole: createCommand(transferEditorRoleContract, (call) =>
      transferEditorRole(services, call),
    ),
    setMemberName: createCommand(setMemberNameContract, (call) => setMemberName(services, call)),
    setMemberTeam: createCommand(setMemberTeamContract, (call) => setMemberTeam(services, call)),
    removeMember: createCommand(removeMemberContract, (call) => removeMember(services, call)),
    listRemovedMembers: createCallable(listRemovedMembersContract, (call) =>
      listRemovedMembers(services, call),
    ),
    unblockMember: createCommand(unblockMemberContract, (call) => unblockMember(services, call)),
    leaveCircle: createCommand(leaveCircleContract, (call) => leaveCircle(services, call)),

    createSpecialEdition: createCallable(createSpecialEditionContract, (call) =>
      createSpecialEdition(services, call),
    ),
    updateSpecialEdition: createCallable(updateSpecialEditionContract, (call) =>
      updateSpecialEdition(services, call),
    ),
    listContributors: createCallable(listContributorsContract, (call) =>
      listContributors(services, call),
    ),
    getGiftInvite: createCallable(getGiftInviteContract, (call) => getGiftInvite(services, call)),
    regenerateGiftInvite: createCallable(regenerateGiftInviteContract, (call) =>
      regenerateGiftInvite(services, call),
    ),
  };
}
