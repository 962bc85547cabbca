import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getEncodedSize, JPEG_QUALITY } from '../photoEncoding';
import type { PickedPhoto } from '../PhotoPicker';
import type { SharedImage } from '../ShareSource';
import { flattenOnWhite } from './deferredSkia';

const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** Resolves to an upright, opaque JPEG without metadata, of at most 1600 px. */
export async function encodeImage({ uri, mimeType = '' }: SharedImage): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size includes the EXIF orientation; the asset's size does not on every phone.
  const original = await context.renderAsync();
  const resized = await context.resize(getEncodedSize(original)).renderAsync();
  try {
    return OPAQUE_MIME_TYPES.includes(mimeType)
      ? await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      : await flattenOnWhite(await resized.saveAsync({ format: SaveFormat.PNG }));
  } finally {
    [original, resized, context].forEach((sharedObject) => sharedObject.release());
  }
}
