import { z } from 'zod/v4';

import { occasionSchema } from '../documents/circle';
import { LIMITS } from '../limits';
import {
  createLineSchema,
  dateSchema,
  idSchema,
  languageSchema,
  paperStyleIdSchema,
  textSchema,
} from '../primitives';
import { circleNameSchema, newIdSchema, timeZoneSchema } from './circles';
import type { Contract } from './Contract';

export const MAX_HONOREE_LENGTH = 60;
/** `editionDate` can be at most this far ahead. */
export const MAX_EDITION_LEAD_DAYS = 730;

/** One person or a couple. */
export const honoreeSchema = createLineSchema(MAX_HONOREE_LENGTH);
/** Can be empty. Line breaks are kept. */
export const dedicationSchema = textSchema.normalize('NFC').trim().max(LIMITS.dedicationLength);

/** The fields of the special-edition form. */
export const specialEditionFieldsSchema = z.object({
  name: circleNameSchema,
  occasion: occasionSchema,
  honoree: honoreeSchema,
  dedication: dedicationSchema,
  editionDate: dateSchema,
  timeZone: timeZoneSchema,
  style: paperStyleIdSchema,
  language: languageSchema,
});

/**
 * Repeating the call with the same `circleId` creates one edition. Upload the cover photo afterwards
 * and set it with updateSpecialEdition. Errors: editionDatePassed, circleLimit, planRequired.
 */
export const createSpecialEditionContract = {
  name: 'createSpecialEdition',
  request: specialEditionFieldsSchema.extend({ circleId: newIdSchema }),
  response: z.object({ circleId: idSchema, publishAt: z.number() }),
} satisfies Contract;

/**
 * Changes the given fields; omit the others. Errors: editorRequired, editionDatePassed,
 * planRequired, issueClosed (from the publication time on), notFound (cover photo).
 */
export const updateSpecialEditionContract = {
  name: 'updateSpecialEdition',
  request: specialEditionFieldsSchema
    .extend({
      /** The key of a photo uploaded for this circle without a post. */
      coverPhotoKey: idSchema.nullable(),
      canMembersInvite: z.boolean(),
    })
    .partial()
    .extend({ circleId: idSchema }),
  response: z.object({ publishAt: z.number() }),
} satisfies Contract;

export const contributorSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  postCount: z.number(),
});
export type Contributor = z.infer<typeof contributorSchema>;

/** For editors: the members in order of joining, then the browser guests, with their submitted posts. */
export const listContributorsContract = {
  name: 'listContributors',
  request: z.object({ circleId: idSchema }),
  response: z.object({ contributors: z.array(contributorSchema) }),
} satisfies Contract;

const giftInviteSchema = z.object({ code: z.string(), link: z.string() });
export type GiftInvite = z.infer<typeof giftInviteSchema>;

/** For editors. The code does not expire, and admits an `honoree` once the edition is published. */
export const getGiftInviteContract = {
  name: 'getGiftInvite',
  request: z.object({ circleId: idSchema }),
  response: giftInviteSchema,
} satisfies Contract;

/** For editors. The previous gift code, also on a printed card, then fails with inviteExpired. */
export const regenerateGiftInviteContract = {
  name: 'regenerateGiftInvite',
  request: z.object({ circleId: idSchema }),
  response: giftInviteSchema,
} satisfies Contract;
