import { useCallback } from 'react';

import { useSession } from '@/context/SessionContext';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

/** Returns a `PhotoLoader` for the uploaded photos of a circle. */
export function useStoredPhotoLoader(circleId: string): PhotoLoader {
  const { photos } = useSession();
  return useCallback(({ key }, size) => photos.getUri(circleId, key, size), [photos, circleId]);
}
