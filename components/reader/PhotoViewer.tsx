import type { Photo } from '@inkfold/core/primitives';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { LARGEST_RENDITION_SIZE, PAGE_RENDITION_SIZE } from '@/state/photos/PhotoCache';
import type { Paper } from '@/state/reader/Paper';

import { PaperPhoto } from '../newspaper/PaperPhoto';
import { PhotoActions } from './PhotoActions';
import { ZoomViewer } from './ZoomViewer';

const UNCROPPED = { x: 0, y: 0, width: 1, height: 1 };

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  paper: Paper;
  onClose(): void;
}

/** The photos of one story, whole and full-screen. */
export function PhotoViewer({ photos, initialIndex, paper, onClose }: PhotoViewerProps) {
  const { content, loadPhoto, loadLargestPhoto } = paper;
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
        <PaperPhoto {...photoProps} size={LARGEST_RENDITION_SIZE} isFullResolution />
      </View>
    );
  }

  return (
    <ZoomViewer
      items={photos}
      initialIndex={initialIndex}
      getTitle={getTitle}
      renderItem={renderPhoto}
      renderActions={(photo) =>
        loadLargestPhoto && (
          <PhotoActions
            key={photo.key}
            photo={photo}
            content={content}
            loadLargestPhoto={loadLargestPhoto}
          />
        )
      }
      onClose={onClose}
    />
  );
}
