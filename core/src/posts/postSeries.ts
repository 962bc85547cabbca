import { chunk } from 'es-toolkit/array/chunk';
import { sortBy } from 'es-toolkit/array/sortBy';

import { groupItems } from '../composition/groupItems';
import { EMPTY_POST_CONTENT, type Post, type PostContent } from '../documents/post';
import { LIMITS } from '../limits';
import { listKindTexts } from './kindFields';

/** The first post of a picture story, with the photos and captions of all its posts. */
export interface JoinedPost extends Post {
  /** The further posts, in order. */
  continuations: Pick<Post, 'id' | 'revision'>[];
}

/** Returns the index, within its picture story, of the post that holds the photo at `photoIndex`. */
export function getSeriesIndex(photoIndex: number): number {
  return Math.floor(photoIndex / LIMITS.photosPerPost);
}

export function countSeriesPosts(photoCount: number): number {
  return Math.max(1, Math.ceil(photoCount / LIMITS.photosPerPost));
}

/** Divides `content`, which may have any number of photos, into posts. Only the first has the text. */
export function splitSeries(
  content: PostContent,
  seriesId: string,
): [first: PostContent, ...continuations: PostContent[]] {
  if (content.photoKeys.length <= LIMITS.photosPerPost) return [{ ...content, seriesId: null }];
  const [firstKeys = [], ...otherKeys] = chunk(content.photoKeys, LIMITS.photosPerPost);
  const [firstCaptions = [], ...otherCaptions] = chunk(content.photoCaptions, LIMITS.photosPerPost);
  const { kind, teamId, bylineName } = content;
  const writtenAt = content.writtenAt ?? 0;
  return [
    { ...content, seriesId, writtenAt, photoKeys: firstKeys, photoCaptions: firstCaptions },
    ...otherKeys.map((photoKeys, index) => ({
      ...EMPTY_POST_CONTENT,
      kind,
      teamId,
      bylineName,
      seriesId,
      writtenAt: writtenAt + index + 1,
      photoKeys,
      photoCaptions: otherCaptions[index] ?? [],
    })),
  ];
}

function listCaptions({ photoKeys, photoCaptions }: Post): string[] {
  return photoKeys.map((_key, index) => photoCaptions[index] ?? '');
}

/** A release without picture stories can change one post of a series, which then stands alone. */
function isContinuation(post: Post, { photoKeys, continuations, ...first }: JoinedPost): boolean {
  return (
    photoKeys.length === LIMITS.photosPerPost * (continuations.length + 1) &&
    post.status === first.status &&
    post.issueId === first.issueId &&
    [post.headline, post.body, ...listKindTexts(post)].join('') === ''
  );
}

function joinPosts(series: Post[]): JoinedPost[] {
  const joinedPosts: JoinedPost[] = [];
  for (const post of sortBy(series, [({ writtenAt }) => writtenAt ?? 0])) {
    const previous = joinedPosts.at(-1);
    if (previous && isContinuation(post, previous)) {
      previous.photoKeys = [...previous.photoKeys, ...post.photoKeys];
      previous.photoCaptions = [...previous.photoCaptions, ...listCaptions(post)];
      previous.continuations.push({ id: post.id, revision: post.revision });
    } else {
      joinedPosts.push({ ...post, photoCaptions: listCaptions(post), continuations: [] });
    }
  }
  return joinedPosts;
}

/** The inverse of `splitSeries`, for a list of one author's posts. */
export function joinSeries(posts: Post[]): JoinedPost[] {
  return [...groupItems(posts, (post) => post.seriesId ?? post.id).values()].flatMap(joinPosts);
}
