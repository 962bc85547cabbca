import { DEFAULT_PANEL_SETTINGS } from '@inkfold/core/cartoon/panel';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import { getRenditionSize } from '@/state/photos/PhotoCache';

import { DrawingFrame } from './DrawingFrame';

const PIXELS_PER_POINT = 3;

interface SampleDrawingProps {
  circleId: string;
  photoKey: string | undefined;
  /** In points. */
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** One of the member's photos as a cartoon. Without a photo, or on a failure, an empty panel. */
export function SampleDrawing({ circleId, photoKey, width, style }: SampleDrawingProps) {
  const { cartoonRenderer } = useServices();
  const { photos } = useSession();
  const size = width * PIXELS_PER_POINT;
  const { data, error } = useAsyncData(photoKey ? ['sampleDrawing', photoKey] : null, async () => {
    const photo = photoKey
      ? await photos.getPhoto(circleId, photoKey, getRenditionSize(size))
      : null;
    if (photo?.status !== 'available') return null;
    return cartoonRenderer.drawCartoon(photo.uri, DEFAULT_PANEL_SETTINGS.crop, 'medium', size);
  });
  const isBusy = photoKey !== undefined && data === undefined && !error;
  return (
    <DrawingFrame
      base64={data ?? undefined}
      isBusy={isBusy}
      style={[{ width, transform: [{ rotate: '-2deg' }] }, style]}
    />
  );
}
