import { sortBy } from 'es-toolkit/array/sortBy';

import type { Post } from '../documents/post';
import { groupItems } from './groupItems';
import { sortByTime } from './sortByTime';

function getSubmissionTime(post: Post): number {
  return post.submittedAt ?? post.createdAt;
}

/**
 * Returns `posts` in order of submission, except that each author's posts exchange their positions
 * to be in the order written: uploads finish in any order.
 */
export function sortPosts(posts: readonly Post[]): Post[] {
  const submittedPosts = sortByTime(posts, getSubmissionTime);
  const writtenPosts = sortBy(submittedPosts, [
    (post) => post.writtenAt ?? getSubmissionTime(post),
  ]);
  const queues = groupItems(writtenPosts, (post) => post.authorId);
  return submittedPosts.flatMap(({ authorId }) => queues.get(authorId)?.shift() ?? []);
}
