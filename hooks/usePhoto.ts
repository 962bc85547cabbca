import type { RenditionSize } from '@inkfold/core/contracts/media';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '@/context/SessionContext';
import type { PhotoResult } from '@/state/PhotoCache';

import { useAsyncData } from './useAsyncData';
import { useIsOnline } from './useIsOnline';
import type { Loadable } from './useLiveData';

/** Resolves a stored photo to a local file, and retries a failure when the connection returns. */
export function usePhoto(
  circleId: string,
  key: string,
  size: RenditionSize,
): Loadable<PhotoResult> {
  const { photos } = useSession();
  const isOnline = useIsOnline();
  const photo = useAsyncData(`${key}.${size}`, () => photos.getPhoto(circleId, key, size));
  const retryFailure = useEffectEvent(() => {
    if (photo.error) photo.retry();
  });
  useEffect(() => {
    if (isOnline) retryFailure();
  }, [isOnline]);
  return photo;
}
