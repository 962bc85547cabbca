import { z } from 'zod/v4';

import { idSchema } from '../primitives';
import type { Contract } from './Contract';

/** A post that a guest without an account wrote on the page of a special edition's guest link. */
const browserPostSchema = z.object({
  id: idSchema,
  authorName: z.string(),
  body: z.string(),
  photoKeys: z.array(idSchema),
  updatedAt: z.number(),
  isExcluded: z.boolean(),
});
export type BrowserPost = z.infer<typeof browserPostSchema>;

/** For editors, last changed first. It never returns a post from the app. */
export const listBrowserPostsContract = {
  name: 'listBrowserPosts',
  request: z.object({ circleId: idSchema }),
  response: z.object({ posts: z.array(browserPostSchema) }),
} satisfies Contract;

/**
 * For editors. An excluded post is not printed and does not count against the guest limit.
 * Errors: issueClosed, notFound (withdrawn), circleFull (when including it again).
 */
export const setBrowserPostExcludedContract = {
  name: 'setBrowserPostExcluded',
  request: z.object({ circleId: idSchema, postId: idSchema, isExcluded: z.boolean() }),
  response: z.object({}),
} satisfies Contract;
