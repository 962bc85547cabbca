import { LIMITS } from '@inkfold/core/limits';
import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import type { PhotoPickResult, PhotoSource } from '@/services/PhotoPicker';

import { useAction, type Action } from '../data/useAction';
import { useRecoverablePicker } from '../photos/usePhotoRecovery';

export interface AddPhotosAction extends Action<[PhotoSource]> {
  /** The source and the result of the latest pick. */
  source: PhotoSource;
  result: PhotoPickResult | null;
}

/** Opens the picker for as many photos as the draft's picture story can still take. */
export function useAddPhotos(draftId: string): AddPhotosAction {
  const { drafts } = useSession();
  const pickPhotos = useRecoverablePicker();
  const [source, setSource] = useState<PhotoSource>('library');
  const [result, setResult] = useState<PhotoPickResult | null>(null);
  const action = useAction(async (chosenSource: PhotoSource) => {
    const draft = drafts.store.findDraft(draftId);
    if (!draft) return;
    const { circleId, fields, photos } = draft;
    const maxCount = LIMITS.photosPerSeries - photos.length;
    const target = { circleId, maxCount, draft: { id: draftId, fields } };
    setSource(chosenSource);
    setResult(await drafts.pickPhotos(draftId, () => pickPhotos(chosenSource, target)));
  });
  return { ...action, source, result };
}
