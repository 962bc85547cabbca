import { DEFAULT_PANEL_SETTINGS } from '@inkfold/core/cartoon/panel';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAsyncData } from '@/hooks/useAsyncData';

import { DrawingFrame } from './DrawingFrame';

interface SampleDrawingProps {
  circleId: string;
  photoKey: string | undefined;
  style: StyleProp<ViewStyle>;
}

/** One of the member's photos as a cartoon. Without a photo, or on a failure, an empty panel. */
export function SampleDrawing({ circleId, photoKey, style }: SampleDrawingProps) {
  const { cartoonRenderer } = useServices();
  const { photos } = useSession();
  const { data, error } = useAsyncData(photoKey ?? null, async () => {
    const photo = photoKey ? await photos.getPhoto(circleId, photoKey, 1040) : null;
    if (photo?.status !== 'available') return null;
    return cartoonRenderer.drawCartoon(photo.uri, DEFAULT_PANEL_SETTINGS.crop, 'bold');
  });
  const isBusy = photoKey !== undefined && data === undefined && !error;
  return <DrawingFrame base64={data ?? undefined} isBusy={isBusy} style={style} />;
}
