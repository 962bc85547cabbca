import type { Post } from '../documents/post';
import type { Story } from '../issue/IssueContent';
import { LIMITS } from '../limits';
import { groupItems } from './groupItems';

/** A longer body is a story of its own, not a note on further photos such as "last day". */
const MAX_CONTINUATION_BODY_LENGTH = 40;

/** An author can also continue a full post by hand, with more photos and hardly any text. */
function isManualContinuation(post: Post, previousPost: Post): boolean {
  return (
    previousPost.photoKeys.length === LIMITS.photosPerPost &&
    post.photoKeys.length > 1 &&
    post.kind === previousPost.kind &&
    post.headline.trim() === '' &&
    post.body.trim().length <= MAX_CONTINUATION_BODY_LENGTH
  );
}

/** Maps each of one author's `posts` to the id of the first post of its series, which may be its own. */
function listFirstPostIds(posts: Post[]): [postId: string, firstPostId: string][] {
  const firstPostIds = new Map<string, string>();
  posts.forEach((post, index) => {
    const previousPost = posts[index - 1];
    const continuedPost =
      posts.slice(0, index).find(({ seriesId }) => seriesId && seriesId === post.seriesId) ??
      (previousPost && isManualContinuation(post, previousPost) ? previousPost : undefined);
    firstPostIds.set(post.id, firstPostIds.get(continuedPost?.id ?? '') ?? post.id);
  });
  return [...firstPostIds];
}

/**
 * Sets `seriesId` on the stories that form a picture story and makes them adjacent. They take the
 * kind and the team of the first, so that they stay in one section.
 */
export function markSeries(stories: Story[], posts: readonly Post[]): Story[] {
  const postsById = new Map(posts.map((post) => [post.id, post]));
  const printedPosts = stories.flatMap(({ id }) => postsById.get(id) ?? []);
  const firstPostIds = new Map(
    [...groupItems(printedPosts, (post) => post.authorId).values()].flatMap(listFirstPostIds),
  );
  return [...groupItems(stories, ({ id }) => firstPostIds.get(id)).values()].flatMap((series) => {
    const [first] = series;
    if (!first || series.length === 1) return series;
    const { id: seriesId, kind, teamName, eventTime } = first;
    return series.map((story) => ({ ...story, seriesId, kind, teamName, eventTime }));
  });
}
