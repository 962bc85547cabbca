import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getEncodedSize, JPEG_QUALITY } from '../photoEncoding';
import type { PickedPhoto } from '../PhotoPicker';
import type { SharedImage } from '../ShareSource';

const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** The manipulator has no background colour on a phone, and its JPEG encoder turns transparency black. */
async function flattenOnWhite({ uri, width, height }: PickedPhoto): Promise<PickedPhoto> {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  const surface = Skia.Surface.Make(width, height);
  if (!image || !surface) throw new Error(`Skia cannot draw a ${width} x ${height} image`);
  const canvas = surface.getCanvas();
  canvas.drawColor(Skia.Color('white'));
  canvas.drawImage(image, 0, 0);
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY * 100));
  return { uri: file.uri, width, height };
}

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
