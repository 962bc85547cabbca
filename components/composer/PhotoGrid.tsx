import { LIMITS } from '@inkfold/core/limits';
import { countSeriesPosts } from '@inkfold/core/posts/postSeries';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { AddPhotosAction } from '@/hooks/drafts/useAddPhotos';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useSheetItem } from '@/hooks/ui/useSheetItem';
import type { PhotoPickResult } from '@/services/PhotoPicker';

import { Banner, ErrorBanner } from '../ui/Banner';
import { Hint } from '../ui/Hint';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import type { ComposerTargets } from './composerFields';
import { PhotoActions } from './PhotoActions';
import { AddPhotoTile, PhotoTile } from './PhotoTile';

const SOURCES = [
  { source: 'library', icon: 'image-plus-outline' },
  { source: 'camera', icon: 'camera-outline' },
] as const;

function PickerNotice({ result }: { result: PhotoPickResult | null }) {
  const { t } = useTranslation();
  if (result?.status === 'permissionDenied') {
    return (
      <Banner
        tone="warning"
        icon="camera-off-outline"
        message={t('composer.photos.permissionDenied')}
        action={{ label: t('composer.openSettings'), onPress: () => void Linking.openSettings() }}
      />
    );
  }
  if (result?.status !== 'picked' || result.unreadableCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="image-off-outline"
      message={t('composer.photos.unreadable', { count: result.unreadableCount })}
    />
  );
}

interface PhotoGridProps {
  draftId: string;
  addPhotos: AddPhotosAction;
  targets: ComposerTargets;
}

export function PhotoGrid({ draftId, addPhotos, targets }: PhotoGridProps) {
  const { t } = useTranslation();
  const photos = useDraftValue(draftId, (draft) => draft.photos);
  const selection = useSheetItem<{ photoId: string; number: number }>();
  const photoCount = photos.length;
  const postCount = countSeriesPosts(photoCount);
  const limit = LIMITS.photosPerSeries;
  const invalidPhoto = photos.find(({ caption = '' }) => caption.length > LIMITS.captionLength);

  function selectPhoto(photoId: string) {
    selection.open({ photoId, number: photos.findIndex(({ id }) => id === photoId) + 1 });
  }

  return (
    <View>
      <View ref={targets.registerTarget('photos')} />
      <Section
        title={t(`composer.photos.${photoCount > 0 ? 'title' : 'emptyTitle'}`, {
          photoCount,
          limit,
        })}
      >
        <PickerNotice result={addPhotos.result} />
        <ErrorBanner error={addPhotos.error} />
        {postCount > 1 && (
          <Banner
            icon="image-multiple-outline"
            message={t('composer.photos.series', { photoCount, postCount })}
          />
        )}
        {photoCount >= limit && (
          <Hint icon="information-outline" text={t('composer.photos.full')} />
        )}
        {photoCount > 0 && <Hint icon="gesture-tap" text={t('composer.photos.captionHint')} />}
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View
              key={photo.id}
              ref={photo === invalidPhoto ? targets.registerTarget('photoCaptions') : undefined}
              style={styles.cell}
            >
              <PhotoTile
                draftId={draftId}
                photo={photo}
                index={index}
                onPress={() => selectPhoto(photo.id)}
              />
            </View>
          ))}
          {photoCount < limit &&
            SOURCES.map(({ source, icon }) => (
              <View key={source} style={styles.cell}>
                <AddPhotoTile
                  icon={icon}
                  label={t(`composer.photos.${source}`)}
                  isLoading={addPhotos.isPending && addPhotos.source === source}
                  onPress={() => addPhotos.run(source)}
                />
              </View>
            ))}
        </View>
      </Section>
      <Sheet
        isOpen={selection.isOpen}
        onClose={selection.close}
        title={t('composer.photos.number', { number: selection.item?.number })}
      >
        {selection.item && (
          <PhotoActions
            draftId={draftId}
            photoId={selection.item.photoId}
            onSelect={selectPhoto}
            onDone={selection.close}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', maxWidth: 150, padding: SPACING.xs },
});
