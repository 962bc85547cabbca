import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import { encodePhotos } from '../photoEncoding';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../PhotoPicker';
import { encodeImage } from './encodeImage';

/** `aspect` applies to Android; the crop of iOS is always square. */
const SQUARE_CROP: ImagePickerOptions = { allowsEditing: true, aspect: [1, 1] };

async function pickAssets(
  source: PhotoSource,
  maxCount: number,
  options: Record<PhotoSource, ImagePickerOptions | undefined>,
): Promise<PhotoPickResult> {
  // The system's photo picker needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'permissionDenied' };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const result = await launchPicker(options[source]);
  if (result.canceled) return { status: 'canceled' };
  return encodePhotos(result.assets.slice(0, maxCount), encodeImage);
}

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, maxCount) =>
    pickAssets(source, maxCount, {
      camera: undefined,
      library: {
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      },
    }),

  pickPortrait: (source) =>
    pickAssets(source, 1, {
      camera: { ...SQUARE_CROP, cameraType: CameraType.front },
      library: SQUARE_CROP,
    }),

  async recoverPhotos() {
    const result = await getPendingResultAsync();
    if (!result || 'code' in result || result.canceled) return { status: 'canceled' };
    return encodePhotos(result.assets, encodeImage);
  },
};
