import { composeStories } from '../composition/composeStories';
import { createCompositionInput, type CompositionCircle } from '../composition/CompositionInput';
import type { Membership } from '../documents/membership';
import type { Post, PostContent } from '../documents/post';
import type { Team } from '../documents/team';
import type { Story } from '../issue/IssueContent';
import type { Photo } from '../primitives';
import { clearUnusedFields } from './postKinds';
import { splitSeries } from './postSeries';

interface PreviewContext {
  circle: CompositionCircle;
  membership: Pick<Membership, 'userId' | 'displayName' | 'role'>;
  teams: Team[];
  /** The size of each of `content.photoKeys`. */
  photos: Photo[];
}

/** Returns the stories that a publication would compose from `content` once it is submitted. */
export function composePreviewStories(
  content: PostContent,
  { circle, membership, teams, photos }: PreviewContext,
): Story[] {
  const { userId } = membership;
  const posts = splitSeries(clearUnusedFields(content), 'preview').map(
    (postContent, index): Post => ({
      ...postContent,
      id: `preview${index}`,
      circleId: circle.id,
      authorId: userId,
      issueId: null,
      status: 'submitted',
      revision: 1,
      lastWriteId: '',
      submittedAt: 0,
      createdAt: 0,
      updatedAt: 0,
    }),
  );
  const photoRecords = photos.map(({ key, ...size }) => {
    const postId = posts.find(({ photoKeys }) => photoKeys.includes(key))?.id ?? null;
    const record = { ...size, id: key, circleId: circle.id, ownerId: userId, postId, createdAt: 0 };
    return [key, record] as const;
  });
  return composeStories(
    createCompositionInput({
      circle,
      // No story depends on the issue's number or date.
      number: 1,
      date: '2000-01-01',
      members: new Map([[userId, { ...membership, birthday: null }]]),
      teams,
      posts,
      photoRecords: new Map(photoRecords),
    }),
  );
}
