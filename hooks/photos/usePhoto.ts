import type { RenditionSize } from '@inkfold/core/contracts/media';

import { useSession } from '@/context/SessionContext';
import type { PhotoResult } from '@/state/photos/PhotoCache';

import { useAsyncData } from '../data/useAsyncData';
import type { Loadable } from '../data/useLiveData';
import { useRetryOnReconnect } from '../data/useRetryOnReconnect';

/** Resolves a stored photo to a local file, and retries a failure when the connection returns. */
export function usePhoto(
  circleId: string,
  key: string,
  size: RenditionSize,
): Loadable<PhotoResult> {
  const { photos } = useSession();
  const photo = useAsyncData(`${key}.${size}`, () => photos.getPhoto(circleId, key, size));
  useRetryOnReconnect(photo);
  return photo;
}
