import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { encodePhotos } from '../photoEncoding';
import type { PhotoPicker } from '../PhotoPicker';
import { encodeImage } from './encodeImage';

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }
    const result = await (source === 'camera'
      ? launchCameraAsync()
      : launchImageLibraryAsync({
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }));
    if (result.canceled) return { status: 'canceled' };
    return encodePhotos(result.assets.slice(0, maxCount), encodeImage);
  },

  async recoverPhotos() {
    const result = await getPendingResultAsync();
    if (!result || 'code' in result || result.canceled) return { status: 'canceled' };
    return encodePhotos(result.assets, encodeImage);
  },
};
