import { z } from 'zod/v4';

import { extractEmailAddress } from '../extractEmailAddress';
import { LIMITS } from '../limits';
import { createLineSchema, idSchema, languageSchema, textSchema } from '../primitives';
import type { Contract } from './Contract';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALIDITY_MINUTES = 10;
export const SIGN_IN_RESEND_SECONDS = 60;
export const MAX_ACCOUNT_LOOKUP_COUNT = 10;

const MAX_CONTACT_LENGTH = 1000;
const MAX_EMAIL_LENGTH = 254;
const MAX_TERMS_VERSION = 1000;
const MAX_TIME_ZONE_LENGTH = 64;

/** The lower-case address alone, without the name and invisible characters of a copied contact. */
export const emailSchema = z
  .string()
  .max(MAX_CONTACT_LENGTH, { abort: true })
  .overwrite((text) =>
    extractEmailAddress(
      text
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .trim()
        .toLowerCase(),
    ),
  )
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(/^[a-z0-9_'+&=.-]+@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u);

/** Six digits. Spaces and hyphens, as in `123 456`, are dropped. */
export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, ''))
  .regex(/^\d+$/)
  .length(SIGN_IN_CODE_LENGTH);

export const displayNameSchema = createLineSchema(LIMITS.displayNameLength);

const termsVersionSchema = z.int().min(1).max(MAX_TERMS_VERSION);

/** Errors: signInResendTooSoon, signInDailyLimit, signInUnavailable, rateLimited, mailDeliveryFailed. */
export const requestSignInCodeContract = {
  name: 'requestSignInCode',
  request: z.object({ email: emailSchema, language: languageSchema }),
  response: z.object({ resendAfterSeconds: z.number() }),
} satisfies Contract;

/** Errors: signInCodeWrong, signInCodeExpired, signInAttemptsExceeded, signInDailyLimit, signInUnavailable. */
export const verifySignInCodeContract = {
  name: 'verifySignInCode',
  request: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    language: languageSchema,
    timeZone: textSchema.max(MAX_TIME_ZONE_LENGTH),
    /** The `TERMS_VERSION` that the sign-in screen has asked the user to accept. */
    termsVersion: termsVersionSchema.optional(),
  }),
  response: z.object({ customToken: z.string(), emailRevision: z.number().default(0) }),
} satisfies Contract;

/**
 * Sends a code to `email`, whether or not another account has it. If it is the caller's own address,
 * it sends nothing and `emailRevision` is not null. Errors: those of `requestSignInCode`.
 */
export const requestEmailChangeContract = {
  name: 'requestEmailChange',
  request: z.object({ email: emailSchema, language: languageSchema }),
  response: z.object({ emailRevision: z.number().nullable() }),
} satisfies Contract;

/** Idempotent. Errors: those of `verifySignInCode`, and emailTaken for the right code only. */
export const confirmEmailChangeContract = {
  name: 'confirmEmailChange',
  request: z.object({ email: emailSchema, code: signInCodeSchema }),
  response: z.object({ emailRevision: z.number() }),
} satisfies Contract;

/** For a user who has stayed signed in. It keeps an acceptance of the same or a later version. */
export const acceptTermsContract = {
  name: 'acceptTerms',
  request: z.object({ termsVersion: termsVersionSchema }),
  response: z.object({}),
} satisfies Contract;

/** Sets the user's name, and that of each membership that still uses the previous one. */
export const updateDisplayNameContract = {
  name: 'updateDisplayName',
  request: z.object({ displayName: displayNameSchema }),
  response: z.object({}),
} satisfies Contract;

/** Returns those of `userIds` that have no account, so that a phone can delete what it keeps for them. */
export const findDeletedAccountsContract = {
  name: 'findDeletedAccounts',
  request: z.object({ userIds: z.array(idSchema).min(1).max(MAX_ACCOUNT_LOOKUP_COUNT) }),
  response: z.object({ userIds: z.array(idSchema) }),
} satisfies Contract;
