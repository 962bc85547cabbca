import type { RenditionSize } from '@inkfold/core/contracts/media';
import type { PhotoElement } from '@inkfold/core/typesetting/Page';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

import { Icon } from '../ui/Icon';
import { getRectStyle } from './getRectStyle';

interface PaperPhotoProps {
  element: Omit<PhotoElement, 'kind'>;
  size: RenditionSize;
  placeholderColor?: string;
  /** Decodes every pixel, for zooming. */
  isFullResolution?: boolean;
  loadPhoto: PhotoLoader;
  /** The photo is displayed, or has failed and shows its placeholder. */
  onSettled?(): void;
}

export function PaperPhoto({
  element,
  size,
  placeholderColor,
  isFullResolution,
  loadPhoto,
  onSettled,
}: PaperPhotoProps) {
  const { photo, crop, isRound } = element;
  const source = useAsyncData(['paperPhoto', photo.key, size], () => loadPhoto(photo, size));

  const isMissing = source.data === null || source.error !== undefined;
  const reportSettled = useEffectEvent(() => onSettled?.());
  useEffect(() => {
    if (isMissing) reportSettled();
  }, [isMissing]);

  const width = element.width / crop.width;
  const height = element.height / crop.height;
  return (
    <View
      style={[
        styles.frame,
        isRound && styles.round,
        getRectStyle(element),
        { backgroundColor: placeholderColor },
      ]}
    >
      {isMissing && !isRound && <Icon name="image-off-outline" size={32} color="onSheetMuted" />}
      {source.data ? (
        <Image
          testID="paper-photo"
          source={source.data}
          cachePolicy="memory"
          // A browser would not load the photos of a captured page that lie far below the viewport.
          loading="eager"
          allowDownscaling={!isFullResolution}
          recyclingKey={photo.key}
          onDisplay={onSettled}
          onError={onSettled}
          style={getRectStyle({ x: -crop.x * width, y: -crop.y * height, width, height })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  round: { borderRadius: RADIUS.pill },
});
