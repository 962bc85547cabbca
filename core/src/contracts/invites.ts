import { z } from 'zod/v4';

import { circleKindSchema, occasionSchema } from '../documents/circle';
import { roleSchema } from '../documents/membership';
import { parseInviteCode } from '../invites/inviteCode';
import { idSchema, languageSchema, paperStyleIdSchema } from '../primitives';
import type { Contract } from './Contract';

const MAX_INVITATION_LENGTH = 2000;

/** Accepts a typed code, a link or a whole pasted invitation, and yields the canonical code. */
export const inviteCodeSchema = z
  .string()
  .max(MAX_INVITATION_LENGTH)
  .transform(parseInviteCode)
  .pipe(z.string());

export const inviteSchema = z.object({
  /** Canonical; `formatInviteCode` adds the hyphen. */
  code: z.string(),
  link: z.string(),
  /** For a guest code, the edition's publication time. */
  expiresAt: z.number(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const invitePreviewSchema = z.object({
  circleId: idSchema,
  name: z.string(),
  kind: circleKindSchema,
  style: paperStyleIdSchema,
  language: languageSchema,
  isSpecialEdition: z.boolean(),
  occasion: occasionSchema.nullable(),
  honoree: z.string().nullable(),
  memberCount: z.number(),
  /** Null once a special edition is published. */
  publishAt: z.number().nullable(),
  isGift: z.boolean(),
  isMember: z.boolean(),
  /** `joinCircle` would fail with circleFull. */
  isFull: z.boolean().default(false),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

/** Returns the current code, and replaces one that has expired. Errors: inviteNotAllowed, issueClosed. */
export const getInviteContract = {
  name: 'getInvite',
  request: z.object({ circleId: idSchema }),
  response: inviteSchema,
} satisfies Contract;

/** The previous code then fails with inviteExpired. Errors: editorRequired, issueClosed. */
export const regenerateInviteContract = {
  name: 'regenerateInvite',
  request: z.object({ circleId: idSchema }),
  response: inviteSchema,
} satisfies Contract;

/**
 * For a member it succeeds even with an expired code. Errors: inviteUnknown, inviteExpired,
 * memberBlocked, editionNotPublished, rateLimited.
 */
export const previewInviteContract = {
  name: 'previewInvite',
  request: z.object({ code: inviteCodeSchema }),
  response: invitePreviewSchema,
} satisfies Contract;

/** Succeeds for a member too. Errors: those of previewInvite, circleFull and circleLimit. */
export const joinCircleContract = {
  name: 'joinCircle',
  request: z.object({ code: inviteCodeSchema }),
  response: z.object({ circleId: idSchema, role: roleSchema }),
} satisfies Contract;
