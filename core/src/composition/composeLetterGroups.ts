import type { LetterGroup } from '../issue/IssueContent';
import { getPostTitle } from '../text/getPostTitle';
import { composeMessages } from './composeMessages';
import type { CompositionInput } from './CompositionInput';
import { groupItems } from './groupItems';
import { normalizeLine } from './normalizeText';
import { sortByTime } from './sortByTime';

/**
 * Returns letters and hearts under the headline they answer, the most answered first. Letters to a
 * removed post still print; its headline and hearts do not.
 */
export function composeLetterGroups(input: CompositionInput): LetterGroup[] {
  const { circle, members, quotedPosts } = input;
  const memberReactions = sortByTime(
    input.reactions.filter((reaction) => members.has(reaction.userId)),
    (reaction) => reaction.createdAt,
  );
  return [...groupItems(memberReactions, (reaction) => reaction.postId)]
    .map(([postId, reactions]): LetterGroup => {
      const post = quotedPosts.get(postId);
      const letters = composeMessages(
        reactions.filter(({ kind }) => kind === 'letter'),
        members,
      );
      if (post?.status !== 'published' || post.circleId !== circle.id) {
        return {
          postId,
          authorId: '',
          headline: '',
          isRemoved: true,
          heartCount: 0,
          hearts: [],
          letters,
        };
      }
      const hearts = reactions
        .filter(({ kind }) => kind === 'heart')
        .map(({ userId }) => ({
          authorId: userId,
          authorName: normalizeLine(members.get(userId)?.displayName ?? ''),
        }));
      // A photo without text has no title, so its author's name identifies it.
      const headline =
        getPostTitle(post, circle.language) || (members.get(post.authorId)?.displayName ?? '');
      return {
        postId,
        authorId: post.authorId,
        headline,
        isRemoved: false,
        heartCount: hearts.length,
        hearts,
        letters,
      };
    })
    .filter((group) => group.letters.length > 0 || group.heartCount > 0)
    .sort(
      (first, second) =>
        second.letters.length - first.letters.length || second.heartCount - first.heartCount,
    );
}
