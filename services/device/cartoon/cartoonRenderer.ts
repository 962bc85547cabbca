import { AppError } from '@inkfold/core/errors';
import { ImageFormat, Skia, type SkData, type SkImage } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '@/constants/fonts';

import type { CartoonRenderer } from '../../CartoonRenderer';
import { drawSpeechBubble, SPEECH_FONT_FAMILY } from './drawSpeechBubble';
import { stylizePhoto } from './stylizePhoto';

const JPEG_QUALITY = 92;

function decodeImage(data: SkData): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new AppError('photoUnreadable', 'Skia cannot decode the image');
  return image;
}

function encodeAndDispose(image: SkImage): string {
  const base64 = image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  image.dispose();
  return base64;
}

async function loadSpeechFont() {
  const asset = await Asset.fromModule(FONT_ASSETS.BarlowCondensed_700Bold).downloadAsync();
  const data = await Skia.Data.fromURI(asset.localUri ?? asset.uri);
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) throw new Error(`Loading the typeface ${asset.name} failed`);
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(typeface, SPEECH_FONT_FAMILY);
  return fonts;
}

export const cartoonRenderer: CartoonRenderer = {
  async drawCartoon(photoUri, crop, lineStrength, size) {
    const photo = decodeImage(await Skia.Data.fromURI(photoUri));
    try {
      return encodeAndDispose(stylizePhoto(photo, crop, lineStrength, size));
    } finally {
      photo.dispose();
    }
  },

  async addSpeechBubble(cartoonBase64, speech, position) {
    const fonts = await loadSpeechFont();
    const cartoon = decodeImage(Skia.Data.fromBase64(cartoonBase64));
    const size = cartoon.width();
    const surface = Skia.Surface.Make(size, size);
    if (!surface) throw new Error(`Creating a surface of size ${size} failed`);
    try {
      surface.getCanvas().drawImage(cartoon, 0, 0);
      drawSpeechBubble(surface.getCanvas(), size, { speech, position }, fonts);
      return encodeAndDispose(surface.makeImageSnapshot());
    } finally {
      cartoon.dispose();
      surface.dispose();
    }
  },
};
