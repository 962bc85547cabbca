import { z } from 'zod/v4';

import { dateSchema, idSchema, instantSchema, languageSchema } from '../primitives';

/** Replaces the user id in what a circle keeps after the account is deleted. */
export const DELETED_USER_ID = 'deleted';

export const BROWSER_GUEST_ID_PREFIX = 'browserGuest-';

/** Returns whether `authorId` belongs to a guest without an account. */
export function isBrowserGuestId(authorId: string): boolean {
  return authorId.startsWith(BROWSER_GUEST_ID_PREFIX);
}

export const notificationKindSchema = z.enum([
  'issuePublished',
  'reminder',
  'report',
  'joinRefused',
  'plan',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** `users/{uid}`. The server creates it. The user writes only the profile and the preferences. */
export const userSchema = z.object({
  id: idSchema,
  /** Empty until the user has entered a name. */
  displayName: z.string(),
  birthday: dateSchema.nullable(),
  /** Language of pushes. */
  language: languageSchema,
  /** IANA zone of the phone; decides whether a push arrives at night. */
  timeZone: z.string(),
  mutedNotifications: z.array(notificationKindSchema),
  plan: z.enum(['none', 'plus', 'club']),
  planOwnerOf: z.array(idSchema),
  /** Incremented when a report that the user may decide changes, so that the app lists them again. */
  reportRevision: z.number().optional(),
  /** Incremented by each change of address, so that other phones stop showing the previous one. */
  emailRevision: z.number().optional(),
  /** The latest terms of use that the user has accepted. */
  acceptedTerms: z.object({ version: z.number(), acceptedAt: instantSchema }).optional(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export function hasAcceptedTerms({ acceptedTerms }: User, termsVersion: number): boolean {
  return (acceptedTerms?.version ?? 0) >= termsVersion;
}
