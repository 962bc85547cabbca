import { encodePhotos, getEncodedSize, JPEG_QUALITY } from '@/services/photoEncoding';
import type { PhotoPicker, PickedPhoto } from '@/services/PhotoPicker';

import { recordDeviceCall } from '../recordDeviceCall';
import { chooseFiles } from './chooseFiles';

export async function encodeFile(file: Blob): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = getEncodedSize(bitmap);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  // `toBlob` waits up to a second for an idle main thread, which a phone's encoder does not.
  const blob = await (await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY))).blob();
  return { uri: URL.createObjectURL(blob), width, height };
}

/** Opens a file chooser. `localStorage.denyPhotoPermission` simulates a denied permission. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    recordDeviceCall('pickPhotos', { source, maxCount });
    if (localStorage.getItem('denyPhotoPermission')) return { status: 'permissionDenied' };
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    if (files.length === 0) return { status: 'canceled' };
    return encodePhotos(files.slice(0, maxCount), encodeFile);
  },
  pickPortrait: (source) => browserPhotoPicker.pickPhotos(source, 1),
  recoverPhotos: async () => ({ status: 'canceled' }),
};
