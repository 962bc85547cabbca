import { z } from 'zod';

import type { Post, PostKind } from '../documents/post';
import type { Story } from '../issue/IssueContent';
import { dateSchema, type Photo } from '../primitives';
import type { CompositionCircle, CompositionInput } from './CompositionInput';
import { normalizeLine, normalizeText } from './normalizeText';
import { getPrintedHeadline } from './proposeHeadline';
import { sortByTime } from './sortByTime';

const eventTimeSchema = z.union([
  dateSchema,
  z.iso.datetime({ local: true, precision: -1 }).length('YYYY-MM-DDTHH:mm'.length),
]);

/** A post of a kind that the circle does not offer prints as the circle's plainest kind. */
function getPrintedKind(kind: PostKind, circle: CompositionCircle): PostKind {
  if (circle.isSpecialEdition) return kind === 'wish' ? 'wish' : 'memory';
  if (kind === 'wish' || kind === 'memory') return 'story';
  if (kind === 'project' || kind === 'applause') return circle.kind === 'company' ? kind : 'story';
  return kind;
}

/** `photoKeys` is client input, so a key counts only if the author uploaded it for this post. */
function listPhotos(post: Post, { photoRecords }: CompositionInput): Photo[] {
  return [...new Set(post.photoKeys)].flatMap((key) => {
    const record = photoRecords.get(key);
    const isOwnPhoto =
      record?.ownerId === post.authorId &&
      record.postId === post.id &&
      record.circleId === post.circleId;
    return isOwnPhoto ? [{ key, width: record.width, height: record.height }] : [];
  });
}

function hasContent(story: Story): boolean {
  const { headline, ingredients, recipientName, photos } = story;
  return Boolean(headline || ingredients || recipientName) || photos.length > 0;
}

/** Returns a story for each member's post that has something to print, in order of submission. */
export function composeStories(input: CompositionInput): Story[] {
  const teamNames = new Map<string | null, string>(input.teams.map(({ id, name }) => [id, name]));
  return sortByTime(input.posts, (post) => post.submittedAt ?? post.createdAt)
    .flatMap((post): Story[] => {
      const author = input.members.get(post.authorId);
      if (!author) return [];
      return [
        {
          id: post.id,
          authorId: post.authorId,
          authorName: normalizeLine(author.displayName),
          isRemoved: false,
          kind: getPrintedKind(post.kind, input.circle),
          headline: getPrintedHeadline(post),
          body: normalizeText(post.body),
          photos: listPhotos(post, input),
          bylineName: normalizeLine(post.bylineName),
          teamName: teamNames.get(post.teamId) ?? '',
          ingredients: normalizeText(post.ingredients),
          recipientName: normalizeLine(post.recipientName),
          eventTime: eventTimeSchema.safeParse(post.eventTime).data ?? '',
          isFeatured: false,
        },
      ];
    })
    .filter(hasContent);
}
