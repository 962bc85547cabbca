import type { Photo } from '@inkfold/core/primitives';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { PAGE_RENDITION_SIZE } from '@/state/photos/PhotoCache';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

import { PaperPhoto } from '../newspaper/PaperPhoto';
import { ZoomViewer } from './ZoomViewer';

const UNCROPPED = { x: 0, y: 0, width: 1, height: 1 };

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  loadPhoto: PhotoLoader;
  onClose(): void;
}

/** The photos of one story, whole and full-screen. */
export function PhotoViewer({ photos, initialIndex, loadPhoto, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const getTitle = (index: number) =>
    photos.length === 1
      ? t('reader.photo')
      : t('reader.photoOf', { number: index + 1, total: photos.length });

  function renderPhoto(photo: Photo, scale: number) {
    const size = { width: photo.width * scale, height: photo.height * scale };
    const photoProps = { element: { x: 0, y: 0, ...size, photo, crop: UNCROPPED }, loadPhoto };
    // The page's rendition is on the phone already, and shows until the largest one covers it.
    return (
      <View accessible role="img" aria-label={getTitle(photos.indexOf(photo))} style={size}>
        <PaperPhoto
          {...photoProps}
          size={PAGE_RENDITION_SIZE}
          placeholderColor={colors.headerControl}
        />
        <PaperPhoto {...photoProps} size={1600} isFullResolution />
      </View>
    );
  }

  return (
    <ZoomViewer
      items={photos}
      initialIndex={initialIndex}
      getTitle={getTitle}
      renderItem={renderPhoto}
      onClose={onClose}
    />
  );
}
