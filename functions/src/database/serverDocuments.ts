// The schemas of the documents that no client reads. The others are in core/src/documents.

import { publicationHistorySchema } from '@inkfold/core/composition/PublicationHistory';
import { deviceTokenSchema } from '@inkfold/core/contracts/devices';
import { mailFormatSchema } from '@inkfold/core/contracts/emailReaders';
import { removedMemberSchema } from '@inkfold/core/contracts/members';
import { idSchema, instantSchema } from '@inkfold/core/primitives';
import { crosswordSchema } from '@inkfold/core/puzzles/puzzleSchemas';
import { z } from 'zod';

/** `signInCodes/{emailHash}`, with a suffix for a purpose other than sign-in. The TTL policy on `deleteAt` removes it. */
export const signInStateSchema = z.object({
  /** When codes were requested in the last 24 hours, stored in epoch milliseconds, oldest first. */
  requestTimes: z.array(z.number()).default([]),
  /** Null before the first mail is sent. */
  code: z
    .object({
      hash: z.string(),
      expiresAt: instantSchema,
      failedAttemptCount: z.number(),
      isUsed: z.boolean().optional(),
    })
    .nullable()
    .default(null),
  deleteAt: instantSchema,
});

/** `emails/{emailHash}`. The address itself is stored nowhere. */
export const emailIndexSchema = z.object({ userId: idSchema });

/** `secretFingerprints/{name of the secret}`: a keyed hash of a constant. */
export const secretFingerprintSchema = z.object({ fingerprint: z.string() });

/** `rateLimits/{keyed hash of subject and window}`. The TTL policy on `deleteAt` removes it. */
export const rateLimitCounterSchema = z.object({ count: z.number(), deleteAt: instantSchema });

/** `devices/{SHA-256 of the token}`. Keyed by token, so that a phone belongs to one user at a time. */
export const deviceSchema = z.object({
  userId: idSchema,
  token: deviceTokenSchema,
  registeredAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;

/** `invites/{code}`. The TTL policy on `deleteAt` removes it. */
export const inviteRecordSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  kind: z.enum(['member', 'gift']),
  /** False once the code has been replaced. */
  isCurrent: z.boolean(),
  /** Null for a gift code, and for a guest code, which ends when its edition closes. */
  expiresAt: instantSchema.nullable(),
  deleteAt: instantSchema.nullable().default(null),
});
export type InviteRecord = z.infer<typeof inviteRecordSchema>;

/** `blockedMembers/{circleId_userId}`: exists while a removed member may not rejoin. */
export const blockedMemberSchema = removedMemberSchema.extend({
  circleId: idSchema,
  removedAt: instantSchema,
});

/** `browserGuests/{id}`: a special edition's guest who has no account. `posts/{id}` is their post. */
export const browserGuestSchema = z.object({
  id: idSchema,
  circleId: idSchema,
  displayName: z.string(),
});
export type BrowserGuest = z.infer<typeof browserGuestSchema>;

/** `deletedCircles/{circleId}`: the tombstone of a circle. */
export const deletedCircleSchema = z.object({ deletedAt: instantSchema });

/** `accountDeletions/{userId}`: exists until a run completes after the user's tokens have expired. */
export const accountDeletionSchema = z.object({
  requestedAt: instantSchema,
  /** The circles to redact. Recorded before the documents that name them are deleted. */
  circleIds: z.array(idSchema).default([]),
  /** The user has left their events to the circles. */
  keepsEvents: z.boolean().default(false),
});

/** The open issue's submitted posts as last counted. See `getIssueProgress`. */
const postTallySchema = z.object({
  /** Identifies the issue and the set of members for which the tally holds. */
  scope: z.string(),
  postCount: z.number(),
  /** In epoch milliseconds. */
  lastSubmittedAt: z.number(),
  storyKeys: z.record(z.string(), z.array(z.string())),
});
export type PostTally = z.infer<typeof postTallySchema>;

/** `publicationHistories/{circleId}`. */
export const historyRecordSchema = publicationHistorySchema.extend({
  circleId: idSchema,
  postTally: postTallySchema.optional(),
  /** Only release 1.0 wrote it, in place of `printedDates`. See `readMigratedHistory`. */
  calendarYears: z.record(z.string(), z.number()).optional(),
});
export type HistoryRecord = z.infer<typeof historyRecordSchema>;

/** `crosswords/{issueId}`: the issue's crossword, whose solution the next issue prints. */
export const crosswordRecordSchema = crosswordSchema.extend({
  circleId: idSchema,
  issueId: idSchema,
});

/** `yearbooks/{id}`: the latest build of one variant. */
export const yearbookBuildSchema = z.object({
  circleId: z.string(),
  pdfKey: z.string(),
  /** `empty` means that no issue of the year has a story. */
  status: z.enum(['building', 'ready', 'empty', 'failed']),
  progress: z.number(),
  updatedAt: instantSchema,
});
export type YearbookBuild = z.infer<typeof yearbookBuildSchema>;

/** `personalPdfs/{userId}`: the sources of the user's stored My Paper PDFs. */
export const personalPdfSchema = z.object({ digest: z.string(), circleIds: z.array(idSchema) });

/** `emailReaders/{id}`. The server chooses the id, so that a link to a deleted reader never works again. */
export const readerRecordSchema = mailFormatSchema.extend({
  id: idSchema,
  circleId: idSchema,
  name: z.string(),
  email: z.string(),
  addedBy: idSchema,
  /** `addedBy` has ordered it for themselves, so it ends with their membership. */
  isOwnCopy: z.boolean(),
  createdAt: instantSchema,
  confirmedAt: instantSchema.nullable(),
  /** The latest issue that was queued for this reader. */
  delivery: z
    .object({
      issueId: idSchema,
      issueNumber: z.number(),
      status: z.enum(['sending', 'sent', 'failed']),
      attemptCount: z.number(),
    })
    .nullable(),
  /** From when the next attempt may start. An attempt moves it ahead, as its lease. */
  deliveryDueAt: instantSchema.nullable(),
  /** Null once confirmed. The TTL policy on it removes an unconfirmed reader. */
  deleteAt: instantSchema.nullable(),
});
export type ReaderRecord = z.infer<typeof readerRecordSchema>;

/** `readerRefusals/{keyed hash of circle and address}`: the circle may not ask the address again. */
export const readerRefusalSchema = z.object({
  circleId: idSchema,
  /** The deleted reader, whose link can lift the refusal. */
  readerId: idSchema,
});
