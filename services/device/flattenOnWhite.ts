import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { JPEG_QUALITY } from '../photoEncoding';
import type { PickedPhoto } from '../PhotoPicker';

/** The manipulator has no background colour on a phone, and its JPEG encoder turns transparency black. */
export async function flattenOnWhite({ uri, width, height }: PickedPhoto): Promise<PickedPhoto> {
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
