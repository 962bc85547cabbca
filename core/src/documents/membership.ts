import { z } from 'zod/v4';

import { idSchema, instantSchema, photoSchema } from '../primitives';

/** An `honoree` entered a published special edition by gift link and only reads. */
export const roleSchema = z.enum(['editor', 'coEditor', 'member', 'guest', 'honoree']);
export type Role = z.infer<typeof roleSchema>;

/** `memberships/{circleId_userId}`. Only the server writes it. */
export const membershipSchema = z.object({
  id: idSchema,
  circleId: idSchema,
  userId: idSchema,
  role: roleSchema,
  /** The name used in this circle. */
  displayName: z.string(),
  /** The portrait used in this circle. It is square. */
  portrait: photoSchema.optional(),
  teamId: idSchema.nullable(),
  joinedAt: instantSchema,
  /** When the role `editor` last passed to this member from another. */
  becameEditorAt: instantSchema.optional(),
});
export type Membership = z.infer<typeof membershipSchema>;

export function getMembershipId(circleId: string, userId: string): string {
  return `${circleId}_${userId}`;
}

export function isEditorRole(role: Role): boolean {
  return role === 'editor' || role === 'coEditor';
}
