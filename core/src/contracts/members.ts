import { z } from 'zod/v4';

import { idSchema } from '../primitives';
import { displayNameSchema } from './auth';
import type { Contract } from './Contract';

const circleRequestSchema = z.object({ circleId: idSchema });
const memberRequestSchema = circleRequestSchema.extend({ memberId: idSchema });

// In every request, `memberId` is the user id of the member concerned.

/** Only the role `editor` can call it. In a special edition, `member` results in the role `guest`. */
export const setMemberRoleContract = {
  name: 'setMemberRole',
  request: memberRequestSchema.extend({ role: z.enum(['coEditor', 'member']) }),
  response: z.object({}),
} satisfies Contract;

/** Only the role `editor` can call it, and becomes a co-editor. */
export const transferEditorRoleContract = {
  name: 'transferEditorRole',
  request: memberRequestSchema,
  response: z.object({}),
} satisfies Contract;

/** Sets the caller's name in this circle. */
export const setMemberNameContract = {
  name: 'setMemberName',
  request: circleRequestSchema.extend({ displayName: displayNameSchema }),
  response: z.object({}),
} satisfies Contract;

/** Editors can assign anyone; a member can choose their own team. */
export const setMemberTeamContract = {
  name: 'setMemberTeam',
  request: memberRequestSchema.extend({ teamId: idSchema.nullable() }),
  response: z.object({}),
} satisfies Contract;

/** Also blocks rejoining. Only the role `editor` can remove a co-editor. */
export const removeMemberContract = {
  name: 'removeMember',
  request: memberRequestSchema,
  response: z.object({}),
} satisfies Contract;

export const removedMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  removedAt: z.number(),
});
export type RemovedMember = z.infer<typeof removedMemberSchema>;

/** Newest first. */
export const listRemovedMembersContract = {
  name: 'listRemovedMembers',
  request: circleRequestSchema,
  response: z.object({ members: z.array(removedMemberSchema) }),
} satisfies Contract;

/** Allows a removed member to join again with a valid code. */
export const unblockMemberContract = {
  name: 'unblockMember',
  request: memberRequestSchema,
  response: z.object({}),
} satisfies Contract;

/**
 * The editor's role passes to `successorId`, else to the longest-serving co-editor, else to the
 * longest-serving member. The last member's departure deletes the circle.
 */
export const leaveCircleContract = {
  name: 'leaveCircle',
  request: circleRequestSchema.extend({ successorId: idSchema.nullish() }),
  response: z.object({}),
} satisfies Contract;
