import { LIMITS } from '@inkfold/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/data/useAction';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useRecoverablePicker } from '@/hooks/photos/usePhotoRecovery';
import { useSheetItem } from '@/hooks/ui/useSheetItem';
import type { PhotoPickResult, PhotoSource } from '@/services/PhotoPicker';

import { Banner, ErrorBanner } from '../ui/Banner';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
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

export function PhotoGrid({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const pickPhotos = useRecoverablePicker();
  const photos = useDraftValue(draftId, (draft) => draft.photos);
  const [pickSource, setPickSource] = useState<PhotoSource>('library');
  const [pickResult, setPickResult] = useState<PhotoPickResult | null>(null);
  const selection = useSheetItem<{ photoId: string; number: number }>();
  const limit = LIMITS.photosPerPost;

  const pick = useAction(async (source: PhotoSource) => {
    const draft = drafts.store.findDraft(draftId);
    if (!draft) return;
    const { circleId, fields } = draft;
    const target = { circleId, maxCount: limit - photos.length, draft: { id: draftId, fields } };
    setPickSource(source);
    setPickResult(await drafts.pickPhotos(draftId, () => pickPhotos(source, target)));
  });

  return (
    <Section title={t('composer.photos.title', { photoCount: photos.length, limit })}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoTile
              draftId={draftId}
              photo={photo}
              index={index}
              onPress={() => selection.open({ photoId: photo.id, number: index + 1 })}
            />
          </View>
        ))}
        {photos.length < limit &&
          SOURCES.map(({ source, icon }) => (
            <View key={source} style={styles.cell}>
              <AddPhotoTile
                icon={icon}
                label={t(`composer.photos.${source}`)}
                isLoading={pick.isPending && pickSource === source}
                onPress={() => pick.run(source)}
              />
            </View>
          ))}
      </View>
      <PickerNotice result={pickResult} />
      <ErrorBanner error={pick.error} />
      <Sheet
        isOpen={selection.isOpen}
        onClose={selection.close}
        title={t('composer.photos.number', { number: selection.item?.number })}
      >
        {selection.item && (
          <PhotoActions
            draftId={draftId}
            photoId={selection.item.photoId}
            onDone={selection.close}
          />
        )}
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', maxWidth: 150, padding: SPACING.xs },
});
