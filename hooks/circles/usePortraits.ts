import { removePortraitContract, setPortraitContract } from '@inkfold/core/contracts/portraits';
import type { Membership } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { PhotoSource } from '@/services/PhotoPicker';
import { readPickedPhoto } from '@/state/photos/readPickedPhoto';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { useAction, type Action } from '../data/useAction';

interface PortraitUpload extends Action<[PhotoSource]> {
  isPermissionDenied: boolean;
}

/** Opens the picker, and makes the photo the user's portrait in each of `circleIds`. */
export function usePortraitUpload(circleIds: string[]): PortraitUpload {
  const { t } = useTranslation();
  const { backend, files, photoPicker } = useServices();
  const { userId } = useSession();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const upload = useAction(async (source: PhotoSource) => {
    const result = await photoPicker.pickPortrait(source);
    setIsPermissionDenied(result.status === 'permissionDenied');
    if (result.status !== 'picked') return;
    const [photo] = result.photos;
    if (!photo) throw new AppError('photoUnreadable', 'pickPortrait returned no readable photo');
    const base64 = await readPickedPhoto(files, userId, photo.uri);
    await backend.call(setPortraitContract, { circleIds, base64 });
    showToast(t('portraits.saved'));
  });
  return { ...upload, isPermissionDenied };
}

/** Returns a function that removes the portraits of `members`, after a confirmation with `title`. */
export function useRemovePortraits(): (members: Membership[], title: string) => Promise<void> {
  const { t } = useTranslation();
  const { backend } = useServices();
  return async (members, title) => {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('portraits.removeMessage'),
      confirmLabel: t('portraits.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await Promise.all(
      members.map(({ circleId, userId }) =>
        backend.call(removePortraitContract, { circleId, memberId: userId }),
      ),
    );
    showToast(t('portraits.removed'));
  };
}
