import type { PickedPhoto, PickedPhotos } from './PhotoPicker';

const MAX_PHOTO_EDGE = 1600;

export const JPEG_QUALITY = 0.85;

type Size = Pick<PickedPhoto, 'width' | 'height'>;

/** Scales the long edge down to 1600 px. It keeps the aspect ratio, so a panorama stays whole. */
export function getEncodedSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Encodes one file at a time, because a decoded photo can take 200 MB. A failure skips only that file. */
export async function encodePhotos<Source>(
  sources: Source[],
  encodePhoto: (source: Source) => Promise<PickedPhoto>,
  onStart?: (index: number) => void,
): Promise<PickedPhotos> {
  const photos: PickedPhoto[] = [];
  for (const [index, source] of sources.entries()) {
    onStart?.(index);
    try {
      photos.push(await encodePhoto(source));
    } catch (error) {
      console.warn('Encoding a picked photo failed', error);
    }
  }
  return { status: 'picked', photos, unreadableCount: sources.length - photos.length };
}
