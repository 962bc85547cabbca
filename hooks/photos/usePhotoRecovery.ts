import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { PhotoPickResult, PhotoSource } from '@/services/PhotoPicker';
import type { PendingPick } from '@/state/photos/pendingPickStore';

import { useErrorToast } from '../ui/useErrorMessage';

/** If Android killed the app while the picker was open, adds the photos to their draft and reopens it. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const services = useServices();
  const { cartoons, drafts, pendingPick } = useSession();
  const showError = useErrorToast();

  async function recoverPhotos() {
    const { pick } = pendingPick.getState();
    if (!pick) return;
    pendingPick.setState({ pick: null });
    const result = await services.photoPicker.recoverPhotos();
    if (result.status !== 'picked') return;

    const { circleId, maxCount, draft } = pick;
    const photos = result.photos.slice(0, maxCount);
    if (draft) {
      drafts.ensureDraft(draft.id, circleId, draft.fields);
      await drafts.pickPhotos(draft.id, async () => ({ ...result, photos }));
      navigation.navigate('WritePost', { circleId, draftId: draft.id });
      return;
    }
    const cartoon = await cartoons.loadDraft(circleId);
    for (const { uri } of photos) await cartoon.addPanel(uri);
    navigation.navigate('Cartoon', { circleId });
  }

  const startRecovery = useEffectEvent(() => void recoverPhotos().catch(showError));
  useEffect(() => startRecovery(), []);
}

/** Returns a function that opens the picker, and stores `pick` meanwhile for `usePhotoRecovery`. */
export function useRecoverablePicker(): (
  source: PhotoSource,
  pick: PendingPick,
) => Promise<PhotoPickResult> {
  const { photoPicker } = useServices();
  const { pendingPick } = useSession();
  return async (source, pick) => {
    pendingPick.setState({ pick });
    try {
      return await photoPicker.pickPhotos(source, pick.maxCount);
    } finally {
      pendingPick.setState({ pick: null });
    }
  };
}
