import { z } from 'zod/v4';

import { LIMITS } from '../limits';
import { KIND_FIELDS, kindFieldsSchema, mapKindFields } from '../posts/kindFields';
import { storedPostKindSchema } from '../posts/postKinds';
import { idSchema, instantSchema } from '../primitives';

/** The fields that an author edits, without the photos and without length limits. */
export const postFieldsSchema = kindFieldsSchema.extend({
  kind: storedPostKindSchema,
  headline: z.string().default(''),
  /** For a recipe, the steps. For a cartoon or comic, the caption. */
  body: z.string().default(''),
  teamId: z.string().nullable().default(null),
  /** A person without an account, for whom the author writes. */
  bylineName: z.string().default(''),
  /** Requests the lead position. Honoured only when the author is an editor. */
  isPinned: z.boolean().default(false),
  /** The phone's time when the author began the post. It orders the posts of that author only. */
  writtenAt: z.number().nullable().default(null),
  /** Shared by an author's posts that print as one picture story. */
  seriesId: z.string().nullable().default(null),
});
export type PostFields = z.infer<typeof postFieldsSchema>;

/** What an author writes to a post document, within the limits of firestore.rules. */
export const postContentSchema = postFieldsSchema.extend({
  ...mapKindFields((name) => z.string().max(KIND_FIELDS[name].maxLength).default('')),
  headline: z.string().max(LIMITS.headlineLength),
  body: z.string().max(LIMITS.bodyLength),
  bylineName: z.string().max(LIMITS.displayNameLength),
  photoKeys: z.array(z.string()).max(LIMITS.photosPerPost),
  /** In the order of `photoKeys`. A missing entry is an empty caption. */
  photoCaptions: z
    .array(z.string().max(LIMITS.captionLength))
    .max(LIMITS.photosPerPost)
    .default([]),
});
export type PostContent = z.infer<typeof postContentSchema>;

export function getCaption({ photoKeys, photoCaptions }: PostContent, photoKey: string): string {
  return photoCaptions[photoKeys.indexOf(photoKey)] ?? '';
}

export const EMPTY_POST_CONTENT: Omit<PostContent, 'kind'> = {
  ...postFieldsSchema.omit({ kind: true }).parse({}),
  photoKeys: [],
  photoCaptions: [],
};

/** `posts/{id}`. Status `deleted` is a tombstone with empty content. */
export const postSchema = postContentSchema.extend({
  id: z.string(),
  circleId: idSchema,
  authorId: idSchema,
  /** Set by the server when a publication claims the post; the author cannot write it after that. */
  issueId: idSchema.nullable(),
  status: z.enum(['draft', 'submitted', 'published', 'hidden', 'deleted']),
  /** Each write sets the stored value plus 1, starting at 1. */
  revision: z.number(),
  lastWriteId: z.string(),
  /** Server time of the transition to `submitted`; edits keep it. Decides the issue. */
  submittedAt: instantSchema.nullable(),
  /** Set by `correctPost`. Of a picture story, only the first post has it. */
  correctedAt: instantSchema.optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;
