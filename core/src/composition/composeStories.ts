import { getCaption, type Post } from '../documents/post';
import type { Story } from '../issue/IssueContent';
import { listKindTexts } from '../posts/kindFields';
import { isServerWrittenKind, listPostKinds, type PostKind } from '../posts/postKinds';
import type { Photo } from '../primitives';
import { composeStory } from './composeStory';
import type { CompositionCircle, CompositionInput } from './CompositionInput';
import { markSeries } from './markSeries';
import { sortPosts } from './sortPosts';

/** A kind that `circle` does not offer prints as `story`, or as `memory` in a special edition. */
function getPrintedKind(kind: PostKind, circle: CompositionCircle): PostKind {
  if (listPostKinds(circle).includes(kind)) return kind;
  if (circle.isSpecialEdition) return 'memory';
  return isServerWrittenKind(kind) ? kind : 'story';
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
  return (
    Boolean(story.headline || story.body) ||
    story.photos.length > 0 ||
    listKindTexts(story).some(Boolean)
  );
}

/** Returns a story for each member's post that has something to print, in print order. */
export function composeStories(input: CompositionInput): Story[] {
  const teamNames = new Map<string | null, string>(input.teams.map(({ id, name }) => [id, name]));
  const stories = sortPosts(input.posts)
    .flatMap((post) => {
      const author = input.members.get(post.authorId);
      if (!author) return [];
      const kind = getPrintedKind(post.kind, input.circle);
      const photos = listPhotos(post, input);
      return composeStory(kind === post.kind ? post : { ...post, kind }, {
        id: post.id,
        authorId: post.authorId,
        authorName: author.displayName,
        portrait: author.portrait,
        teamName: teamNames.get(post.teamId) ?? '',
        photos,
        captions: photos.map(({ key }) => getCaption(post, key)),
      });
    })
    .filter(hasContent);
  return markSeries(stories, input.posts);
}
