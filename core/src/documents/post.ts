import { z } from 'zod';

import { LIMITS } from '../limits';
import { idSchema, instantSchema } from '../primitives';

/** `cartoon` and `comic` are paid kinds, which only the server writes. */
export const postKindSchema = z.enum([
  'story',
  'recipe',
  'photo',
  'project',
  'applause',
  'event',
  'wish',
  'memory',
  'cartoon',
  'comic',
]);
export type PostKind = z.infer<typeof postKindSchema>;

/** The fields that an author edits. An unused text field is the empty string. */
export const postContentSchema = z.object({
  kind: postKindSchema,
  headline: z.string().max(LIMITS.headlineLength),
  /** For a recipe, the steps. For a cartoon or comic, the caption. */
  body: z.string().max(LIMITS.bodyLength),
  photoKeys: z.array(z.string()).max(LIMITS.photosPerPost),
  teamId: z.string().nullable(),
  /** A person without an account, for whom the author writes. */
  bylineName: z.string().max(LIMITS.displayNameLength),
  /** Recipe: one ingredient a line. */
  ingredients: z.string().max(LIMITS.ingredientsLength),
  /** Applause: for whom. */
  recipientName: z.string().max(LIMITS.displayNameLength),
  /** Event: `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm` in the circle's time zone. */
  eventTime: z.string().max(16),
  /** Requests the lead position. Honoured only when the author is an editor. */
  isPinned: z.boolean(),
});
export type PostContent = z.infer<typeof postContentSchema>;

export const EMPTY_POST_CONTENT: Omit<PostContent, 'kind'> = {
  headline: '',
  body: '',
  photoKeys: [],
  teamId: null,
  bylineName: '',
  ingredients: '',
  recipientName: '',
  eventTime: '',
  isPinned: false,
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
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;
