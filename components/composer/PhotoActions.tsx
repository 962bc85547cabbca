import { LIMITS } from '@inkfold/core/limits';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { useSession } from '@/context/SessionContext';
import { useDraftPhotoUri, useDraftValue } from '@/hooks/drafts/useDrafts';
import { useIsTallWindow } from '@/hooks/ui/useIsTallWindow';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';

interface PhotoActionsProps {
  draftId: string;
  photoId: string;
  onSelect(photoId: string): void;
  onDone(): void;
}

/** The uncropped photo with its caption, and actions to reorder or remove it. */
export function PhotoActions({ draftId, photoId, onSelect, onDone }: PhotoActionsProps) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const photos = useDraftValue(draftId, (draft) => draft.photos);
  const uri = useDraftPhotoUri(draftId, photoId).data;
  const height = useIsTallWindow() ? 220 : 140;
  const index = photos.findIndex(({ id }) => id === photoId);
  const caption = photos[index]?.caption ?? '';
  const limit = LIMITS.captionLength;

  function renderStep(label: string, icon: IconName, targetIndex: number) {
    const target = photos[targetIndex];
    return (
      <View style={styles.step}>
        {target && (
          <IconButton
            icon={icon}
            color="primary"
            label={label}
            onPress={() => onSelect(target.id)}
          />
        )}
      </View>
    );
  }

  function renderMove(title: string, icon: IconName, targetIndex: number) {
    function movePhoto() {
      onDone();
      void drafts.movePhoto(draftId, photoId, targetIndex);
    }
    return <ListRow title={title} icon={icon} trailing={null} onPress={movePhoto} />;
  }

  async function removePhoto() {
    onDone();
    const canRemove =
      caption.trim() === '' ||
      (await requestConfirmation({
        title: t('composer.photos.removeTitle'),
        message: t('composer.photos.removeMessage'),
        confirmLabel: t('composer.photos.removeConfirm'),
        isDestructive: true,
      }));
    if (canRemove) await drafts.removePhoto(draftId, photoId);
  }

  return (
    <>
      <Row gap="xs">
        {renderStep(t('composer.photos.previous'), 'chevron-left', index - 1)}
        <Image source={uri} contentFit="contain" cachePolicy="memory" style={{ flex: 1, height }} />
        {renderStep(t('composer.photos.next'), 'chevron-right', index + 1)}
      </Row>
      <TextField
        label={t('composer.photos.caption')}
        placeholder={t('composer.photos.captionPlaceholder')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={styles.caption}
        value={caption}
        onChangeText={(text) => void drafts.setCaption(draftId, photoId, text)}
        error={
          caption.length > limit
            ? t('composer.overLimit', { count: caption.length - limit, limit })
            : undefined
        }
      />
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

const styles = StyleSheet.create({ step: { width: MIN_TARGET_SIZE }, caption: { minHeight: 68 } });
