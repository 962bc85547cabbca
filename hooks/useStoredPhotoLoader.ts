import { useCallback } from 'react';

import type { PhotoLoader } from '@/components/newspaper/PhotoLoader';
import { useSession } from '@/context/SessionContext';

/** Returns a `PhotoLoader` for the uploaded photos of a circle. */
export function useStoredPhotoLoader(circleId: string): PhotoLoader {
  const { photos } = useSession();
  return useCallback(({ key }, size) => photos.getUri(circleId, key, size), [photos, circleId]);
}
