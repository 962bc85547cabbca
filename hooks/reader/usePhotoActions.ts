import { createFileName } from '@inkfold/core/createFileName';
import { isConnectionError } from '@inkfold/core/errors';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { listIssuePhotos } from '@inkfold/core/issue/listIssuePhotos';
import type { Photo } from '@inkfold/core/primitives';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { useAction } from '../data/useAction';
import { useErrorMessage } from '../ui/useErrorMessage';

export interface PhotoSource {
  photo: Photo;
  /** The issue that prints `photo`, which names its file. */
  content: IssueContent;
  loadLargestPhoto(photo: Photo): Promise<string>;
}

/** Returns the actions that hand a photo's largest rendition to the photo library and the share sheet. */
export function usePhotoActions({ photo, content, loadLargestPhoto }: PhotoSource) {
  const { t } = useTranslation();
  const { fileSharing, photoLibrary } = useServices();
  const getErrorMessage = useErrorMessage();

  async function createNamedCopy(): Promise<string> {
    const photoNumber = listIssuePhotos(content).findIndex(({ key }) => key === photo.key) + 1;
    const fileName = createFileName(content.title, `${content.date} ${photoNumber}`, 'jpg');
    return fileSharing.copyFile(await loadLargestPhoto(photo), fileName);
  }

  function showError(error: unknown): void {
    showToast(isConnectionError(error) ? t('reader.photoActions.offline') : getErrorMessage(error));
  }

  async function offerSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reader.photoActions.deniedTitle'),
      message: t('reader.photoActions.deniedMessage'),
      confirmLabel: t('composer.openSettings'),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  const save = useAction(async () => {
    const result = await photoLibrary.savePhoto(await createNamedCopy());
    if (result === 'saved') showToast(t('reader.photoActions.saved'));
    else await offerSettings();
  }, showError);
  const share = useAction(
    async () => fileSharing.shareFile(await createNamedCopy(), 'jpeg'),
    showError,
  );
  return { save, share };
}
