import { PANEL_COUNTS } from '@inkfold/core/contracts/media';
import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import type { PhotoSource } from '@/services/PhotoPicker';
import type { CartoonDraft } from '@/state/cartoon/CartoonDraft';

import { useAction } from '../data/useAction';
import { useRecoverablePicker } from '../photos/usePhotoRecovery';

export type PanelSource = PhotoSource | { photoKey: string };
type PhotoError = 'permissionDenied' | 'unreadable' | 'expired';

/** Adds a panel for each chosen photo, from the picker or from one of the member's posts. */
export function useAddPanels(
  draft: CartoonDraft,
  circleId: string,
  onAdded: (panelId: string) => void,
) {
  const pickPhotos = useRecoverablePicker();
  const { photos } = useSession();
  const [photoError, setPhotoError] = useState<PhotoError | null>(null);

  async function getPhotoUris(source: PanelSource): Promise<string[]> {
    if (typeof source === 'object') {
      const photo = await photos.getPhoto(circleId, source.photoKey, 1600);
      if (photo.status === 'available') return [photo.uri];
      setPhotoError('expired');
      return [];
    }
    const maxCount = PANEL_COUNTS.comic.max - draft.store.getState().panels.length;
    const result = await pickPhotos(source, { circleId, maxCount, draft: null });
    if (result.status === 'permissionDenied') setPhotoError('permissionDenied');
    if (result.status !== 'picked') return [];
    if (result.unreadableCount > 0) setPhotoError('unreadable');
    return result.photos.slice(0, maxCount).map(({ uri }) => uri);
  }

  const action = useAction(async (source: PanelSource) => {
    setPhotoError(null);
    for (const uri of await getPhotoUris(source)) onAdded(await draft.addPanel(uri));
  });
  return { ...action, photoError };
}
