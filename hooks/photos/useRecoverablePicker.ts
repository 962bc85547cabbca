import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { PhotoPickResult, PhotoSource } from '@/services/PhotoPicker';
import type { PendingPick } from '@/state/photos/pendingPickStore';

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
