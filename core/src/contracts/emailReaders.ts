import { z } from 'zod/v4';

import { idSchema, paperSizeSchema } from '../primitives';
import { displayNameSchema, emailSchema } from './auth';
import type { Contract } from './Contract';

/** An address that is not confirmed within this time is deleted. */
export const READER_CONFIRMATION_DAYS = 30;

const circleRequestSchema = z.object({ circleId: idSchema });
const readerRequestSchema = circleRequestSchema.extend({ readerId: idSchema });

export const mailFormatSchema = z.object({ paperSize: paperSizeSchema, isLargePrint: z.boolean() });
export type MailFormat = z.infer<typeof mailFormatSchema>;

/**
 * `paused`: beyond the plan's limit. `confirmed`: no issue has been published since. `sending`,
 * `sent` and `failed` describe the latest issue; `sent` means that the mail server accepted it.
 */
const readerStatusSchema = z.enum([
  'unconfirmed',
  'paused',
  'confirmed',
  'sending',
  'sent',
  'failed',
]);
export type ReaderStatus = z.infer<typeof readerStatusSchema>;

const emailReaderSchema = mailFormatSchema.extend({
  id: idSchema,
  name: z.string(),
  /** Null unless the caller is an editor, or has ordered this copy for themselves. */
  email: z.string().nullable(),
  /** The user id of a member who has ordered this copy for themselves. */
  memberId: idSchema.nullable(),
  /** Null if that person has left the circle. */
  addedByName: z.string().nullable(),
  status: readerStatusSchema,
  /** The number of the latest issue that was queued for this reader. */
  issueNumber: z.number().nullable(),
  /** With status `failed`: whether another attempt is scheduled. */
  willRetry: z.boolean(),
});
export type EmailReader = z.infer<typeof emailReaderSchema>;

/** For every member. Confirmed readers come first, in the order of their confirmation. */
export const listEmailReadersContract = {
  name: 'listEmailReaders',
  request: circleRequestSchema,
  response: z.object({ readers: z.array(emailReaderSchema) }),
} satisfies Contract;

/**
 * For editors of a weekly paper. Sends the confirmation mail, and adds nobody if that fails.
 * Errors: readerLimit, readerExists, readerRefused, confirmationLimit, mailDeliveryFailed.
 */
export const addEmailReaderContract = {
  name: 'addEmailReader',
  request: circleRequestSchema.extend({
    ...mailFormatSchema.shape,
    name: displayNameSchema,
    email: emailSchema,
  }),
  response: z.object({}),
} satisfies Contract;

/** Like `addEmailReader`, for the one copy that each member can order for themselves. */
export const orderEmailCopyContract = {
  name: 'orderEmailCopy',
  request: addEmailReaderContract.request.omit({ name: true }),
  response: z.object({}),
} satisfies Contract;

// Editors can call the following for any reader, and a member for their own copy.

export const setEmailReaderFormatContract = {
  name: 'setEmailReaderFormat',
  request: readerRequestSchema.extend(mailFormatSchema.shape),
  response: z.object({}),
} satisfies Contract;

/** Sends the confirmation mail again, or queues a failed issue again. Otherwise it does nothing. */
export const resendReaderMailContract = {
  name: 'resendReaderMail',
  request: readerRequestSchema,
  response: z.object({}),
} satisfies Contract;

export const removeEmailReaderContract = {
  name: 'removeEmailReader',
  request: readerRequestSchema,
  response: z.object({}),
} satisfies Contract;
