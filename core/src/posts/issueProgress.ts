import { sumBy } from 'es-toolkit/math/sumBy';

import type { IssueProgress } from '../contracts/newsroom';
import type { Circle } from '../documents/circle';
import type { Post } from '../documents/post';
import { LIMITS } from '../limits';

/** With one other member, every count would be about that member. */
const MIN_MEMBER_COUNT = 3;
/** Tells one author's stories apart. Clients choose ids of up to 200 characters. */
const STORY_KEY_LENGTH = 12;

/** By author id, one key for each submitted story. */
export type StoryKeys = Record<string, string[]>;

export function canShowProgress({
  isSpecialEdition,
  memberCount,
}: Pick<Circle, 'isSpecialEdition' | 'memberCount'>): boolean {
  return !isSpecialEdition && memberCount >= MIN_MEMBER_COUNT;
}

/** Returns `storyKeys` with the stories of `posts`. The posts of a picture story share one key. */
export function addStoryKeys(
  storyKeys: StoryKeys,
  posts: Pick<Post, 'id' | 'authorId' | 'seriesId'>[],
): StoryKeys {
  const nextKeys = { ...storyKeys };
  for (const { id, authorId, seriesId } of posts) {
    const keys = new Set(nextKeys[authorId]).add((seriesId ?? id).slice(-STORY_KEY_LENGTH));
    nextKeys[authorId] = [...keys].slice(0, LIMITS.postsPerMemberAndIssue);
  }
  return nextKeys;
}

/**
 * Returns the counts that `viewerId` may see. A count that included every other member would name
 * them, so it stops one short, and has the same value whether or not the last one has written.
 */
export function getVisibleProgress(
  storyKeys: StoryKeys,
  viewerId: string,
  memberCount: number,
): IssueProgress {
  const { [viewerId]: ownKeys = [], ...otherKeys } = storyKeys;
  const otherStories = Object.values(otherKeys);
  const otherStoryCount = sumBy(otherStories, (keys) => keys.length);
  const maxOtherAuthorCount = memberCount - 2;
  const otherAuthorCount = Math.min(otherStories.length, maxOtherAuthorCount);
  return {
    storyCount: ownKeys.length + otherStoryCount,
    authorCount: (ownKeys.length > 0 ? 1 : 0) + otherAuthorCount,
    isAuthorCountCapped:
      otherAuthorCount === maxOtherAuthorCount && otherStoryCount > otherAuthorCount,
  };
}
