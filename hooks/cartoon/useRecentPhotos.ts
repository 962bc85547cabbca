import { postSchema } from '@inkfold/core/documents/post';

import { useSession } from '@/context/SessionContext';
import { createQuerySource } from '@/services/queries/LiveSource';

import { useLiveData } from '../data/useLiveData';

const RECENT_POST_COUNT = 12;
const MAX_PHOTO_COUNT = 8;

/** Returns the photos of the user's latest posts, and whether a cartoon awaits the next issue. */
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
  const posts = (data ?? []).filter(
    ({ status }) => status === 'submitted' || status === 'published',
  );
  const cartoons = posts.filter(({ kind }) => kind === 'cartoon' || kind === 'comic');
  return {
    isLoaded: data !== undefined,
    hasSubmittedCartoon: cartoons.some(({ status }) => status === 'submitted'),
    photoKeys: posts
      .filter((post) => !cartoons.includes(post))
      .flatMap((post) => post.photoKeys)
      .slice(0, MAX_PHOTO_COUNT),
  };
}
