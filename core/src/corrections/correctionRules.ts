import type { PostContent } from '../documents/post';
import { LIMITS } from '../limits';
import { findTooLongField, getPostValidationError } from '../posts/getPostValidationError';
import { DAY_MS } from '../time/durations';

/** Returns the instant from which the posts of an issue can no longer be corrected. */
export function getCorrectionDeadline({ publishAt }: { publishAt: number }): number {
  return publishAt + LIMITS.correctionDays * DAY_MS;
}

/** Returns why the corrected posts of one story cannot be printed, or null if they can. */
export function getCorrectionError(posts: readonly PostContent[]) {
  if (posts.some(findTooLongField)) return 'tooLong';
  // The further posts of a picture story have photos, and none of their kind's fields.
  return posts[0] ? getPostValidationError(posts[0]) : null;
}
