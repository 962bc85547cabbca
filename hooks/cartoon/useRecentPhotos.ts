import { postSchema } from '@inkfold/core/documents/post';
import { isServerWrittenKind } from '@inkfold/core/posts/postKinds';
import { joinSeries } from '@inkfold/core/posts/postSeries';
import { isSensitivePost } from '@inkfold/core/posts/seriousNews';
import { partition } from 'es-toolkit/array/partition';

import { useSession } from '@/context/SessionContext';
import { createQuerySource } from '@/services/queries/LiveSource';

import { useLiveData } from '../data/useLiveData';

const RECENT_POST_COUNT = 12;
const MAX_PHOTO_COUNT = 8;

/** Returns the photos of the user's latest posts, except serious news, and what awaits the next issue. */
export function useRecentPhotos(circleId: string) {
  const { userId } = useSession();
  const { data } = useLiveData(
    createQuerySource(circleId, {
      collection: 'posts',
      schema: postSchema,
      where: { circleId, authorId: userId },
      orderBy: { field: 'createdAt', direction: 'desc' },
      limit: RECENT_POST_COUNT,
    }),
  );
  const posts = joinSeries(
    (data ?? []).filter(({ status }) => status === 'submitted' || status === 'published'),
  );
  const [cartoons, otherPosts] = partition(posts, ({ kind }) => isServerWrittenKind(kind));
  const [sensitivePosts, lightPosts] = partition(otherPosts, isSensitivePost);
  return {
    isLoaded: data !== undefined,
    hasSubmittedCartoon: cartoons.some(({ status }) => status === 'submitted'),
    hasSubmittedSeriousNews: sensitivePosts.some(({ status }) => status === 'submitted'),
    photoKeys: lightPosts
      // The query's limit can cut off the first post of a picture story, which has its text.
      .filter(({ id, seriesId }) => seriesId === null || seriesId === id)
      .flatMap((post) => post.photoKeys)
      .slice(0, MAX_PHOTO_COUNT),
  };
}
