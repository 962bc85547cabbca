import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { useSession } from '@/context/SessionContext';
import { useDraftPhotoUri, useDraftValue } from '@/hooks/drafts/useDrafts';

import { ListRow } from '../ui/ListRow';

interface PhotoActionsProps {
  draftId: string;
  photoId: string;
  onDone(): void;
}

/** The uncropped photo, with actions to reorder or remove it. */
export function PhotoActions({ draftId, photoId, onDone }: PhotoActionsProps) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const photos = useDraftValue(draftId, (draft) => draft.photos);
  const uri = useDraftPhotoUri(draftId, photoId).data;
  const index = photos.findIndex(({ id }) => id === photoId);

  function renderMove(title: string, icon: IconName, targetIndex: number) {
    function movePhoto() {
      onDone();
      void drafts.movePhoto(draftId, photoId, targetIndex);
    }
    return <ListRow title={title} icon={icon} trailing={null} onPress={movePhoto} />;
  }

  function removePhoto() {
    onDone();
    void drafts.removePhoto(draftId, photoId);
  }

  return (
    <>
      <Image source={uri} contentFit="contain" cachePolicy="memory" style={styles.photo} />
      <View>
        {index > 0 && renderMove(t('composer.photos.makeFirst'), 'star-outline', 0)}
        {index > 1 && renderMove(t('composer.photos.moveEarlier'), 'arrow-left', index - 1)}
        {index < photos.length - 1 &&
          renderMove(t('composer.photos.moveLater'), 'arrow-right', index + 1)}
        <ListRow
          title={t('composer.photos.remove')}
          icon="trash-can-outline"
          trailing={null}
          isDestructive
          onPress={removePhoto}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: 220 } });
