import type { RenditionSize } from '@inkfold/core/contracts/media';
import { useCallback } from 'react';

import { useSession } from '@/context/SessionContext';
import type { PhotoResult } from '@/state/photos/PhotoCache';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

import type { Loadable } from '../data/Loadable';
import { useAsyncData } from '../data/useAsyncData';

/** Resolves a stored photo to a local file, and retries a failure when the connection returns. */
export function usePhoto(
  circleId: string,
  key: string,
  size: RenditionSize,
): Loadable<PhotoResult> {
  const { photos } = useSession();
  return useAsyncData(['photo', key, size], () => photos.getPhoto(circleId, key, size));
}

/** Returns a `PhotoLoader` for the uploaded photos of a circle. */
export function useStoredPhotoLoader(circleId: string): PhotoLoader {
  const { photos } = useSession();
  return useCallback(({ key }, size) => photos.getUri(circleId, key, size), [photos, circleId]);
}
